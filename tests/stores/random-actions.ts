import fc from 'fast-check';
import { listBlocks } from '@/database/blocks';
import { NOTIFY_OFFSETS } from '@/domain/block';
import { addDays } from '@/domain/calendar-date';
import { GOAL_TYPES } from '@/domain/goal';
import { MOOD_LEVELS } from '@/domain/mood';
import type { Stores } from '@/stores/create-stores';
import type { Undo } from '@/stores/toast-store';

const FIRST_DATE = '2027-01-10';
const DATE_COUNT = 6;
export const ALL_DATES = { from: '2000-01-01', to: '2100-01-01' };

/** Every action draws the arguments that it needs from one record, so that a failure prints all of them. */
export const actionArguments = fc.record({
  date: fc.nat(DATE_COUNT - 1).map((offset) => addDays(FIRST_DATE, offset)),
  startMin: fc.nat(47).map((step) => step * 30),
  duration: fc.constantFrom(5, 30, 60, 120, 480),
  title: fc.constantFrom('', 'Sleep', '勉強 😀', `"It's"`),
  notifyOffset: fc.constantFrom(null, ...NOTIFY_OFFSETS),
  hour: fc.nat(23),
  /** Selects a stored item, modulo their count. */
  index: fc.nat(1000),
});

export type ActionArguments = typeof actionArguments extends fc.Arbitrary<infer Value> ? Value : never;

type Action = (stores: Stores, args: ActionArguments) => Promise<Undo | void>;

export function readAllBlocks(stores: Stores) {
  return listBlocks(stores.databaseStore.getState().database, ALL_DATES);
}

function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

function pickCategoryId(stores: Stores, index: number) {
  return pickItem(stores.categoryStore.getState().categories, index)!.id;
}

function createContent(stores: Stores, { startMin, duration, title, notifyOffset, index }: ActionArguments) {
  return { startMin, endMin: startMin + duration, title, notifyOffset, categoryId: pickCategoryId(stores, index) };
}

/** The store actions that the random sequence draws from. One that has nothing to act on does nothing. */
export const ACTIONS: Record<string, Action> = {
  async addBlock(stores, args) {
    await stores.dayStore.getState().saveBlock({ date: args.date, content: createContent(stores, args), replaced: [] });
  },

  async editBlock(stores, args) {
    const block = pickItem(await readAllBlocks(stores), args.index);
    if (!block) return;
    const content = createContent(stores, args);
    await stores.dayStore.getState().saveBlock({ date: args.date, content, replaced: [block], savesPreset: true });
  },

  async moveBlock(stores, { index, startMin, duration }) {
    const block = pickItem(await readAllBlocks(stores), index);
    return block && stores.dayStore.getState().moveBlock(block, { startMin, endMin: startMin + duration });
  },

  async deleteBlock(stores, { index }) {
    const block = pickItem(await readAllBlocks(stores), index);
    return block && stores.dayStore.getState().deleteBlocks([block]);
  },

  selectDate: (stores, { date, index }) => stores.dayStore.getState().selectDate(addDays(date, (index % 3) * 14)),

  setMood: (stores, { date, index }) => stores.dayStore.getState().setMood(date, MOOD_LEVELS[index % 4] ?? null),

  async saveTemplate(stores, { date, index }) {
    const blocks = (await readAllBlocks(stores)).filter((block) => block.date === date);
    await stores.templateStore.getState().createTemplate(`Template ${index % 5}`, blocks);
  },

  async addDefaultTodo(stores, { index, title }) {
    const { templates, saveDefaultTodo } = stores.templateStore.getState();
    const template = pickItem(templates, index);
    if (template) await saveDefaultTodo(template.id, title, template.defaultTodos.length);
  },

  async applyTemplate(stores, { date, index }) {
    const { templates, findConflicts, applyTemplate } = stores.templateStore.getState();
    const template = pickItem(templates, index);
    if (!template) return;
    const { blocks } = await findConflicts(template.blocks, [date]);
    return (await applyTemplate(template.id, { dates: [date], replaced: blocks })).undo;
  },

  async copyBlock(stores, args) {
    const { findConflicts, copyBlock } = stores.templateStore.getState();
    const content = { ...createContent(stores, args), title: 'Copy' };
    const { blocks } = await findConflicts([content], [args.date]);
    return copyBlock(content, { dates: [args.date], replaced: blocks });
  },

  async duplicateTemplate(stores, { index, hour }) {
    const { templates, duplicateTemplate } = stores.templateStore.getState();
    const template = pickItem(templates, index);
    if (template) await duplicateTemplate(template.id, `Template ${hour % 5}`);
  },

  async removeUpcomingUses(stores, { index }) {
    const { templates, removeUpcomingUses } = stores.templateStore.getState();
    const template = pickItem(templates, index);
    return template && removeUpcomingUses(template.id);
  },

  async deleteTemplate(stores, { index }) {
    const { templates, deleteTemplate } = stores.templateStore.getState();
    const template = pickItem(templates, index);
    return template && deleteTemplate(template.id);
  },

  changeDayStart: (stores, { hour }) => stores.dayStartStore.getState().changeDayStart(hour),

  async removeCategory(stores, { index }) {
    const removal = await stores.categoryStore.getState().removeCategory(pickCategoryId(stores, index));
    return removal.kind === 'deleted' ? removal.undo : undefined;
  },

  restoreCategory: (stores, { index }) =>
    stores.categoryStore.getState().restoreCategory(pickCategoryId(stores, index)),

  async addCategory(stores, { index, hour }) {
    await stores.categoryStore.getState().addCategory({ name: `Category ${index % 4}`, colorIndex: hour });
  },

  createGoal: (stores, { index, hour, duration, date }) =>
    stores.goalStore
      .getState()
      .createGoal(
        { categoryId: pickCategoryId(stores, index), type: GOAL_TYPES[hour % 5], valueMin: duration, days: 127 },
        addDays(date, -DATE_COUNT),
      ),

  async deleteGoal(stores, { index }) {
    const { revisions, deleteGoal } = stores.goalStore.getState();
    const revision = pickItem(revisions, index);
    return revision && deleteGoal(revision.id);
  },
};
