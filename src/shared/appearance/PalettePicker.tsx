import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPaletteColors, type PaletteId } from '@/domain/palette';
import { useSetting } from '@/stores/hooks';
import { PaletteDonut } from './PaletteDonut';
import { TilePicker } from './TilePicker';
import { useUpdateSettings } from './use-update-settings';

/** Applies the chosen palette at once. */
export function PalettePicker({ paletteIds }: { paletteIds: readonly PaletteId[] }): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const customColors = useSetting('customPaletteColors');

  return (
    <TilePicker
      label={t('settings.palette.title')}
      options={paletteIds.map((paletteId) => ({
        value: paletteId,
        label: t(`settings.palette.names.${paletteId}`),
        preview: <PaletteDonut palette={getPaletteColors(paletteId, customColors)} size={48} />,
      }))}
      value={useSetting('paletteId')}
      onChange={(paletteId) => updateSettings({ paletteId })}
    />
  );
}
