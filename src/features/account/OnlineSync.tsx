import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '@/stores/stores-context';
import { RestoreProgressSheet } from './RestoreProgressSheet';

/** Continues an onboarding that the user left for a restore. The navigator exists only once onboarding is complete. */
function useRequestedRestore(): void {
  const navigation = useNavigation();
  const { onboardingStore } = useStores();

  useEffect(() => {
    if (!onboardingStore.getState().takeRestoreRequest()) return;
    navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'Account' }, { name: 'SignIn' }] });
  }, [navigation, onboardingStore]);
}

/** Refreshes premium on launch and foreground, and checks for data to back up then and every minute. */
export function OnlineSync(): ReactElement {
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
  useRequestedRestore();
  return <RestoreProgressSheet />;
}
