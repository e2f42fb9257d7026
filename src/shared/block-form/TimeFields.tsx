import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BlockContent } from '@/domain/block';
import {
  isOvernight,
  MAX_END_MINUTE,
  setDuration,
  setEnd,
  setEndTimeOfDay,
  setStart,
  type BlockDraft,
  type DraftUpdate,
} from '@/domain/block-draft';
import { MINUTES_PER_DAY, toClockMinute, toLogicalMinute } from '@/domain/logical-day';
import { getDuration, STEP_MINUTES } from '@/domain/minute-range';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { MinuteSlider } from '@/shared/ui/MinuteSlider';
import { Text } from '@/shared/ui/Text';
import type { TimeSelection } from '@/shared/ui/TimePickerSheet';
import { useDayStartHour } from '@/stores/hooks';
import { DayStrip } from './DayStrip';
import { DurationChips } from './DurationChips';

type TimeFieldsProps = {
  draft: BlockDraft;
  occupied: readonly BlockContent[];
  onChange: (update: DraftUpdate) => void;
};

export function TimeFields({ draft, occupied, onChange }: TimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatEndTime, formatDuration } = useFormatters();
  const dayStartHour = useDayStartHour();
  const { content } = draft;
  const color = useCategoryLookup().getCategoryColor(content.categoryId);
  const [endTrackMin, endTrackMax] = isOvernight(draft) ? [MINUTES_PER_DAY, MAX_END_MINUTE] : [0, MINUTES_PER_DAY];
  const changeDuration = useCallback(
    (duration: number) => onChange((current) => setDuration(current, duration)),
    [onChange],
  );

  function createTimeSelection(minute: number, setTime: typeof setStart): TimeSelection {
    return {
      clockMinute: toClockMinute(minute, dayStartHour),
      onSelect: (clockMinute) => onChange((current) => setTime(current, toLogicalMinute(clockMinute, dayStartHour))),
    };
  }

  return (
    <View style={styles.fields}>
      <View style={styles.header}>
        <Text variant="captionStrong" color="textSecondary">
          {t('blockEditor.time')}
        </Text>
        <Text variant="captionStrong" isTabular>
          {formatDuration(getDuration(content))}
        </Text>
      </View>
      <DayStrip content={content} occupied={occupied} />
      <MinuteSlider
        label={t('blockEditor.start')}
        value={content.startMin}
        valueText={formatTime(content.startMin)}
        min={0}
        max={MINUTES_PER_DAY - STEP_MINUTES}
        color={color}
        timeSelection={createTimeSelection(content.startMin, setStart)}
        onChange={(startMin) => onChange((current) => setStart(current, startMin))}
      />
      <MinuteSlider
        label={t('blockEditor.end')}
        value={Math.min(content.endMin, endTrackMax)}
        valueText={formatEndTime(content.endMin)}
        min={endTrackMin}
        max={endTrackMax}
        lowerLimit={Math.max(content.startMin, endTrackMin) + STEP_MINUTES}
        color={color}
        timeSelection={createTimeSelection(content.endMin, setEndTimeOfDay)}
        onChange={(endMin) => onChange((current) => setEnd(current, endMin))}
      />
      <DurationChips value={getDuration(content)} onChange={changeDuration} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
});
