import { useStore } from 'zustand';
import { canAccessFeature, type PremiumFeature } from '@/domain/premium';
import { useSetting } from '@/stores/hooks';
import { hasFeatureAccess } from '@/stores/store-dependencies';
import { useStores } from '@/stores/stores-context';

export type FeatureAccess = {
  hasAccess: boolean;
  /** Runs `action` now if the user has access. Otherwise opens the paywall, which runs it after a purchase. */
  requireAccess: (action: () => void) => void;
};

export function useFeatureAccess(feature: PremiumFeature): FeatureAccess {
  const stores = useStores();
  const plan = {
    installedAt: useSetting('installedAt'),
    premium: useSetting('premium'),
    premiumExpiresAt: useSetting('premiumExpiresAt'),
  };
  const hasAccess = useStore(stores.clockStore, ({ now }) => canAccessFeature(feature, plan, now));

  return {
    hasAccess,
    requireAccess(action) {
      if (hasFeatureAccess(feature, stores)) action();
      else stores.sheetStore.getState().openPaywall({ feature, onUnlock: action });
    },
  };
}
