import { defineScreenshots, type StepContext } from '../support/screenshots';
import { openSettings } from '../support/settings';

/** Opens the category list, then taps the button with each of `names` in turn. */
async function tapFromList({ page, t }: StepContext, ...names: string[]) {
  await openSettings(page, { menu: t('day.menu'), settings: t('day.settings') });
  for (const name of [t('categories.title'), ...names]) await page.getByRole('button', { name }).first().tap();
}

function getStudyName({ language }: StepContext) {
  return language === 'en' ? 'Study' : '勉強';
}

function tapFromEditor(context: StepContext, ...names: string[]) {
  return tapFromList(context, getStudyName(context), ...names);
}

defineScreenshots('categories', {
  list: { steps: (context) => tapFromList(context) },
  crowded: { scenario: 'crowded', steps: (context) => tapFromList(context) },
  new: { steps: (context) => tapFromList(context, context.t('categories.add')) },
  'duplicate-name': {
    async steps(context) {
      await tapFromList(context, context.t('categories.add'));
      await context.page.getByRole('textbox').fill(getStudyName(context));
      await context.page.getByRole('textbox').press('Enter');
    },
  },
  edit: { steps: (context) => tapFromEditor(context) },
  'confirm-archive': { steps: (context) => tapFromEditor(context, context.t('categories.delete')) },
  archived: {
    steps: (context) => tapFromEditor(context, context.t('categories.delete'), context.t('categories.archive.confirm')),
  },
});
