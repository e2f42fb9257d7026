import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { countCodePoints, normalizeLine } from '@/domain/text';
import { FONTS, MAX_FONT_SCALE, RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

/** Uncontrolled and without `maxLength`, because either would break Japanese composition. Change `key` to reset it. */
type TextFieldProps = Omit<TextInputProps, 'value' | 'maxLength'> & {
  label: string;
  /** The label is still announced. For fields whose placeholder or sheet title names them. */
  isLabelHidden?: boolean;
  /** Shows a counter of code points, and an error above this many. */
  lengthLimit?: number;
  error?: string | null;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  lengthLimit,
  error,
  onChangeText,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [text, setText] = useState(inputProps.defaultValue ?? '');
  const length = countCodePoints(normalizeLine(text));
  const isTooLong = lengthLimit !== undefined && length > lengthLimit;
  const errorMessage = isTooLong ? t('common.errors.textTooLong', { maxLength: lengthLimit }) : error;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.field, { backgroundColor: colors.field }, !!errorMessage && { borderColor: colors.danger }]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          // iOS colours the cursor with this. Android would paint it opaque over the selected text.
          selectionColor={Platform.select({ ios: colors.accent })}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onChangeText={(nextText) => {
            setText(nextText);
            onChangeText?.(nextText);
          }}
          style={[styles.input, { color: colors.text }, style]}
          {...inputProps}
        />
        {lengthLimit !== undefined && (
          <Text
            variant="caption"
            color={isTooLong ? 'danger' : 'textSecondary'}
            isTabular
            isCompact
            style={inputProps.multiline && styles.multilineCounter}
          >
            {length}/{lengthLimit}
          </Text>
        )}
      </View>
      {errorMessage && (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  multilineCounter: { alignSelf: 'flex-end', marginBottom: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontSize: 16,
    fontFamily: FONTS.regular,
  },
});
