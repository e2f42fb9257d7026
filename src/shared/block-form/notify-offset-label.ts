import type { TFunction } from 'i18next';
import type { NotifyOffset } from '@/domain/block';

export function getNotifyOffsetLabel(offset: NotifyOffset | null, t: TFunction): string {
  if (offset === null) return t('common.notifyOffset.none');
  return offset === 0 ? t('common.notifyOffset.atStart') : t('common.notifyOffset.before', { minutes: offset });
}
