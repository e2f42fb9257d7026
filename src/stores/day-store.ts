import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { resolveBlockTitle } from '@/database/block-title';
import { applyBlockChange, invertBlockChange, listBlocks, type BlockChange } from '@/database/blocks';
import { listMoods, writeMood } from '@/database/moods';
import { upsertPreset } from '@/database/presets';
import { groupBlocksByDate, type Block, type BlockContent, type BlocksByDate } from '@/domain/block';
import { addDays, DAYS_PER_WEEK, expandRange, getWeekRange, type DateRange } from '@/domain/calendar-date';
import type { MinuteRange } from '@/domain/minute-range';
import type { MoodLevel } from '@/domain/mood';
import { splitAtDayEnd, type BlockParts } from '@/domain/overnight';
import { getPresetContent } from '@/domain/preset';
import { createId } from './create-id';
import type { StoreDependencies } from './store-dependencies';
import type { Undo } from './toast-store';

export type SaveBlockInput = {
  date: string;
  /** An `endMin` above 1440 stores an overnight pair. */
  content: BlockContent;
  /** The stored blocks that are being edited; empty for a new block. */
  replaced: readonly Block[];
  savesPreset?: boolean;
};

export type DayState = {
  selectedDate: string;
  /** The dates that `blocksByDate` and `moodByDate` cover: at least the selected week and a day on each side. */
  loadedRange: DateRange;
  blocksByDate: BlocksByDate;
  moodByDate: Readonly<Record<string, MoodLevel>>;
  /** Selects `date` at once when its week is loaded, and otherwise as soon as it is, so no frame shows it empty. */
  selectDate(date: string): Promise<void>;
  saveBlock(input: SaveBlockInput): Promise<BlockParts>;
  moveBlock(block: Block, range: MinuteRange): Promise<Undo>;
  deleteBlocks(blocks: readonly Block[]): Promise<Undo>;
  setMood(date: string, level: MoodLevel | null): Promise<void>;
};

export type DayStore = StoreApi<DayState>;

/** The extra day on each side shows whether the week's first and last blocks belong to overnight pairs. */
export function getRequiredRange(date: string): DateRange {
  return expandRange(getWeekRange(date), 1);
}

export async function createDayStore({ services, databaseStore, clockStore }: StoreDependencies): Promise<DayStore> {
  const { database, write, watchTables } = databaseStore.getState();
  let requestedDate = clockStore.getState().today;

  /** Loads the requested week and its two neighbours. */
  async function loadRequestedDate(): Promise<void> {
    const loadedRange = expandRange(getRequiredRange(requestedDate), DAYS_PER_WEEK);
    const [blocks, moods] = await Promise.all([listBlocks(database, loadedRange), listMoods(database, loadedRange)]);
    if (!coversDate(loadedRange, requestedDate)) return;
    store.setState((state) => ({
      selectedDate: requestedDate,
      loadedRange,
      blocksByDate: replaceEqualDeep(state.blocksByDate, groupBlocksByDate(blocks)),
      moodByDate: Object.fromEntries(moods.map(({ date, level }) => [date, level])),
    }));
  }

  function coversDate(loadedRange: DateRange, date: string): boolean {
    const { from, to } = getRequiredRange(date);
    return loadedRange.from <= from && to <= loadedRange.to;
  }

  async function changeBlocks(change: BlockChange): Promise<Undo> {
    await write(['blocks'], (transaction) => applyBlockChange(transaction, change, services.clock.getNow()));
    return async () => {
      await changeBlocks(invertBlockChange(change));
    };
  }

  const store = createStore<DayState>((set, get) => ({
    selectedDate: requestedDate,
    loadedRange: getRequiredRange(requestedDate),
    blocksByDate: {},
    moodByDate: {},

    async selectDate(date) {
      requestedDate = date;
      const { loadedRange } = get();
      if (coversDate(loadedRange, date)) set({ selectedDate: date });
      const neighbors = [addDays(date, -DAYS_PER_WEEK), addDays(date, DAYS_PER_WEEK)];
      if (!neighbors.every((neighbor) => coversDate(loadedRange, neighbor))) await loadRequestedDate();
    },

    saveBlock: ({ date, content, replaced, savesPreset = false }) =>
      write(savesPreset ? ['blocks', 'presets'] : ['blocks'], async (transaction) => {
        const title = await resolveBlockTitle(transaction, content);
        const now = services.clock.getNow();
        const toBlock = (part: BlockContent, index: number): Block => ({
          ...part,
          id: replaced[index]?.id ?? createId(),
          date: addDays(date, index),
          updatedAt: now.getTime(),
        });
        const [first, second] = splitAtDayEnd({ ...content, title });
        const added: BlockParts = second ? [toBlock(first, 0), toBlock(second, 1)] : [toBlock(first, 0)];
        await applyBlockChange(transaction, { removed: replaced, added }, now);
        if (savesPreset) await upsertPreset(transaction, { ...getPresetContent(content), title, id: createId() });
        return added;
      }),

    moveBlock: (block, { startMin, endMin }) =>
      changeBlocks({
        removed: [block],
        added: [{ ...block, startMin, endMin, updatedAt: services.clock.getNow().getTime() }],
      }),

    deleteBlocks: (blocks) => changeBlocks({ removed: blocks, added: [] }),

    setMood: (date, level) => write(['moods'], (transaction) => writeMood(transaction, date, level)),
  }));

  await watchTables(['blocks', 'moods'], loadRequestedDate);
  return store;
}
