import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { getBackgroundColor } from '@/domain/background';
import { getPaletteColors } from '@/domain/palette';
import { useSetting } from '@/stores/hooks';
import { createTheme } from './theme';
import { ThemeContext } from './use-theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const backgroundColor = getBackgroundColor(useSetting('background'), useSetting('customBg'));
  const paletteColors = getPaletteColors(useSetting('paletteId'), useSetting('customPaletteColors'));
  const theme = useMemo(() => createTheme(backgroundColor, paletteColors), [backgroundColor, paletteColors]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
