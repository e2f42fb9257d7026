export const BACKGROUNDS = [
  'white',
  'lightGray',
  'cream',
  'lightBlue',
  'lightGreen',
  'lavender',
  'custom',
  'dark',
] as const;
export type Background = (typeof BACKGROUNDS)[number];

const BUILT_IN_BACKGROUND_COLORS: Record<Exclude<Background, 'custom'>, string> = {
  white: '#ffffff',
  lightGray: '#f4f5f7',
  cream: '#fbf6ea',
  lightBlue: '#edf5fd',
  lightGreen: '#eef8f0',
  lavender: '#f4f0fc',
  dark: '#17181b',
};

export function getBackgroundColor(background: Background, customColor: string): string {
  return background === 'custom' ? customColor : BUILT_IN_BACKGROUND_COLORS[background];
}
