import type { TFunction } from 'i18next';
import { RuleError } from '@/domain/rule-error';

/** Words the rejection of a store action. Anything but a `RuleError` is a storage failure. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (!(error instanceof RuleError)) return t('common.errors.saveFailed');
  const { code, ...values } = error.violation;
  return t(`common.errors.${code}`, { replace: values });
}
