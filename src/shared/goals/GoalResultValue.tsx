import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isTargetExceeded, type GoalResult } from '@/domain/goal-evaluation';
import type { GoalStatus } from '@/domain/goal-history';
import { Text } from '@/shared/ui/Text';
import { useGoalFormatters } from './use-goal-formatters';

/** The actual value above its distance from the target, for the trailing edge of a row. */
export function GoalResultValue({ result, status }: { result: GoalResult; status: GoalStatus }): ReactElement {
  const { formatValue, formatDistance } = useGoalFormatters();
  return (
    <View style={styles.value}>
      {result.actualMin !== null && (
        <Text align="right" isTabular>
          {formatValue(result.goal.type, result.actualMin)}
        </Text>
      )}
      <Text variant="caption" color={isTargetExceeded(result) ? 'danger' : 'textSecondary'} align="right">
        {formatDistance(result, status)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '45%' },
});
