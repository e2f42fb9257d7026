import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '@/stores/stores-context';

/** Refreshes premium on launch and foreground, and checks for data to back up then and every minute. */
export function OnlineSync(): null {
  const { t } = useTranslation();
  const { backupStore, clockStore, subscriptionStore, toastStore } = useStores();
  const { minute, resyncCount } = useStore(clockStore);

  const uploadBackupIfDue = useEffectEvent(async () => {
    if ((await backupStore.getState().uploadBackupIfDue()) !== 'needsUser') return;
    toastStore.getState().showToast({ message: t('backup.pausedNotice') });
  });

  useEffect(() => subscriptionStore.getState().observePurchases(), [subscriptionStore]);
  useEffect(() => void subscriptionStore.getState().refresh(), [subscriptionStore, resyncCount]);
  useEffect(() => void uploadBackupIfDue(), [minute, resyncCount]);
  return null;
}
