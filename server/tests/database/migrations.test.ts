import { readdir, readFile } from 'node:fs/promises';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '../../src/database/database.ts';
import * as schema from '../../src/database/schema.ts';
import { defineTemporaryDatabase } from '../support/database.ts';

test('instances that start together migrate without conflict', async () => {
  const database = defineTemporaryDatabase();
  await database.create();
  onTestFinished(database.drop);

  await expect(Promise.all([1, 2, 3].map(() => migrateDatabase(database.url)))).resolves.toHaveLength(3);
});

test('the migrations match the schema (npm run generate:migration)', async () => {
  const directory = new URL('../../migrations/meta/', import.meta.url);
  const snapshotNames = (await readdir(directory)).filter((name) => name.endsWith('_snapshot.json')).sort();
  const migrated = JSON.parse(await readFile(new URL(snapshotNames.at(-1)!, directory), 'utf8'));

  const statements = await generateMigration(migrated, generateDrizzleJson(schema, undefined, undefined, 'snake_case'));

  expect(statements).toEqual([]);
});
