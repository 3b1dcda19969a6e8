import type { PreferenceStore } from '../preferences/preferences';
import type { PushGateway } from '../services/push';
import { logError } from '../utils/logError';
import { formatNotification } from './formatNotification';
import type { LiveConnection } from './liveConnection';

/** Delivers only while the app is open. The server resends until it is acknowledged. */
export function createSocketPushGateway(
  connection: LiveConnection,
  preferences: PreferenceStore,
): PushGateway {
  return {
    register: async token => connection.setDeviceToken(token),
    unregister: async () => connection.setDeviceToken(null),
    onMessage: listener =>
      connection.addListener(async event => {
        if (event.type !== 'notification') {
          return;
        }
        const { id, notification } = event;
        const { distanceUnit } = preferences.getState();
        try {
          await listener({
            id,
            ...formatNotification(notification, distanceUnit),
          });
          connection.sendMessage({ type: 'acknowledge', id });
        } catch (error) {
          logError(`Failed to deliver notification ${id}`, error);
        }
      }),
  };
}
