import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage, TokenStorage } from '../services/storage';

const KEYCHAIN_ITEM = { service: 'ie.turas.app.session' };
const INSTALL_MARKER_KEY = 'installMarker';

export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  /** The iOS keychain survives an uninstall, but `storage` does not. */
  async function removeTokenOfPreviousInstall(): Promise<void> {
    if ((await storage.getItem(INSTALL_MARKER_KEY)) === null) {
      await resetGenericPassword(KEYCHAIN_ITEM);
      await storage.setItem(INSTALL_MARKER_KEY, 'true');
    }
  }

  return {
    async readSecret() {
      await removeTokenOfPreviousInstall();
      try {
        const credentials = await getGenericPassword(KEYCHAIN_ITEM);
        return credentials ? credentials.password : null;
      } catch {
        // Android rejects once the Keystore key is lost. A new sign-in replaces the item.
        return null;
      }
    },
    async writeSecret(secret) {
      await setGenericPassword('session', secret, {
        ...KEYCHAIN_ITEM,
        // Readable while the screen is locked, and never restored to another phone.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async clearSecret() {
      await resetGenericPassword(KEYCHAIN_ITEM);
    },
  };
}
