import { useCallback, useState } from 'react';
import { listBlocks } from '@/database/blocks';
import { groupBlocksByDate, type BlocksByDate } from '@/domain/block';
import { expandRange, getWeekRange } from '@/domain/calendar-date';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useStores } from '@/stores/stores-context';

type EditorDate = {
  date: string;
  /** Covers the week of `date`, for the weekly goals, and a day on each side, for overnight blocks. */
  blocksByDate: BlocksByDate;
  changeDate: (date: string) => void;
};

/** The blocks are read once a date: a subscription would show a saved block as overlapping its own draft. */
export function useEditorDate(initialDate: string): EditorDate {
  const { dayStore, databaseStore } = useStores();
  const runAction = useRunAction();
  const [day, setDay] = useState({ date: initialDate, blocksByDate: dayStore.getState().blocksByDate });

  const changeDate = useCallback(
    (date: string) =>
      runAction(async () => {
        const blocks = await listBlocks(databaseStore.getState().database, expandRange(getWeekRange(date), 1));
        setDay({ date, blocksByDate: groupBlocksByDate(blocks) });
      }),
    [runAction, databaseStore],
  );
  return { ...day, changeDate };
}
