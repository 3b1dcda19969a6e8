export interface CleanupStack {
  addCleanup(cleanup: () => Promise<void>): void;
  /** Runs each pending cleanup once, newest first. */
  runCleanups(): Promise<void>;
}

export function createCleanupStack(): CleanupStack {
  const cleanups: (() => Promise<void>)[] = [];

  return {
    addCleanup: cleanup => cleanups.push(cleanup),
    async runCleanups() {
      while (cleanups.length > 0) {
        await cleanups.pop()?.();
      }
    },
  };
}
