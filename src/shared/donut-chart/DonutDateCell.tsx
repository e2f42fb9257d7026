import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { DATE_RING_SIZE, DateCell, type DateCellProps } from '@/shared/ui/DateCell';
import { MiniDonut } from './MiniDonut';
import type { CategoryRange } from './use-day-arcs';

type DonutDateCellProps = Omit<DateCellProps, 'ring' | 'description'> & {
  /** Undefined draws no ring; an empty list draws a grey one. */
  blocks: readonly CategoryRange[] | undefined;
};

/** A date inside a small donut of its blocks. */
export const DonutDateCell = memo(function DonutDateCell({ blocks, ...cellProps }: DonutDateCellProps) {
  const { t } = useTranslation();
  return (
    <DateCell
      {...cellProps}
      ring={blocks && <MiniDonut blocks={blocks} size={DATE_RING_SIZE} />}
      description={blocks?.length ? t('day.blockCount', { count: blocks.length }) : undefined}
    />
  );
});
