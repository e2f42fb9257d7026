import type { Language } from '@/domain/language';
import type { HapticKind, Haptics } from '@/platform/haptics';
import type { NotificationPermission } from '@/platform/notifier';
import type { Services } from '@/platform/services';
import type { WidgetPublisher } from '@/platform/widget-publisher';
import { createFakeAppStore, type FakeAppStore } from './fake-app-store';
import type { FakeClock } from './fake-clock';
import { createFakeNotifier, type FakeNotifier } from './fake-notifier';
import type { SqlJsDriver } from './sql-js-driver';
import type { TextStorage } from './text-storage';

export type FakeServices = Services & {
  clock: FakeClock;
  sqliteDriver: SqlJsDriver;
  notifier: FakeNotifier;
  appStore: FakeAppStore;
  haptics: Haptics & { triggeredKinds: HapticKind[] };
  widgetPublisher: WidgetPublisher & { latestPayloadJson: string | null };
};

type FakeServiceOptions = Pick<FakeServices, 'clock' | 'sqliteDriver' | 'apiBaseUrl'> & {
  createStorage(key: string): TextStorage;
  deviceLanguage: Language;
  permission: NotificationPermission;
};

export function createFakeServices(options: FakeServiceOptions): FakeServices {
  const { clock, sqliteDriver, apiBaseUrl, createStorage, deviceLanguage, permission } = options;
  const appStore = createFakeAppStore(clock, createStorage('subscription'));
  const haptics: FakeServices['haptics'] = {
    triggeredKinds: [],
    trigger(kind) {
      haptics.triggeredKinds.push(kind);
    },
  };
  const widgetPublisher: FakeServices['widgetPublisher'] = {
    latestPayloadJson: null,
    async publish(payloadJson) {
      widgetPublisher.latestPayloadJson = payloadJson;
    },
  };

  return {
    clock,
    sqliteDriver,
    apiBaseUrl,
    appStore,
    haptics,
    widgetPublisher,
    settingsStorage: createStorage('settings'),
    tokenStorage: createStorage('token'),
    notifier: createFakeNotifier(clock, permission),
    createBilling: appStore.createBilling,
    AdSlot: () => null,
    deviceLocale: { getLanguage: () => deviceLanguage, uses12HourClock: () => false },
    isSystemThemeDark: () => false,
    hideLaunchScreen() {},
  };
}
