import {
  canAccessFeature,
  getRemainingTrialDays,
  getYearlySavingsPercent,
  isPremiumActive,
  type PremiumFeature,
} from '@/domain/premium';

const DAY = 86_400_000;
const INSTALLED_AT = Date.UTC(2027, 0, 1, 12);
const FREE_PLAN = { installedAt: INSTALLED_AT, premium: false, premiumExpiresAt: null };
const PREMIUM_PLAN = { installedAt: INSTALLED_AT, premium: true, premiumExpiresAt: INSTALLED_AT + 30 * DAY };
const TRIAL_FEATURES: PremiumFeature[] = ['todo', 'memo'];
const PAID_FEATURES: PremiumFeature[] = [
  'longRangeAnalytics',
  'longRangeReports',
  'aiComment',
  'dayStart',
  'backupUpload',
  'adFree',
];

const getInstantAfterInstall = (milliseconds: number) => new Date(INSTALLED_AT + milliseconds);

describe('getRemainingTrialDays', () => {
  test.each([
    ['at install', 0, 14],
    ['just under a day later', DAY - 1, 14],
    ['a day later', DAY, 13],
    ['in the last millisecond', 14 * DAY - 1, 1],
    ['at exactly 14 days', 14 * DAY, 0],
    ['a year later', 365 * DAY, 0],
    ['with the clock set before the install', -5 * DAY, 14],
  ])('%s', (_name, elapsed, expected) => {
    expect(getRemainingTrialDays(FREE_PLAN, getInstantAfterInstall(elapsed))).toBe(expected);
  });

  test('the trial has not started before onboarding completes', () => {
    expect(getRemainingTrialDays({ ...FREE_PLAN, installedAt: null }, getInstantAfterInstall(99 * DAY))).toBe(14);
  });
});

describe('isPremiumActive', () => {
  test('premium ends at exactly premiumExpiresAt', () => {
    expect(isPremiumActive(PREMIUM_PLAN, getInstantAfterInstall(30 * DAY - 1))).toBe(true);
    expect(isPremiumActive(PREMIUM_PLAN, getInstantAfterInstall(30 * DAY))).toBe(false);
  });

  test('premium without an expiry stays active', () => {
    expect(isPremiumActive({ ...PREMIUM_PLAN, premiumExpiresAt: null }, getInstantAfterInstall(999 * DAY))).toBe(true);
  });

  test('a future expiry alone grants nothing', () => {
    expect(isPremiumActive({ ...PREMIUM_PLAN, premium: false }, getInstantAfterInstall(0))).toBe(false);
  });
});

describe('canAccessFeature', () => {
  test.each(TRIAL_FEATURES)('%s is free until exactly 14 days after the install', (feature) => {
    expect(canAccessFeature(feature, FREE_PLAN, getInstantAfterInstall(14 * DAY - 1))).toBe(true);
    expect(canAccessFeature(feature, FREE_PLAN, getInstantAfterInstall(14 * DAY))).toBe(false);
  });

  test.each(PAID_FEATURES)('the trial does not include %s', (feature) => {
    expect(canAccessFeature(feature, FREE_PLAN, getInstantAfterInstall(0))).toBe(false);
  });

  test.each([...TRIAL_FEATURES, ...PAID_FEATURES])('premium includes %s until it expires', (feature) => {
    expect(canAccessFeature(feature, PREMIUM_PLAN, getInstantAfterInstall(20 * DAY))).toBe(true);
    expect(canAccessFeature(feature, PREMIUM_PLAN, getInstantAfterInstall(30 * DAY))).toBe(false);
  });
});

test.each([
  [19.99, 2.99, 44],
  [23.99, 2.99, 33],
  [3600, 500, 40],
  [6000, 500, 0],
  [7000, 500, 0],
])('a yearly price of %d against a monthly price of %d saves %i percent', (yearlyPrice, monthlyPrice, expected) => {
  expect(getYearlySavingsPercent(yearlyPrice, monthlyPrice)).toBe(expected);
});
