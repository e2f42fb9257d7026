import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../../../dev/stand-ins/sql-js-driver';

async function createDriver() {
  const { Database } = await initSqlJs();
  const saveFile = jest.fn(async () => {});
  const driver = createSqlJsDriver(new Database().run('CREATE TABLE items (id INTEGER)'), saveFile);
  return { driver, saveFile };
}

test('a transaction saves the file once', async () => {
  const { driver, saveFile } = await createDriver();

  for (const sql of ['BEGIN', 'INSERT INTO items VALUES (1)', 'INSERT INTO items VALUES (2)', 'COMMIT']) {
    await driver.execute(sql, []);
  }

  expect(saveFile).toHaveBeenCalledTimes(1);
});

test('foreign keys stay on after the file is saved', async () => {
  const { driver } = await createDriver();
  await driver.execute('PRAGMA foreign_keys = ON', []);

  await driver.execute('INSERT INTO items VALUES (1)', []);

  expect(await driver.execute('PRAGMA foreign_keys', [])).toEqual([{ foreign_keys: 1 }]);
});

test('failWrites rejects the write after successCount writes', async () => {
  const { driver } = await createDriver();
  driver.failWrites(1);

  await driver.execute('INSERT INTO items VALUES (1)', []);

  await expect(driver.execute('INSERT INTO items VALUES (2)', [])).rejects.toThrow('Injected write failure');
});
