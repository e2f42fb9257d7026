import { useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONTS, MAX_FONT_SCALE } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

type PlainTextInputProps = Omit<TextInputProps, 'value' | 'maxLength'> & { label: string; ref?: Ref<TextInput> };

/**
 * A themed input without a frame. It reads `defaultValue` only when it mounts, because writing text back into a native
 * input interrupts Japanese composition.
 */
export function PlainTextInput({ label, defaultValue, style, ...props }: PlainTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [initialText] = useState(defaultValue);
  return (
    <TextInput
      aria-label={label}
      defaultValue={initialText}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      // iOS ignores `cursorColor`, and Android would paint an opaque selection with this one.
      selectionColor={Platform.select({ ios: colors.accent })}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, padding: 0, fontSize: 16, fontFamily: FONTS.regular },
});
