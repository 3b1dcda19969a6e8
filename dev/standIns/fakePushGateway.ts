import type { PushGateway, PushMessage } from '../../src/services/push';

export interface FakePushGateway extends PushGateway {
  /** Every token passed to `register`, oldest first. */
  registrations: string[];
  getRegisteredToken(): string | null;
  /** Delivers `message` only while a token is registered. */
  emitMessage(message: PushMessage): Promise<void>;
}

export function createFakePushGateway(): FakePushGateway {
  const registrations: string[] = [];
  const listeners = new Set<(message: PushMessage) => Promise<void>>();
  let registeredToken: string | null = null;

  return {
    registrations,
    getRegisteredToken: () => registeredToken,
    async register(token) {
      registrations.push(token);
      registeredToken = token;
    },
    async unregister() {
      registeredToken = null;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async emitMessage(message) {
      if (registeredToken !== null) {
        await Promise.all([...listeners].map(listener => listener(message)));
      }
    },
  };
}
