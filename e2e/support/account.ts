import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { ApiSchemas } from '@/api/api-client';
import { createI18n } from '@/shared/i18n/create-i18n';
import { getButton } from './locators';
import { takeSignInCode } from './mail-inbox';
import { openSettings } from './settings';

const { t: translateEnglish } = createI18n('en');

/** Starts on Day. */
export async function openAccountScreen(page: Page, t: TFunction = translateEnglish) {
  await openSettings(page, { menu: t('day.menu'), settings: t('day.settings') });
  await page.getByRole('button', { name: new RegExp(`^${t('settings.account.title')}`) }).tap();
}

/** Starts on a screen with a Sign in button. */
export async function requestSignInCode(page: Page, email: string, t: TFunction = translateEnglish) {
  await getButton(page, t('account.signIn')).tap();
  await page.getByRole('textbox', { name: t('account.email.label') }).fill(email);
  await getButton(page, t('account.email.submit')).tap();
}

/** Signs in to the real server with the code from the inbox, in English. */
export async function signIn(page: Page, email: string) {
  await requestSignInCode(page, email);
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill(await takeSignInCode(email));
  await expect(codeField).toBeHidden();
}

/** Answers the API's `path` in place of the server. */
export function stubResponse(page: Page, path: string, status: number, json?: unknown) {
  return page.route(
    (url) => url.pathname === path,
    (route) => route.fulfill({ status, json }),
  );
}

export function stubError(
  page: Page,
  path: string,
  status: number,
  error: Omit<ApiSchemas['ErrorBody']['error'], 'message'>,
) {
  return stubResponse(page, path, status, { error: { ...error, message: error.code } });
}

/** Leaves requests to the API's `path` unanswered. */
export function stubPendingResponse(page: Page, path: string) {
  return page.route(
    (url) => url.pathname === path,
    () => {},
  );
}
