import type { Page } from '@playwright/test';
import { defineScreenshots, type StepContext } from '../support/screenshots';

const tapButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).tap();
/** Template cards and preset rows are the only buttons of their screens whose text contains a digit. */
const getListItems = (page: Page) => page.getByRole('button', { name: /\d/ });

async function chooseFromMenu({ page, t }: StepContext, item: string) {
  await tapButton(page, t('day.menu'));
  await tapButton(page, item);
}

async function openList(context: StepContext) {
  await chooseFromMenu(context, context.t('day.templates'));
}

async function openDetail(context: StepContext) {
  await openList(context);
  await getListItems(context.page).first().tap();
}

/** Opens the first template, then taps the button with each of `names` in turn. */
async function tapFromDetail(context: StepContext, ...names: string[]) {
  await openDetail(context);
  for (const name of names) await tapButton(context.page, name);
}

async function showUsage(context: StepContext) {
  await openDetail(context);
  await context.page
    .getByText(context.t('templates.usage.removeUpcomingNote'))
    .evaluate((note) => note.scrollIntoView());
}

function openTargetDates(context: StepContext) {
  return tapFromDetail(context, context.t('templates.apply.action'));
}

async function pickWeekdays({ page, t }: StepContext) {
  await page.getByRole('radio', { name: t('templates.dates.weekly') }).tap();
  for (const index of [0, 3, 5]) await page.getByRole('dialog').getByRole('checkbox').nth(index).tap();
}

async function openPresets(context: StepContext) {
  await chooseFromMenu(context, context.t('day.presets'));
}

defineScreenshots('templates', {
  'shortcuts-more': {
    async steps(context) {
      const { page, t } = context;
      for (const name of ['Remote', 'Night shift', 'Exam week', 'Travel']) {
        await chooseFromMenu(context, t('day.saveTemplate'));
        await page.getByRole('textbox').fill(name);
        await tapButton(page, t('common.save'));
      }
      await page.getByRole('radiogroup').first().getByRole('radio').nth(4).tap();
      await page.getByText(t('day.emptyMessage')).evaluate((message) => message.scrollIntoView({ block: 'center' }));
    },
  },
  list: { steps: openList },
  'list-crowded': { scenario: 'crowded', steps: openList },
  'list-empty': { scenario: 'categories-only', steps: openList },
  'list-new': {
    async steps(context) {
      await openList(context);
      await tapButton(context.page, context.t('templates.add'));
    },
  },
  detail: { steps: openDetail },
  'detail-menu': { steps: (context) => tapFromDetail(context, context.t('common.more')) },
  'detail-duplicate': {
    steps: (context) => tapFromDetail(context, context.t('common.more'), context.t('templates.duplicate')),
  },
  'detail-new-todo': { steps: (context) => tapFromDetail(context, context.t('templates.todos.add')) },
  'detail-overnight-block': {
    async steps(context) {
      await openDetail(context);
      await context.page.getByText('23:00 – 06:30', { exact: true }).tap();
    },
  },
  'detail-crowded': { scenario: 'crowded', use12h: true, steps: openDetail },
  'detail-usage': { steps: showUsage },
  'detail-locked': {
    plan: 'free',
    async steps(context) {
      await openDetail(context);
      await context.page
        .getByText(context.t('templates.todos.title'), { exact: true })
        .evaluate((title) => title.scrollIntoView());
    },
  },
  'detail-empty': {
    scenario: 'empty',
    async steps(context) {
      const { page, t } = context;
      await openList(context);
      await tapButton(page, t('templates.add'));
      await page.getByRole('textbox').fill('Remote');
      await tapButton(page, t('common.save'));
      await page.getByTestId('template-donut').waitFor();
    },
  },
  save: { steps: (context) => chooseFromMenu(context, context.t('day.saveTemplate')) },
  apply: { steps: (context) => chooseFromMenu(context, context.t('day.applyTemplate')) },
  'apply-empty': {
    scenario: 'categories-only',
    steps: (context) => chooseFromMenu(context, context.t('day.applyTemplate')),
  },
  conflict: {
    async steps(context) {
      await chooseFromMenu(context, context.t('day.applyTemplate'));
      await getListItems(context.page).last().tap();
    },
  },
  copy: {
    async steps(context) {
      await chooseFromMenu(context, context.t('day.copyDay'));
      for (const day of ['14', '20', '27'])
        await context.page.getByRole('dialog').getByText(day, { exact: true }).tap();
    },
  },
  dates: { steps: openTargetDates },
  'dates-weekly': {
    async steps(context) {
      await openTargetDates(context);
      await pickWeekdays(context);
    },
  },
  'dates-over-limit': {
    async steps(context) {
      const { page, t } = context;
      await openTargetDates(context);
      await page.getByRole('radio', { name: t('templates.dates.weekly') }).tap();
      await page.getByRole('radio', { name: t('templates.dates.weekCount', { count: 12 }) }).tap();
      const checkboxes = page.getByRole('dialog').getByRole('checkbox');
      // 12 weeks of every weekday, the 13 dates of January before them, and 4 of December make 101 dates.
      for (let index = 0; index < 7 + 13; index++) await checkboxes.nth(index).tap();
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('common.previousMonth') })
        .tap();
      for (let index = 7; index < 7 + 4; index++) await checkboxes.nth(index).tap();
    },
  },
  'dates-conflict': {
    async steps(context) {
      await openTargetDates(context);
      await pickWeekdays(context);
      await tapButton(context.page, context.t('templates.apply.submit', { count: 12 }));
    },
  },
});

defineScreenshots('presets', {
  list: { steps: openPresets },
  crowded: { scenario: 'crowded', steps: openPresets },
  empty: { scenario: 'categories-only', steps: openPresets },
  new: {
    async steps(context) {
      await openPresets(context);
      await tapButton(context.page, context.t('presets.add'));
    },
  },
  editor: {
    async steps(context) {
      await openPresets(context);
      await getListItems(context.page).first().tap();
    },
  },
});
