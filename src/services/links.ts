import type { Unsubscribe } from '../utils/store';

export interface LinkService {
  /** Calls `listener` with the link that opened the app's window, if any, and with each later one. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens the share sheet. It also resolves when the user cancels. */
  shareText(text: string): Promise<void>;
  /** Opens `url` in the phone's browser. */
  openUrl(url: string): Promise<void>;
}
