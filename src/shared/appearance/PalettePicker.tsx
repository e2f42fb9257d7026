import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPaletteColors, type PaletteId } from '@/domain/palette';
import { createTheme } from '@/shared/theme/theme';
import { useTheme } from '@/shared/theme/use-theme';
import { useSetting } from '@/stores/hooks';
import { PaletteDonut } from './PaletteDonut';
import { TilePicker } from './TilePicker';
import { useUpdateSettings } from './use-update-settings';

/** Draws the colours as the theme would adjust them for the current background. */
function PalettePreview({ paletteId }: { paletteId: PaletteId }): ReactElement {
  const { background } = useTheme().colors;
  const colors = getPaletteColors(paletteId, useSetting('customPaletteColors'));
  const { palette } = useMemo(() => createTheme(background, colors), [background, colors]);
  return <PaletteDonut palette={palette} size={48} />;
}

/** Applies the chosen palette at once. */
export function PalettePicker({ paletteIds }: { paletteIds: readonly PaletteId[] }): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();

  return (
    <TilePicker
      label={t('settings.palette.title')}
      options={paletteIds.map((paletteId) => ({
        value: paletteId,
        label: t(`settings.palette.names.${paletteId}`),
        preview: <PalettePreview paletteId={paletteId} />,
      }))}
      value={useSetting('paletteId')}
      onChange={(paletteId) => updateSettings({ paletteId })}
    />
  );
}
