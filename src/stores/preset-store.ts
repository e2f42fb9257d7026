import { createStore, type StoreApi } from 'zustand/vanilla';
import { listPresets } from '@/database/presets';
import type { Preset } from '@/domain/preset';
import type { StoreDependencies } from './store-dependencies';

export type PresetState = {
  presets: readonly Preset[];
};

export type PresetStore = StoreApi<PresetState>;

export async function createPresetStore({ databaseStore }: StoreDependencies): Promise<PresetStore> {
  const { database, watchTables } = databaseStore.getState();
  const store = createStore<PresetState>(() => ({ presets: [] }));

  await watchTables(['presets'], async () => store.setState({ presets: await listPresets(database) }));
  return store;
}
