import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore, TokenStore } from '../types';

const KEYCHAIN_ITEM = { service: 'app.kikir.session' };
const KEYCHAIN_USERNAME = 'session';
const INSTALLATION_MARKER_KEY = 'installationMarker';

/**
 * iOS keeps keychain items after an uninstall. A marker in `markerStore`, which
 * an uninstall erases, stops a new installation from resuming the old session.
 */
export function createTokenStore(markerStore: KeyValueStore): TokenStore {
  return {
    async read() {
      const [marker, credentials] = await Promise.all([
        markerStore.getItem(INSTALLATION_MARKER_KEY),
        getGenericPassword(KEYCHAIN_ITEM),
      ]);
      return marker && credentials ? credentials.password : null;
    },

    async write(value) {
      await setGenericPassword(KEYCHAIN_USERNAME, value, {
        ...KEYCHAIN_ITEM,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await markerStore.setItem(INSTALLATION_MARKER_KEY, 'true');
    },

    async clear() {
      await resetGenericPassword(KEYCHAIN_ITEM);
    },
  };
}
