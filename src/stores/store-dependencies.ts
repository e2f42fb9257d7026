import { canAccessFeature, type PremiumFeature } from '@/domain/premium';
import { RuleError } from '@/domain/rule-error';
import type { Services } from '@/platform/services';
import type { ClockStore } from './clock-store';
import type { DatabaseStore } from './database-store';
import type { SettingsStore } from './settings-store';
import type { ToastStore } from './toast-store';

/** What every feature's store is built from. */
export type StoreDependencies = {
  services: Services;
  databaseStore: DatabaseStore;
  settingsStore: SettingsStore;
  clockStore: ClockStore;
  toastStore: ToastStore;
};

export function hasFeatureAccess(feature: PremiumFeature, { settingsStore, services }: StoreDependencies): boolean {
  return canAccessFeature(feature, settingsStore.getState().settings, services.clock.getNow());
}

export function assertFeatureAccess(feature: PremiumFeature, dependencies: StoreDependencies): void {
  if (!hasFeatureAccess(feature, dependencies)) throw new RuleError({ code: 'premiumRequired' });
}
