import DailyReportIcon from '@material-symbols/svg-400/rounded/assignment.svg';
import EveningIcon from '@material-symbols/svg-400/rounded/bedtime.svg';
import WeeklyReportIcon from '@material-symbols/svg-400/rounded/date_range.svg';
import BlockIcon from '@material-symbols/svg-400/rounded/donut_large.svg';
import MissingInputIcon from '@material-symbols/svg-400/rounded/hourglass_empty.svg';
import MorningIcon from '@material-symbols/svg-400/rounded/light_mode.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReminderKind, ReminderSetting } from '@/domain/reminder-settings';
import { SPACING } from '@/shared/theme/tokens';
import type { IconSource } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { useScheduleText } from './use-schedule-text';

const ROW_ICON_SIZE = 22;

const ICONS: Record<ReminderKind, IconSource> = {
  block: BlockIcon,
  morning: MorningIcon,
  evening: EveningIcon,
  missingInput: MissingInputIcon,
  dailyReport: DailyReportIcon,
  weeklyReport: WeeklyReportIcon,
};

/** A reminder's switch and, while it is on, its time and text. */
export function ReminderCard({ kind, onEdit }: { kind: ReminderKind; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { reminderStore } = useStores();
  const setting: ReminderSetting = useSetting('reminders')[kind];
  const name = t(`reminders.names.${kind}`);
  const schedule = useScheduleText(kind, setting.clockMinute);
  const text = setting.text ?? t(`reminders.defaultTexts.${kind}`);

  return (
    <RowGroup>
      <SwitchRow
        icon={ICONS[kind]}
        title={name}
        isOn={setting.enabled}
        onChange={(enabled) => runAction(() => reminderStore.getState().updateReminder(kind, { enabled }))}
      />
      {setting.enabled && (
        <ListRow
          title={schedule}
          subtitle={text}
          aria-label={t('reminders.editor.open', { name, schedule, text })}
          onPress={onEdit}
          style={styles.detailRow}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  detailRow: { paddingLeft: SPACING.lg + ROW_ICON_SIZE + SPACING.md },
});
