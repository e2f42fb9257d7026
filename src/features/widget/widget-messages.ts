import type { TFunction } from 'i18next';
import type { WidgetMessages } from '@/domain/widget-input';

export function createWidgetMessages(t: TFunction): WidgetMessages {
  return {
    empty: t('widget.empty'),
    emptyHint: t('widget.emptyHint'),
    finished: t('widget.finished'),
    expired: t('widget.expired'),
    nextPrefix: t('widget.nextPrefix'),
    formatUntil: (time) => t('widget.until', { time }),
  };
}
