import HistoryIcon from '@material-symbols/svg-400/rounded/history.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/shared/theme/use-theme';
import { ListRow } from '@/shared/ui/ListRow';
import { useStores } from '@/stores/stores-context';
import { isErrorOutcome, useBillingAction } from './use-billing-action';

export function RestorePurchasesRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { toastStore } = useStores();
  const { runningKind, start } = useBillingAction((outcome) =>
    toastStore.getState().showToast({ message: t(`paywall.outcomes.${outcome}`), isError: isErrorOutcome(outcome) }),
  );

  return (
    <ListRow
      icon={HistoryIcon}
      title={t('paywall.restore')}
      trailing={runningKind && <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />}
      onPress={() => start({ kind: 'restore' })}
    />
  );
}
