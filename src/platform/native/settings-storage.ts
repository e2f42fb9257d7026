import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SettingsStorage } from '@/platform/settings-storage';

const SETTINGS_KEY = 'settings';
const storage = createAsyncStorage('hinowa');

export const settingsStorage: SettingsStorage = {
  read: () => storage.getItem(SETTINGS_KEY),
  write: (json) => storage.setItem(SETTINGS_KEY, json),
};
