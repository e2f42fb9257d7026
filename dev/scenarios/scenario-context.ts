import type { Row, Schema } from '@/database/schema';
import type { Category } from '@/domain/category';
import type { Language } from '@/domain/language';

export type LocalizedText = Record<Language, string>;

export type ScenarioContext = { today: string; now: number; language: Language; dayStartHour: number };

/** Rows by table, with each table after the tables that it references. */
export type ScenarioRows = { [Table in keyof Schema]?: Schema[Table][] };

const STARTER_CATEGORIES = [
  { id: 'work', colorIndex: 0, name: { en: 'Work', ja: '仕事' } },
  { id: 'study', colorIndex: 2, name: { en: 'Study', ja: '勉強' } },
  { id: 'side-project', colorIndex: 4, name: { en: 'Side project', ja: '副業' } },
  { id: 'exercise', colorIndex: 1, name: { en: 'Exercise', ja: '運動' } },
  { id: 'meals', colorIndex: 3, name: { en: 'Meals', ja: '食事' } },
  { id: 'sleep', colorIndex: 6, name: { en: 'Sleep', ja: '睡眠' } },
  { id: 'free-time', colorIndex: 5, name: { en: 'Free time', ja: '自由時間' } },
];

export function createCategories({ language }: ScenarioContext): Row<Category>[] {
  return STARTER_CATEGORIES.map((category, sortOrder) => ({
    ...category,
    name: category.name[language],
    archived: 0,
    sortOrder,
  }));
}

/** Returns a repeatable integer from 0 to `count` - 1 for each `seed`. */
export function pickIndex(seed: number, count: number): number {
  const noise = Math.sin(seed * 12.9898 + 1) * 43758.5453;
  return Math.floor((noise - Math.floor(noise)) * count);
}

export function pickItem<Item>(seed: number, items: readonly Item[]): Item {
  return items[pickIndex(seed, items.length)]!;
}
