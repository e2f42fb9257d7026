import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE_IDS } from '@/domain/palette';
import { PalettePicker } from '@/shared/appearance/PalettePicker';
import { useSetting } from '@/stores/hooks';
import { AppearanceScreen } from './AppearanceScreen';
import { CustomPaletteEditor } from './CustomPaletteEditor';

export function PaletteSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isCustom = useSetting('paletteId') === 'custom';

  return (
    <AppearanceScreen title={t('settings.palette.title')}>
      <PalettePicker paletteIds={PALETTE_IDS} />
      {isCustom && <CustomPaletteEditor />}
    </AppearanceScreen>
  );
}
