import type { ReminderKind } from '@/domain/reminder-settings';
import { tapRing } from '../support/day';
import { failScheduleCalls, withholdExactAlarms } from '../support/reminders';
import { defineScreenshots, type StepContext } from '../support/screenshots';
import { openSettings } from '../support/settings';

async function openReminderSettings({ page, t }: StepContext) {
  await openSettings(page, { menu: t('day.menu'), settings: t('day.settings') });
  await page.getByRole('button', { name: t('settings.notifications') }).tap();
}

async function openEditor(context: StepContext, kind: ReminderKind) {
  await openReminderSettings(context);
  await context.page.getByRole('button', { name: context.t(`reminders.names.${kind}`) }).tap();
}

defineScreenshots('reminders', {
  settings: { steps: openReminderSettings },
  'settings-end': {
    async steps(context) {
      await openReminderSettings(context);
      await context.page.getByText(context.t('reminders.defaultTexts.weeklyReport')).scrollIntoViewIfNeeded();
    },
  },
  denied: { permission: 'denied', steps: openReminderSettings },
  undetermined: { scenario: 'empty', permission: 'undetermined', steps: openReminderSettings },
  'inexact-alarms': {
    async steps(context) {
      await withholdExactAlarms(context.page);
      await context.app.returnToForeground();
      await openReminderSettings(context);
    },
  },
  'sync-failed': {
    async steps(context) {
      await failScheduleCalls(context.page);
      await context.app.setNow('2027-01-15T09:00');
      await openReminderSettings(context);
    },
  },
  'picker-denied': {
    scenario: 'empty',
    permission: 'denied',
    async steps({ page, t }) {
      await tapRing(page, '16:30');
      await page.getByRole('button', { name: t('common.notifyOffset.title') }).tap();
    },
  },
  'editor-block': { steps: (context) => openEditor(context, 'block') },
  'editor-weekly': { use12h: true, steps: (context) => openEditor(context, 'weeklyReport') },
  'editor-missing-input': {
    async steps(context) {
      await openEditor(context, 'missingInput');
      await context.page.getByRole('switch', { name: context.t('reminders.editor.usesFixedTime') }).tap();
    },
  },
  'editor-too-long': {
    async steps(context) {
      await openEditor(context, 'morning');
      await context.page.getByRole('textbox').fill(context.t('reminders.defaultTexts.morning').repeat(8));
    },
  },
});
