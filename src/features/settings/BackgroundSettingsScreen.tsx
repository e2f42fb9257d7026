import ColorizeIcon from '@material-symbols/svg-400/rounded/colorize.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BACKGROUNDS, getBackgroundColor } from '@/domain/background';
import { ThemePreview } from '@/shared/appearance/ThemePreview';
import { TilePicker } from '@/shared/appearance/TilePicker';
import { useUpdateSettings } from '@/shared/appearance/use-update-settings';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { AppearanceScreen } from './AppearanceScreen';
import { ColorEditorSheet } from './ColorEditorSheet';

export function BackgroundSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const updateSettings = useUpdateSettings();
  const paletteId = useSetting('paletteId');
  const customColor = useSetting('customBg');
  const [isEditing, setIsEditing] = useState(false);

  return (
    <AppearanceScreen title={t('settings.background.title')}>
      <TilePicker
        label={t('settings.background.title')}
        options={BACKGROUNDS.map((background) => {
          const backgroundColor = getBackgroundColor(background, customColor);
          return {
            value: background,
            label: t(`settings.background.names.${background}`),
            backgroundColor,
            preview: <ThemePreview backgroundColor={backgroundColor} paletteId={paletteId} size={32} />,
          };
        })}
        value={useSetting('background')}
        onChange={(background) => updateSettings({ background })}
      />
      <RowGroup footnote={t('settings.background.footnote')}>
        <ListRow
          icon={ColorizeIcon}
          title={t('settings.background.customColor')}
          value={customColor.toUpperCase()}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && (
        <ColorEditorSheet
          title={t('settings.background.customColor')}
          initialColor={customColor}
          onSave={(customBg) => settingsStore.getState().updateSettings({ background: 'custom', customBg })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </AppearanceScreen>
  );
}
