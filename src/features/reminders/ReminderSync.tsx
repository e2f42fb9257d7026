import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { sumRevisions } from '@/stores/database-store';
import { useSetting, useToday } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { createReminderMessages } from './reminder-messages';
import { useReminderPresses } from './use-reminder-presses';

/** Longer than a sheet's closing animation, and long enough to merge a burst of changes into one sync. */
const SYNC_DELAY_MILLISECONDS = 400;

/** Timers do not run in the background, so leaving the app runs `task` at once. Returns the cancel function. */
function deferTask(task: () => void): () => void {
  const timer = setTimeout(runTask, SYNC_DELAY_MILLISECONDS);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') runTask();
  });

  function cancelTask(): void {
    clearTimeout(timer);
    appStateSubscription.remove();
  }

  function runTask(): void {
    cancelTask();
    task();
  }

  if (AppState.currentState === 'background') runTask();
  return cancelTask;
}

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

  useEffect(
    () => deferTask(() => void reminderStore.getState().syncNotifications(createReminderMessages(t, formatters))),
    [reminderStore, t, formatters, settings, today, revision, resyncCount, isGranted],
  );
  useReminderPresses();

  return null;
}
