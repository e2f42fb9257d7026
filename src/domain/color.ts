/** Colours in this module are `#rrggbb` strings. */
type Rgb = [red: number, green: number, blue: number];

export const MIN_TEXT_CONTRAST = 4.5;

const WHITE = '#ffffff';
const BLACK = '#000000';
const NEAR_BLACK = '#16181d';
const ADJUSTMENT_STEP_COUNT = 25;

function toRgb(color: string): Rgb {
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = toRgb(color);
  return 0.2126 * linearizeChannel(red) + 0.7152 * linearizeChannel(green) + 0.0722 * linearizeChannel(blue);
}

/** The WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The Euclidean distance in RGB space, from 0 to 442. */
export function getColorDistance(first: string, second: string): number {
  const secondRgb = toRgb(second);
  return Math.hypot(...toRgb(first).map((channel, index) => channel - secondRgb[index]!));
}

export function isDarkColor(color: string): boolean {
  return getContrastRatio(color, WHITE) > getContrastRatio(color, BLACK);
}

/** A `weight` of 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, weight: number): string {
  const toChannels = toRgb(to);
  const channels = toRgb(from).map((channel, index) => Math.round(channel + (toChannels[index]! - channel) * weight));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Lightens `color` on a dark `background`, or darkens it on a light one, until `isAcceptable` holds. */
export function adjustColor(color: string, background: string, isAcceptable: (color: string) => boolean): string {
  const limit = isDarkColor(background) ? WHITE : BLACK;
  for (let step = 0; step < ADJUSTMENT_STEP_COUNT; step++) {
    const candidate = mixColors(color, limit, step / ADJUSTMENT_STEP_COUNT);
    if (isAcceptable(candidate)) return candidate;
  }
  return limit;
}

export function ensureContrast(color: string, background: string, minRatio = MIN_TEXT_CONTRAST): string {
  return adjustColor(color, background, (candidate) => getContrastRatio(candidate, background) >= minRatio);
}

/** White or near-black, whichever is legible on `fill`. */
export function getLabelColor(fill: string): string {
  return ensureContrast(isDarkColor(fill) ? WHITE : NEAR_BLACK, fill);
}
