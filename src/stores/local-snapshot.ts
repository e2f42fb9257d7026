import { readPlannerState, updatePlannerState } from '@/database/planner-state';
import { readStoredData, REPLACED_TABLES, replaceStoredData } from '@/database/snapshot';
import { getDataVersion } from '@/domain/backup';
import { preferencesSchema, type Preferences, type Settings } from '@/domain/settings';
import { parseSnapshot, serializeSnapshot } from '@/domain/snapshot';
import { SNAPSHOT_FORMAT_VERSION } from '@/domain/snapshot-schema';
import type { StoreDependencies } from './store-dependencies';
import { createUiYielder } from './ui-yielder';

type DownloadedBackup = { userId: string; etag: string; lastBackupAt: number; snapshot: unknown };

function getPreferences({ settingsStore }: StoreDependencies): Preferences {
  return preferencesSchema.parse(settingsStore.getState().settings);
}

export async function readDataVersion(dependencies: StoreDependencies): Promise<string> {
  const { changeCount } = await readPlannerState(dependencies.databaseStore.getState().database);
  return getDataVersion(changeCount, getPreferences(dependencies));
}

/** Rejects with a `SnapshotError` rather than produce a snapshot that a restore would refuse. */
export async function buildSnapshot(dependencies: StoreDependencies): Promise<{ json: string; dataVersion: string }> {
  const yieldToUi = createUiYielder();
  const { changeCount, ...storedData } = await readStoredData(
    dependencies.databaseStore.getState().database,
    yieldToUi,
  );
  const settings = getPreferences(dependencies);
  const data = { settings, ...storedData };
  const snapshot = await parseSnapshot({ formatVersion: SNAPSHOT_FORMAT_VERSION, data }, yieldToUi);
  return { json: await serializeSnapshot(snapshot, yieldToUi), dataVersion: getDataVersion(changeCount, settings) };
}

/** Replaces the user's data and preferences. A rejection leaves both as they were. */
export async function restoreSnapshot(dependencies: StoreDependencies, backup: DownloadedBackup): Promise<void> {
  const { userId, etag, lastBackupAt } = backup;
  const yieldToUi = createUiYielder();
  const { data } = await parseSnapshot(backup.snapshot, yieldToUi);
  const installTimes = [data.settings, getPreferences(dependencies)].flatMap(({ installedAt }) => installedAt ?? []);
  const preferences = { ...data.settings, installedAt: installTimes.length > 0 ? Math.min(...installTimes) : null };

  // An Undo tapped during the transaction would run after it, on the restored data.
  dependencies.toastStore.getState().dismissToast();
  await dependencies.databaseStore.getState().write(REPLACED_TABLES, async (transaction) => {
    await replaceStoredData(transaction, data, yieldToUi);
    const dataVersion = getDataVersion((await readPlannerState(transaction)).changeCount, preferences);
    const backupLink = { userId, etag, dataVersion, pendingUploadId: null };
    const settings: Partial<Settings> = { ...preferences, lastBackupAt, backupLink };
    await updatePlannerState(transaction, { stagedSettings: JSON.stringify(settings) });
  });
  await applyStagedSettings(dependencies);
}

/** Copies a committed restore's settings to the settings storage. If that fails they stay staged for the next launch. */
export async function applyStagedSettings({ databaseStore, settingsStore }: StoreDependencies): Promise<void> {
  const { database } = databaseStore.getState();
  const { stagedSettings } = await readPlannerState(database);
  if (stagedSettings === null) return;
  await settingsStore
    .getState()
    .updateSettings(JSON.parse(stagedSettings))
    // Not through `write`, which would count this as a change to back up.
    .then(() => updatePlannerState(database, { stagedSettings: null }))
    .catch(() => undefined);
}
