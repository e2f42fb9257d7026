import DownloadIcon from '@material-symbols/svg-400/rounded/cloud_download.svg';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SPACING } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/Banner';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { getBackupErrorMessage } from './backup-error-message';
import { BackupConflictCard } from './BackupConflictCard';
import { BackupStatusCard } from './BackupStatusCard';
import { useBackupActions } from './use-backup-actions';

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const { backupStore } = useStores();
  const { operation, failure, conflict, cloudBackup } = useStore(backupStore);
  const { checkCloudBackup, uploadBackupIfDue, suspendAutomaticUploads } = backupStore.getState();
  const userId = useSetting('userId');
  const actions = useBackupActions();
  const cloudSummary = actions.summaries.cloud;

  useEffect(() => void checkCloudBackup(), [checkCloudBackup, userId]);
  // Only the first backup is automatic on this screen: a user who comes to restore must find the backup as it was.
  useEffect(() => {
    if (cloudBackup !== null) return suspendAutomaticUploads();
    if (operation === null) void uploadBackupIfDue();
  }, [cloudBackup, operation, suspendAutomaticUploads, uploadBackupIfDue]);

  return (
    <View style={styles.section}>
      {failure && (
        <Banner
          isError
          message={getBackupErrorMessage(failure, t)}
          action={failure.operation === 'check' ? { label: t('common.retry'), onPress: checkCloudBackup } : undefined}
        />
      )}
      {conflict ? (
        <BackupConflictCard conflict={conflict} actions={actions} />
      ) : (
        <BackupStatusCard onUpload={actions.upload} />
      )}
      {!conflict && cloudSummary && (
        <RowGroup>
          <ListRow
            icon={DownloadIcon}
            title={t('backup.restoreRow')}
            subtitle={cloudSummary}
            disabled={operation !== null}
            onPress={actions.restore}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
