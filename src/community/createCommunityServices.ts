import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/createApiClient';
import { getProfile } from '../api/generated';
import type { PreferenceStore } from '../preferences/preferences';
import type { Services } from '../services';
import { connectCachePersistence } from './cachePersistence';
import { createQueryClient } from './createQueryClient';
import { connectDeviceRegistration } from './deviceRegistration';
import { createLiveConnection, type LiveConnection } from './liveConnection';
import { connectLiveRefresh } from './liveRefresh';
import {
  createNotificationSettings,
  type NotificationSettings,
} from './notificationSettings';
import { createSocketPushGateway } from './socketPushGateway';
import type { ReadableSession } from './types';

export interface CommunityServices {
  /** Holds the server data of the current account only. */
  queryClient: QueryClient;
  connection: LiveConnection;
  notifications: NotificationSettings;
}

interface CommunityDependencies {
  services: Services;
  session: ReadableSession;
  api: ApiClient;
  preferences: PreferenceStore;
  /** Called when another phone may have changed the account's data. */
  onAccountChange(): void;
}

/** Must be called before `session` is restored, because it reacts to changes only. */
export function createCommunityServices({
  services,
  session,
  api,
  preferences,
  onAccountChange,
}: CommunityDependencies): CommunityServices {
  const queryClient = createQueryClient(services);
  connectCachePersistence({ ...services, queryClient, session });

  const connection = createLiveConnection(services, session);
  connectLiveRefresh(connection, queryClient);
  connection.addListener(({ type }) => {
    if (type === 'account_changed' || type === 'connected') {
      onAccountChange();
    } else if (type === 'sessionRevoked') {
      getProfile({ client: api }).catch(() => {
        // The expected 401 makes the API client expire the session.
      });
    }
  });

  const settings = createNotificationSettings(services, session);
  const gateway =
    services.pushGateway ?? createSocketPushGateway(connection, preferences);
  connectDeviceRegistration({
    services,
    session,
    api,
    connection,
    gateway,
    settings,
  });
  gateway.onMessage(async ({ id, ...content }) => {
    if (settings.getState().isEnabled) {
      await services.notifications.showCommunityNotification(id, content);
    }
  });

  return { queryClient, connection, notifications: settings };
}
