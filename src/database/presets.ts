import { sql } from 'kysely';
import type { Preset } from '@/domain/preset';
import { insertRows } from './insert-rows';
import type { Database } from './schema';

/** In creation order. */
export function listPresets(database: Database): Promise<Preset[]> {
  return database
    .selectFrom('presets')
    .selectAll()
    .orderBy(sql`rowid`)
    .execute();
}

/** Updates the preset with the same title and category, if there is one, so that the chips never repeat. */
export async function upsertPreset(database: Database, preset: Preset): Promise<void> {
  const updated = await database
    .updateTable('presets')
    .set({ durationMin: preset.durationMin, notifyOffset: preset.notifyOffset })
    .where('title', '=', preset.title)
    .where('categoryId', '=', preset.categoryId)
    .returning('id')
    .execute();
  if (updated.length === 0) await database.insertInto('presets').values(preset).execute();
}

/** Replaces all presets. `listPresets` then returns them in the order of `presets`. */
export async function writePresets(transaction: Database, presets: readonly Preset[]): Promise<void> {
  await transaction.deleteFrom('presets').execute();
  await insertRows(transaction, 'presets', presets);
}
