import { AxiosError } from 'axios';
import { createFakeServices } from '../../dev/standIns';
import type { SessionState } from '../../src/account/types';
import { createApiClient } from '../../src/api/createApiClient';
import type { LiveMessage, Profile } from '../../src/api/generated';
import { createCommunityServices } from '../../src/community/createCommunityServices';
import { createPreferenceStore } from '../../src/preferences/preferences';
import { createStore } from '../../src/utils/store';
import { flushPromises } from './flushPromises';

const SIGNED_OUT: SessionState = { status: 'signedOut', profile: null };

/** Requires fake timers. Pass the `storage` of an earlier result to simulate a restart. */
export function createTestCommunity({
  storage = createFakeServices().storage,
  usesSocketGateway = false,
} = {}) {
  const services = createFakeServices({
    apiBaseUrl: 'https://turas.test',
    storage,
  });
  const sessionStore = createStore<SessionState>(SIGNED_OUT);
  const getToken = () => {
    const { profile } = sessionStore.getState();
    return profile && `token-${profile.id}`;
  };
  const server = {
    isReachable: true,
    requests: [] as { url?: string; body: unknown }[],
  };
  const api = createApiClient({ baseUrl: '', getToken });
  api.instance.defaults.adapter = async config => {
    if (!server.isReachable) {
      throw new AxiosError('Network Error');
    }
    server.requests.push({
      url: config.url,
      body: JSON.parse(config.data ?? 'null'),
    });
    return {
      config,
      data: undefined,
      headers: {},
      status: 204,
      statusText: '',
    };
  };
  const preferences = createPreferenceStore(storage);
  const onAccountChange = jest.fn();
  const community = createCommunityServices({
    services: usesSocketGateway
      ? { ...services, pushGateway: undefined }
      : services,
    session: { ...sessionStore, getToken },
    api,
    preferences,
    onAccountChange,
  });
  const getSocket = () => services.sockets[services.sockets.length - 1];

  return {
    ...community,
    services,
    preferences,
    onAccountChange,
    server,
    getSocket,
    signIn(accountId = 'first') {
      sessionStore.setState({
        status: 'signedIn',
        profile: { id: accountId } as Profile,
        hasQueuedProfileUpdate: false,
      });
      return flushPromises();
    },
    signOut() {
      sessionStore.setState(SIGNED_OUT);
      return flushPromises();
    },
    emitMessage(message: LiveMessage) {
      getSocket().emitMessage(JSON.stringify(message));
      return flushPromises();
    },
  };
}

export async function createSignedInCommunity(
  options?: Parameters<typeof createTestCommunity>[0],
) {
  const community = createTestCommunity(options);
  await community.signIn();
  return community;
}
