import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeLine } from '@/domain/text';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLoadedBlocks } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { DayOverview } from './DayOverview';
import { OvernightNote } from './OvernightNote';
import { TemplateNameSheet } from './TemplateNameSheet';

export function SaveTemplateSheet({ date, onClose }: { date: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { templateStore, toastStore } = useStores();
  const blocks = useLoadedBlocks(date);

  async function saveTemplate(name: string): Promise<void> {
    await templateStore.getState().createTemplate(name, blocks);
    toastStore.getState().showToast({ message: t('templates.saved', { name: normalizeLine(name) }) });
  }

  return (
    <TemplateNameSheet title={t('templates.saveTitle')} onSave={saveTemplate} onClose={onClose}>
      <DayOverview title={formatDate(date)} blocks={blocks} />
      <OvernightNote date={date} />
    </TemplateNameSheet>
  );
}
