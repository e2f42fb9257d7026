import { getPeriodKey, type AiComment, type AiSubject } from '@/domain/ai-comment';
import type { DateRange } from '@/domain/calendar-date';
import type { Database } from './schema';

/** A goal keeps one analysis, whose period moves every day. A review is kept for each period. */
export async function findAiComment(database: Database, subject: AiSubject): Promise<AiComment | null> {
  const query = database.selectFrom('aiComments').selectAll().where('kind', '=', subject.kind);
  const comment = await (
    subject.kind === 'bottleneck'
      ? query.where('goalId', '=', subject.goalId)
      : query.where('periodKey', '=', getPeriodKey(subject))
  ).executeTakeFirst();
  return comment ?? null;
}

export async function deleteAiComment(database: Database, id: string): Promise<void> {
  await database.deleteFrom('aiComments').where('id', '=', id).execute();
}

export async function hasBlockInRange(database: Database, { from, to }: DateRange): Promise<boolean> {
  const block = await database
    .selectFrom('blocks')
    .select('id')
    .where('date', '>=', from)
    .where('date', '<=', to)
    .limit(1)
    .executeTakeFirst();
  return block !== undefined;
}
