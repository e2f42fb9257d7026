import { randomInt, timingSafeEqual } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { runTransaction, type Database } from '../database/database.ts';
import { signInCodes, users } from '../database/schema.ts';
import { ApiError } from '../http/api-error.ts';
import type { RateLimiter } from '../http/rate-limiter.ts';
import { computeKeyedHash } from '../keyed-hash.ts';
import { getTimeFromNow, MINUTE_MS } from '../time.ts';
import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS, type Session } from './contract.ts';
import { createSession } from './sessions.ts';

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export class Accounts {
  constructor(
    private readonly database: Database,
    private readonly secret: string,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** Stores the sign-in code of `email`, replacing any earlier one. */
  async storeCode(email: string, code: string): Promise<void> {
    const state = {
      codeHash: this.hashCode(email, code),
      attemptCount: 0,
      expiresAt: getTimeFromNow(CODE_LIFETIME_MINUTES * MINUTE_MS),
    };
    await this.database
      .insert(signInCodes)
      .values({ emailHash: this.hashEmail(email), ...state })
      .onConflictDoUpdate({ target: signInCodes.emailHash, set: state });
  }

  /** Exchanges `code` for a session. The row lock serialises concurrent attempts for one address. */
  async redeemCode(email: string, code: string): Promise<Session> {
    const isCodeOfEmail = eq(signInCodes.emailHash, this.hashEmail(email));

    // A rejection is returned, because throwing it would roll back the attempt count.
    const outcome = await runTransaction(this.database, async (transaction) => {
      const [stored] = await transaction.select().from(signInCodes).where(isCodeOfEmail).for('update');
      if (!stored || stored.expiresAt <= new Date()) return new ApiError('code_expired');
      if (stored.attemptCount >= MAX_CODE_ATTEMPTS) return new ApiError('code_attempts_exceeded');

      if (!timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(this.hashCode(email, code)))) {
        const attemptCount = stored.attemptCount + 1;
        await transaction.update(signInCodes).set({ attemptCount }).where(isCodeOfEmail);
        return new ApiError('code_incorrect', { remainingAttempts: MAX_CODE_ATTEMPTS - attemptCount });
      }
      await transaction.delete(signInCodes).where(isCodeOfEmail);
      return createSession(transaction, email);
    });

    if (outcome instanceof ApiError) throw outcome;
    return outcome;
  }

  /**
   * Deletes the user, which cascades to every table with a `user_id`, and the user's pending code and counters. Only
   * a session can reset the address's counters this way, so guessing codes gains no attempts on an existing account.
   */
  async deleteAccount(userId: string): Promise<void> {
    await runTransaction(this.database, async (transaction) => {
      const [user] = await transaction.select().from(users).where(eq(users.id, userId));
      if (!user) return;
      // `redeemCode` also locks the code before the user. The opposite order could deadlock with it.
      await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, this.hashEmail(user.email)));
      await transaction.delete(users).where(eq(users.id, userId));
      await this.rateLimiter.deleteCounters(transaction, [userId, user.email]);
    });
  }

  private hashEmail(email: string): string {
    return computeKeyedHash(this.secret, 'email', email);
  }

  private hashCode(email: string, code: string): string {
    return computeKeyedHash(this.secret, 'code', email, code);
  }
}
