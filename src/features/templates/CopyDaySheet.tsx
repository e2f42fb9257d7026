import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useCopyActions } from '@/shared/templates/use-copy-actions';
import { useLoadedBlocks } from '@/stores/hooks';
import { OvernightNote } from './OvernightNote';
import { TargetDatesSheet } from './TargetDatesSheet';

export function CopyDaySheet({ date, onClose }: { date: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const { copyDay } = useCopyActions();
  const blocks = useLoadedBlocks(date);

  return (
    <TargetDatesSheet
      title={t('templates.copy.title', { date: formatMonthDay(date) })}
      contents={blocks}
      sourceDate={date}
      getSubmitLabel={(count) => t('templates.copy.submit', { count })}
      writeCopy={(target) => copyDay(date, target)}
      onClose={onClose}
    >
      <OvernightNote date={date} />
    </TargetDatesSheet>
  );
}
