import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Block } from '@/domain/block';
import { getCurrentActivity } from '@/domain/current-activity';
import { getDuration, sumDurations, type MinuteRange } from '@/domain/minute-range';
import { estimateTextWidth } from '@/domain/text-width';
import { useRing } from '@/shared/donut-chart/DonutChart';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { TYPOGRAPHY } from '@/shared/theme/tokens';
import { Text } from '@/shared/ui/Text';
import { useStores } from '@/stores/stores-context';

const FIGURE_WIDTH_PER_RADIUS = 1.4;
const MIN_RADIUS_FOR_BODY_TEXT = 76;

export function TodayCenter(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTime, formatTimeParts } = useFormatters();
  const { clockStore, dayStore } = useStores();
  const { today, minute } = useStore(clockStore);
  const blocksByDate = useStore(dayStore, (state) => state.blocksByDate);
  const activity = getCurrentActivity({ date: today, minute }, blocksByDate);
  const { digits, dayPeriod } = formatTimeParts(minute);

  function describeActivity(): Pick<CenterTextProps, 'title' | 'caption'> {
    switch (activity.kind) {
      case 'current':
        return {
          title: activity.block.title,
          caption: t('day.timeLeft', { duration: formatDuration(activity.remainingMinutes) }),
        };
      case 'upcoming':
        return {
          title: t('day.next', { title: activity.block.title }),
          caption: t('day.startsAt', { time: formatTime(activity.block.startMin) }),
        };
      case 'finished':
        return { title: t('day.finished'), caption: t('day.tapToAdd') };
      case 'empty':
        return { title: t('day.nothingPlanned'), caption: t('day.tapToAdd') };
    }
  }

  return <CenterText overline={dayPeriod} figure={digits} {...describeActivity()} />;
}

export function DateCenter({ blocks, isFuture }: { blocks: readonly Block[]; isFuture: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  if (blocks.length === 0) return <CenterText title={t('day.nothingPlanned')} caption={t('day.tapToAdd')} />;

  return (
    <CenterText
      figure={formatDuration(sumDurations(blocks))}
      title={t(isFuture ? 'day.planned' : 'day.recorded')}
      caption={t('day.blockCount', { count: blocks.length })}
    />
  );
}

export function DragCenter({ title, range }: { title: string; range: MinuteRange }): ReactElement {
  const { formatDuration, formatTimeRange } = useFormatters();
  return <CenterText figure={formatDuration(getDuration(range))} title={title} caption={formatTimeRange(range)} />;
}

type CenterTextProps = { overline?: string | null; figure?: string; title: string; caption: string };

/** Sized to the hole rather than to the system's text size; the list below repeats it in scalable text. */
function CenterText({ overline, figure, title, caption }: CenterTextProps): ReactElement {
  const { innerRadius } = useRing();
  const isSpacious = innerRadius >= MIN_RADIUS_FOR_BODY_TEXT;
  const lineProps = { align: 'center', numberOfLines: 1, allowFontScaling: false } as const;
  const fittingSize = (innerRadius * FIGURE_WIDTH_PER_RADIUS) / estimateTextWidth(figure ?? '', 1);
  const fontSize = Math.floor(Math.min(TYPOGRAPHY.display.fontSize, innerRadius / 2, fittingSize));

  return (
    <View accessible style={styles.center}>
      {overline && (
        <Text {...lineProps} variant="micro" color="textSecondary">
          {overline}
        </Text>
      )}
      {figure && (
        <Text {...lineProps} variant="display" isTabular style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}>
          {figure}
        </Text>
      )}
      <Text {...lineProps} variant={isSpacious ? 'bodyStrong' : 'captionStrong'}>
        {title}
      </Text>
      <Text
        {...lineProps}
        variant={isSpacious ? 'caption' : 'microRegular'}
        color="textSecondary"
        isTabular
        adjustsFontSizeToFit
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignSelf: 'stretch' },
});
