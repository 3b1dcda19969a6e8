import { yieldToEventLoop } from './yieldToEventLoop';

const SLICE_DURATION_MS = 12;

export class CancellationError extends Error {}

/** Divides one long computation into slices by elapsed time, so that a slow phone responds too. */
export class TimeSlicer {
  private readonly signal: AbortSignal | undefined;
  private sliceStartMs = Date.now();

  /** Once `signal` is aborted, the next yield rejects with a `CancellationError`. */
  constructor(signal?: AbortSignal) {
    this.signal = signal;
  }

  async yieldIfDue(): Promise<void> {
    if (this.isYieldDue()) {
      await yieldToEventLoop();
      this.sliceStartMs = Date.now();
    }
    if (this.signal?.aborted) {
      throw new CancellationError('signal was aborted');
    }
  }

  async forEach<Item>(
    items: readonly Item[],
    visitItem: (item: Item, index: number) => void,
  ): Promise<void> {
    for (let index = 0; index < items.length; index++) {
      // An await for each item would cost more than most visits.
      if (this.isYieldDue()) {
        await this.yieldIfDue();
      }
      visitItem(items[index], index);
    }
  }

  isYieldDue(): boolean {
    return Math.abs(Date.now() - this.sliceStartMs) >= SLICE_DURATION_MS;
  }
}
