import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { ApiError } from '@/api/api-error';
import { getErrorMessage } from '@/shared/i18n/error-message';

/** Rounds up, so that a retry after the stated time succeeds. */
function formatRetryDelay({ details: { retryAfterSeconds = 1 } }: ApiError, t: TFunction): string {
  return retryAfterSeconds > secondsInHour
    ? t('account.hours', { count: Math.ceil(retryAfterSeconds / secondsInHour) })
    : t('account.minutes', { count: Math.ceil(retryAfterSeconds / secondsInMinute) });
}

/** Returns the user's message for the rejection of an action that calls the server. */
export function getRequestErrorMessage(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) return getErrorMessage(error, t);
  switch (error.code) {
    case 'rate_limited':
    case 'ai_quota_exceeded':
      return t(`account.errors.${error.code}`, { delay: formatRetryDelay(error, t) });
    case 'code_incorrect': {
      const count = error.details.remainingAttempts;
      return count ? t('account.errors.code_incorrect', { count }) : t('account.errors.code_attempts_exceeded');
    }
    case 'network_error':
    case 'timeout':
    case 'unauthorized':
    case 'premium_required':
    case 'invalid_email':
    case 'mail_unavailable':
    case 'code_expired':
    case 'code_attempts_exceeded':
    case 'server_busy':
    case 'ai_failed':
    case 'ai_unavailable':
      return t(`account.errors.${error.code}`);
    default:
      return t('account.errors.server');
  }
}
