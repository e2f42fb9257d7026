import CalendarIcon from '@material-symbols/svg-400/rounded/calendar_month.svg';
import FlagIcon from '@material-symbols/svg-400/rounded/flag.svg';
import MoreIcon from '@material-symbols/svg-400/rounded/more_vert.svg';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MonthPickerSheet } from '@/shared/donut-chart/MonthPickerSheet';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useToday } from '@/stores/hooks';
import { DayMenuSheet } from './DayMenuSheet';
import { useSelectDate } from './use-select-date';

/** The screen width, at normal text size, from which the date fits beside the buttons in the title font. */
const MIN_LARGE_TITLE_WIDTH = 375;

export function DayAppBar({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatYear } = useFormatters();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const hasLargeTitle = useSafeAreaFrame().width / fontScale >= MIN_LARGE_TITLE_WIDTH;
  const today = useToday();
  const { selectDate } = useSelectDate();
  const [sheet, setSheet] = useState<'monthPicker' | 'menu' | null>(null);
  const isToday = date === today;

  return (
    <View style={styles.bar}>
      <View style={styles.titles}>
        {formatYear(date) !== formatYear(today) && (
          <Text variant="micro" color="textSecondary" isCompact>
            {formatYear(date)}
          </Text>
        )}
        <Text role="heading" variant={hasLargeTitle ? 'title' : 'heading'} isCompact adjustsFontSizeToFit>
          {formatDate(date)}
        </Text>
      </View>
      <Touchable onPress={() => selectDate(today)} style={styles.todayTarget}>
        <View style={[styles.todayPill, { backgroundColor: isToday ? colors.field : colors.accent }]}>
          <Text variant="micro" color={isToday ? 'text' : 'onAccent'} isCompact>
            {t('day.today')}
          </Text>
        </View>
      </Touchable>
      <IconButton icon={CalendarIcon} label={t('day.pickDate')} onPress={() => setSheet('monthPicker')} />
      <IconButton icon={FlagIcon} label={t('day.goals')} onPress={() => navigation.navigate('Goals')} />
      <IconButton icon={MoreIcon} label={t('day.menu')} onPress={() => setSheet('menu')} />
      {sheet === 'monthPicker' && <MonthPickerSheet date={date} onSelect={selectDate} onClose={() => setSheet(null)} />}
      {sheet === 'menu' && <DayMenuSheet date={date} onClose={() => setSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingLeft: SCREEN_MARGIN, paddingRight: 2 },
  titles: { flex: 1, marginRight: SPACING.xs },
  todayTarget: { minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  todayPill: { alignItems: 'center', paddingHorizontal: SPACING.sm + 1, paddingVertical: 6, borderRadius: RADIUS.pill },
});
