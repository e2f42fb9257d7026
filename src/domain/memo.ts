/** A memo with a `date` is that date's journal entry. */
export type Memo = { id: string; date: string | null; body: string; updatedAt: number };
