import { EventEmitter } from 'node:events';
import type {
  ErrorCode,
  FollowState,
  Meme,
  Message,
  Mute,
  ParsedInput,
  RouteName,
  RouteOutput,
  ServerEvents,
  Swipe,
  User,
} from '@kikir/common';

export class RouteError extends Error {
  constructor(readonly code: ErrorCode) {
    super(code);
  }
}

export function createAccountRecord(user: User) {
  return {
    user,
    swipes: [] as (Swipe & { weightBefore: number })[],
    undoneSwipeIds: new Set<string>(),
    swipeDates: [] as string[],
    /** By the followed user's id. */
    follows: new Map<string, FollowState>(),
    blockedIds: new Set<string>(),
    mutes: [] as Mute[],
    /** By target id. */
    reports: new Map<string, ParsedInput<'createReport'>>(),
    /** The sequence of the last read message, by thread id. */
    readMarkers: new Map<string, number>(),
    unseenLaughs: [] as RouteOutput<'getUnseenLaughs'>['laughs'],
  };
}

export function createRecords() {
  return {
    accounts: [] as AccountRecord[],
    memes: [] as Meme[],
    threads: [] as { id: string; memberIds: string[] }[],
    messages: [] as Message[],
    lastSequence: 0,
    /** Emits the name and JSON of each server event, under the id of the user who receives it. */
    events: new EventEmitter(),
  };
}

export type AccountRecord = ReturnType<typeof createAccountRecord>;
export type Records = ReturnType<typeof createRecords>;

export type Handlers = {
  [Name in RouteName]?: (
    input: ParsedInput<Name>,
    caller: AccountRecord,
    records: Records,
  ) => RouteOutput<Name>;
};

export function findRequired<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
) {
  const item = items.find(predicate);
  if (!item) {
    throw new RouteError('not_found');
  }
  return item;
}

export function getById<Item extends { id: string }>(
  items: Item[],
  id: string,
) {
  return findRequired(items, item => item.id === id);
}

export function getAccount({ accounts }: Records, userId: string) {
  return findRequired(accounts, ({ user }) => user.id === userId);
}

export function isMutual(first: AccountRecord, second: AccountRecord) {
  return (
    first.follows.get(second.user.id) === 'accepted' &&
    second.follows.get(first.user.id) === 'accepted'
  );
}

export function emitEvent<Name extends keyof ServerEvents>(
  { events }: Records,
  userIds: string[],
  name: Name,
  payload: Parameters<ServerEvents[Name]>[0],
) {
  userIds.forEach(userId => events.emit(userId, name, JSON.stringify(payload)));
}

export function toSummary({ id, handle, displayName }: User) {
  return { id, handle, displayName };
}

export function toPage<Item>(items: Item[]) {
  return { items, next: null };
}
