import AlarmIcon from '@material-symbols/svg-400/rounded/alarm.svg';
import NotificationsIcon from '@material-symbols/svg-400/rounded/notifications.svg';
import NotificationsOffIcon from '@material-symbols/svg-400/rounded/notifications_off.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, type Action } from '@/shared/ui/Banner';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';

type PermissionBannerProps = {
  /** For the screen that shows the switch for block reminders itself. */
  ignoresBlockSwitch?: boolean;
};

/** Names the first thing that keeps reminders from arriving on time, and offers to fix it. */
export function PermissionBanner({ ignoresBlockSwitch = false }: PermissionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { services, reminderStore, toastStore } = useStores();
  const { permission, canUseExactAlarms, hasSyncFailed, requestPermission, updateReminder } = useStore(reminderStore);
  const areBlockRemindersOn = useSetting('reminders').block.enabled;

  function createSystemAction(label: string, callSystem: () => Promise<void>): Action {
    const showFailure = (): void =>
      toastStore.getState().showToast({ message: t('reminders.banner.actionFailed'), isError: true });
    return { label, onPress: () => void callSystem().catch(showFailure) };
  }

  if (permission === 'denied') {
    const action = createSystemAction(t('reminders.banner.openSettings'), services.notifier.openSystemSettings);
    return <Banner isError icon={NotificationsOffIcon} message={t('reminders.banner.denied')} action={action} />;
  }
  if (permission === 'undetermined') {
    const action = createSystemAction(t('reminders.banner.allow'), requestPermission);
    return <Banner icon={NotificationsIcon} message={t('reminders.banner.undetermined')} action={action} />;
  }
  if (!areBlockRemindersOn && !ignoresBlockSwitch) {
    const onPress = (): void => runAction(() => updateReminder('block', { enabled: true }));
    const action = { label: t('reminders.banner.turnOn'), onPress };
    return <Banner icon={NotificationsOffIcon} message={t('reminders.banner.blocksOff')} action={action} />;
  }
  if (hasSyncFailed) return <Banner isError message={t('reminders.banner.syncFailed')} />;
  if (!canUseExactAlarms) {
    const action = createSystemAction(t('reminders.banner.openSettings'), services.notifier.openExactAlarmSettings);
    return <Banner icon={AlarmIcon} message={t('reminders.banner.inexact')} action={action} />;
  }
  return null;
}
