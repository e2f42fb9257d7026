import CloudIcon from '@material-symbols/svg-400/rounded/cloud.svg';
import CloudDoneIcon from '@material-symbols/svg-400/rounded/cloud_done.svg';
import LockIcon from '@material-symbols/svg-400/rounded/lock.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatTimestamp } from '@/shared/account/use-format-timestamp';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import { useStores } from '@/stores/stores-context';
import { BackupCard } from './BackupCard';

export function BackupStatusCard({ onUpload }: { onUpload: () => void }): ReactElement {
  const { t } = useTranslation();
  const { backupStore, settingsStore } = useStores();
  const { operation, cloudBackup } = useStore(backupStore);
  const { hasAccess } = useFeatureAccess('backupUpload');
  const formatTimestamp = useFormatTimestamp();
  const storedBackupAt = useStore(settingsStore, ({ settings: { backupLink, userId, lastBackupAt } }) =>
    backupLink?.userId === userId && backupLink.etag !== null ? lastBackupAt : null,
  );
  const lastBackupAt = cloudBackup === undefined ? storedBackupAt : (cloudBackup?.lastBackupAt ?? null);

  function getMessage(): string {
    if (operation !== null) return t(`backup.progress.${operation}`);
    if (lastBackupAt !== null) return t('backup.lastBackup', { time: formatTimestamp(lastBackupAt) });
    return t(cloudBackup === null ? 'backup.noBackup' : 'backup.unknownBackup');
  }

  return (
    <BackupCard
      icon={lastBackupAt === null ? CloudIcon : CloudDoneIcon}
      title={t('backup.title')}
      message={getMessage()}
      isBusy={operation !== null}
    >
      <Text color="textSecondary">{t(hasAccess ? 'backup.automatic' : 'backup.locked')}</Text>
      <Button
        label={t('backup.upload')}
        variant="secondary"
        icon={hasAccess ? undefined : LockIcon}
        isDisabled={operation !== null}
        onPress={onUpload}
      />
    </BackupCard>
  );
}
