import { z } from 'zod';
import { accountSettingsSchema } from './account-settings';
import { BACKGROUNDS } from './background';
import { LANGUAGES } from './language';
import { BUILT_IN_PALETTES, MAX_PALETTE_COLOR_COUNT, PALETTE_IDS } from './palette';
import { reminderSettingsSchema } from './reminder-settings';

const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/);

/** The settings that a backup carries. Every field has a default, so a document from an earlier release parses. */
export const preferencesSchema = z.object({
  /** Null until onboarding completes. */
  installedAt: z.int().nullable().default(null),
  use12h: z.boolean().default(false),
  animations: z.boolean().default(true),
  language: z.enum([...LANGUAGES, 'system']).default('system'),
  background: z.enum(BACKGROUNDS).default('white'),
  customBg: hexColorSchema.default('#fdf0ee'),
  paletteId: z.enum(PALETTE_IDS).default('vivid'),
  customPaletteColors: z
    .array(hexColorSchema)
    .min(1)
    .max(MAX_PALETTE_COLOR_COUNT)
    .default([...BUILT_IN_PALETTES.vivid]),
  reminders: reminderSettingsSchema.prefault({}),
});

/** `dayStartHour` is absent: it is stored in SQLite, beside the blocks that depend on it. */
export const settingsSchema = preferencesSchema.extend(accountSettingsSchema.shape);

export type Preferences = z.infer<typeof preferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;
