import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Services } from '@/platform/services';
import { AdPlaceholder } from './AdPlaceholder';
import { createStoreBilling } from './billing';
import { clock } from './clock';
import { deviceLocale } from './device-locale';
import { haptics } from './haptics';
import { createNativeNotifier } from './notifier';
import { settingsStorage } from './settings-storage';
import NativeHinowaBilling from './specs/NativeHinowaBilling';
import NativeHinowaWidget from './specs/NativeHinowaWidget';
import { createSqliteDriver } from './sqlite-driver';
import { tokenStorage } from './token-storage';

export function createNativeServices({ apiBaseUrl }: { apiBaseUrl: string }): Services {
  return {
    clock,
    sqliteDriver: createSqliteDriver(),
    settingsStorage,
    tokenStorage,
    notifier: createNativeNotifier(),
    createBilling: (verifyReceipt) => createStoreBilling(NativeHinowaBilling, verifyReceipt),
    AdSlot: AdPlaceholder,
    haptics,
    widgetPublisher: NativeHinowaWidget,
    deviceLocale,
    isSystemThemeDark: () => Appearance.getColorScheme() === 'dark',
    hideLaunchScreen: () => void BootSplash.hide({ fade: true }),
    apiBaseUrl,
  };
}
