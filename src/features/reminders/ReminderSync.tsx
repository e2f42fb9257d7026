import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { deferTask } from '@/platform/defer-task';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { sumRevisions } from '@/stores/database-store';
import { useSetting, useToday } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { createReminderMessages } from './reminder-messages';
import { useReminderPresses } from './use-reminder-presses';

/** Longer than a sheet's closing animation, and long enough to merge a burst of changes into one sync. */
const SYNC_DELAY_MILLISECONDS = 400;

/** Syncs the pending notifications whenever one of their inputs changes, and opens what a pressed one is about. */
export function ReminderSync(): null {
  const { t } = useTranslation();
  const { databaseStore, clockStore, reminderStore } = useStores();
  const formatters = useFormatters();
  const settings = useSetting('reminders');
  const today = useToday();
  const revision = useStore(databaseStore, (state) => sumRevisions(state, ['blocks', 'plannerState']));
  const resyncCount = useStore(clockStore, (state) => state.resyncCount);
  const isGranted = useStore(reminderStore, (state) => state.permission === 'granted');

  useEffect(() => {
    const { syncNotifications } = reminderStore.getState();
    return deferTask(() => void syncNotifications(createReminderMessages(t, formatters)), SYNC_DELAY_MILLISECONDS);
  }, [reminderStore, t, formatters, settings, today, revision, resyncCount, isGranted]);
  useReminderPresses();

  return null;
}
