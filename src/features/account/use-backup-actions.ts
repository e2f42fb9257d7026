import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { readPlannerState } from '@/database/planner-state';
import { countRows } from '@/database/snapshot';
import { resolveLanguage } from '@/domain/language';
import { useFormatTimestamp } from '@/shared/account/use-format-timestamp';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { useConfirm } from '@/shared/ui/use-confirm';
import { useStores } from '@/stores/stores-context';
import { useDatabaseQuery } from '@/stores/use-database-query';

export type BackupActions = {
  /** The date and block count of each copy. `cloud` is null while no backup is known. */
  summaries: { cloud: string | null; device: string };
  upload(): void;
  overwrite(): void;
  restore(): void;
};

/** The backup store's operations, behind their paywall and confirmations. */
export function useBackupActions(): BackupActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backupStore, services, settingsStore, toastStore } = useStores();
  const { uploadBackup, overwriteBackup, restoreBackup, cloudBackup } = useStore(backupStore);
  const { requireAccess } = useFeatureAccess('backupUpload');
  const confirm = useConfirm();
  const formatTimestamp = useFormatTimestamp();
  const { data: deviceData } = useDatabaseQuery({
    key: ['deviceSummary'],
    tables: ['blocks'],
    enabled: useIsFocused(),
    read: async (database) => ({
      blockCount: await countRows(database, 'blocks'),
      savedAt: (await readPlannerState(database)).lastBlockSavedAt,
    }),
  });

  function summarizeCopy(count: number, savedAt: number | null): string {
    const blockCount = t('backup.blockCount', { count });
    return savedAt === null ? blockCount : `${formatTimestamp(savedAt)} · ${blockCount}`;
  }

  const summaries = {
    cloud: cloudBackup ? summarizeCopy(cloudBackup.blockCount, cloudBackup.lastBackupAt) : null,
    device: deviceData ? summarizeCopy(deviceData.blockCount, deviceData.savedAt) : '',
  };

  function announceSuccess(messageKey: 'backup.uploaded' | 'backup.restored'): void {
    services.haptics.trigger('success');
    // A restore can change the language, which `t` of this render would not follow.
    const lng = resolveLanguage(settingsStore.getState().settings.language, services.deviceLocale.getLanguage());
    toastStore.getState().showToast({ message: t(messageKey, { lng }) });
  }

  async function runUpload(upload: () => Promise<boolean>): Promise<void> {
    if (await upload()) announceSuccess('backup.uploaded');
  }

  async function confirmOverwrite(): Promise<void> {
    const confirmation = { ...t('backup.overwrite', { ...summaries, returnObjects: true }), isDestructive: true };
    if (!cloudBackup || (await confirm(confirmation))) await runUpload(overwriteBackup);
  }

  async function confirmRestore(): Promise<void> {
    const confirmation = { ...t('backup.restore', { ...summaries, returnObjects: true }), isDestructive: true };
    if (!(await confirm(confirmation)) || !(await restoreBackup())) return;
    // Remounts the tabs, whose filters and drafts refer to the replaced records.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    announceSuccess('backup.restored');
  }

  return {
    summaries,
    upload: () => requireAccess(() => void runUpload(uploadBackup)),
    overwrite: () => requireAccess(() => void confirmOverwrite()),
    restore: () => void confirmRestore(),
  };
}
