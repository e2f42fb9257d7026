import { createTestServices } from '../../support/test-services';

test('a purchase resolves to the entitlement that the server verifies', async () => {
  const entitlement = { premium: true, expiresAt: 1 };
  const verifyReceipt = jest.fn(async () => entitlement);
  const billing = (await createTestServices()).createBilling(verifyReceipt);

  expect(await billing.purchase('monthly')).toEqual(entitlement);
  expect(verifyReceipt).toHaveBeenCalledWith({ platform: 'ios', receipt: expect.stringMatching(/^dev:[\w-]+:\d+$/) });
});

test('a purchase grants premium when no server answers', async () => {
  const billing = (await createTestServices()).createBilling(() => Promise.reject(new Error('Network request failed')));

  expect(await billing.purchase('monthly')).toMatchObject({ premium: true });
});
