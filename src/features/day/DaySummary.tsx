import StreakIcon from '@material-symbols/svg-400/rounded/local_fire_department-fill.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MINUTES_PER_DAY } from '@/domain/logical-day';
import { sumDurations } from '@/domain/minute-range';
import { useDayScore } from '@/shared/goals/use-day-score';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { MoodPicker } from '@/shared/mood/MoodPicker';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useLoadedBlocks, useToday } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { useStreak } from './use-streak';

export function DaySummary({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useNavigation();
  const isFuture = useToday() < date;
  const unrecordedText = formatDuration(MINUTES_PER_DAY - sumDurations(useLoadedBlocks(date)));
  const score = useDayScore(date);
  const moodLevel = useStore(useStores().dayStore, (state) => state.moodByDate[date] ?? null);
  const streak = useStreak();

  return (
    <View style={styles.summary}>
      <View style={styles.statistics}>
        <View accessible role="group" aria-label={t('day.streakDays', { dayCount: streak ?? 0 })}>
          <Statistic
            testID="streak"
            icon={<Icon source={StreakIcon} size={17} color={streak ? 'streak' : 'textDisabled'} />}
            value={String(streak ?? '')}
            label={t('day.streak')}
          />
        </View>
        <View accessible role="group" aria-label={`${t('common.unrecorded')} ${unrecordedText}`}>
          <Statistic testID="unrecorded" value={unrecordedText} label={t('common.unrecorded')} />
        </View>
        <Touchable
          aria-label={`${score} ${t('day.score')}`}
          disabled={isFuture}
          hitSlop={SPACING.sm}
          onPress={() => navigation.navigate('Tabs', { screen: 'Reports', params: { level: 'day', date } })}
        >
          <Statistic testID="score" value={String(score)} label={t('day.score')} />
        </Touchable>
      </View>
      {!isFuture && <MoodPicker date={date} level={moodLevel} />}
    </View>
  );
}

type StatisticProps = { icon?: ReactNode; value: string; label: string; testID: string };

function Statistic({ icon, value, label, testID }: StatisticProps): ReactElement {
  return (
    <View style={styles.statistic}>
      <View style={styles.value}>
        {icon}
        <Text testID={testID} variant="bodyStrong" isCompact>
          {value}
        </Text>
      </View>
      <Text variant="microRegular" color="textSecondary" isCompact>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  statistics: {
    flexGrow: 1,
    maxWidth: 220,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  statistic: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  value: { minHeight: 21, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
