import { z } from 'zod';
import { forEachBatch, type YieldToUi } from './batches';
import { SnapshotError } from './snapshot-error';
import { assertIntegrity } from './snapshot-integrity';
import {
  RECORD_SCHEMAS,
  SNAPSHOT_FORMAT_VERSION,
  SNAPSHOT_TABLES,
  snapshotHeaderSchema,
  type Snapshot,
  type SnapshotTables,
} from './snapshot-schema';

const versionSchema = z.object({ formatVersion: z.int().min(1) });
const envelopeSchema = z.object({ data: z.record(z.string(), z.unknown()) });

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, name: string): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new SnapshotError('invalid', `${name}: ${z.prettifyError(result.error)}`);
  return result.data;
}

async function parseTables(data: Record<string, unknown>, yieldToUi: YieldToUi): Promise<SnapshotTables> {
  const tables: Record<string, unknown[]> = {};
  for (const table of SNAPSHOT_TABLES) {
    const values = data[table];
    if (!Array.isArray(values)) throw new SnapshotError('invalid', `${table} is not an array`);
    const records: unknown[] = (tables[table] = []);
    await forEachBatch(values, yieldToUi, (batch) => {
      for (const value of batch) records.push(parseValue<unknown>(RECORD_SCHEMAS[table], value, table));
    });
  }
  return tables as SnapshotTables;
}

/** Validates all of `value` and drops its unknown properties. Rejects with a `SnapshotError` at the first fault. */
export async function parseSnapshot(value: unknown, yieldToUi: YieldToUi): Promise<Snapshot> {
  const { formatVersion } = parseValue(versionSchema, value, 'snapshot');
  if (formatVersion > SNAPSHOT_FORMAT_VERSION) {
    throw new SnapshotError('newerFormat', `formatVersion ${formatVersion} exceeds ${SNAPSHOT_FORMAT_VERSION}`);
  }
  const { data } = parseValue(envelopeSchema, value, 'snapshot');
  const header = parseValue(snapshotHeaderSchema, data, 'data');
  const tables = await parseTables(data, yieldToUi);
  await assertIntegrity(tables, yieldToUi);
  return { formatVersion, data: { ...header, ...tables } };
}

/** Equivalent to `JSON.stringify(snapshot)`, in batches. */
export async function serializeSnapshot({ formatVersion, data }: Snapshot, yieldToUi: YieldToUi): Promise<string> {
  const members: string[] = [];
  for (const [name, value] of Object.entries(data)) {
    const json = Array.isArray(value) ? await serializeArray(value, yieldToUi) : JSON.stringify(value);
    members.push(`"${name}":${json}`);
  }
  return `{"formatVersion":${formatVersion},"data":{${members.join(',')}}}`;
}

async function serializeArray(items: readonly unknown[], yieldToUi: YieldToUi): Promise<string> {
  const fragments: string[] = [];
  await forEachBatch(items, yieldToUi, (batch) => fragments.push(JSON.stringify(batch).slice(1, -1)));
  return `[${fragments.join(',')}]`;
}
