import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { BlocksByDate } from '@/domain/block';
import { DayNotes } from '@/shared/notes/DayNotes';
import { useStores } from '@/stores/stores-context';
import { BlockList } from './BlockList';

/** The lists under the donut are the longest part of Day, so they follow a date change or a save in a later render. */
export function DayDetails({ date }: { date: string }): ReactElement {
  const blocksByDate = useStore(useStores().dayStore, (state) => state.blocksByDate);
  const deferredDay = useDeferredValue(useMemo(() => ({ date, blocksByDate }), [date, blocksByDate]));
  return <DayLists {...deferredDay} />;
}

const DayLists = memo(function DayLists({ date, blocksByDate }: { date: string; blocksByDate: BlocksByDate }) {
  return (
    <>
      <BlockList date={date} blocksByDate={blocksByDate} />
      <DayNotes date={date} />
    </>
  );
});
