import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportLevel } from '@/domain/report-period';
import { Text } from '@/shared/ui/Text';

type ScoreChangeProps = {
  level: ReportLevel;
  score: number;
  /** Null when there is nothing to compare with, and undefined while it loads. */
  baselineScore: number | null | undefined;
};

export function ScoreChange({ level, score, baselineScore }: ScoreChangeProps): ReactElement {
  const { t } = useTranslation();
  const change = score - (baselineScore ?? score);

  function formatChange(): string {
    // A no-break space keeps the line's height.
    if (baselineScore === undefined) return '\u00a0';
    if (baselineScore === null) return t('reports.change.unavailable');
    const direction = change === 0 ? 'same' : change > 0 ? 'above' : 'below';
    return t(`reports.change.${direction}`, { points: Math.abs(change), baseline: t(`reports.baselines.${level}`) });
  }

  return (
    <Text variant="caption" color={change > 0 ? 'success' : 'textSecondary'}>
      {formatChange()}
    </Text>
  );
}
