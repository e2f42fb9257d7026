import { stubPendingResponse, stubResponse } from '../support/account';
import { defineScreenshots, type StepContext } from '../support/screenshots';
import { openSettings } from '../support/settings';

async function openSettingsRow({ page, t }: StepContext, name: string) {
  await openSettings(page, { menu: t('day.menu'), settings: t('day.settings') });
  await page.getByRole('button', { name }).first().tap();
}

const openSubscription = (context: StepContext) => openSettingsRow(context, context.t('paywall.title'));
const openPaywall = (context: StepContext) => openSettingsRow(context, context.t('settings.dayStart.title'));

async function tapPaywallButton(context: StepContext, name: string) {
  await openPaywall(context);
  await context.page.getByRole('dialog').getByRole('button', { name }).tap();
}

const startPurchase = (context: StepContext) => tapPaywallButton(context, context.t('paywall.continue'));

defineScreenshots('subscription', {
  trial: { steps: openSubscription },
  free: { plan: 'free', steps: openSubscription },
  premium: { plan: 'premium', steps: openSubscription },
  'account-premium': {
    plan: 'free',
    signedIn: true,
    offline: true,
    async steps(context) {
      const entitlement = { premium: true, expiresAt: Date.parse('2027-12-01') };
      await stubResponse(context.page, '/billing/entitlement', 200, entitlement);
      await stubPendingResponse(context.page, '/backup/metadata');
      await context.app.relaunch({ offline: false });
      await openSubscription(context);
    },
  },
  paywall: { steps: openPaywall },
  'paywall-trial-ended': {
    plan: 'free',
    async steps({ page, t }) {
      await page.getByRole('tab', { name: t('common.tabs.Todo') }).tap();
      await page.getByRole('checkbox').first().tap();
    },
  },
  'paywall-loading': {
    async steps(context) {
      await context.app.suspendPlans();
      await openPaywall(context);
    },
  },
  'paywall-unavailable': { purchaseResult: 'unavailable', steps: openPaywall },
  'paywall-purchasing': {
    async steps(context) {
      await stubPendingResponse(context.page, '/billing/verify');
      await startPurchase(context);
    },
  },
  'paywall-pending': { purchaseResult: 'pending', steps: startPurchase },
  'paywall-cancelled': { purchaseResult: 'cancelled', steps: startPurchase },
  'paywall-failed': { purchaseResult: 'failed', steps: startPurchase },
  'paywall-unverified': { purchaseResult: 'unverified', steps: startPurchase },
  'paywall-success': { offline: true, steps: startPurchase },
  'paywall-nothing-to-restore': { steps: (context) => tapPaywallButton(context, context.t('paywall.restore')) },
});
