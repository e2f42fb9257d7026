import { useRef, useState } from 'react';
import { isPremiumActive } from '@/domain/premium';
import { BillingError, type BillingErrorCode } from '@/platform/billing';
import { useStores } from '@/stores/stores-context';

/** `refresh` verifies the current purchase without the credentials prompt of a `restore`. */
export type BillingRequest = { kind: 'purchase'; planId: string } | { kind: 'restore' | 'refresh' };

export type BillingOutcome = 'success' | 'nothingToRestore' | 'restoreFailed' | BillingErrorCode;

export type BillingAction = {
  runningKind: BillingRequest['kind'] | null;
  /** Ignored while an earlier request is still running, so a double tap opens one payment sheet. */
  start(request: BillingRequest): void;
};

const ERROR_OUTCOMES: readonly BillingOutcome[] = ['failed', 'restoreFailed', 'unavailable'];

export function isErrorOutcome(outcome: BillingOutcome): boolean {
  return ERROR_OUTCOMES.includes(outcome);
}

/** Runs a billing request, and reports how it ended. */
export function useBillingAction(onOutcome: (outcome: BillingOutcome) => void): BillingAction {
  const { subscriptionStore, settingsStore, services } = useStores();
  const isRunning = useRef(false);
  const [runningKind, setRunningKind] = useState<BillingAction['runningKind']>(null);

  async function sendRequest(request: BillingRequest): Promise<BillingOutcome> {
    const actions = subscriptionStore.getState();
    try {
      await (request.kind === 'purchase' ? actions.purchase(request.planId) : actions[request.kind]());
    } catch (error) {
      // Any other error is a failure to store the entitlement, which the next refresh repeats.
      const code = error instanceof BillingError ? error.code : 'unverified';
      return code === 'failed' && request.kind === 'restore' ? 'restoreFailed' : code;
    }
    if (isPremiumActive(settingsStore.getState().settings, services.clock.getNow())) return 'success';
    return request.kind === 'purchase' ? 'failed' : 'nothingToRestore';
  }

  async function runRequest(request: BillingRequest): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningKind(request.kind);
    const outcome = await sendRequest(request);
    isRunning.current = false;
    setRunningKind(null);
    onOutcome(outcome);
  }

  return { runningKind, start: (request) => void runRequest(request) };
}
