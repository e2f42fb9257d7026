import type { TFunction } from 'i18next';
import { RuleError } from '@/domain/rule-error';

/** Words the rejection of a store action. Anything but a `RuleError` is a storage failure. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (!(error instanceof RuleError)) return t('common.errors.saveFailed');
  const { violation } = error;
  switch (violation.code) {
    case 'overlap':
      return t('common.errors.overlap', { title: violation.title });
    case 'textTooLong':
      return t('common.errors.textTooLong', { maxLength: violation.maxLength });
    case 'duplicateName':
      return t('common.errors.duplicateName', { name: violation.name });
    default:
      return t(`common.errors.${violation.code}`);
  }
}
