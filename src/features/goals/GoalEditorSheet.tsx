import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { DAY_MASKS, getGoalRule, isSameRule, type Goal, type GoalType } from '@/domain/goal';
import { findGoalConflict } from '@/domain/goal-conflict';
import { getInitialGoalValue } from '@/domain/goal-defaults';
import { getHistoryKey } from '@/domain/goal-history';
import { CategoryPicker } from '@/shared/category/CategoryPicker';
import { useGoals } from '@/shared/goals/use-goals';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { DatePickerSheet } from '@/shared/ui/DatePickerSheet';
import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';
import { useSubmit } from '@/shared/ui/use-submit';
import { useCategories, useDayStartHour, useToday } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { GoalDaysField } from './GoalDaysField';
import { GoalDraftSummary } from './GoalDraftSummary';
import { GoalTargetFields } from './GoalTargetFields';

/** Without a `goal` it creates one. */
type GoalEditorSheetProps = { goal?: Goal; onClose: () => void };

export function GoalEditorSheet({ goal, onClose }: GoalEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { goalStore } = useStores();
  const { formatDateNear } = useFormatters();
  const today = useToday();
  const dayStartHour = useDayStartHour();
  const categories = useCategories();
  const goals = useGoals();
  const revisions = useStore(goalStore, (state) => state.revisions);

  const [initialRule] = useState(() =>
    getGoalRule(
      goal ?? {
        categoryId: categories.find((category) => !category.archived)?.id ?? '',
        type: 'min',
        valueMin: getInitialGoalValue('min', dayStartHour),
        days: DAY_MASKS.daily,
      },
    ),
  );
  const [rule, setRule] = useState(initialRule);
  const [earlierStartDate, setEarlierStartDate] = useState<string>();
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  // Saving adds the new goal to the store just before the sheet closes, where it must not conflict with itself.
  const [otherGoals] = useState(() => goals.filter(({ id }) => id !== goal?.id));
  const conflict = findGoalConflict(rule, otherGoals);
  const isChanged = !isSameRule(rule, initialRule) || earlierStartDate !== undefined;

  const { submit, errorMessage } = useSubmit(async () => {
    if (!goal) await goalStore.getState().createGoal(rule, earlierStartDate);
    else if (isChanged) await goalStore.getState().updateGoal(goal.id, rule);
    onClose();
  });

  // Stable handlers keep the memoized fields from rendering while the slider moves.
  const changeCategory = useCallback((categoryId: string) => setRule((current) => ({ ...current, categoryId })), []);
  const changeDays = useCallback((days: number) => setRule((current) => ({ ...current, days })), []);
  const changeValue = (valueMin: number): void => setRule((current) => ({ ...current, valueMin }));

  function changeType(type: GoalType): void {
    if (type === rule.type) return;
    const valueMin = type === initialRule.type ? initialRule.valueMin : getInitialGoalValue(type, dayStartHour);
    setRule({ ...rule, type, valueMin });
  }

  function formatNote(): string {
    if (goal) {
      const historyKey = getHistoryKey({ ...goal, ...rule });
      const keepsHistory = revisions.some((revision) => getHistoryKey(revision) === historyKey);
      return t(keepsHistory ? 'goals.editor.keepsPast' : 'goals.editor.restartsHistory');
    }
    if (!earlierStartDate) return t('goals.editor.startsToday');
    return t('goals.editor.startsEarlier', { date: formatDateNear(earlierStartDate, today) });
  }

  const footer = (
    <>
      <GoalDraftSummary rule={rule} conflict={conflict} note={formatNote()} />
      {errorMessage && <Banner message={errorMessage} isError />}
      <Button
        label={t(conflict ? 'goals.editor.saveAnyway' : 'common.save')}
        isDisabled={rule.days === 0}
        onPress={submit}
      />
    </>
  );

  return (
    <>
      <Sheet
        title={t(goal ? 'goals.editor.editTitle' : 'goals.editor.newTitle')}
        hasUnsavedChanges={isChanged}
        footer={footer}
        onClose={onClose}
      >
        <CategoryPicker value={rule.categoryId} onChange={changeCategory} />
        <GoalTargetFields rule={rule} onTypeChange={changeType} onValueChange={changeValue} />
        <GoalDaysField
          label={t(rule.type === 'weeklyTotal' ? 'goals.editor.scoredDays' : 'goals.editor.days')}
          days={rule.days}
          onChange={changeDays}
        />
        {!goal && (
          <ListRow
            title={t('goals.editor.startDate')}
            value={earlierStartDate ? formatDateNear(earlierStartDate, today) : t('common.today')}
            onPress={() => setIsDatePickerOpen(true)}
            style={styles.dateRow}
          />
        )}
      </Sheet>
      {isDatePickerOpen && (
        <DatePickerSheet
          title={t('goals.editor.startDate')}
          value={earlierStartDate ?? today}
          maxDate={today}
          onSelect={(date) => setEarlierStartDate(date < today ? date : undefined)}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dateRow: { minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.sm, paddingHorizontal: 0 },
});
