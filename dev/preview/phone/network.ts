import type { Services } from '../../../src/services';
import { createStore, type ReadableStore } from '../../../src/utils/store';
import {
  API_PATH,
  OFFLINE_COOKIE,
  SOCKET_TOKEN_PARAMETER,
} from '../proxyProtocol';
import type { PhoneSettings } from './phoneSettings';

type NetworkServices = Pick<Services, 'apiBaseUrl' | 'isOnline' | 'openSocket'>;

/** While the `isOnline` setting is false, requests fail and sockets close. */
export function createNetworkServices(
  settings: ReadableStore<PhoneSettings>,
): NetworkServices {
  const isOnline = createStore(true);

  function applySettings(): void {
    const state = settings.getState();
    document.cookie = `${OFFLINE_COOKIE}; path=/${state.isOnline ? '; max-age=0' : ''}`;
    isOnline.setState(state.isOnline);
  }
  applySettings();
  settings.subscribe(applySettings);

  return {
    apiBaseUrl: location.origin + API_PATH,
    isOnline,
    openSocket({ url, token, onOpen, onMessage, onClose }) {
      const socketUrl = new URL(url);
      socketUrl.searchParams.set(SOCKET_TOKEN_PARAMETER, token);
      const socket = new WebSocket(socketUrl);
      const unsubscribe = isOnline.subscribe(() => {
        if (!isOnline.getState()) {
          socket.close();
        }
      });
      socket.onopen = onOpen;
      socket.onmessage = event => onMessage(event.data);
      socket.onclose = event => {
        unsubscribe();
        onClose(event.code);
      };
      return socket;
    },
  };
}
