import type { Row, Schema } from '@/database/schema';
import type { Category } from '@/domain/category';
import type { Language } from '@/domain/language';
import { createStarterCategories } from '@/domain/starter-data';

export type LocalizedText = Record<Language, string>;

export type ScenarioContext = { today: string; now: number; language: Language; dayStartHour: number };

/** Rows by table, with each table after the tables that it references. */
export type ScenarioRows = { [Table in keyof Schema]?: Schema[Table][] };

export function createCategories({ language }: ScenarioContext): Row<Category>[] {
  return createStarterCategories(language).map((category) => ({ ...category, archived: 0 }));
}

/** Returns a repeatable integer from 0 to `count` - 1 for each `seed`. */
export function pickIndex(seed: number, count: number): number {
  const noise = Math.sin(seed * 12.9898 + 1) * 43758.5453;
  return Math.floor((noise - Math.floor(noise)) * count);
}

export function pickItem<Item>(seed: number, items: readonly Item[]): Item {
  return items[pickIndex(seed, items.length)]!;
}
