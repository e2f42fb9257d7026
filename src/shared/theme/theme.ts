import {
  adjustColor,
  ensureContrast,
  getColorDistance,
  getContrastRatio,
  isDarkColor,
  mixColors,
} from '@/domain/color';
import { DARK_COLORS, LIGHT_COLORS, type ColorTokens } from './tokens';

export type Theme = {
  isDark: boolean;
  colors: ColorTokens & { background: string };
  /** The palette's colours, each adjusted to stand out from the background and from unrecorded time. */
  palette: readonly string[];
};

export type ColorName = keyof Theme['colors'];

const TEXT_COLOR_NAMES = ['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'] as const;
const FIELD_OPACITY = 0.08;
const MIN_ICON_CONTRAST = 3;
const MIN_UNRECORDED_CONTRAST = 1.08;
const MIN_ARC_DISTANCE = 45;
const MIN_ARC_CONTRAST_ON_DARK = 1.5;

export function createTheme(background: string, paletteColors: readonly string[]): Theme {
  const isDark = isDarkColor(background);
  const colors = { ...(isDark ? DARK_COLORS : LIGHT_COLORS), background };

  // A field is the lowest-contrast ground that text is drawn on.
  const fieldOverBackground = mixColors(background, colors.text, FIELD_OPACITY);
  const textGround = isDarkColor(fieldOverBackground) === isDark ? fieldOverBackground : background;
  for (const name of TEXT_COLOR_NAMES) colors[name] = ensureContrast(colors[name], textGround);
  colors.streak = ensureContrast(colors.streak, background, MIN_ICON_CONTRAST);
  if (getContrastRatio(colors.unrecorded, background) < MIN_UNRECORDED_CONTRAST) {
    colors.unrecorded = mixColors(background, colors.text, 0.12);
  }

  const standsOut = (color: string): boolean =>
    [background, colors.unrecorded].every(
      (ground) =>
        getColorDistance(color, ground) >= MIN_ARC_DISTANCE &&
        (!isDark || getContrastRatio(color, ground) >= MIN_ARC_CONTRAST_ON_DARK),
    );
  return { isDark, colors, palette: paletteColors.map((color) => adjustColor(color, background, standsOut)) };
}
