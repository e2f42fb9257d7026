import { createHourlyBlocksSql } from '../../tests/support/hourly-blocks-sql';
import { defineScreenshots, type StepContext } from '../support/screenshots';

type Step = (context: StepContext) => Promise<unknown>;

/** Opens the Analytics tab, then runs `steps` in order. */
function openAnalytics(...steps: Step[]): Step {
  return async (context) => {
    await context.page.getByRole('tab', { name: context.t('common.tabs.Analytics') }).tap();
    for (const step of steps) await step(context);
  };
}

function selectChart(kind: 'timeSlots' | 'allocation'): Step {
  return ({ page, t }) => page.getByRole('tab', { name: t(`analytics.charts.${kind}`) }).tap();
}

function selectPeriod(kind: 'month' | 'year' | 'custom'): Step {
  return ({ page, t }) => page.getByRole('radio', { name: t(`analytics.periods.${kind}`), exact: true }).tap();
}

const selectAllTime: Step = async ({ page, t }) => {
  await page.getByRole('button', { name: t('analytics.customRange.allTime') }).tap();
};
const selectStartElevenYearsAgo: Step = async ({ page, t }) => {
  const sheet = page.getByRole('dialog');
  const previousYear = sheet.getByRole('button', { name: t('analytics.customRange.previousYear') });
  for (let year = 0; year < 11; year += 1) await previousYear.tap();
  await sheet.getByRole('radio', { name: /Jan 4|1月4日/ }).tap();
};
const applyRange: Step = ({ page }) => page.getByRole('dialog').getByRole('button').last().tap();
const tapTrend: Step = ({ page }) => page.getByRole('slider').tap();
const tapCell: Step = ({ page }) => page.getByRole('img', { name: /2027/ }).nth(2).tap();
const scrollDown: Step = async ({ page }) => {
  await page.mouse.move(10, 300);
  await page.mouse.wheel(0, 420);
};

function toggleSeries(count: number): Step {
  return async ({ page }) => {
    const rows = page.getByRole('checkbox', { name: /\d/ });
    for (let index = 0; index < count; index += 1) await rows.nth(index).tap();
  };
}

const selectOnlySunday: Step = async ({ page, t }) => {
  const chips = page.getByRole('group', { name: t('analytics.weekdays') }).getByRole('checkbox');
  for (let index = 0; index < 6; index += 1) await chips.nth(index).tap();
};

/** Fills the last seven days with one category that is then archived. */
const fillWeek: Step = async ({ app }) => {
  await app.queryDatabase(createHourlyBlocksSql(7, 24));
  await app.queryDatabase(`UPDATE categories SET archived = 1 WHERE id = 'work'`);
  await app.relaunch();
};

const plan = 'premium';
const [timeSlots, allocation] = [selectChart('timeSlots'), selectChart('allocation')];
const tenYears = [selectPeriod('custom'), selectAllTime, applyRange];

defineScreenshots('analytics', {
  'trend-free': { plan: 'free', steps: openAnalytics() },
  'trend-tooltip': { plan, steps: openAnalytics(selectPeriod('month'), tapTrend) },
  'trend-year': { plan, scenario: 'one-year', steps: openAnalytics(selectPeriod('year')) },
  'trend-ten-years': { plan, scenario: 'ten-years', steps: openAnalytics(...tenYears) },
  'trend-one-day': { plan, steps: openAnalytics(selectOnlySunday) },
  'trend-one-category': {
    plan,
    scenario: 'empty',
    steps: (context) => fillWeek(context).then(() => openAnalytics()(context)),
  },
  'trend-no-series': { plan, steps: openAnalytics(toggleSeries(4)) },
  'trend-crowded': { plan, scenario: 'crowded', steps: openAnalytics(toggleSeries(12), tapTrend) },
  'time-slots-week': { plan, steps: openAnalytics(timeSlots, tapCell) },
  'time-slots-free': { plan: 'free', steps: openAnalytics(timeSlots) },
  'time-slots-crowded': { plan, scenario: 'crowded', steps: openAnalytics(timeSlots, scrollDown) },
  'time-slots-month': { plan, steps: openAnalytics(selectPeriod('month'), timeSlots) },
  'time-slots-year': {
    plan,
    use12h: true,
    dayStartHour: 5,
    steps: openAnalytics(selectPeriod('year'), timeSlots, scrollDown),
  },
  allocation: { plan, steps: openAnalytics(allocation) },
  'allocation-year': {
    plan,
    scenario: 'ten-years',
    steps: openAnalytics(selectPeriod('year'), selectOnlySunday, allocation, scrollDown),
  },
  'allocation-crowded': { plan, scenario: 'crowded', steps: openAnalytics(allocation, scrollDown) },
  'allocation-full': {
    plan,
    scenario: 'empty',
    steps: (context) => fillWeek(context).then(() => openAnalytics(allocation)(context)),
  },
  'custom-range': { plan, steps: openAnalytics(selectPeriod('month'), selectPeriod('custom')) },
  'custom-range-too-long': { plan, steps: openAnalytics(selectPeriod('custom'), selectStartElevenYearsAgo) },
  'premium-lapsed': { plan, steps: openAnalytics(selectPeriod('month'), ({ app }) => app.setNow('2028-02-01T09:00')) },
  error: {
    steps: async (context) => {
      await context.app.queryDatabase('ALTER TABLE blocks RENAME TO unreadableBlocks');
      await openAnalytics()(context);
    },
  },
  empty: { scenario: 'empty', steps: openAnalytics() },
  'empty-weekdays': {
    scenario: 'empty',
    async steps(context) {
      await context.app.queryDatabase(createHourlyBlocksSql(1, 1));
      await openAnalytics(selectOnlySunday)(context);
    },
  },
});
