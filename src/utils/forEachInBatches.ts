import { yieldToEventLoop } from './yieldToEventLoop';

/** Yields between batches, so that taps are handled meanwhile. Stops early once `signal` is aborted. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  { batchSize, signal }: { batchSize: number; signal?: AbortSignal },
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    if (start > 0) {
      await yieldToEventLoop();
    }
    if (signal?.aborted) {
      return;
    }
    items.slice(start, start + batchSize).forEach(item => visitItem(item));
  }
}
