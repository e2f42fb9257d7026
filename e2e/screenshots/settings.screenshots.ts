import { defineScreenshots, type StepContext } from '../support/screenshots';
import { openSettings } from '../support/settings';

/** Opens Settings, then taps the button with each of `names` in turn. */
async function tapFromSettings({ page, t }: StepContext, ...names: string[]) {
  await openSettings(page, { menu: t('day.menu'), settings: t('day.settings') });
  for (const name of names) await page.getByRole('button', { name }).first().tap();
}

async function openCustomPalette(context: StepContext) {
  await tapFromSettings(context, context.t('settings.palette.title'));
  await context.page.getByRole('radio', { name: context.t('settings.palette.names.custom') }).tap();
  await context.page.getByText(context.t('settings.palette.footnote')).scrollIntoViewIfNeeded();
}

async function openCustomBackground(context: StepContext, hexText: string) {
  const { page, t } = context;
  await tapFromSettings(context, t('settings.background.title'), t('settings.background.customColor'));
  await page.getByRole('textbox').fill(hexText);
  await page.getByRole('button', { name: t('common.save') }).tap();
}

const dayStartSteps = (context: StepContext) => tapFromSettings(context, context.t('settings.dayStart.title'));

defineScreenshots('settings', {
  main: { steps: (context) => tapFromSettings(context) },
  'main-end': {
    plan: 'premium',
    signedIn: true,
    async steps(context) {
      await tapFromSettings(context);
      await context.page.getByRole('button', { name: context.t('settings.about.title') }).scrollIntoViewIfNeeded();
    },
  },
  language: { steps: (context) => tapFromSettings(context, context.t('settings.language.title')) },
  background: { steps: (context) => tapFromSettings(context, context.t('settings.background.title')) },
  'background-custom': { steps: (context) => openCustomBackground(context, '#27496d') },
  'color-invalid': { steps: (context) => openCustomBackground(context, '#12') },
  palette: { steps: (context) => tapFromSettings(context, context.t('settings.palette.title')) },
  'palette-custom': { steps: openCustomPalette },
  'color-editor': {
    async steps(context) {
      await openCustomPalette(context);
      await context.page.getByRole('button', { name: '#2FC276' }).tap();
    },
  },
  'day-start': { plan: 'premium', dayStartHour: 5, steps: dayStartSteps },
  'day-start-lapsed': { plan: 'free', dayStartHour: 5, use12h: true, steps: dayStartSteps },
  about: { steps: (context) => tapFromSettings(context, context.t('settings.about.title')) },
  licenses: {
    steps: (context) =>
      tapFromSettings(context, context.t('settings.about.title'), context.t('settings.about.licenses')),
  },
  'license-text': {
    steps: (context) =>
      tapFromSettings(context, context.t('settings.about.title'), context.t('settings.about.licenses'), 'Pretendard'),
  },
});
