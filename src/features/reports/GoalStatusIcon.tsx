import MissedIcon from '@material-symbols/svg-400/rounded/cancel.svg';
import MetIcon from '@material-symbols/svg-400/rounded/check_circle-fill.svg';
import PendingIcon from '@material-symbols/svg-400/rounded/circle.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GoalStatus } from '@/domain/goal-history';
import { Icon } from '@/shared/ui/Icon';

const ICONS = { met: MetIcon, missed: MissedIcon, pending: PendingIcon };

export function GoalStatusIcon({ status }: { status: GoalStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`goals.status.${status}`)}>
      <Icon source={ICONS[status]} size={22} color={status === 'met' ? 'success' : 'textSecondary'} />
    </View>
  );
}
