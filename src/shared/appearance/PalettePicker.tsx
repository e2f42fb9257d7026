import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaletteId } from '@/domain/palette';
import { useTheme } from '@/shared/theme/use-theme';
import { useSetting } from '@/stores/hooks';
import { ThemePreview } from './ThemePreview';
import { TilePicker } from './TilePicker';
import { useUpdateSettings } from './use-update-settings';

/** Applies the chosen palette at once. */
export function PalettePicker({ paletteIds }: { paletteIds: readonly PaletteId[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const updateSettings = useUpdateSettings();

  return (
    <TilePicker
      label={t('settings.palette.title')}
      options={paletteIds.map((paletteId) => ({
        value: paletteId,
        label: t(`settings.palette.names.${paletteId}`),
        preview: <ThemePreview backgroundColor={colors.background} paletteId={paletteId} size={48} />,
      }))}
      value={useSetting('paletteId')}
      onChange={(paletteId) => updateSettings({ paletteId })}
    />
  );
}
