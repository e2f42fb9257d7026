import type { Page } from '@playwright/test';
import { openAccountScreen, requestSignInCode, stubError, stubPendingResponse, stubResponse } from '../support/account';
import { getButton } from '../support/locators';
import { defineScreenshots, type StepContext } from '../support/screenshots';

const EMAIL = 'long.account.address@students.example.ac.jp';
const BACKUP = { etag: '"1"', lastBackupAt: Date.parse('2027-01-13T14:20+09:00'), blockCount: 1284, formatVersion: 1 };
const EARLIER_BACKUP = { ...BACKUP, etag: '"2"', lastBackupAt: Date.parse('2027-01-11T21:05+09:00') };

async function openCodeForm({ page, t }: StepContext) {
  await stubResponse(page, '/auth/request', 204);
  await openAccountScreen(page, t);
  await requestSignInCode(page, EMAIL, t);
}

const enterCode = ({ page, t }: StepContext) =>
  page.getByRole('textbox', { name: t('account.code.label') }).fill('482913');

async function signIn(context: StepContext, cloudBackup: typeof BACKUP | null = null) {
  const { page } = context;
  await stubResponse(page, '/auth/verify', 200, { token: 'token', userId: 'user' });
  await stubResponse(page, '/backup', 200, BACKUP);
  if (cloudBackup) await stubResponse(page, '/backup/metadata', 200, cloudBackup);
  else await stubError(page, '/backup/metadata', 404, { code: 'backup_not_found' });
  await openCodeForm(context);
  await enterCode(context);
}

async function backUp(context: StepContext) {
  await signIn(context);
  await context.page.getByText(context.t('backup.restoreRow')).waitFor();
}

async function openRestoreConfirmation(context: StepContext) {
  await signIn(context, EARLIER_BACKUP);
  await getButton(context.page, context.t('backup.restoreRow')).tap();
}

async function openSignOutConfirmation(context: StepContext) {
  await signIn(context);
  await getButton(context.page, context.t('account.signOut.confirmLabel')).tap();
}

function backUpAgain(stub: (page: Page) => Promise<unknown>) {
  return async (context: StepContext) => {
    await backUp(context);
    await stub(context.page);
    await getButton(context.page, context.t('backup.upload')).tap();
  };
}

defineScreenshots('account', {
  'signed-out': { plan: 'free', steps: ({ page, t }) => openAccountScreen(page, t) },
  email: {
    async steps({ page, t }) {
      await openAccountScreen(page, t);
      await getButton(page, t('account.signIn')).tap();
    },
  },
  'email-invalid': {
    async steps({ page, t }) {
      await openAccountScreen(page, t);
      await requestSignInCode(page, 'user@example', t);
    },
  },
  code: { steps: openCodeForm },
  'code-incorrect': {
    async steps(context) {
      await stubError(context.page, '/auth/verify', 400, { code: 'code_incorrect', remainingAttempts: 4 });
      await openCodeForm(context);
      await enterCode(context);
    },
  },
  free: { plan: 'free', steps: (context) => signIn(context) },
  'backed-up': { plan: 'premium', steps: backUp },
  uploading: { plan: 'premium', steps: backUpAgain((page) => stubPendingResponse(page, '/backup')) },
  offline: { plan: 'premium', signedIn: true, offline: true, steps: ({ page, t }) => openAccountScreen(page, t) },
  expired: { plan: 'premium', steps: backUpAgain((page) => stubError(page, '/backup', 401, { code: 'unauthorized' })) },
  'backup-found': { scenario: 'empty', steps: (context) => signIn(context, EARLIER_BACKUP) },
  conflict: {
    scenario: 'crowded',
    plan: 'premium',
    steps: backUpAgain((page) => stubResponse(page, '/backup/metadata', 200, EARLIER_BACKUP)),
  },
  'other-account': {
    plan: 'premium',
    async steps(context) {
      const { page, t } = context;
      await openSignOutConfirmation(context);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('account.signOut.confirmLabel') })
        .tap();
      await stubResponse(page, '/auth/verify', 200, { token: 'other-token', userId: 'other-user' });
      await requestSignInCode(page, 'other@example.com', t);
      await enterCode(context);
    },
  },
  'overwrite-confirmation': {
    plan: 'premium',
    async steps(context) {
      await signIn(context, EARLIER_BACKUP);
      await getButton(context.page, context.t('backup.conflict.keepDevice')).tap();
    },
  },
  'sign-out-confirmation': { steps: openSignOutConfirmation },
  'restore-confirmation': { steps: openRestoreConfirmation },
  restoring: {
    async steps(context) {
      await openRestoreConfirmation(context);
      await stubPendingResponse(context.page, '/backup');
      await getButton(context.page, context.t('backup.restore.confirmLabel')).tap();
    },
  },
  'restore-invalid': {
    async steps(context) {
      await openRestoreConfirmation(context);
      await getButton(context.page, context.t('backup.restore.confirmLabel')).tap();
    },
  },
  'deletion-confirmation': {
    async steps(context) {
      await signIn(context);
      await getButton(context.page, context.t('account.deletion.confirmLabel')).tap();
    },
  },
});
