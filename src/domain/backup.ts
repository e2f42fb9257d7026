import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

/** Ties the data on this device to one account, and records what that account's backup is known to hold. */
export const backupLinkSchema = z.object({
  userId: z.string(),
  /** The backup that this device last uploaded or restored. */
  etag: z.string().nullable(),
  /** The `getDataVersion` of that backup. */
  dataVersion: z.string().nullable(),
  /** The id of an upload whose outcome is unknown. */
  pendingUploadId: z.string().nullable(),
});

export type BackupLink = z.infer<typeof backupLinkSchema>;

/** Why the user must choose before this device uploads. */
export type BackupConflict =
  /** The data on this device belongs to another account. */
  | 'otherAccount'
  /** The account has a backup, and this device has never uploaded or restored one. */
  | 'unseenBackup'
  /** Another device has replaced the backup that this device knows. */
  | 'changedBackup';

const MIN_INTERVAL_MINUTES = 5;
const MAX_INTERVAL_MINUTES = 24 * 60;
const INTERVAL_MINUTES_PER_MEGABYTE = 60;

export function createBackupLink(userId: string): BackupLink {
  return { userId, etag: null, dataVersion: null, pendingUploadId: null };
}

/** Differs after any change to the database or the preferences, also across launches. */
export function getDataVersion(changeCount: number, preferences: object): string {
  return JSON.stringify([changeCount, preferences]);
}

/** `cloudEtag` is null when the account has no backup, or none is known. */
export function findBackupConflict(link: BackupLink, userId: string, cloudEtag: string | null): BackupConflict | null {
  if (link.userId !== userId) return 'otherAccount';
  // After a lost response the cloud backup may be this device's own. The server decides that on the retry.
  if (cloudEtag === null || cloudEtag === link.etag || link.pendingUploadId !== null) return null;
  return link.etag === null ? 'unseenBackup' : 'changedBackup';
}

/** The pause after an automatic backup of `jsonLength` characters. It bounds the data use at about 1 MB an hour. */
export function getBackupIntervalMilliseconds(jsonLength: number): number {
  const minutes = (jsonLength / 1_000_000) * INTERVAL_MINUTES_PER_MEGABYTE;
  return Math.min(MAX_INTERVAL_MINUTES, Math.max(MIN_INTERVAL_MINUTES, minutes)) * millisecondsInMinute;
}
