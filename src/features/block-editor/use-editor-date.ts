import { useState } from 'react';
import { listBlocks } from '@/database/blocks';
import { groupBlocksByDate, type BlocksByDate } from '@/domain/block';
import { useRunAction } from '@/shared/ui/use-run-action';
import { getRequiredRange } from '@/stores/day-store';
import { useStores } from '@/stores/stores-context';

type EditorDate = {
  date: string;
  /** Covers the week of `date`, for the weekly goals, and a day on each side, for overnight blocks. */
  blocksByDate: BlocksByDate;
  changeDate: (date: string) => void;
};

/** The blocks are read once for each date: a subscription would show a saved block as overlapping its own draft. */
export function useEditorDate(initialDate: string): EditorDate {
  const { dayStore, databaseStore } = useStores();
  const runAction = useRunAction();
  const [day, setDay] = useState({ date: initialDate, blocksByDate: dayStore.getState().blocksByDate });

  function changeDate(date: string): void {
    runAction(async () => {
      const blocks = await listBlocks(databaseStore.getState().database, getRequiredRange(date));
      setDay({ date, blocksByDate: groupBlocksByDate(blocks) });
    });
  }

  return { ...day, changeDate };
}
