import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore, type ReadableStore } from '../utils/store';

export function createOnlineStore(): ReadableStore<boolean> {
  const store = createStore(true);
  // By default, iOS sends a request to a Google host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while unknown, and a request is then worth trying.
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState(isConnected !== false),
  );
  return store;
}

export function createForegroundStore(): ReadableStore<boolean> {
  // iOS is `inactive` behind a system prompt, where the app is still visible.
  const store = createStore(AppState.currentState !== 'background');
  AppState.addEventListener('change', state =>
    store.setState(state !== 'background'),
  );
  return store;
}
