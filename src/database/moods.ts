import type { DateRange } from '@/domain/calendar-date';
import type { Mood, MoodLevel } from '@/domain/mood';
import type { Database } from './schema';

export function listMoods(database: Database, { from, to }: DateRange): Promise<Mood[]> {
  return database.selectFrom('moods').selectAll().where('date', '>=', from).where('date', '<=', to).execute();
}

/** A null `level` clears the date's mood. */
export async function writeMood(database: Database, date: string, level: MoodLevel | null): Promise<void> {
  if (level === null) await database.deleteFrom('moods').where('date', '=', date).execute();
  else await database.replaceInto('moods').values({ date, level }).execute();
}
