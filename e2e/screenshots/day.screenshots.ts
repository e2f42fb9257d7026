import { startRingDrag, tapRing } from '../support/day';
import { defineScreenshots, type StepContext } from '../support/screenshots';
import { openSettings } from '../support/settings';

async function setCustomBackground({ page, t }: StepContext, hexColor: string) {
  await openSettings(page, { menu: t('day.menu'), settings: t('day.settings') });
  await page.getByRole('button', { name: t('settings.background.title') }).tap();
  await page.getByRole('button', { name: t('settings.background.customColor') }).tap();
  await page.getByRole('textbox').fill(hexColor);
  for (const name of [t('common.save'), t('common.back'), t('common.back')]) {
    await page.getByRole('button', { name, exact: true }).tap();
  }
}

defineScreenshots('day', {
  planned: {},
  empty: { scenario: 'empty' },
  crowded: { scenario: 'crowded' },
  'night-shift': { dayStartHour: 5, use12h: true, now: '2027-01-14T02:10' },
  'orange-background': { steps: (context) => setCustomBackground(context, '#ff7a1a') },
  'blue-background': { steps: (context) => setCustomBackground(context, '#1450c8') },
  'other-date': { steps: ({ page }) => page.getByRole('radiogroup').first().getByRole('radio').first().tap() },
  list: { steps: ({ page, t }) => page.getByText(t('day.dragHint')).scrollIntoViewIfNeeded() },
  resizing: {
    async steps({ page }) {
      await startRingDrag(page, '16:50', '17:20');
    },
  },
  'month-picker': { steps: ({ page, t }) => page.getByRole('button', { name: t('day.pickDate') }).tap() },
  menu: { steps: ({ page, t }) => page.getByRole('button', { name: t('day.menu') }).tap() },
  cleared: {
    async steps({ page, t }) {
      await page.getByRole('button', { name: t('day.menu') }).tap();
      await page.getByRole('button', { name: t('day.clearDay') }).tap();
    },
  },
  'only-last-night': {
    scenario: 'empty',
    async steps({ page, app, t }) {
      await tapRing(page, '23:30');
      await page.getByRole('switch', { name: t('blockEditor.endsNextDay') }).tap();
      await page.getByRole('button', { name: t('common.save'), exact: true }).tap();
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
      await app.setNow('2027-01-14T08:00');
    },
  },
  'write-failed': {
    async steps({ page, app, t }) {
      await app.failWrites();
      await page.getByRole('radio', { name: t('common.mood.level1') }).tap();
    },
  },
});

defineScreenshots('block-editor', {
  new: { steps: ({ page }) => tapRing(page, '17:30') },
  crowded: { scenario: 'crowded', use12h: true, steps: ({ page }) => tapRing(page, '03:00') },
  overnight: { steps: ({ page }) => tapRing(page, '23:30') },
  'blue-background': {
    async steps(context) {
      await setCustomBackground(context, '#1450c8');
      await tapRing(context.page, '17:30');
    },
  },
  overlap: {
    async steps({ page, t }) {
      await tapRing(page, '17:30');
      await page
        .getByRole('radiogroup', { name: t('blockEditor.duration') })
        .getByRole('radio')
        .nth(3)
        .tap();
    },
  },
  'past-day-end': {
    scenario: 'empty',
    async steps({ page, t }) {
      await tapRing(page, '22:30');
      await page
        .getByRole('radiogroup', { name: t('blockEditor.duration') })
        .getByRole('radio')
        .last()
        .tap();
    },
  },
  'time-picker': {
    use12h: true,
    async steps({ page, t }) {
      await tapRing(page, '17:30');
      await page
        .getByRole('group', { name: t('blockEditor.end') })
        .getByRole('button')
        .nth(1)
        .tap();
    },
  },
  options: {
    async steps({ page, t }) {
      await tapRing(page, '17:30');
      await page.getByRole('switch', { name: t('blockEditor.repeat') }).tap();
    },
  },
  repeat: {
    async steps({ page, t }) {
      await tapRing(page, '17:30');
      await page.getByRole('switch', { name: t('blockEditor.repeat') }).tap();
      await page.getByRole('button', { name: t('common.save'), exact: true }).tap();
    },
  },
  'new-category': {
    async steps({ page, t }) {
      await tapRing(page, '17:30');
      await page.getByRole('button', { name: t('common.addCategory') }).tap();
    },
  },
  'notification-denied': {
    permission: 'denied',
    async steps({ page, t }) {
      await tapRing(page, '17:30');
      await page.getByRole('button', { name: t('common.notifyOffset.title') }).tap();
    },
  },
  discard: {
    async steps({ page, t }) {
      await tapRing(page, '17:30');
      await page.getByRole('textbox').fill('Walk');
      await page.getByRole('button', { name: t('common.cancel') }).tap();
    },
  },
});
