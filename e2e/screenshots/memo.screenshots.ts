import { defineScreenshots, type StepContext } from '../support/screenshots';
import { startTouch } from '../support/touch';

function openTab({ page, t }: StepContext) {
  return page.getByRole('tab', { name: t('common.tabs.Memo') }).tap();
}

async function openFreeMemos(context: StepContext) {
  await openTab(context);
  await context.page.getByRole('radio', { name: context.t('memo.freeMemos') }).tap();
}

async function searchMemos(context: StepContext, query: string) {
  await openTab(context);
  await context.page.getByRole('button', { name: context.t('memo.search.label') }).tap();
  await context.page.getByRole('searchbox').fill(query);
}

async function openTodayEntry(context: StepContext) {
  await openTab(context);
  await context.page.getByRole('button', { name: context.t('memo.writeToday') }).tap();
}

async function openNewestEntry(context: StepContext) {
  await openTab(context);
  await context.page.getByRole('img', { name: /2027/ }).first().tap();
}

async function writeOverlongEntry(context: StepContext) {
  await openTodayEntry(context);
  await context.page.getByRole('textbox').fill('Lorem ipsum dolor sit amet. '.repeat(360));
  await context.page.getByText(context.t('memo.editor.savedAsDraft')).waitFor();
}

defineScreenshots('memo', {
  'day-rows': {
    steps: ({ page, t }) => page.getByRole('button', { name: t('memo.day.none') }).scrollIntoViewIfNeeded(),
  },
  journal: { steps: openTab },
  'journal-crowded': { scenario: 'crowded', plan: 'premium', steps: openTab },
  'journal-empty': { scenario: 'empty', steps: openTab },
  locked: { plan: 'free', steps: openTab },
  memos: { plan: 'premium', steps: openFreeMemos },
  'memos-crowded': { scenario: 'crowded', steps: openFreeMemos },
  'memos-empty': { scenario: 'empty', steps: openFreeMemos },
  search: { steps: (context) => searchMemos(context, context.language === 'ja' ? 'た' : 'the') },
  'search-empty': { steps: (context) => searchMemos(context, 'zzz') },
  'search-too-long': { steps: (context) => searchMemos(context, 'a'.repeat(101)) },
  'journal-draft': {
    async steps(context) {
      await writeOverlongEntry(context);
      await context.page.getByRole('button', { name: context.t('common.back') }).tap();
    },
  },
  calendar: {
    async steps(context) {
      await openTab(context);
      await context.page.getByRole('button', { name: context.t('memo.chooseDate') }).tap();
    },
  },
  menu: {
    async steps(context) {
      await openTab(context);
      const entry = context.page.getByRole('img', { name: /2027/ }).first();
      await (await startTouch(context.page, entry, { longPress: true })).release();
    },
  },
  'editor-free': {
    async steps(context) {
      await openFreeMemos(context);
      await context.page.getByRole('button', { name: context.t('memo.addMemo') }).tap();
    },
  },
  editor: { steps: openNewestEntry },
  'editor-new': { steps: openTodayEntry },
  'editor-locked': { plan: 'free', steps: openNewestEntry },
  'editor-too-long': { steps: writeOverlongEntry },
  'editor-save-failed': {
    async steps(context) {
      await openTodayEntry(context);
      await context.app.failWrites();
      await context.page.getByRole('textbox').fill(context.language === 'ja' ? '静かな一日だった。' : 'A quiet day.');
      await context.page.getByRole('alert').waitFor();
    },
  },
});
