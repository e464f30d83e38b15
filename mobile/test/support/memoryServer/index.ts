import { randomInt, randomUUID } from 'node:crypto';
import {
  type Meme,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  ROUTES,
  type User,
} from '@kikir/common';
import { buildMeme, buildUser } from '../builders';
import { accountHandlers } from './accountHandlers';
import { deckHandlers } from './deckHandlers';
import { messageHandlers } from './messageHandlers';
import {
  type AccountRecord,
  createAccountRecord,
  createRecords,
  type Handlers,
  RouteError,
} from './records';
import { socialHandlers } from './socialHandlers';
import { threadHandlers } from './threadHandlers';

export { RouteError };

export type MemoryServer = ReturnType<typeof createMemoryServer>;
export type MemoryUser = ReturnType<MemoryServer['createUser']>;

/** An in-memory server for the app's tests. server/test/contract.test.ts holds it to the real one. */
export function createMemoryServer() {
  const records = createRecords();
  const accountsByToken = new Map<string, AccountRecord>();
  const codesByEmail = new Map<string, string>();

  function addAccount(fields: Partial<User>) {
    const account = createAccountRecord(buildUser(fields));
    records.accounts.push(account);
    return account;
  }

  function createSession(account: AccountRecord) {
    const token = randomUUID();
    accountsByToken.set(token, account);
    return token;
  }

  function findCaller(token: string) {
    const account = accountsByToken.get(token);
    return account?.user.status === 'active' ? account : undefined;
  }

  const handlers: Handlers = {
    ...accountHandlers,
    ...deckHandlers,
    ...socialHandlers,
    ...threadHandlers,
    ...messageHandlers,
    requestSignInCode({ email }) {
      codesByEmail.set(email, String(randomInt(100_000, 1_000_000)));
    },
    signIn({ email, token: code }) {
      if (codesByEmail.get(email) !== code) {
        throw new RouteError('wrong_code');
      }
      const account =
        records.accounts.find(({ user }) => user.email === email) ??
        addAccount({ email, handle: null, displayName: null, categories: [] });
      return { token: createSession(account), user: account.user };
    },
  };

  /** Validates the input and the output against the contract, and throws a RouteError to refuse. */
  function handleRequest(name: RouteName, input: object, token: string) {
    const route = ROUTES[name];
    const caller = findCaller(token);
    if (route.access !== 'public' && !caller) {
      throw new RouteError('unauthenticated');
    }
    if (name === 'signOut') {
      accountsByToken.delete(token);
      return undefined;
    }
    const { success, data } = route.input.safeParse(input);
    if (!success) {
      throw new RouteError('invalid_input');
    }
    return route.output.parse(handlers[name](data, caller, records));
  }

  return {
    records,
    /** A test may add or replace a handler. */
    handlers,
    codesByEmail,
    findCaller,
    handleRequest,

    /** Creates a signed-in user. `call` acts as that user on another device. */
    createUser(fields: Partial<User> = {}) {
      const record = addAccount(fields);
      const token = createSession(record);
      const { id, email, handle, displayName } = record.user;
      const call = async <Name extends RouteName>(
        name: Name,
        input = {} as RouteInput<Name>,
      ) => handleRequest(name, input, token) as RouteOutput<Name>;
      return { id, email, handle, displayName, token, record, call };
    },

    /** Returns the stored memes, captioned "Meme 1", "Meme 2" and so on. */
    createMemes(count: number, fields: Partial<Meme> = {}) {
      return Array.from({ length: count }, () => {
        const meme = buildMeme({
          caption: `Meme ${records.memes.length + 1}`,
          ...fields,
        });
        records.memes.push(meme);
        return meme;
      });
    },
  };
}

export async function makeFriends(first: MemoryUser, second: MemoryUser) {
  await first.call('followUser', { userId: second.id });
  await second.call('followUser', { userId: first.id });
}
