import { ApiError } from '../http/api-error.ts';
import { MAX_SNAPSHOT_BYTES } from './contract.ts';

const RETRY_AFTER_SECONDS = 30;

/**
 * Bounds the backup data that one instance holds in memory. It counts bytes rather than requests, because a small
 * transfer over a slow connection lasts long and costs little.
 */
export class TransferLimiter {
  private readonly transfers = new Set<{ userId: string; byteCount: number }>();

  constructor(private readonly maxByteCount: number) {}

  /**
   * Reserves `byteCount` until `runTransfer` settles, or throws the ApiError `server_busy`. One account can reserve at
   * most MAX_SNAPSHOT_BYTES, so that it cannot block the others.
   */
  async runWithReservation(userId: string, byteCount: number, runTransfer: () => Promise<void>): Promise<void> {
    const transfer = { userId, byteCount };
    const transfers = [...this.transfers, transfer];
    const userTransfers = transfers.filter((candidate) => candidate.userId === userId);
    if (sumByteCounts(transfers) > this.maxByteCount || sumByteCounts(userTransfers) > MAX_SNAPSHOT_BYTES) {
      throw new ApiError('server_busy', { retryAfterSeconds: RETRY_AFTER_SECONDS });
    }
    this.transfers.add(transfer);
    try {
      await runTransfer();
    } finally {
      this.transfers.delete(transfer);
    }
  }
}

function sumByteCounts(transfers: { byteCount: number }[]): number {
  return transfers.reduce((total, { byteCount }) => total + byteCount, 0);
}
