import { z } from 'zod';
import { flagSchema, scenarioOptionsSchema } from '../scenarios/scenario-options';

export const PERMISSIONS = ['granted', 'denied', 'undetermined'] as const;
export const PURCHASE_RESULTS = ['success', 'cancelled', 'pending', 'unverified', 'failed', 'unavailable'] as const;

const previewOptionsSchema = scenarioOptionsSchema.extend({
  /** Stops the clock at this local time. */
  now: z.string().optional(),
  fontScale: z.coerce.number().min(0.5).max(3).optional(),
  offline: flagSchema.default(false),
  permission: z.enum(PERMISSIONS).optional(),
  purchaseResult: z.enum(PURCHASE_RESULTS).default('success'),
  /** Persists the scenario under this name, so that a reload keeps later changes. */
  storage: z.string().optional(),
});

export type PreviewParameters = z.input<typeof previewOptionsSchema>;
export type PreviewOptions = z.output<typeof previewOptionsSchema>;

const DEFAULT_STORAGE_NAME = 'default';

export function isScenarioUrl(search: string): boolean {
  return [...new URLSearchParams(search).keys()].some((name) => name in scenarioOptionsSchema.shape);
}

/** Without a scenario parameter, the preview is a first launch that persists in the default storage. */
export function parsePreviewOptions(search: string): PreviewOptions {
  const options = previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(search)));
  return isScenarioUrl(search)
    ? { ...options, storage: options.storage && `scenario:${options.storage}` }
    : { ...options, scenario: 'first-launch', storage: DEFAULT_STORAGE_NAME };
}

export function formatPreviewParameters(parameters: PreviewParameters): string {
  const entries = Object.entries(parameters).filter(([, value]) => value !== undefined);
  return `?${new URLSearchParams(entries.map(([name, value]) => [name, String(value)]))}`;
}
