import { createStore, type StoreApi } from 'zustand/vanilla';
import { resolveBlockTitle } from '@/database/block-title';
import { listPresets, writePresets } from '@/database/presets';
import { assertUniquePreset, type Preset, type PresetContent } from '@/domain/preset';
import { RuleError } from '@/domain/rule-error';
import { sortStartersLast } from '@/domain/starter-data';
import { createId } from './create-id';
import type { StoreDependencies } from './store-dependencies';
import type { Undo } from './toast-store';

export type PresetState = {
  /** In creation order, with the starter presets last. */
  presets: readonly Preset[];
  /** Updates the preset with `id`, or adds one when `id` is omitted. A blank title becomes the category's name. */
  savePreset(content: PresetContent, id?: string): Promise<void>;
  deletePreset(id: string): Promise<Undo>;
};

export type PresetStore = StoreApi<PresetState>;

function getPresetIndex(presets: readonly Preset[], id: string): number {
  const index = presets.findIndex((preset) => preset.id === id);
  if (index < 0) throw new RuleError({ code: 'notFound' });
  return index;
}

export async function createPresetStore({ databaseStore }: StoreDependencies): Promise<PresetStore> {
  const { database, write, watchTables } = databaseStore.getState();

  function restorePreset(preset: Preset, index: number): Promise<void> {
    return write(['presets'], async (transaction) => {
      const presets = await listPresets(transaction);
      assertUniquePreset(preset, presets);
      presets.splice(index, 0, preset);
      await writePresets(transaction, presets);
    });
  }

  const store = createStore<PresetState>(() => ({
    presets: [],

    savePreset: (content, id) =>
      write(['presets'], async (transaction) => {
        const presets = await listPresets(transaction);
        const preset = { ...content, id: id ?? createId(), title: await resolveBlockTitle(transaction, content) };
        assertUniquePreset(preset, presets);
        presets[id === undefined ? presets.length : getPresetIndex(presets, id)] = preset;
        await writePresets(transaction, presets);
      }),

    deletePreset: (id) =>
      write(['presets'], async (transaction) => {
        const presets = await listPresets(transaction);
        const index = getPresetIndex(presets, id);
        const [preset] = presets.splice(index, 1);
        await writePresets(transaction, presets);
        return () => restorePreset(preset!, index);
      }),
  }));

  await watchTables(['presets'], async () =>
    store.setState({ presets: sortStartersLast(await listPresets(database)) }),
  );
  return store;
}
