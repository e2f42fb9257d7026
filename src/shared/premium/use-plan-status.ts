import { useStore } from 'zustand';
import { getRemainingTrialDays, isPremiumActive } from '@/domain/premium';
import { useStores } from '@/stores/stores-context';

export type PlanStatus = { plan: 'premium' | 'trial' | 'free'; remainingTrialDays: number };

/** For display. `useFeatureAccess` decides what the user can do. */
export function usePlanStatus(): PlanStatus {
  const { settingsStore, clockStore } = useStores();
  const settings = useStore(settingsStore, (state) => state.settings);
  const isPremium = useStore(clockStore, ({ now }) => isPremiumActive(settings, now));
  const remainingTrialDays = useStore(clockStore, ({ now }) => getRemainingTrialDays(settings, now));

  if (isPremium) return { plan: 'premium', remainingTrialDays };
  return { plan: remainingTrialDays > 0 ? 'trial' : 'free', remainingTrialDays };
}
