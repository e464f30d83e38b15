import type { RouteOutput } from '@kikir/common';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type Account,
  type AppEnvironment,
  type Credentials,
  openAccount,
} from './account';
import { ME_QUERY_KEY } from './cache/queryKeys';

type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; isExpired: boolean }
  | { status: 'signedIn'; account: Account };

export interface Session {
  store: StoreApi<SessionState>;
  /** Opens the stored session, if any, without contacting the server. */
  restore(): Promise<void>;
  start(signInResult: RouteOutput<'signIn'>): Promise<void>;
  /** Erases the account's data from this phone, unsent writes included: flush the queue first. */
  signOut(): Promise<void>;
}

export function createSession(environment: AppEnvironment): Session {
  const { tokenStore, crashReporter } = environment.device;
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));

  function getCurrentAccount(): Account | undefined {
    const state = store.getState();
    return state.status === 'signedIn' ? state.account : undefined;
  }

  async function closeSession(
    account: Account,
    isExpired: boolean,
  ): Promise<void> {
    store.setState({ status: 'signedOut', isExpired }, true);
    await Promise.all([
      tokenStore.clear(),
      isExpired ? account.close() : account.destroy(),
    ]).catch((error: unknown) => crashReporter.recordError(error));
  }

  async function openSessionAccount(
    credentials: Credentials,
  ): Promise<Account> {
    const account = await openAccount(environment, credentials, () => {
      // A late 401 of an earlier session must not end the current one.
      if (getCurrentAccount() === account) {
        void closeSession(account, true);
      }
    });
    return account;
  }

  async function loadStoredAccount(): Promise<Account | undefined> {
    const json = await tokenStore.read();
    return json === null
      ? undefined
      : openSessionAccount(JSON.parse(json) as Credentials);
  }

  return {
    store,
    async restore() {
      const account = await loadStoredAccount().catch((error: unknown) =>
        crashReporter.recordError(error),
      );
      store.setState(
        account
          ? { status: 'signedIn', account }
          : { status: 'signedOut', isExpired: false },
        true,
      );
    },
    async start({ token, user }) {
      const credentials: Credentials = { userId: user.id, token };
      await tokenStore.write(JSON.stringify(credentials));
      const account = await openSessionAccount(credentials);
      account.queryClient.setQueryData(ME_QUERY_KEY, user);
      store.setState({ status: 'signedIn', account }, true);
    },
    async signOut() {
      const account = getCurrentAccount();
      if (account) {
        // If the server is unreachable, its copy of the session expires unused.
        await Promise.allSettled([
          account.api.call('signOut', {}),
          closeSession(account, false),
        ]);
      }
    },
  };
}
