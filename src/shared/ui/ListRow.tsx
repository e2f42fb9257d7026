import ChevronRightIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/shared/theme/theme';
import { SPACING } from '@/shared/theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'style'> & {
  title: string;
  subtitle?: string;
  /** The current value, shown at the trailing edge. */
  value?: string;
  color?: ColorName;
  isStrong?: boolean;
  icon?: IconSource;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row otherwise has; null leaves the space empty. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  value,
  color = 'text',
  isStrong,
  icon,
  leading,
  trailing,
  onPress,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon source={icon} size={22} color={color} />}
      {leading}
      <View style={styles.titles}>
        <Text variant={isStrong ? 'bodyStrong' : 'body'} color={color}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value && (
        <Text variant="caption" color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined && onPress ? (
        <Icon source={ChevronRightIcon} size={20} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.row, style]} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  value: { maxWidth: '50%' },
});
