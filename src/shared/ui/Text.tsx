import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/shared/theme/theme';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, TYPOGRAPHY } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

export type TextProps = NativeTextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Equal-width digits, for times and figures that change or line up. */
  isTabular?: boolean;
  /** One line with limited scaling, for labels inside controls and charts. */
  isCompact?: boolean;
};

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  isCompact,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      numberOfLines={isCompact ? 1 : undefined}
      style={[styles[variant], isTabular && styles.tabular, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  tabular: { fontVariant: ['tabular-nums'] },
});
