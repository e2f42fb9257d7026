import { createContext, useContext } from 'react';
import { BUILT_IN_PALETTES } from '@/domain/palette';
import { createTheme, type Theme } from './theme';
import { LIGHT_COLORS } from './tokens';

/** The default serves the error screen, which can appear before the settings have loaded. */
export const ThemeContext = createContext(createTheme(LIGHT_COLORS.surface, BUILT_IN_PALETTES.vivid));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
