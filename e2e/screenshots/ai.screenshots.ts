import type { Page } from '@playwright/test';
import { stubError, stubPendingResponse, stubResponse } from '../support/account';
import { getButton } from '../support/locators';
import { defineScreenshots, type StepContext } from '../support/screenshots';

const COMMENTS = {
  en: 'You started early and stopped work on time. Side project fell 30 minutes short; a slightly longer block tomorrow would cover it.',
  ja: '朝早くから始めて、仕事も予定どおりに終えられました。副業は目標まであと30分でした。明日は少し長めに時間を取ってみましょう。',
};

/** Starts offline, so that no server refuses the sample token before the stubs are in place. */
const SUBSCRIBER = { plan: 'premium', signedIn: true, offline: true } as const;

async function scrollToHeading(page: Page, name: string) {
  const heading = page.getByRole('heading', { name });
  await heading.evaluate((element) => {
    element.style.scrollMarginTop = '24px';
    element.scrollIntoView({ block: 'start' });
  });
}

async function openReview({ page, t }: StepContext) {
  await page.getByRole('tab', { name: t('common.tabs.Reports') }).tap();
  await scrollToHeading(page, t('ai.reviewTitle'));
}

async function openGoal({ page, t }: StepContext) {
  await getButton(page, t('goals.title')).tap();
  await page
    .getByRole('button', { name: /At least 2h|2時間以上/ })
    .first()
    .tap();
  await scrollToHeading(page, t('goals.obstacles.title'));
}

async function openConsent({ page, app }: StepContext, buttonName: string) {
  await stubResponse(page, '/ai/provider', 200, { name: 'Example Models, Inc.' });
  await app.setOffline(false);
  await getButton(page, buttonName).tap();
}

async function generateComment(context: StepContext, buttonName: string) {
  const { page, t, language } = context;
  await stubResponse(page, '/ai', 200, { text: COMMENTS[language] });
  await openConsent(context, buttonName);
  await getButton(page, t('ai.consent.agree')).tap();
  await page.getByText(COMMENTS[language]).waitFor();
}

/** Writes a review, runs `steps`, and brings the card into view. */
function createReviewState(steps?: (context: StepContext) => Promise<unknown>) {
  return {
    ...SUBSCRIBER,
    async steps(context: StepContext) {
      await openReview(context);
      await generateComment(context, context.t('ai.action.available'));
      await steps?.(context);
      await scrollToHeading(context.page, context.t('ai.reviewTitle'));
    },
  };
}

function createRegenerationState(prepare: (context: StepContext) => Promise<unknown>) {
  return createReviewState(async (context) => {
    await prepare(context);
    await getButton(context.page, context.t('ai.regenerate')).tap();
    await context.page.getByText(context.t('ai.generating')).waitFor({ state: 'hidden' });
  });
}

defineScreenshots('ai', {
  locked: { plan: 'free', steps: openReview },
  'signed-out': { plan: 'premium', steps: openReview },
  available: { ...SUBSCRIBER, steps: openReview },
  consent: {
    ...SUBSCRIBER,
    async steps(context) {
      await openReview(context);
      await openConsent(context, context.t('ai.action.available'));
    },
  },
  'consent-offline': {
    ...SUBSCRIBER,
    async steps(context) {
      await openReview(context);
      await getButton(context.page, context.t('ai.action.available')).tap();
    },
  },
  comment: createReviewState(),
  loading: createReviewState(async ({ page, t }) => {
    await stubPendingResponse(page, '/ai');
    await getButton(page, t('ai.regenerate')).tap();
  }),
  offline: createRegenerationState(({ app }) => app.setOffline(true)),
  failed: createRegenerationState(({ page }) => stubError(page, '/ai', 502, { code: 'ai_failed' })),
  quota: createRegenerationState(({ page }) =>
    stubError(page, '/ai', 429, { code: 'ai_quota_exceeded', retryAfterSeconds: 9000 }),
  ),
  outdated: createReviewState(async (context) => {
    await context.app.queryDatabase(`UPDATE aiComments SET requestJson = '{}'`);
    await context.app.relaunch();
    await openReview(context);
    await context.page.getByText(context.t('ai.outdated')).waitFor();
  }),
  report: {
    ...SUBSCRIBER,
    async steps(context) {
      await createReviewState().steps(context);
      await getButton(context.page, context.t('ai.report.title')).tap();
    },
  },
  'bottleneck-locked': { plan: 'free', steps: openGoal },
  'bottleneck-no-data': {
    ...SUBSCRIBER,
    async steps(context) {
      await context.app.setNow('2027-04-14T14:20');
      await openGoal(context);
    },
  },
  bottleneck: {
    ...SUBSCRIBER,
    async steps(context) {
      await openGoal(context);
      await generateComment(context, context.t('ai.analyze'));
      await scrollToHeading(context.page, context.t('goals.obstacles.title'));
    },
  },
});
