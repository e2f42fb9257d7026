import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { settingsSchema, type Settings } from '@/domain/settings';
import type { Services } from '@/platform/services';

export type SettingsState = {
  settings: Settings;
  /**
   * Persists the changes, then publishes them; a failed write changes nothing. Updates run in call order, and a
   * function receives the result of the earlier ones.
   */
  updateSettings(changes: Partial<Settings> | ((settings: Settings) => Partial<Settings>)): Promise<void>;
};

export type SettingsStore = StoreApi<SettingsState>;

/** The settings that a first launch takes from the device. */
function getFirstLaunchSettings({ deviceLocale, isSystemThemeDark }: Services): Partial<Settings> {
  return { use12h: deviceLocale.uses12HourClock(), background: isSystemThemeDark() ? 'dark' : 'white' };
}

export async function createSettingsStore(services: Services): Promise<SettingsStore> {
  const { settingsStorage } = services;
  const json = await settingsStorage.read();
  const initialSettings = settingsSchema.parse(json === null ? getFirstLaunchSettings(services) : JSON.parse(json));
  let lastUpdate: Promise<unknown> = Promise.resolve();

  return createStore<SettingsState>((set, get) => ({
    settings: initialSettings,

    updateSettings(changes) {
      const update = lastUpdate.then(async () => {
        const current = get().settings;
        const next = settingsSchema.parse({
          ...current,
          ...(typeof changes === 'function' ? changes(current) : changes),
        });
        await settingsStorage.write(JSON.stringify(next));
        set({ settings: replaceEqualDeep(current, next) });
      });
      // The caller receives the rejection; the queue only needs to know that the update has ended.
      lastUpdate = update.catch(() => undefined);
      return update;
    },
  }));
}
