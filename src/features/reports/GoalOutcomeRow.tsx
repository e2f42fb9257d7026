import MissedIcon from '@material-symbols/svg-400/rounded/cancel.svg';
import MetIcon from '@material-symbols/svg-400/rounded/check_circle-fill.svg';
import PendingIcon from '@material-symbols/svg-400/rounded/circle.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GoalOutcome } from '@/domain/goal-history';
import { GoalResultValue } from '@/shared/goals/GoalResultValue';
import { Icon } from '@/shared/ui/Icon';
import { ReportGoalRow } from './ReportGoalRow';

const ICONS = { met: MetIcon, missed: MissedIcon, pending: PendingIcon };

export function GoalOutcomeRow({ outcome }: { outcome: GoalOutcome }): ReactElement {
  const { t } = useTranslation();
  const { result, status } = outcome;

  return (
    <ReportGoalRow goal={result.goal}>
      <GoalResultValue outcome={outcome} />
      <View accessible role="img" aria-label={t(`goals.status.${status}`)}>
        <Icon source={ICONS[status]} size={22} color={status === 'met' ? 'success' : 'textSecondary'} />
      </View>
    </ReportGoalRow>
  );
}
