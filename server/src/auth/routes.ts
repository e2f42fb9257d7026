import { eq } from 'drizzle-orm';
import type { IRouter } from 'express';
import { sessions } from '../database/schema.ts';
import type { RouteContext } from '../dependencies.ts';
import { getClientAddress } from '../http/client-address.ts';
import { getLanguage } from '../http/language.ts';
import { readJsonBody } from '../http/request-body.ts';
import { Accounts, generateCode } from './accounts.ts';
import { composeCodeMail } from './code-mail.ts';
import { codeRequestSchema, codeVerificationSchema } from './contract.ts';

export function addAuthRoutes(router: IRouter, context: RouteContext): void {
  const { database, authSecret, authenticator, rateLimiter, mailer } = context;
  const accounts = new Accounts(database, authSecret, rateLimiter);

  router.post('/auth/request', async (request, response) => {
    const { email } = await readJsonBody(request, codeRequestSchema);
    await rateLimiter.consume('codeRequestsPerClient', getClientAddress(request));
    await rateLimiter.consume('codeRequestsPerEmail', email);
    await rateLimiter.consume('dailyCodeRequestsPerEmail', email);
    const code = generateCode();
    try {
      await mailer.send(composeCodeMail(email, code, getLanguage(request)));
    } catch (error) {
      // An unsent code is never stored, so it grants no attempts and need not count against the address.
      await rateLimiter.refund('codeRequestsPerEmail', email);
      await rateLimiter.refund('dailyCodeRequestsPerEmail', email);
      throw error;
    }
    await accounts.storeCode(email, code);
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const { email, code } = await readJsonBody(request, codeVerificationSchema);
    await rateLimiter.consume('codeVerificationsPerClient', getClientAddress(request));
    response.json(await accounts.redeemCode(email, code));
  });

  router.post('/auth/sign-out', async (request, response) => {
    const { tokenHash } = await authenticator.requireSession(request);
    await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    response.status(204).end();
  });

  router.delete('/account', async (request, response) => {
    const { userId } = await authenticator.requireSession(request);
    await accounts.deleteAccount(userId);
    response.status(204).end();
  });
}
