import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isTargetExceeded } from '@/domain/goal-evaluation';
import { isMetByPlannedTime, type GoalOutcome } from '@/domain/goal-history';
import { Text } from '@/shared/ui/Text';
import { useStores } from '@/stores/stores-context';
import { useGoalFormatters } from './use-goal-formatters';

/** The actual value above its distance from the target, for the trailing edge of a row. */
export function GoalResultValue({ outcome }: { outcome: GoalOutcome }): ReactElement {
  const { t } = useTranslation();
  const { formatValue, formatDistance } = useGoalFormatters();
  const isPlanned = useStore(useStores().clockStore, ({ today, minute }) => isMetByPlannedTime(outcome, today, minute));
  const { result, status } = outcome;

  return (
    <View style={styles.value}>
      {result.actualMin !== null && (
        <Text align="right" isTabular>
          {formatValue(result.goal.type, result.actualMin)}
        </Text>
      )}
      <Text variant="caption" color={isTargetExceeded(result) ? 'danger' : 'textSecondary'} align="right">
        {isPlanned ? t('goals.planned') : formatDistance(result, status)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '45%' },
});
