import CloudIcon from '@material-symbols/svg-400/rounded/cloud.svg';
import CloudSyncIcon from '@material-symbols/svg-400/rounded/cloud_sync.svg';
import DeviceIcon from '@material-symbols/svg-400/rounded/mobile.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { BackupConflict } from '@/domain/backup';
import { Button } from '@/shared/ui/Button';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Text } from '@/shared/ui/Text';
import { useStores } from '@/stores/stores-context';
import { BackupCard } from './BackupCard';
import type { BackupActions } from './use-backup-actions';

type BackupConflictCardProps = { conflict: BackupConflict; actions: BackupActions };

export function BackupConflictCard({ conflict, actions }: BackupConflictCardProps): ReactElement {
  const { t } = useTranslation();
  const operation = useStore(useStores().backupStore, (state) => state.operation);
  const { summaries, restore, overwrite } = actions;
  const isBusy = operation !== null;

  return (
    <BackupCard
      icon={CloudSyncIcon}
      title={t(`backup.conflict.${conflict}.title`)}
      message={isBusy ? t(`backup.progress.${operation}`) : t('backup.conflict.paused')}
      isBusy={isBusy}
    >
      <Text color="textSecondary">{t(`backup.conflict.${conflict}.message`)}</Text>
      <RowGroup>
        <ListRow
          icon={CloudIcon}
          title={t('backup.conflict.cloud')}
          subtitle={summaries.cloud ?? t('backup.noBackup')}
        />
        <ListRow icon={DeviceIcon} title={t('backup.conflict.device')} subtitle={summaries.device} />
      </RowGroup>
      {summaries.cloud && (
        <Button
          label={t('backup.restoreRow')}
          variant={conflict === 'unseenBackup' ? 'primary' : 'neutral'}
          isDisabled={isBusy}
          onPress={restore}
        />
      )}
      <Button
        label={t(summaries.cloud ? 'backup.conflict.keepDevice' : 'backup.upload')}
        variant="neutral"
        isDisabled={isBusy}
        onPress={overwrite}
      />
    </BackupCard>
  );
}
