import type { SettingsStorage } from '@/platform/settings-storage';
import type { TokenStorage } from '@/platform/token-storage';

/** One stored string. */
export type TextStorage = SettingsStorage & TokenStorage;

export function createMemoryStorage(): TextStorage {
  let storedText: string | null = null;
  return {
    read: async () => storedText,
    async write(text) {
      storedText = text;
    },
    async clear() {
      storedText = null;
    },
  };
}
