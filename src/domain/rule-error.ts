export type RuleViolation =
  | { code: 'overlap'; title: string }
  | { code: 'invalidTimeRange'; startMin: number; endMin: number }
  | { code: 'textRequired' }
  | { code: 'textTooLong'; maxLength: number }
  | { code: 'duplicateName'; name: string }
  | { code: 'lastCategory' }
  | { code: 'weekdayRequired' }
  | { code: 'invalidColor' }
  | { code: 'premiumRequired' }
  | { code: 'notFound' };

/** A write that a product rule refuses. `getErrorMessage` words each violation for the user. */
export class RuleError extends Error {
  constructor(readonly violation: RuleViolation) {
    super(`Rule violation: ${JSON.stringify(violation)}`);
  }
}
