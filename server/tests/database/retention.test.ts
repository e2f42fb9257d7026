import { expect } from 'vitest';
import { deleteExpiredRows } from '../../src/database/retention.ts';
import { DAY_MS, MINUTE_MS } from '../../src/time.ts';
import { uploadBackup } from '../support/api-client.ts';
import { advanceClock, test } from '../support/fixtures.ts';

test.for([
  ['sign_in_codes', 10 * MINUTE_MS],
  ['rate_limits', DAY_MS],
  ['comment_reports', 90 * DAY_MS],
  ['sessions', 180 * DAY_MS],
] as const)('%s are kept for %i ms', async ([table, retentionMs], { instance }) => {
  const { client } = await instance.signIn();
  await client.post('/ai/reports').send({ kind: 'daily', text: 'Text', reason: 'other' });
  await instance.requestCode();

  advanceClock(retentionMs - MINUTE_MS);
  await deleteExpiredRows(instance.database);
  expect((await instance.dumpTables())[table]).not.toEqual([]);

  advanceClock(2 * MINUTE_MS);
  await deleteExpiredRows(instance.database);
  expect((await instance.dumpTables())[table]).toEqual([]);
});

test('backups never expire', async ({ instance }) => {
  await uploadBackup((await instance.signInWithPremium()).client);
  advanceClock(3650 * DAY_MS);

  await deleteExpiredRows(instance.database);

  expect((await instance.dumpTables()).backups).toHaveLength(1);
});
