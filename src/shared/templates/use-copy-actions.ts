import { useTranslation } from 'react-i18next';
import type { BlockContent } from '@/domain/block';
import type { CopyTarget } from '@/domain/block-copy';
import type { Template } from '@/domain/template';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useStores } from '@/stores/stores-context';
import type { Undo } from '@/stores/toast-store';

type AnnouncedCopyActions = {
  applyTemplate: (template: Template, target: CopyTarget) => Promise<void>;
  copyDay: (sourceDate: string, target: CopyTarget) => Promise<void>;
  copyBlock: (content: BlockContent, target: CopyTarget) => Promise<void>;
};

/** The store's copy actions, each followed by a toast that offers Undo. */
export function useCopyActions(): AnnouncedCopyActions {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { templateStore, toastStore, services } = useStores();

  function formatDates({ dates }: CopyTarget): string {
    return dates.length === 1 ? formatDate(dates[0]!) : t('templates.dates.count', { count: dates.length });
  }

  function announceResult(message: string, undo: Undo): void {
    services.haptics.trigger('success');
    toastStore.getState().showToast({ message, undo });
  }

  return {
    async applyTemplate({ id, name }, target) {
      const { undo, hasSkippedTodos } = await templateStore.getState().applyTemplate(id, target);
      const messageKey = hasSkippedTodos ? 'templates.apply.doneWithoutTodos' : 'templates.apply.done';
      announceResult(t(messageKey, { name, dates: formatDates(target) }), undo);
    },
    async copyDay(sourceDate, target) {
      const undo = await templateStore.getState().copyDay(sourceDate, target);
      announceResult(t('templates.copy.done', { dates: formatDates(target) }), undo);
    },
    async copyBlock(content, target) {
      const undo = await templateStore.getState().copyBlock(content, target);
      announceResult(t('templates.repeat.done', { title: content.title, dates: formatDates(target) }), undo);
    },
  };
}
