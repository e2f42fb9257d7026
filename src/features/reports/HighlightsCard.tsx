import RunIcon from '@material-symbols/svg-400/rounded/local_fire_department.svg';
import AllGoalsIcon from '@material-symbols/svg-400/rounded/task_alt.svg';
import BestDayIcon from '@material-symbols/svg-400/rounded/trophy.svg';
import BestGoalIcon from '@material-symbols/svg-400/rounded/workspace_premium.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Highlight } from '@/domain/report-summary';
import { formatPercent, useGoalFormatters } from '@/shared/goals/use-goal-formatters';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { TitledCard } from '@/shared/ui/TitledCard';

const ICONS = { bestDay: BestDayIcon, allGoalsMet: AllGoalsIcon, bestGoal: BestGoalIcon, longestRun: RunIcon };

export function HighlightsCard({ highlights }: { highlights: readonly Highlight[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { formatNamedRule, formatOutcomeCount } = useGoalFormatters();

  function formatHighlight(highlight: Highlight): { subject?: string; value: string } {
    switch (highlight.kind) {
      case 'bestDay':
        return {
          subject: formatDate(highlight.date),
          value: t('reports.highlights.points', { count: highlight.score }),
        };
      case 'allGoalsMet':
        return { value: t('goals.counts.days', { count: highlight.dayCount }) };
      case 'bestGoal':
        return {
          subject: formatNamedRule(highlight.summary.goal),
          value: formatPercent(highlight.summary.successRate),
        };
      case 'longestRun': {
        const { goal, longestRun } = highlight.summary;
        return { subject: formatNamedRule(goal), value: formatOutcomeCount(goal.type, longestRun) };
      }
    }
  }

  return (
    <TitledCard title={t('reports.highlights.title')}>
      {highlights.map((highlight) => {
        const { subject, value } = formatHighlight(highlight);
        return (
          <ListRow
            key={highlight.kind}
            title={t(`reports.highlights.${highlight.kind}`)}
            subtitle={subject}
            leading={
              <View style={[styles.icon, { backgroundColor: colors.accentSubtle }]}>
                <Icon source={ICONS[highlight.kind]} size={20} color="accent" />
              </View>
            }
            trailing={<Text variant="bodyStrong">{value}</Text>}
            style={styles.row}
          />
        );
      })}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  icon: { padding: SPACING.sm, borderRadius: RADIUS.pill },
});
