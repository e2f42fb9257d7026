import type { IRouter } from 'express';
import type { RouteContext } from '../dependencies.ts';
import { getClientAddress } from '../http/client-address.ts';
import { readJsonBody } from '../http/request-body.ts';
import { receiptSchema } from './contract.ts';

export function addBillingRoutes(router: IRouter, { authenticator, rateLimiter, subscriptions }: RouteContext): void {
  router.post('/billing/verify', async (request, response) => {
    await rateLimiter.consume('receiptVerificationsPerClient', getClientAddress(request));
    const session = await authenticator.findSession(request);
    const receipt = await readJsonBody(request, receiptSchema);
    response.json(await subscriptions.verifyReceipt(receipt, session?.userId));
  });

  router.get('/billing/entitlement', async (request, response) => {
    const { userId } = await authenticator.requireSession(request);
    await rateLimiter.consume('entitlementRequestsPerUser', userId);
    response.json(await subscriptions.getEntitlement(userId));
  });
}
