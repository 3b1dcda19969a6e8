import type { LinkService } from '../../src/services/links';
import { createStore, type ReadableStore } from '../../src/utils/store';

export interface FakeLinkService extends LinkService {
  /** The latest text that the app passed to the share sheet. */
  sharedText: ReadableStore<string | null>;
  /** Acts as a tap on `url` in another app. */
  emitLink(url: string): void;
}

export function createFakeLinkService(
  initialUrl: string | null = null,
): FakeLinkService {
  const listeners = new Set<(url: string) => void>();
  const sharedText = createStore<string | null>(null);

  return {
    sharedText,
    emitLink: url => listeners.forEach(listener => listener(url)),
    subscribe(listener) {
      if (initialUrl !== null) {
        listener(initialUrl);
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    shareText: async text => sharedText.setState(text),
    async openUrl() {},
  };
}
