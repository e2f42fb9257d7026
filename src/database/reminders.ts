import { millisecondsInHour } from 'date-fns/constants';
import type { Block } from '@/domain/block';
import { addDays } from '@/domain/calendar-date';
import { getLogicalTime, MINUTES_PER_DAY } from '@/domain/logical-day';
import { MAX_PENDING_COUNT } from '@/domain/reminder-plan';
import type { Database } from './schema';

/** Rows are in start order, which notification offsets and daylight saving shift by fewer than 50 blocks. */
const ROW_LIMIT = 2 * MAX_PENDING_COUNT;

/** The blocks that the nearest notifications can come from, and the second parts of the overnight ones. */
export async function listReminderBlocks(database: Database, now: Date, dayStartHour: number): Promise<Block[]> {
  // A start that daylight saving skips resolves up to an hour later, so it can still be ahead of `now`.
  const from = getLogicalTime(new Date(now.getTime() - millisecondsInHour), dayStartHour);
  const notifiedBlocks = await database
    .selectFrom('blocks')
    .selectAll()
    .where('date', '>=', from.date)
    .where((expression) => expression('date', '>', from.date).or('startMin', '>=', from.minute))
    .where('notifyOffset', 'is not', null)
    .orderBy('date')
    .orderBy('startMin')
    .limit(ROW_LIMIT)
    .execute();

  const nextDates = notifiedBlocks
    .filter(({ endMin }) => endMin === MINUTES_PER_DAY)
    .map(({ date }) => addDays(date, 1));
  const secondParts = await database
    .selectFrom('blocks')
    .selectAll()
    .where('date', 'in', nextDates)
    .where('startMin', '=', 0)
    .where('notifyOffset', 'is', null)
    .execute();
  return [...notifiedBlocks, ...secondParts];
}
