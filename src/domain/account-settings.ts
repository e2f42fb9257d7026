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
  userId: z.string().nullable().default(null),
  email: z.string().nullable().default(null),
  lastBackupAt: z.int().nullable().default(null),
  /** Null until the first sign-in. It outlives a sign-out. */
  backupLink: backupLinkSchema.nullable().default(null),
  hasAiConsent: z.boolean().default(false),
});
