import { z } from 'zod';
import { backupLinkSchema } from './backup';

/** The settings that belong to this installation. A backup never carries them. */
export const accountSettingsSchema = z.object({
  premium: z.boolean().default(false),
  premiumExpiresAt: z.int().nullable().default(null),
  /** The receipt that last granted premium. */
  premiumReceipt: z
    .object({ platform: z.enum(['ios', 'android']), receipt: z.string() })
    .nullable()
    .default(null),
  /** Premium comes from the account's subscription rather than from this device's store, and ends at sign-out. */
  isPremiumFromAccount: z.boolean().default(false),
  userId: z.string().nullable().default(null),
  email: z.string().nullable().default(null),
  lastBackupAt: z.int().nullable().default(null),
  /** Null until the first sign-in. It outlives a sign-out. */
  backupLink: backupLinkSchema.nullable().default(null),
  hasAiConsent: z.boolean().default(false),
  /** The provider that the user saw when giving consent, which covers no other. */
  aiConsentProviderName: z.string().nullable().default(null),
});

export const NO_PREMIUM_SETTINGS = {
  premium: false,
  premiumExpiresAt: null,
  premiumReceipt: null,
  isPremiumFromAccount: false,
} as const;
