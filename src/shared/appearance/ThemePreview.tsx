import { useMemo, type ReactElement } from 'react';
import { getPaletteColors, type PaletteId } from '@/domain/palette';
import { createTheme } from '@/shared/theme/theme';
import { ThemeContext } from '@/shared/theme/use-theme';
import { useSetting } from '@/stores/hooks';
import { PaletteDonut } from './PaletteDonut';

type ThemePreviewProps = { backgroundColor: string; paletteId: PaletteId; size: number };

/** The sample day as it would look with this background and palette, whichever are chosen now. */
export function ThemePreview({ backgroundColor, paletteId, size }: ThemePreviewProps): ReactElement {
  const colors = getPaletteColors(paletteId, useSetting('customPaletteColors'));
  const theme = useMemo(() => createTheme(backgroundColor, colors), [backgroundColor, colors]);
  return (
    <ThemeContext value={theme}>
      <PaletteDonut palette={theme.palette} size={size} />
    </ThemeContext>
  );
}
