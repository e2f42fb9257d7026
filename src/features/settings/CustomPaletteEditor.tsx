import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PALETTE_COLOR_COUNT, suggestPaletteColor } from '@/domain/palette';
import { ColorSwatch, SwatchGrid } from '@/shared/appearance/ColorSwatch';
import { SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Icon } from '@/shared/ui/Icon';
import { RowGroup } from '@/shared/ui/RowGroup';
import { useUndoableAction } from '@/shared/ui/use-undoable-action';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { ColorEditorSheet } from './ColorEditorSheet';

export function CustomPaletteEditor(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { settingsStore } = useStores();
  const runUndoableAction = useUndoableAction();
  const colors = useSetting('customPaletteColors');
  // An index one past the last colour adds a colour.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const isAdding = editedIndex === colors.length;

  function saveColors(customPaletteColors: string[]): Promise<void> {
    return settingsStore.getState().updateSettings({ customPaletteColors });
  }

  function removeEditedColor(): void {
    setEditedIndex(null);
    runUndoableAction(t('settings.palette.colorRemoved'), async () => {
      await saveColors(colors.filter((_, index) => index !== editedIndex));
      return () => saveColors(colors);
    });
  }

  return (
    <>
      <RowGroup
        title={t('settings.palette.customColors', {
          colorCount: colors.length,
          maxColorCount: MAX_PALETTE_COLOR_COUNT,
        })}
        footnote={t('settings.palette.footnote')}
      >
        <View style={styles.swatches}>
          <SwatchGrid>
            {colors.map((color, index) => (
              <ColorSwatch
                key={index}
                color={color}
                aria-label={t('settings.palette.colorLabel', { number: index + 1, color: color.toUpperCase() })}
                onPress={() => setEditedIndex(index)}
              />
            ))}
            {colors.length < MAX_PALETTE_COLOR_COUNT && (
              <ColorSwatch
                color={theme.colors.field}
                aria-label={t('settings.palette.addColor')}
                onPress={() => setEditedIndex(colors.length)}
              >
                <Icon source={AddIcon} size={20} />
              </ColorSwatch>
            )}
          </SwatchGrid>
        </View>
      </RowGroup>
      {editedIndex !== null && (
        <ColorEditorSheet
          title={isAdding ? t('settings.palette.addColor') : t('settings.palette.editColor')}
          initialColor={colors[editedIndex] ?? suggestPaletteColor(colors)}
          onSave={(color) => saveColors([...colors.slice(0, editedIndex), color, ...colors.slice(editedIndex + 1)])}
          removeAction={
            isAdding || colors.length === 1
              ? undefined
              : { label: t('settings.palette.removeColor'), onPress: removeEditedColor }
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { padding: SPACING.sm },
});
