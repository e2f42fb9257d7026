import { countCodePoints, MAX_MEMO_LENGTH } from './text';

/** A memo with a `date` is that date's journal entry. */
export type Memo = { id: string; date: string | null; body: string; updatedAt: number };

export type MemoContent = Omit<Memo, 'updatedAt'>;

/** A memo as the user last typed it. `isDraft` means that the text is in `memoDrafts` and not yet in `memos`. */
export type LatestMemo = Memo & { isDraft: boolean };

export function isMemoTooLong(body: string): boolean {
  return countCodePoints(body) > MAX_MEMO_LENGTH;
}

/** Joins the lines of `text` and collapses its spaces. */
export function toPreviewLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The first line that has text, and the rest as one line. */
export function splitMemoTitle(body: string): { title: string; rest: string } {
  const [title = '', ...otherLines] = body.trim().split('\n');
  return { title: toPreviewLine(title), rest: toPreviewLine(otherLines.join(' ')) };
}
