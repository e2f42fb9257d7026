import type { AdSlot } from './ad-slot';
import type { Billing, VerifyReceipt } from './billing';
import type { Clock } from './clock';
import type { DeviceLocale } from './device-locale';
import type { Haptics } from './haptics';
import type { Notifier } from './notifier';
import type { SettingsStorage } from './settings-storage';
import type { SqliteDriver } from './sqlite-driver';
import type { TokenStorage } from './token-storage';
import type { WidgetPublisher } from './widget-publisher';

/** Everything that an entry point hands to `<App>`. */
export type Services = {
  clock: Clock;
  sqliteDriver: SqliteDriver;
  settingsStorage: SettingsStorage;
  tokenStorage: TokenStorage;
  notifier: Notifier;
  /** A factory, because verification needs the API client that the app builds from `apiBaseUrl` and the token. */
  createBilling(verifyReceipt: VerifyReceipt): Billing;
  AdSlot: AdSlot;
  haptics: Haptics;
  widgetPublisher: WidgetPublisher;
  deviceLocale: DeviceLocale;
  isSystemThemeDark(): boolean;
  /** Called once the first screen, or the start-up error, is on display. */
  hideLaunchScreen(): void;
  apiBaseUrl: string;
};
