import type { Unsubscribe } from '../utils/store';
import type { CommunityMessage } from './notifications';

export interface PushMessage extends CommunityMessage {
  id: string;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** A message counts as delivered once `listener` resolves. */
  onMessage(listener: (message: PushMessage) => Promise<void>): Unsubscribe;
}
