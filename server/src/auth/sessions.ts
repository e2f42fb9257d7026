import { hash, randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { Database, Transaction } from '../database/database.ts';
import { createRowLoader } from '../database/row-loader.ts';
import { sessions, users } from '../database/schema.ts';
import { ApiError } from '../http/api-error.ts';
import { DAY_MS, getTimeFromNow } from '../time.ts';
import { SESSION_LIFETIME_DAYS, type Session } from './contract.ts';

const SESSION_LIFETIME_MS = SESSION_LIFETIME_DAYS * DAY_MS;

export type ActiveSession = { tokenHash: string; userId: string };

/** Creates a session for `email`, and the account if it does not exist. */
export async function createSession(transaction: Transaction, email: string): Promise<Session> {
  const [user] = await transaction
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  const session = { token: randomBytes(32).toString('base64url'), userId: user!.id };
  await transaction.insert(sessions).values({
    tokenHash: hash('sha256', session.token),
    userId: session.userId,
    expiresAt: getTimeFromNow(SESSION_LIFETIME_MS),
  });
  return session;
}

export class Authenticator {
  private readonly sessionLoader;

  constructor(private readonly database: Database) {
    const query = database
      .select()
      .from(sessions)
      .where(sql`${sessions.tokenHash} = ANY(${sql.placeholder('tokenHashes')})`)
      .prepare('find_sessions');
    this.sessionLoader = createRowLoader(
      (tokenHashes) => query.execute({ tokenHashes }),
      (session) => session.tokenHash,
    );
  }

  /** Returns the session of the request's bearer token, if valid, and extends its expiry at most once a day. */
  async findSession(request: Request): Promise<ActiveSession | undefined> {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (token === undefined) return undefined;

    const tokenHash = hash('sha256', token);
    const session = await this.sessionLoader.load(tokenHash);
    if (!session || session.expiresAt <= new Date()) return undefined;

    if (session.expiresAt < getTimeFromNow(SESSION_LIFETIME_MS - DAY_MS)) {
      const expiresAt = getTimeFromNow(SESSION_LIFETIME_MS);
      await this.database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return session;
  }

  async requireSession(request: Request): Promise<ActiveSession> {
    const session = await this.findSession(request);
    if (!session) throw new ApiError('unauthorized');
    return session;
  }
}
