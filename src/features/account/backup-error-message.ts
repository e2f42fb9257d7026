import type { TFunction } from 'i18next';
import { isApiError } from '@/api/api-error';
import { SnapshotError } from '@/domain/snapshot-error';
import { getRequestErrorMessage } from '@/shared/account/request-error-message';
import type { BackupFailure } from '@/stores/backup-store';

export function getBackupErrorMessage({ operation, error }: BackupFailure, t: TFunction): string {
  if (error instanceof SnapshotError) {
    return operation === 'restore' ? t(`backup.errors.${error.code}`) : t('backup.errors.invalidLocalData');
  }
  if (operation === 'restore' && isApiError(error, 'malformed_response')) return t('backup.errors.truncated');
  if (isApiError(error, 'backup_not_found')) return t('backup.errors.notFound');
  if (isApiError(error, 'payload_too_large')) return t('backup.errors.tooLarge');
  return t(`backup.errors.${operation}`, { reason: getRequestErrorMessage(error, t) });
}
