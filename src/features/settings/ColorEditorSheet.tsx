import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1, type ColorFormatsObject } from 'reanimated-color-picker';
import { normalizeHexColor, parseHexColor } from '@/domain/hex-color';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useAnimationDuration } from '@/shared/theme/use-animation-duration';
import { useTheme } from '@/shared/theme/use-theme';
import type { Action } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { TextButton } from '@/shared/ui/TextButton';
import { TextField } from '@/shared/ui/TextField';
import { useSubmit } from '@/shared/ui/use-submit';

type ColorEditorSheetProps = {
  title: string;
  initialColor: string;
  /** Receives `#rrggbb`. A rejection is shown beside the field and keeps the sheet open. */
  onSave: (color: string) => Promise<void>;
  removeAction?: Action;
  onClose: () => void;
};

/** A hex field and a picker that follow each other. */
export function ColorEditorSheet({
  title,
  initialColor,
  onSave,
  removeAction,
  onClose,
}: ColorEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const animationDuration = useAnimationDuration();
  const [text, setText] = useState(initialColor);
  const [lastValidColor, setLastValidColor] = useState(initialColor);
  // The field is uncontrolled, so each pick remounts it with the picked colour.
  const [pick, setPick] = useState({ count: 0, color: initialColor });
  const { submit, errorMessage, clearError } = useSubmit(async () => {
    await onSave(parseHexColor(text));
    onClose();
  });

  function changeText(nextText: string): void {
    setText(nextText);
    setLastValidColor((color) => normalizeHexColor(nextText) ?? color);
    clearError();
  }

  function pickColor({ hex }: ColorFormatsObject): void {
    changeText(hex);
    setPick(({ count }) => ({ count: count + 1, color: hex }));
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={normalizeHexColor(text) !== initialColor}
      footer={
        <>
          <Button label={t('common.save')} onPress={submit} />
          {removeAction && <TextButton {...removeAction} color="danger" />}
        </>
      }
    >
      <View style={styles.fieldRow}>
        <View style={[styles.preview, { backgroundColor: lastValidColor, borderColor: colors.divider }]} />
        <View style={styles.field}>
          <TextField
            key={pick.count}
            label={t('settings.color.hex')}
            isLabelHidden
            placeholder={t('settings.color.hex')}
            defaultValue={pick.color.toUpperCase()}
            autoCapitalize="characters"
            autoCorrect={false}
            keyboardType="ascii-capable"
            returnKeyType="done"
            error={errorMessage}
            onChangeText={changeText}
            onSubmitEditing={submit}
          />
        </View>
      </View>
      <ColorPicker
        value={lastValidColor}
        onCompleteJS={pickColor}
        thumbSize={28}
        sliderThickness={28}
        boundedThumb
        thumbAnimationDuration={animationDuration}
        colorAnnouncementFormat="hex"
        style={styles.picker}
      >
        <Panel1
          accessibilityLabel={t('settings.color.saturation')}
          accessibilityHint={t('settings.color.saturationHint')}
          style={styles.panel}
        />
        <HueSlider accessibilityLabel={t('settings.color.hue')} style={styles.slider} />
      </ColorPicker>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', gap: SPACING.md },
  preview: { width: 50, height: 50, borderRadius: RADIUS.field, borderWidth: 1 },
  field: { flex: 1 },
  picker: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  panel: { height: 180, borderRadius: RADIUS.card },
  slider: { borderRadius: RADIUS.pill },
});
