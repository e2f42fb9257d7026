import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { getLabelColor } from '@/domain/color';
import type { GoalStatus } from '@/domain/goal-history';
import { useTheme } from '@/shared/theme/use-theme';
import { Text } from '@/shared/ui/Text';

export type DayStatus = GoalStatus | 'notApplicable';

type StatusDiscProps = { status: DayStatus; color: string; size: number; label?: number };

/** Each status has its own shape: filled, outlined, dashed or bare. */
export function StatusDisc({ status, color, size, label }: StatusDiscProps): ReactElement {
  const { colors } = useTheme();
  const stylesByStatus: Record<DayStatus, ViewStyle> = {
    met: { backgroundColor: color, borderColor: color },
    missed: { borderColor: colors.textDisabled },
    pending: { borderColor: color, borderStyle: 'dashed' },
    notApplicable: { borderColor: 'transparent' },
  };

  return (
    <View style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }, stylesByStatus[status]]}>
      {label !== undefined && (
        <Text
          variant={status === 'notApplicable' ? 'caption' : 'captionStrong'}
          color="textSecondary"
          isCompact
          style={status === 'met' && { color: getLabelColor(color) }}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
});
