import { createTokenStore } from '../../src/device/native/tokenStore';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) =>
      items.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

/** Each installation has its own app storage, and all share the keychain. */
function installApp() {
  const items = new Map();
  return createTokenStore({
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  });
}

test('reads the session that it wrote', async () => {
  const tokenStore = installApp();
  await tokenStore.write('session');

  expect(await tokenStore.read()).toBe('session');
});

test('reads null after it is cleared', async () => {
  const tokenStore = installApp();
  await tokenStore.write('session');
  await tokenStore.clear();

  expect(await tokenStore.read()).toBeNull();
});

test('ignores the session of a previous installation', async () => {
  await installApp().write('session');

  expect(await installApp().read()).toBeNull();
});
