import HourglassIcon from '@material-symbols/svg-400/rounded/hourglass_empty.svg';
import OfflineIcon from '@material-symbols/svg-400/rounded/wifi_off.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '@/api/api-error';
import { getRequestErrorMessage } from '@/shared/account/request-error-message';
import { Banner } from '@/shared/ui/Banner';

export function AiErrorBanner({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const message = getRequestErrorMessage(error, t);
  const action = { label: t(isApiError(error, 'unauthorized') ? 'account.signIn' : 'common.retry'), onPress: onRetry };

  if (isApiError(error, 'ai_quota_exceeded')) return <Banner icon={HourglassIcon} message={message} />;
  if (isApiError(error, 'payload_too_large')) return <Banner isError message={t('ai.tooManyGoals')} />;
  if (isApiError(error, 'network_error')) {
    return <Banner icon={OfflineIcon} message={t('ai.offline')} action={action} />;
  }
  return <Banner isError message={message} action={action} />;
}
