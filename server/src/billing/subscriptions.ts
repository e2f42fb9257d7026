import { and, arrayContains, eq, inArray, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { runTransaction, type Database } from '../database/database.ts';
import { subscriptions } from '../database/schema.ts';
import { ApiError } from '../http/api-error.ts';
import { DAY_MS, getTimeFromNow, MINUTE_MS } from '../time.ts';
import type { Entitlement, Platform, Receipt } from './contract.ts';
import { grantsAccess, type ReceiptVerifier, type ReceiptVerifiers, type StoreSubscription } from './store.ts';

type SubscriptionRow = typeof subscriptions.$inferSelect;

/** Bounds how long a refunded subscription keeps access. */
const ACTIVE_RECHECK_INTERVAL_MS = DAY_MS;

/** Applies to a subscription without access, and to an unexpired one whose recheck failed. */
const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

function getAccessColumns(subscription: StoreSubscription): Pick<SubscriptionRow, 'expiresAt' | 'recheckAt'> {
  return grantsAccess(subscription)
    ? { expiresAt: subscription.expiresAt, recheckAt: getTimeFromNow(ACTIVE_RECHECK_INTERVAL_MS) }
    : { expiresAt: null, recheckAt: getTimeFromNow(RETRY_INTERVAL_MS) };
}

function isRecheckDue({ expiresAt, recheckAt }: SubscriptionRow): boolean {
  const now = new Date();
  return recheckAt <= now || (expiresAt !== null && expiresAt <= now);
}

function toEntitlement(expiresAt: Date | null): Entitlement {
  return { premium: expiresAt !== null, expiresAt: expiresAt?.getTime() ?? null };
}

/** Links store subscriptions to accounts, and decides whether an account is premium. */
export class Subscriptions {
  constructor(
    private readonly database: Database,
    private readonly verifiers: ReceiptVerifiers,
    private readonly logger: Logger,
  ) {}

  /** Asks the store what `receipt` grants. With `userId`, also moves the subscription to that account. */
  async verifyReceipt({ platform, receipt }: Receipt, userId: string | undefined): Promise<Entitlement> {
    const verifier = this.getVerifier(platform);
    const presented = await verifier.verifyReceipt(receipt);

    // A superseded purchase token stands for its successor, so that one subscription never serves two accounts.
    const [successor] = await this.database
      .select()
      .from(subscriptions)
      .where(and(eq(subscriptions.platform, platform), arrayContains(subscriptions.replacedIds, [presented.id])));
    const subscription = successor ? await verifier.refreshSubscription(successor) : presented;

    await this.saveSubscription(platform, subscription, userId);
    return toEntitlement(getAccessColumns(subscription).expiresAt);
  }

  async getEntitlement(userId: string): Promise<Entitlement> {
    return toEntitlement((await this.findActiveSubscription(userId))?.expiresAt ?? null);
  }

  /** Returns the id of the user's active subscription. Throws `premium_required` or `store_unavailable` if none. */
  async requirePremium(userId: string): Promise<string> {
    const subscription = await this.findActiveSubscription(userId);
    if (!subscription) throw new ApiError('premium_required');
    return subscription.id;
  }

  /** Throws `store_unavailable` if the answer depends on a store that cannot give it. */
  private async findActiveSubscription(userId: string): Promise<SubscriptionRow | undefined> {
    const rows = await this.database
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.userId, userId))
      .orderBy(subscriptions.id);
    const confirmed = rows.find((row) => grantsAccess(row) && !isRecheckDue(row));
    if (confirmed) return confirmed;

    const results = await Promise.allSettled(rows.filter(isRecheckDue).map((row) => this.recheckSubscription(row)));
    const active = results.filter((result) => result.status === 'fulfilled').find(({ value }) => grantsAccess(value));
    const failure = results.find((result) => result.status === 'rejected');
    if (!active && failure) throw failure.reason;
    return active?.value;
  }

  private async recheckSubscription(row: SubscriptionRow): Promise<SubscriptionRow> {
    let columns;
    try {
      columns = getAccessColumns(await this.getVerifier(row.platform).refreshSubscription(row));
    } catch (error) {
      const isUnknownToStore = error instanceof ApiError && error.code === 'invalid_receipt';
      if (!isUnknownToStore && !grantsAccess(row)) throw error;
      this.logger.warn({ error, platform: row.platform }, 'Subscription recheck failed');
      columns = { expiresAt: grantsAccess(row) ? row.expiresAt : null, recheckAt: getTimeFromNow(RETRY_INTERVAL_MS) };
    }
    await this.database
      .update(subscriptions)
      .set(columns)
      .where(and(eq(subscriptions.platform, row.platform), eq(subscriptions.id, row.id)));
    return { ...row, ...columns };
  }

  /** Replaces the rows of `subscription` and of its predecessor. Without `userId`, the current owner stays. */
  private async saveSubscription(platform: Platform, subscription: StoreSubscription, userId: string | undefined) {
    const { id, replacedId } = subscription;
    const predecessorIds = replacedId === undefined ? [] : [replacedId];

    await runTransaction(this.database, async (transaction) => {
      await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${id}))`);
      const earlierRows = await transaction
        .delete(subscriptions)
        .where(and(eq(subscriptions.platform, platform), inArray(subscriptions.id, [id, ...predecessorIds])))
        .returning();
      const ownerId = userId ?? (earlierRows.find((row) => row.id === id) ?? earlierRows[0])?.userId;
      if (ownerId === undefined) return;

      const replacedIds = [...new Set([...predecessorIds, ...earlierRows.flatMap((row) => row.replacedIds)])];
      await transaction
        .insert(subscriptions)
        .values({ platform, id, replacedIds, userId: ownerId, ...getAccessColumns(subscription) });
    });
  }

  private getVerifier(platform: Platform): ReceiptVerifier {
    const verifier = this.verifiers[platform];
    if (!verifier) {
      throw new ApiError('store_unavailable', { message: `No store credentials are configured for "${platform}".` });
    }
    return verifier;
  }
}
