import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTES_PER_DAY } from '@/domain/logical-day';
import { MAX_SCORE } from '@/domain/score';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { useIsNarrowScreen } from '@/shared/theme/use-is-narrow-screen';
import { useTheme } from '@/shared/theme/use-theme';
import { Card } from '@/shared/ui/Card';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { ProgressRing } from '@/shared/ui/ProgressRing';
import { Text } from '@/shared/ui/Text';

function ScorePart({ label, value, share }: { label: string; value: string; share: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.part}>
      <View style={styles.partTexts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {value}
        </Text>
      </View>
      <ProgressBar segments={[{ share, color: colors.accent }]} />
    </View>
  );
}

type ScoreCardProps = PropsWithChildren<{
  score: number;
  isAverage?: boolean;
  goals: { share: number; text: string };
  /** Per day. */
  recordedMinutes: number;
}>;

/** A score and its two parts, with `children` as notes below them. */
export function ScoreCard({ score, isAverage, goals, recordedMinutes, children }: ScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const isNarrow = useIsNarrowScreen();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ProgressRing
          size={isNarrow ? 100 : 120}
          thickness={isNarrow ? 9 : 11}
          progress={score / MAX_SCORE}
          color={colors.accent}
          label={t(isAverage ? 'reports.score.averageLabel' : 'reports.score.label', { score })}
        >
          <Text variant="display" allowFontScaling={false} style={isNarrow ? styles.narrowScore : styles.score}>
            {score}
          </Text>
          <Text variant="microRegular" color="textSecondary" allowFontScaling={false}>
            {t(isAverage ? 'reports.score.average' : 'reports.score.outOf')}
          </Text>
        </ProgressRing>
        <View style={styles.parts}>
          <ScorePart label={t('reports.score.goalsMet')} value={goals.text} share={goals.share} />
          <ScorePart
            label={t(isAverage ? 'reports.score.recordedPerDay' : 'reports.score.recorded')}
            value={formatDuration(recordedMinutes)}
            share={recordedMinutes / MINUTES_PER_DAY}
          />
          {!isNarrow && children}
        </View>
      </View>
      {isNarrow && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  score: { lineHeight: 42 },
  narrowScore: { fontSize: 32, lineHeight: 34 },
  parts: { flex: 1, gap: 10 },
  part: { gap: SPACING.xs },
  partTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
