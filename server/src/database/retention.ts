import { lt } from 'drizzle-orm';
import { REPORT_RETENTION_DAYS } from '../ai/contract.ts';
import { DAY_MS, getTimeFromNow } from '../time.ts';
import type { Database } from './database.ts';
import { commentReports, rateLimits, sessions, signInCodes } from './schema.ts';

/** Enforces the retention periods that the privacy page states. */
export async function deleteExpiredRows(database: Database): Promise<void> {
  const oldestReportTime = getTimeFromNow(-REPORT_RETENTION_DAYS * DAY_MS);
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
  await database.delete(sessions).where(lt(sessions.expiresAt, new Date()));
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  await database.delete(commentReports).where(lt(commentReports.createdAt, oldestReportTime));
}
