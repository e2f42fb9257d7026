import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { RECORD_SCHEMAS, SNAPSHOT_TABLES } from '@/domain/snapshot-schema';
import { createStores } from '@/stores/create-stores';
import { createSqlJsDriver } from '../../dev/stand-ins/sql-js-driver';
import settingsV1 from '../fixtures/settings-v1.json';
import { loadSnapshotV1, readSnapshot } from '../fixtures/snapshots';
import { createTestServices } from '../support/test-services';

async function openVersion1() {
  const { Database } = await initSqlJs();
  const database = new Database().run(readFileSync(`${__dirname}/../fixtures/database-v1.sql`, 'utf8'));
  const services = await createTestServices({ scenario: 'first-launch' });
  await services.settingsStorage.write(JSON.stringify(settingsV1));
  return createStores({ ...services, sqliteDriver: createSqlJsDriver(database) });
}

async function listNames(sql: string) {
  const { sqliteDriver } = await createTestServices();
  return (await sqliteDriver.execute(sql, [])).map(({ name }) => name).sort();
}

test('a version 1 database opens with all of its data', async () => {
  expect((await readSnapshot(await openVersion1())).data).toMatchObject(loadSnapshotV1().data);
});

test('version 1 settings open with all of their values', async () => {
  expect((await openVersion1()).settingsStore.getState().settings).toMatchObject(settingsV1);
});

test('a snapshot holds every table but the derived ones and the planner state', async () => {
  expect(await listNames(`SELECT name FROM sqlite_master WHERE type = 'table'`)).toEqual(
    [...SNAPSHOT_TABLES, 'aiComments', 'blockDates', 'plannerState'].sort(),
  );
});

test.each(SNAPSHOT_TABLES)('a snapshot holds every column of %s', async (table) => {
  expect(await listNames(`PRAGMA table_info(${table})`)).toEqual(Object.keys(RECORD_SCHEMAS[table].shape).sort());
});
