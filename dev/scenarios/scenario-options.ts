import { z } from 'zod';
import { LANGUAGES } from '@/domain/language';

export const SCENARIOS = ['first-launch', 'empty', 'demo', 'crowded', 'one-week', 'one-year', 'ten-years'] as const;
export const PLANS = ['trial', 'free', 'premium'] as const;
export const BACKGROUNDS = [
  'white',
  'lightGray',
  'cream',
  'lightBlue',
  'lightGreen',
  'lavender',
  'custom',
  'dark',
] as const;

export const scenarioOptionsSchema = z.object({
  scenario: z.enum(SCENARIOS).default('empty'),
  plan: z.enum(PLANS).default('trial'),
  language: z.enum(LANGUAGES).default('en'),
  background: z.enum(BACKGROUNDS).default('white'),
  dayStartHour: z.coerce.number<number>().int().min(0).max(23).default(0),
  use12h: z.union([z.boolean(), z.stringbool()]).default(false),
  animations: z.union([z.boolean(), z.stringbool()]).default(true),
});

export type ScenarioOptions = z.output<typeof scenarioOptionsSchema>;

/** The local time at which tests, screenshots and benchmarks start: a Wednesday afternoon. */
export const DEFAULT_NOW = '2027-01-13T14:20';
