import Config from 'react-native-config';

/** `npm run android` forwards this port from the emulator or the USB phone. */
const DEBUG_API_BASE_URL = 'http://localhost:8080';

/** Throws in a release build unless `API_BASE_URL` uses HTTPS. */
export function getApiBaseUrl(): string {
  const url = Config.API_BASE_URL?.trim().replace(/\/+$/, '') ?? '';
  if (__DEV__) {
    return url || DEBUG_API_BASE_URL;
  }
  if (!url.startsWith('https://')) {
    throw new Error(
      `API_BASE_URL must start with "https://" in a release build, got "${url}"`,
    );
  }
  return url;
}

export function hasMapsApiKey(): boolean {
  return Boolean(Config.GOOGLE_MAPS_API_KEY);
}
