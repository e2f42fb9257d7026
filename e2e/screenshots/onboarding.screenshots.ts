import { defineScreenshots, type StepContext } from '../support/screenshots';

async function advanceSteps({ page, t }: StepContext, stepCount: number) {
  for (let step = 0; step < stepCount; step += 1) {
    await page.getByRole('button', { name: t('onboarding.continue') }).tap();
  }
}

defineScreenshots('onboarding', {
  format: { scenario: 'first-launch', use12h: true },
  palette: { scenario: 'first-launch', steps: (context) => advanceSteps(context, 1) },
  notifications: { scenario: 'first-launch', steps: (context) => advanceSteps(context, 2) },
  'save-failed': {
    scenario: 'first-launch',
    async steps(context) {
      await advanceSteps(context, 2);
      await context.app.failWrites();
      await context.page.getByRole('button', { name: context.t('onboarding.notifications.skip') }).tap();
    },
  },
});
