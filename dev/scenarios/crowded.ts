import { addDays, listDates } from '@/domain/calendar-date';
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '@/domain/text';
import { createId } from '@/stores/create-id';
import { createDemoRows, createGoal, EVERY_DAY } from './demo';
import { pickItem, type LocalizedText, type ScenarioContext, type ScenarioRows } from './scenario-context';

const CATEGORY_COUNT = 30;
const BLOCKS_PER_DAY = 40;
const BLOCK_INTERVAL_MINUTES = 25;
const FIRST_BLOCK_MINUTE = 360;

const LONG_TEXT: LocalizedText = {
  en: 'Quarterly international partnership review with the regional marketing and customer support teams',
  ja: '海外パートナーとの四半期業績レビューおよび来年度マーケティング戦略に関する打ち合わせの事前準備と資料の最終確認',
};

/** The demo with long text everywhere, 30 categories, and 40 short blocks on each of the last seven days. */
export function createCrowdedRows(context: ScenarioContext): ScenarioRows {
  const demo = createDemoRows(context);
  const longText = LONG_TEXT[context.language];
  const createText = (index: number, length = MAX_TITLE_LENGTH): string =>
    `${index + 1} ${longText}`.slice(0, length).trim();
  const firstDate = addDays(context.today, -6);
  const categories = Array.from(
    { length: CATEGORY_COUNT },
    (_, index) =>
      demo.categories[index] ?? {
        id: `category-${index}`,
        name: createText(index, MAX_NAME_LENGTH),
        colorIndex: index,
        archived: 0,
        sortOrder: index,
      },
  );
  const crowdedBlocks = listDates({ from: firstDate, to: context.today }).flatMap((date, dateIndex) =>
    Array.from({ length: BLOCKS_PER_DAY }, (_, index) => {
      const startMin = FIRST_BLOCK_MINUTE + index * BLOCK_INTERVAL_MINUTES;
      return {
        id: createId(),
        date,
        startMin,
        endMin: startMin + pickItem(index + dateIndex, [5, 10, 15, 20, 25, 25]),
        categoryId: categories[index % CATEGORY_COUNT]!.id,
        title: createText(index),
        notifyOffset: null,
        updatedAt: context.now,
      };
    }),
  );

  return {
    ...demo,
    categories,
    blocks: [...demo.blocks.filter(({ date }) => date < firstDate), ...crowdedBlocks],
    presets: demo.presets.map((preset, index) => ({ ...preset, title: createText(index) })),
    templates: demo.templates.map((template, index) => ({ ...template, name: createText(index) })),
    goalRevisions: [
      ...demo.goalRevisions,
      ...categories.slice(-6).map(({ id }) => createGoal(id, 'min', 15, EVERY_DAY, firstDate)),
    ],
    todoGroups: demo.todoGroups.map((group, index) => ({ ...group, name: createText(index) })),
    todos: demo.todos.map((todo) => ({ ...todo, text: `${todo.text} ${longText}` })),
    memos: demo.memos.map((memo) => ({ ...memo, body: `${longText}\n`.repeat(30) + memo.body })),
  };
}
