import Config from 'react-native-config';
import { getApiBaseUrl } from '../../src/native/config';

jest.mock('react-native-config', () => ({}));

function configureBuild({ isDebug, url }: { isDebug: boolean; url?: string }) {
  jest.replaceProperty(globalThis, '__DEV__', isDebug);
  Config.API_BASE_URL = url;
}

afterEach(() => jest.restoreAllMocks());

test('a debug build defaults to the local server', () => {
  configureBuild({ isDebug: true });

  expect(getApiBaseUrl()).toBe('http://localhost:8080');
});

test('removes spaces and a trailing slash', () => {
  configureBuild({ isDebug: false, url: ' https://api.example.org/ ' });

  expect(getApiBaseUrl()).toBe('https://api.example.org');
});

test.each([undefined, 'http://api.example.org'])(
  'a release build rejects the address %s',
  url => {
    configureBuild({ isDebug: false, url });

    expect(getApiBaseUrl).toThrow('API_BASE_URL must start with "https://"');
  },
);
