import { z } from 'zod';
import { BACKGROUNDS } from '@/domain/background';
import { LANGUAGES } from '@/domain/language';

export const SCENARIOS = [
  'first-launch',
  'empty',
  'categories-only',
  'demo',
  'crowded',
  'one-week',
  'one-year',
  'ten-years',
] as const;
export const PLANS = ['trial', 'free', 'premium'] as const;

export const flagSchema = z.union([z.boolean(), z.stringbool()]);

export const scenarioOptionsSchema = z.object({
  scenario: z.enum(SCENARIOS).default('empty'),
  plan: z.enum(PLANS).default('trial'),
  language: z.enum(LANGUAGES).default('en'),
  background: z.enum(BACKGROUNDS).default('white'),
  dayStartHour: z.coerce.number<number>().int().min(0).max(23).default(0),
  use12h: flagSchema.default(false),
  animations: flagSchema.default(true),
  /** Stores a token that only a mocked server accepts. */
  signedIn: flagSchema.default(false),
});

export type ScenarioParameters = z.input<typeof scenarioOptionsSchema>;
export type ScenarioOptions = z.output<typeof scenarioOptionsSchema>;

/** The local time at which tests, screenshots and benchmarks start: a Wednesday afternoon. */
export const DEFAULT_NOW = '2027-01-13T14:20';
