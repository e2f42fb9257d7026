import { RuleError } from './rule-error';

/** Limits in code points. */
export const MAX_TITLE_LENGTH = 40;
export const MAX_NAME_LENGTH = 40;
export const MAX_TODO_LENGTH = 200;
export const MAX_MEMO_LENGTH = 10_000;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Trims `text` and replaces the line breaks and tabs of pasted text with one space. */
export function normalizeLine(text: string): string {
  return text.replace(/[\r\n\t]+/g, ' ').trim();
}

/** Returns the normalised line. Throws a `RuleError` when it is empty or longer than `maxLength`. */
export function parseLine(text: string, maxLength: number): string {
  const line = normalizeLine(text);
  if (line === '') throw new RuleError({ code: 'textRequired' });
  if (countCodePoints(line) > maxLength) throw new RuleError({ code: 'textTooLong', maxLength });
  return line;
}
