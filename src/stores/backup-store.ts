import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiSchemas, BackupMetadata } from '@/api/api-client';
import { ApiError, isApiError } from '@/api/api-error';
import {
  createBackupLink,
  findBackupConflict,
  getBackupIntervalMilliseconds,
  type BackupConflict,
  type BackupLink,
} from '@/domain/backup';
import { createId } from './create-id';
import { buildSnapshot, readDataVersion, restoreSnapshot } from './local-snapshot';
import type { OnlineDependencies } from './online-dependencies';
import { assertFeatureAccess, hasFeatureAccess } from './store-dependencies';

export type BackupOperation = 'check' | 'upload' | 'restore';
export type BackupFailure = { operation: BackupOperation; error: unknown };

/** Operations run one at a time, resolve to whether they succeeded, and leave their error in `failure`. */
export type BackupState = {
  operation: BackupOperation | null;
  failure: BackupFailure | null;
  /** Undefined until the server has answered, and null when the account has no backup. */
  cloudBackup: BackupMetadata | null | undefined;
  /** Suspends uploads until `restoreBackup` or `overwriteBackup` resolves it. */
  conflict: BackupConflict | null;
  /** Not null while a restore is downloading, which is as long as it can be cancelled. */
  cancelRestore: (() => void) | null;
  /** Keeps the `failure` of an upload, which may have been an automatic one that the user has not seen. */
  checkCloudBackup(): Promise<boolean>;
  /** Uploads unless that reveals a `conflict`. */
  uploadBackup(): Promise<boolean>;
  /**
   * Uploads changed data, unless an earlier attempt since launch was too recent. `needsUser` means that this attempt
   * met a conflict or an expired session, either of which suspends the later ones.
   */
  uploadBackupIfDue(): Promise<'skipped' | 'attempted' | 'needsUser'>;
  /** Makes `uploadBackupIfDue` skip until the returned function is called. */
  suspendAutomaticUploads(): () => void;
  /** Replaces `cloudBackup`, which the user has seen, and no later one. */
  overwriteBackup(): Promise<boolean>;
  restoreBackup(): Promise<boolean>;
};

export type BackupStore = StoreApi<BackupState>;

const INITIAL_STATE = { failure: null, cloudBackup: undefined, conflict: null };

export function createBackupStore(dependencies: OnlineDependencies): BackupStore {
  const { api, services, sessionStore, settingsStore, subscriptionStore } = dependencies;
  const { updateSettings } = settingsStore.getState();
  let lastOperation: Promise<unknown> = Promise.resolve();
  let nextAutomaticUploadAt = 0;
  let suspensionCount = 0;

  const getUserId = (): string | null => settingsStore.getState().settings.userId;
  const getLink = (userId: string): BackupLink =>
    settingsStore.getState().settings.backupLink ?? createBackupLink(userId);

  /** An operation can outlast its session, and must then touch nothing of the next account. */
  function assertCurrentUser(userId: string): void {
    if (userId !== getUserId()) throw new ApiError('unauthorized');
  }

  function runOperation(operation: BackupOperation, run: (userId: string) => Promise<boolean>): Promise<boolean> {
    const userId = getUserId();
    const result = lastOperation.then(async () => {
      if (userId === null || userId !== getUserId()) return false;
      store.setState(({ failure }) => ({
        operation,
        failure: operation === 'check' && failure?.operation === 'upload' ? failure : null,
      }));
      try {
        return await run(userId);
      } catch (error) {
        if (userId === getUserId()) store.setState({ failure: { operation, error } });
        return false;
      } finally {
        store.setState({ operation: null });
      }
    });
    lastOperation = result;
    return result;
  }

  function publishCloudBackup(userId: string, cloudBackup: BackupMetadata | null): void {
    assertCurrentUser(userId);
    store.setState({ cloudBackup, conflict: findBackupConflict(getLink(userId), userId, cloudBackup?.etag ?? null) });
  }

  async function loadCloudBackup(userId: string): Promise<boolean> {
    const cloudBackup = await api.getBackupMetadata().catch((error: unknown) => {
      if (isApiError(error, 'backup_not_found')) return null;
      throw error;
    });
    publishCloudBackup(userId, cloudBackup);
    return true;
  }

  function postponeAutomaticUpload(jsonLength: number): void {
    nextAutomaticUploadAt = services.clock.getNow().getTime() + getBackupIntervalMilliseconds(jsonLength);
  }

  async function uploadSnapshot(userId: string, etag: string | null): Promise<boolean> {
    assertFeatureAccess('backupUpload', dependencies);
    const { json, dataVersion } = await buildSnapshot(dependencies);
    const link = getLink(userId).userId === userId ? getLink(userId) : createBackupLink(userId);
    const uploadId = link.pendingUploadId ?? createId();
    await updateSettings({ backupLink: { ...link, pendingUploadId: uploadId } });
    try {
      const cloudBackup = await subscriptionStore.getState().sendPremiumRequest(async () => {
        assertCurrentUser(userId);
        return api.uploadBackup(json, { etag, uploadId });
      });
      await updateSettings({
        backupLink: { userId, etag: cloudBackup.etag, dataVersion, pendingUploadId: null },
        lastBackupAt: cloudBackup.lastBackupAt,
      });
      publishCloudBackup(userId, cloudBackup);
      return true;
    } catch (error) {
      if (!isApiError(error, 'backup_conflict')) throw error;
      await updateSettings({ backupLink: { ...link, pendingUploadId: null } });
      await loadCloudBackup(userId);
      return false;
    } finally {
      if (userId === getUserId()) postponeAutomaticUpload(json.length);
    }
  }

  async function isAutomaticUploadDue(): Promise<boolean> {
    const dataVersion = await readDataVersion(dependencies);
    const { userId, backupLink } = settingsStore.getState().settings;
    const isBackedUp = backupLink?.userId === userId && backupLink.dataVersion === dataVersion;
    const isSuspended = suspensionCount > 0 || store.getState().conflict !== null;
    return !isBackedUp && !isSuspended && services.clock.getNow().getTime() >= nextAutomaticUploadAt;
  }

  /** Resolves to null if the user cancels. */
  async function downloadBackup(): Promise<ApiSchemas['Backup'] | null> {
    const controller = new AbortController();
    store.setState({ cancelRestore: () => controller.abort() });
    try {
      const backup = await api.downloadBackup(controller);
      return controller.signal.aborted ? null : backup;
    } catch (error) {
      if (controller.signal.aborted && !isApiError(error, 'timeout')) return null;
      throw error;
    } finally {
      store.setState({ cancelRestore: null });
    }
  }

  const store = createStore<BackupState>((_set, get) => ({
    ...INITIAL_STATE,
    operation: null,
    cancelRestore: null,

    checkCloudBackup: () => runOperation('check', loadCloudBackup),

    uploadBackup: () =>
      runOperation('upload', async (userId) => {
        // Finds most conflicts without sending the snapshot. The upload's precondition finds the rest.
        await loadCloudBackup(userId);
        const { conflict, cloudBackup } = get();
        return conflict === null && uploadSnapshot(userId, cloudBackup ? getLink(userId).etag : null);
      }),

    async uploadBackupIfDue() {
      const canUpload = sessionStore.getState().status === 'signedIn' && hasFeatureAccess('backupUpload', dependencies);
      if (!canUpload || !(await isAutomaticUploadDue()) || get().operation !== null) return 'skipped';
      postponeAutomaticUpload(0);
      await get().uploadBackup();
      return get().conflict !== null || sessionStore.getState().status === 'expired' ? 'needsUser' : 'attempted';
    },

    suspendAutomaticUploads() {
      suspensionCount += 1;
      return () => void (suspensionCount -= 1);
    },

    overwriteBackup() {
      const etag = get().cloudBackup?.etag ?? null;
      return runOperation('upload', (userId) => uploadSnapshot(userId, etag));
    },

    restoreBackup: () =>
      runOperation('restore', async (userId) => {
        const backup = await downloadBackup();
        if (backup === null) return false;
        const { snapshot, ...cloudBackup } = backup;
        assertCurrentUser(userId);
        await restoreSnapshot(dependencies, { ...cloudBackup, userId, snapshot });
        publishCloudBackup(userId, cloudBackup);
        return true;
      }),
  }));

  sessionStore.subscribe(({ status }) => {
    if (status !== 'signedOut') return;
    nextAutomaticUploadAt = 0;
    store.setState(INITIAL_STATE);
  });
  return store;
}
