import pLimit from 'p-limit';
import type { ApiClient } from '../api/createApiClient';
import { registerDevice } from '../api/generated';
import type { Services } from '../services';
import type { PushGateway } from '../services/push';
import type { LiveConnection } from './liveConnection';
import type { NotificationSettings } from './notificationSettings';
import type { ReadableSession } from './types';

interface RegistrationDependencies {
  services: Services;
  session: ReadableSession;
  api: ApiClient;
  connection: LiveConnection;
  gateway: PushGateway;
  settings: NotificationSettings;
}

/**
 * Sends `settings` to the server and the gateway. Each launch sends them again,
 * so a change that was made offline needs no stored queue.
 */
export function connectDeviceRegistration({
  services: { isOnline, isForeground, platform },
  session,
  api,
  connection,
  gateway,
  settings,
}: RegistrationDependencies): void {
  const enqueueTask = pLimit(1);
  let confirmedRegistration: string | null = null;
  let gatewayToken: string | null = null;

  async function updateRegistration(): Promise<void> {
    const { isEnabled, deviceToken } = settings.getState();
    const sessionToken = session.getToken();
    const registration = JSON.stringify([sessionToken, deviceToken, isEnabled]);
    if (registration === confirmedRegistration) {
      return;
    }
    confirmedRegistration = null;

    if (gatewayToken !== null) {
      await gateway.unregister();
      gatewayToken = null;
    }
    if (sessionToken === null || deviceToken === null || !isOnline.getState()) {
      return;
    }
    await registerDevice({
      client: api,
      auth: sessionToken,
      body: { token: deviceToken, platform, community_enabled: isEnabled },
    });
    if (isEnabled) {
      await gateway.register(deviceToken);
      gatewayToken = deviceToken;
    }
    confirmedRegistration = registration;
  }

  function scheduleUpdate(): void {
    enqueueTask(updateRegistration).catch(() => {
      // The registration stays unconfirmed, so the next event below retries it.
    });
  }

  [settings, session, isOnline, isForeground].forEach(store =>
    store.subscribe(scheduleUpdate),
  );
  connection.addListener(scheduleUpdate);
}
