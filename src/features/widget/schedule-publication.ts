import { buildWidgetPayloadInSteps } from '@/domain/widget-builder';
import type { WidgetInput } from '@/domain/widget-input';
import { deferTask } from '@/platform/defer-task';
import type { WidgetPublisher } from '@/platform/widget-publisher';

/** Longer than a sheet's closing animation, and long enough to merge a burst of changes into one publication. */
const START_DELAY_MILLISECONDS = 600;
const FRAME_MILLISECONDS = 16;
const FRAME_BUDGET_MILLISECONDS = 4;

/**
 * Builds the payload within a budget for each frame, so that no tap waits for it, and then publishes it. Leaving the
 * app finishes the work at once. Returns the function that cancels the publication.
 */
export function schedulePublication(input: WidgetInput, publisher: WidgetPublisher): () => void {
  const steps = buildWidgetPayloadInSteps(input);
  let cancelNextRun = deferTask(runSteps, START_DELAY_MILLISECONDS);

  function runSteps(isInBackground: boolean): void {
    const deadline = isInBackground ? Infinity : Date.now() + FRAME_BUDGET_MILLISECONDS;
    let step = steps.next();
    while (!step.done && Date.now() < deadline) step = steps.next();

    // A failure leaves the previous payload in place until the next change or foreground publishes again.
    if (step.done) publisher.publish(JSON.stringify(step.value)).catch(() => undefined);
    else cancelNextRun = deferTask(runSteps, FRAME_MILLISECONDS);
  }

  return () => cancelNextRun();
}
