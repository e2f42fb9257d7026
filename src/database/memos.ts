import { sql, type RawBuilder } from 'kysely';
import type { DateRange } from '@/domain/calendar-date';
import type { LatestMemo, Memo } from '@/domain/memo';
import type { MoodLevel } from '@/domain/mood';
import { toGlobPattern, type SearchTerm } from '@/domain/text-search';
import type { Database, Row, TableName } from './schema';

type MemoTable = 'memos' | 'memoDrafts';

export const MEMO_TABLES: readonly TableName[] = ['memos', 'memoDrafts'];

/** A journal entry is identified by its date, and a free memo by its id. */
export type MemoKey = { date: string } | Pick<Memo, 'id' | 'date'>;

export type MemoFilter = { kind: 'journal' | 'free' } | { kind: 'search'; terms: readonly SearchTerm[] };

export type MemoListItem = LatestMemo & { mood: MoodLevel | null };

/** In code points: more than two lines of any screen. */
const PREVIEW_LENGTH = 240;

/** Every memo once, with its draft in its place where it has one. */
const LATEST_MEMOS = sql`(
  SELECT id, date, body, updatedAt, 1 AS isDraft FROM memoDrafts
  UNION ALL
  SELECT id, date, body, updatedAt, 0 AS isDraft FROM memos
  WHERE NOT EXISTS (SELECT 1 FROM memoDrafts WHERE memoDrafts.id = memos.id OR memoDrafts.date = memos.date)
)`;

function matchKey(key: MemoKey): RawBuilder<boolean> {
  return 'id' in key && key.date === null ? sql`id = ${key.id}` : sql`date = ${key.date}`;
}

function matchFilter(filter: MemoFilter): RawBuilder<unknown> {
  if (filter.kind !== 'search') return filter.kind === 'journal' ? sql`date IS NOT NULL` : sql`date IS NULL`;
  const conditions = filter.terms.map((spellings) => {
    const alternatives = spellings.map((spelling) => sql`body GLOB ${toGlobPattern(spelling)}`);
    return sql`(${sql.join(alternatives, sql` OR `)})`;
  });
  return sql.join(conditions, sql` AND `);
}

export async function findLatestMemo(database: Database, key: MemoKey): Promise<LatestMemo | null> {
  const { rows } = await sql<Row<LatestMemo>>`SELECT * FROM ${LATEST_MEMOS} WHERE ${matchKey(key)}`.execute(database);
  return rows[0] ? { ...rows[0], isDraft: rows[0].isDraft === 1 } : null;
}

/**
 * Journal entries by date and the others by last edit, newest first. Only search results have their whole `body`; the
 * other lists have its beginning.
 */
export async function listMemos(database: Database, filter: MemoFilter, limit: number): Promise<MemoListItem[]> {
  const order = filter.kind === 'journal' ? sql`date DESC` : sql`updatedAt DESC`;
  const body =
    filter.kind === 'search' ? sql`body` : sql`substr(ltrim(body, char(9, 10, 13, 32)), 1, ${PREVIEW_LENGTH})`;
  const { rows } = await sql<Row<MemoListItem>>`
    SELECT id, date, ${body} AS body, updatedAt, isDraft, (SELECT level FROM moods WHERE moods.date = page.date) AS mood
    FROM (SELECT * FROM ${LATEST_MEMOS} WHERE ${matchFilter(filter)} ORDER BY ${order} LIMIT ${limit}) AS page
    ORDER BY ${order}`.execute(database);
  return rows.map((row) => ({ ...row, isDraft: row.isDraft === 1 }));
}

/** The dates in `range` that have a journal entry or a draft of one. */
export async function listJournalDates(database: Database, { from, to }: DateRange): Promise<string[]> {
  const { rows } = await sql<{ date: string }>`
    SELECT date FROM ${LATEST_MEMOS} WHERE date BETWEEN ${from} AND ${to}`.execute(database);
  return rows.map(({ date }) => date);
}

/** Replaces the row with the same id or date. */
export async function writeMemo(database: Database, table: MemoTable, memo: Memo): Promise<void> {
  await database.replaceInto(table).values(memo).execute();
}

/** Resolves to the deleted row, if there was one. */
export function deleteMemoRow(database: Database, table: MemoTable, key: MemoKey): Promise<Memo | undefined> {
  return database.deleteFrom(table).where(matchKey(key)).returningAll().executeTakeFirst();
}
