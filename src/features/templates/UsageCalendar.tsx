import RemoveIcon from '@material-symbols/svg-400/rounded/event_busy.svg';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listTemplateUses } from '@/database/templates';
import { useOpenDay } from '@/shared/navigation/use-open-day';
import { SPACING } from '@/shared/theme/tokens';
import { ListRow } from '@/shared/ui/ListRow';
import { MarkedCalendar } from '@/shared/ui/MarkedCalendar';
import { QueryView } from '@/shared/ui/QueryView';
import { RowGroup } from '@/shared/ui/RowGroup';
import { useUndoableAction } from '@/shared/ui/use-undoable-action';
import { useToday } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { useDatabaseQuery } from '@/stores/use-database-query';

/** Marks the dates that the template was applied to. Tapping a date opens it on Day. */
export function UsageCalendar({ templateId }: { templateId: string }): ReactElement {
  const { t } = useTranslation();
  const openDay = useOpenDay();
  const today = useToday();
  const [month, setMonth] = useState(today);
  const query = useDatabaseQuery({
    key: ['templateUseDates', templateId],
    tables: ['templateUses'],
    read: async (database) => new Set((await listTemplateUses(database, templateId)).map(({ date }) => date)),
    enabled: useIsFocused(),
  });
  const upcomingCount = [...(query.data ?? [])].filter((date) => date > today).length;

  return (
    <QueryView query={query}>
      {(usedDates) => (
        <RowGroup
          title={t('templates.usage.title')}
          footnote={
            usedDates.size > 0 ? t('templates.usage.count', { count: usedDates.size }) : t('templates.usage.none')
          }
        >
          <View testID="usage-calendar" style={styles.calendar}>
            <MarkedCalendar
              month={month}
              isMarked={(date) => usedDates.has(date)}
              markDescription={t('templates.usage.marked')}
              onMonthChange={setMonth}
              onPressDate={openDay}
            />
          </View>
          {upcomingCount > 0 && <RemoveUpcomingRow templateId={templateId} dateCount={upcomingCount} />}
        </RowGroup>
      )}
    </QueryView>
  );
}

function RemoveUpcomingRow({ templateId, dateCount }: { templateId: string; dateCount: number }): ReactElement {
  const { t } = useTranslation();
  const { removeUpcomingUses } = useStores().templateStore.getState();
  const runUndoableAction = useUndoableAction();

  return (
    <ListRow
      icon={RemoveIcon}
      title={t('templates.usage.removeUpcoming', { count: dateCount })}
      subtitle={t('templates.usage.removeUpcomingNote')}
      color="danger"
      trailing={null}
      onPress={() =>
        runUndoableAction(t('templates.usage.removed', { count: dateCount }), () => removeUpcomingUses(templateId))
      }
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
