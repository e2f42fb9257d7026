import type { TFunction } from 'i18next';
import type { ReportLevel } from '@/domain/report-period';
import { defineScreenshots, type StepContext } from '../support/screenshots';

type Options = { isPrevious?: boolean; heading?: (t: TFunction) => string };

/** Returns the steps that open a report, optionally of the previous period and scrolled to a card. */
function createSteps(level: ReportLevel, { isPrevious, heading }: Options = {}) {
  return async ({ page, t }: StepContext) => {
    await page.getByRole('tab', { name: t('common.tabs.Reports') }).tap();
    await page.getByRole('radio', { name: t(`reports.levels.${level}`), exact: true }).tap();
    if (isPrevious) await page.getByRole('button', { name: t('common.previous'), exact: true }).tap();
    if (level !== 'day' && isPrevious) await page.getByText(t(`reports.chart.${level}`)).waitFor();
    if (heading) await page.getByRole('heading', { name: heading(t) }).evaluate((element) => element.scrollIntoView());
  };
}

const TIME_CARD: Options = { heading: (t) => t('reports.time.title') };
const HIGHLIGHTS: Options = { isPrevious: true, heading: (t) => t('reports.highlights.title') };

defineScreenshots('reports', {
  day: { plan: 'premium', steps: createSteps('day') },
  'day-time': { plan: 'free', steps: createSteps('day', TIME_CARD) },
  'day-empty': { scenario: 'empty', steps: createSteps('day') },
  'day-crowded': { scenario: 'crowded', use12h: true, steps: createSteps('day', { isPrevious: true }) },
  'date-picker': {
    async steps(context) {
      await createSteps('week')(context);
      await context.page.getByRole('button', { name: /Jan 11 – 17|1月11日 – 17日/ }).tap();
    },
  },
  week: { plan: 'free', steps: createSteps('week', { isPrevious: true }) },
  'week-goals': {
    async steps(context) {
      await createSteps('week', { isPrevious: true })(context);
      const weeklyGoal = context.page.getByRole('button', { name: /a week|週5時間/ });
      await weeklyGoal.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    },
  },
  'week-long-ago': {
    async steps(context) {
      await createSteps('week', { isPrevious: true })(context);
      await context.app.setNow('2028-01-13T14:20');
    },
  },
  'week-empty': { scenario: 'empty', steps: createSteps('week') },
  'week-crowded': { scenario: 'crowded', steps: createSteps('week', TIME_CARD) },
  month: { plan: 'premium', steps: createSteps('month', { isPrevious: true }) },
  'month-calendar': { plan: 'premium', steps: createSteps('month', { heading: (t) => t('reports.chart.calendar') }) },
  'month-highlights': { plan: 'premium', steps: createSteps('month', HIGHLIGHTS) },
  'month-mood': {
    plan: 'premium',
    steps: createSteps('month', { isPrevious: true, heading: (t) => t('reports.mood.title') }),
  },
  year: { scenario: 'one-year', plan: 'premium', steps: createSteps('year', { isPrevious: true }) },
  'year-time': {
    scenario: 'one-year',
    plan: 'premium',
    steps: createSteps('year', { ...TIME_CARD, isPrevious: true }),
  },
  error: {
    async steps(context) {
      await context.app.queryDatabase('ALTER TABLE blocks RENAME TO unreadableBlocks');
      await createSteps('day')(context);
    },
  },
  'year-lapsed': {
    plan: 'premium',
    async steps(context) {
      await createSteps('year')(context);
      await context.app.setOffline(true);
      await context.app.setNow('2029-01-13T14:20');
    },
  },
});
