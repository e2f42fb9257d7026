import { listDates } from '@/domain/calendar-date';
import { createI18n } from '@/shared/i18n/create-i18n';
import { draftBlock, saveBlock } from './support/day';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const WEEK_DATES = listDates({ from: '2027-01-11', to: '2027-01-17' });

test.describe('on a 320-point screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a student goes from the first launch to a weekly report in Japanese', async ({ openApp, page }) => {
    const { t } = createI18n('ja');
    const app = await openApp({ scenario: 'first-launch', language: 'ja', now: `${WEEK_DATES[0]}T07:30` });
    await getButton(page, t('onboarding.continue')).tap();
    await getButton(page, t('onboarding.continue')).tap();
    await getButton(page, t('onboarding.notifications.allow')).tap();
    await getButton(page, t('day.goals')).tap();
    await page.getByRole('button', { name: /^勉強/ }).tap();
    await expect(page.getByRole('status')).toBeVisible();

    for (const date of WEEK_DATES) {
      await app.relaunch({ now: `${date}T07:30` });
      await page.getByRole('button', { name: /勉強の日/ }).tap();
      await expect(page.getByTestId('block-list')).toBeVisible();
      await app.relaunch({ now: `${date}T21:30` });
      await page.getByRole('radio', { name: t('common.mood.level3') }).tap();
      await expect(page.getByRole('radio', { name: t('common.mood.level3') })).toBeChecked();
    }

    await expect(page.getByTestId('streak')).toHaveText('7');
    await page.getByRole('tab', { name: t('common.tabs.Reports') }).tap();
    await page.getByRole('radio', { name: t('reports.levels.week'), exact: true }).tap();
    await expect(page.getByText(t('reports.score.basis', { count: 7 }))).toBeVisible();
  });
});

test('a week of night shifts across a 05:00 day start adds up to 56 hours', async ({ openApp, page }) => {
  const settings = { plan: 'premium', background: 'dark', dayStartHour: 5, use12h: true } as const;
  const app = await openApp({ ...settings, now: `${WEEK_DATES[0]}T20:00` });

  for (const date of WEEK_DATES) {
    await app.setNow(`${date}T20:00`);
    await draftBlock(page, { hour: 22, duration: '8h', title: 'Night shift', dayStartHour: 5 });
    await getButton(page, 'End next day').tap();
    await saveBlock(page);
  }

  await app.setNow('2027-01-18T02:00');
  await expect(page.getByTestId('day-donut')).toContainText('AM2:00Night shift4h left');
  await app.setNow('2027-01-18T06:00');
  await page.getByRole('tab', { name: 'Analytics' }).tap();
  await page.getByRole('radio', { name: 'Month', exact: true }).tap();
  await expect(page.getByRole('checkbox', { name: /^Work/ })).toContainText('56h');
});
