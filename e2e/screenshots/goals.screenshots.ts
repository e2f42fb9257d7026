import type { Page } from '@playwright/test';
import { getButton } from '../support/locators';
import { defineScreenshots, type StepContext } from '../support/screenshots';

const tapButton = (page: Page, name: string | RegExp) => getButton(page, name).first().tap();

const openGoals = ({ page, t }: StepContext) => tapButton(page, t('goals.title'));

async function openEditor(context: StepContext) {
  await openGoals(context);
  await tapButton(context.page, context.t('goals.add'));
}

async function openDetail(context: StepContext, rule = /At least 2h|2時間以上/) {
  await openGoals(context);
  await tapButton(context.page, rule);
}

async function scrollDetailToEnd(context: StepContext) {
  await openDetail(context);
  await context.page.getByText(context.t('goals.detail.footnote')).scrollIntoViewIfNeeded();
}

defineScreenshots('goals', {
  empty: { scenario: 'empty', steps: openGoals },
  list: { steps: openGoals },
  'list-every-type': { now: '2027-01-10T21:00', scenario: 'one-week', steps: openGoals },
  'list-crowded': { scenario: 'crowded', use12h: true, steps: openGoals },
  editor: { steps: openEditor },
  'editor-time': {
    use12h: true,
    async steps(context) {
      const { page, t } = context;
      await openEditor(context);
      await page.getByRole('radio', { name: t('goals.types.endBy') }).tap();
      await page.getByRole('checkbox').nth(1).tap();
    },
  },
  'editor-conflict': {
    async steps(context) {
      const { page, t } = context;
      await openEditor(context);
      await page.getByRole('radio', { name: /^(Study|勉強)$/ }).tap();
      await page.getByRole('radio', { name: t('goals.types.max') }).tap();
      await tapButton(page, /^(1h|1時間)$/);
    },
  },
  'editor-weekly': {
    async steps(context) {
      const { page, t } = context;
      await openEditor(context);
      await page.getByRole('radio', { name: t('goals.types.weeklyTotal') }).tap();
      await page.getByRole('radio', { name: t('goals.days.weekends') }).tap();
    },
  },
  'detail-deleted': {
    async steps(context) {
      const { page, t } = context;
      await openDetail(context);
      await tapButton(page, t('goals.detail.delete'));
      await page.getByText(t('goals.detail.deleted')).waitFor();
      await tapButton(page, t('common.back'));
      await page.getByRole('tab', { name: t('common.tabs.Reports') }).tap();
      await tapButton(page, t('common.previous'));
      await tapButton(page, /^(Study At least|勉強 2時間)/);
    },
  },
  'editor-no-days': {
    async steps(context) {
      const { page, t } = context;
      await openEditor(context);
      await page.getByRole('radio', { name: t('goals.days.weekends') }).tap();
      for (const weekdayIndex of [5, 6]) await page.getByRole('checkbox').nth(weekdayIndex).tap();
    },
  },
  'editor-crowded': { scenario: 'crowded', steps: openEditor },
  detail: { steps: openDetail },
  'detail-calendar': {
    async steps(context) {
      await openDetail(context);
      await context.page.getByRole('radio', { name: /Jan 8, Missed|1月8日.*未達成/ }).tap();
      const heading = context.page.getByRole('heading', { name: context.t('goals.obstacles.title') });
      await heading.evaluate((element) => element.scrollIntoView({ block: 'end' }));
    },
  },
  'detail-obstacles': { plan: 'premium', steps: scrollDetailToEnd },
  'detail-time': { steps: (context) => openDetail(context, /End by|までに終/) },
  'detail-weekly': { steps: (context) => openDetail(context, /a week|週5時間/) },
  'detail-paused': {
    async steps(context) {
      await openDetail(context);
      await tapButton(context.page, context.t('goals.detail.pause'));
      await context.page.getByText(context.t('goals.detail.pausedMessage')).scrollIntoViewIfNeeded();
    },
  },
  'detail-archived': {
    async steps(context) {
      await context.app.queryDatabase(`UPDATE categories SET archived = 1 WHERE id = 'study'`);
      await context.app.queryDatabase(`
        INSERT OR REPLACE INTO goalRevisions (id, effectiveFrom, categoryId, type, valueMin, days, active, deleted)
        SELECT id, '2027-01-13', categoryId, type, valueMin, days, 0, 0
        FROM goalRevisions WHERE categoryId = 'study' ORDER BY effectiveFrom`);
      await context.app.relaunch();
      await openDetail(context);
    },
  },
  'detail-new': {
    scenario: 'empty',
    async steps(context) {
      await openDetail(context, /Study|勉強/);
      await tapButton(context.page, /^(At least 1h|1時間以上)/);
    },
  },
  'block-editor-effects': {
    async steps({ page, t }) {
      await tapButton(page, t('day.addBlock'));
      await page.getByRole('radio', { name: /^(Exercise|運動)$/ }).tap();
      await page.getByRole('switch', { name: t('blockEditor.saveAsPreset') }).scrollIntoViewIfNeeded();
    },
  },
});
