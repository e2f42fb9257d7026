import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  text: '#16181d',
  textSecondary: '#5c616b',
  textDisabled: '#a9adb5',
  surface: '#ffffff',
  /** Translucent, like `divider`, so that it shows on every background. */
  field: '#16181d0e',
  divider: '#16181d1a',
  unrecorded: '#e7e8eb',
  accent: '#087a74',
  onAccent: '#ffffff',
  accentSubtle: '#e0f5f3',
  success: '#167a45',
  warning: '#9a5a00',
  danger: '#c9283a',
  dangerSubtle: '#fdecee',
  streak: '#f0640f',
};

export type ColorTokens = typeof LIGHT_COLORS;

export const DARK_COLORS: ColorTokens = {
  text: '#f4f5f7',
  textSecondary: '#a6abb5',
  textDisabled: '#666b75',
  surface: '#222428',
  field: '#f4f5f714',
  divider: '#f4f5f71c',
  unrecorded: '#34373d',
  accent: '#3fd6cc',
  onAccent: '#0c2b29',
  accentSubtle: '#173a38',
  success: '#57d693',
  warning: '#ffc266',
  danger: '#ff8591',
  dangerSubtle: '#43232a',
  streak: '#ff7d2e',
};

/** Each weight is its own family. Do not set `fontWeight`: Android would synthesise a second bold. */
export const FONTS = {
  regular: 'PretendardJP-Regular',
  semiBold: 'PretendardJP-SemiBold',
  bold: 'PretendardJP-Bold',
};

export const TYPOGRAPHY = {
  display: { fontSize: 40, lineHeight: 48, fontFamily: FONTS.bold },
  title: { fontSize: 22, lineHeight: 28, fontFamily: FONTS.bold },
  heading: { fontSize: 17, lineHeight: 23, fontFamily: FONTS.semiBold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: FONTS.regular },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontFamily: FONTS.semiBold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.regular },
  captionStrong: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.semiBold },
  micro: { fontSize: 11, lineHeight: 15, fontFamily: FONTS.semiBold },
  microRegular: { fontSize: 11, lineHeight: 15, fontFamily: FONTS.regular },
} satisfies Record<string, TextStyle>;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const SCREEN_MARGIN = SPACING.xl;
export const RADIUS = { field: 10, card: 14, sheet: 20, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 52;
export const BACKDROP_COLOR = '#000000';
export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.2)';

/** The largest text scale for running text, and for controls that must stay on one line. */
export const MAX_FONT_SCALE = 2;
export const MAX_COMPACT_FONT_SCALE = 1.3;
