import { getTableName, inArray } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database, Transaction } from '../database/database.ts';
import { rateLimits } from '../database/schema.ts';
import { computeKeyedHash } from '../keyed-hash.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.ts';
import { ApiError } from './api-error.ts';

export const DEFAULT_RATE_LIMITS = {
  codeRequestsPerEmail: { maxCount: 5, windowMs: 15 * MINUTE_MS },
  dailyCodeRequestsPerEmail: { maxCount: 10, windowMs: DAY_MS },
  codeRequestsPerClient: { maxCount: 60, windowMs: HOUR_MS },
  codeVerificationsPerClient: { maxCount: 300, windowMs: HOUR_MS },
  receiptVerificationsPerClient: { maxCount: 600, windowMs: HOUR_MS },
  entitlementRequestsPerUser: { maxCount: 120, windowMs: HOUR_MS },
  uploadsPerUser: { maxCount: 120, windowMs: HOUR_MS },
  downloadsPerUser: { maxCount: 60, windowMs: HOUR_MS },
  commentRequestsPerUser: { maxCount: 120, windowMs: HOUR_MS },
  commentReportsPerUser: { maxCount: 20, windowMs: DAY_MS },
  dailyCommentsPerSubscription: { maxCount: 30, windowMs: DAY_MS },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

type LimitName = keyof RateLimits;

/** Fixed-window counters in PostgreSQL, shared by all instances. Subjects are stored as keyed hashes. */
export class RateLimiter {
  private readonly counters: RateLimiterPostgres;

  constructor(
    database: Database,
    private readonly secret: string,
    private readonly limits: RateLimits,
  ) {
    // Each call supplies its own window and compares the count with its own limit.
    this.counters = new RateLimiterPostgres({
      storeClient: database.$client,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      points: 1,
      duration: 1,
    });
  }

  /** Counts one use, or throws the ApiError `rate_limited` without counting it. */
  async consume(name: LimitName, subject: string): Promise<void> {
    const retryAfterMs = await this.tryConsume(name, subject);
    if (retryAfterMs !== undefined) {
      throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(retryAfterMs / 1000) });
    }
  }

  /** Counts one use. If the limit is reached, counts nothing and returns the milliseconds left in the window. */
  async tryConsume(name: LimitName, subject: string): Promise<number | undefined> {
    const { consumedPoints, msBeforeNext } = await this.addPoints(name, subject, 1);
    if (consumedPoints <= this.limits[name].maxCount) return undefined;
    await this.refund(name, subject);
    return msBeforeNext;
  }

  /** Reverses one counted use. */
  async refund(name: LimitName, subject: string): Promise<void> {
    await this.addPoints(name, subject, -1);
  }

  /** Deletes every counter of `subjects` as part of `transaction`. */
  async deleteCounters(transaction: Transaction, subjects: string[]): Promise<void> {
    const keys = Object.keys(this.limits).flatMap((name) =>
      subjects.map((subject) => this.counters.getKey(computeKeyedHash(this.secret, name, subject))),
    );
    await transaction.delete(rateLimits).where(inArray(rateLimits.key, keys));
  }

  private addPoints(name: LimitName, subject: string, points: number) {
    const key = computeKeyedHash(this.secret, name, subject);
    return this.counters.penalty(key, points, { customDuration: this.limits[name].windowMs / 1000 });
  }
}
