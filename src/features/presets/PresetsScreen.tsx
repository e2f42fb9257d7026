import PresetsIcon from '@material-symbols/svg-400/rounded/bolt.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Preset } from '@/domain/preset';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { EmptyState } from '@/shared/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '@/shared/ui/FloatingAddButton';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';
import { useStores } from '@/stores/stores-context';
import { PresetEditorSheet } from './PresetEditorSheet';
import { PresetRow } from './PresetRow';

export function PresetsScreen(): ReactElement {
  const { t } = useTranslation();
  const presets = useStore(useStores().presetStore, (state) => state.presets);
  const [editor, setEditor] = useState<{ preset?: Preset } | null>(null);
  const addPreset = (): void => setEditor({});

  return (
    <Screen>
      <AppBar title={t('presets.title')} leading={<BackButton />} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {presets.length > 0 ? (
          <RowGroup footnote={t('presets.note')}>
            {presets.map((preset) => (
              <PresetRow key={preset.id} preset={preset} onPress={() => setEditor({ preset })} />
            ))}
          </RowGroup>
        ) : (
          <EmptyState
            icon={PresetsIcon}
            title={t('presets.empty.title')}
            message={t('presets.empty.message')}
            action={{ label: t('presets.empty.action'), onPress: addPreset }}
          />
        )}
      </ScreenScrollView>
      {presets.length > 0 && <FloatingAddButton label={t('presets.add')} onPress={addPreset} />}
      {editor && <PresetEditorSheet preset={editor.preset} onClose={() => setEditor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
