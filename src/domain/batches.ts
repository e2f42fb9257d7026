/** Called between batches of long work. It resolves after the UI has had its turn, if one is due. */
export type YieldToUi = () => Promise<void>;

/** Small enough that one batch takes a few milliseconds without a JIT. */
export const BATCH_SIZE = 200;

export async function forEachBatch<Item>(
  items: readonly Item[],
  yieldToUi: YieldToUi,
  processBatch: (batch: Item[]) => unknown,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    await processBatch(items.slice(offset, offset + BATCH_SIZE));
    await yieldToUi();
  }
}
