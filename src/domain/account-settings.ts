import { z } from 'zod';

/** The settings that belong to this installation. A backup never carries them. */
export const accountSettingsSchema = z.object({
  premium: z.boolean().default(false),
  premiumExpiresAt: z.int().nullable().default(null),
  userId: z.string().nullable().default(null),
  lastBackupAt: z.int().nullable().default(null),
});
