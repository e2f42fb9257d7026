import { millisecondsInDay } from 'date-fns/constants';
import { MONTHS_PER_YEAR } from './calendar-date';

export type Entitlement = { premium: boolean; expiresAt: number | null };

export type PremiumFeature =
  'todo' | 'memo' | 'longRangeAnalytics' | 'longRangeReports' | 'aiComment' | 'dayStart' | 'backupUpload' | 'adFree';

export type PlanState = { installedAt: number | null; premium: boolean; premiumExpiresAt: number | null };

const TRIAL_DAY_COUNT = 14;
const TRIAL_FEATURES: readonly PremiumFeature[] = ['todo', 'memo'];

export function isPremiumActive({ premium, premiumExpiresAt }: PlanState, now: Date): boolean {
  return premium && (premiumExpiresAt === null || now.getTime() < premiumExpiresAt);
}

/** Rounds up, so the result is 0 only from the instant `installedAt` + 14 days. */
export function getRemainingTrialDays({ installedAt }: PlanState, now: Date): number {
  const elapsedDays = installedAt === null ? 0 : (now.getTime() - installedAt) / millisecondsInDay;
  return Math.min(TRIAL_DAY_COUNT, Math.max(0, Math.ceil(TRIAL_DAY_COUNT - elapsedDays)));
}

export function canAccessFeature(feature: PremiumFeature, plan: PlanState, now: Date): boolean {
  return isPremiumActive(plan, now) || (TRIAL_FEATURES.includes(feature) && getRemainingTrialDays(plan, now) > 0);
}

/** What a yearly plan saves over twelve monthly payments. Rounds down, so that it never overstates the saving. */
export function getYearlySavingsPercent(yearlyPrice: number, monthlyPrice: number): number {
  const twelveMonthPrice = monthlyPrice * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor((100 * (twelveMonthPrice - yearlyPrice)) / twelveMonthPrice));
}
