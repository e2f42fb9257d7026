import { RuleError } from './rule-error';
import { MAX_NAME_LENGTH, parseLine } from './text';

export type Category = { id: string; name: string; colorIndex: number; archived: boolean; sortOrder: number };

/** The part of a category that the user edits. */
export type CategoryDraft = Pick<Category, 'name' | 'colorIndex'>;

function toComparableName(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}

/**
 * Returns the normalised name. Throws a `RuleError` when it is empty, too long, or differs from the name of one of
 * `otherCategories` only in case or character width.
 */
export function parseCategoryName(text: string, otherCategories: readonly Category[]): string {
  const name = parseLine(text, MAX_NAME_LENGTH);
  const duplicate = otherCategories.find((other) => toComparableName(other.name) === toComparableName(name));
  if (duplicate) throw new RuleError({ code: 'duplicateName', name: duplicate.name });
  return name;
}

/** Throws a `RuleError` when `categoryId` is not one of `categories`. */
export function getCategory(categories: readonly Category[], categoryId: string): Category {
  const category = categories.find(({ id }) => id === categoryId);
  if (!category) throw new RuleError({ code: 'notFound' });
  return category;
}

/** The last active category cannot be deleted or archived, because every block needs one. */
export function canRemoveCategory(categories: readonly Category[], categoryId: string): boolean {
  return categories.some(({ id, archived }) => id !== categoryId && !archived);
}

export function getNextSortOrder(categories: readonly Category[]): number {
  return Math.max(-1, ...categories.map(({ sortOrder }) => sortOrder)) + 1;
}

/** The first of a palette's `colorCount` colours that the fewest active categories have. */
export function suggestColorIndex(categories: readonly Category[], colorCount: number): number {
  const useCounts = Array.from(
    { length: colorCount },
    (_, index) =>
      categories.filter(({ archived, colorIndex }) => !archived && colorIndex % colorCount === index).length,
  );
  return useCounts.indexOf(Math.min(...useCounts));
}
