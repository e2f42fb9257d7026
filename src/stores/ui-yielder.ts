import type { YieldToUi } from '@/domain/batches';

/** Half of a frame at 60 Hz. */
const TIME_SLICE_MILLISECONDS = 8;

export function createUiYielder(): YieldToUi {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart < TIME_SLICE_MILLISECONDS) return;
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    sliceStart = Date.now();
  };
}
