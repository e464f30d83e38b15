import type { Thread } from '@kikir/common';
import {
  type AccountRecord,
  emitEvent,
  getAccount,
  getById,
  type Handlers,
  isMutual,
  type Records,
  toPage,
  toSummary,
} from './records';

function toThread(
  { id, memberIds }: Records['threads'][number],
  caller: AccountRecord,
  records: Records,
): Thread {
  const peerId = memberIds.find(memberId => memberId !== caller.user.id);
  const peer = getAccount(records, peerId);
  const messages = records.messages.filter(({ threadId }) => threadId === id);
  const readMarker = caller.readMarkers.get(id) ?? 0;
  const unreadMessages = messages.filter(
    message => message.senderId === peerId && message.sequence > readMarker,
  );
  const { kind, text, senderId, createdAt } = messages.at(-1);
  return {
    id,
    memberIds,
    lastMessageAt: createdAt,
    unread: { [caller.user.id]: unreadMessages.length },
    peer: toSummary(peer.user),
    isCurator: peer.user.role === 'curator',
    canSend: isMutual(caller, peer),
    preview: { kind, text, isOwn: senderId !== peerId, at: createdAt },
  };
}

function listThreads(caller: AccountRecord, records: Records) {
  const threads = records.threads
    .filter(({ memberIds }) => memberIds.includes(caller.user.id))
    .map(thread => toThread(thread, caller, records))
    .sort((first, second) => second.preview.at.localeCompare(first.preview.at));
  const unreadTotal = threads.reduce(
    (sum, { unread }) => sum + unread[caller.user.id],
    0,
  );
  return { ...toPage(threads), unreadTotal };
}

export function getThread(
  threadId: string,
  caller: AccountRecord,
  records: Records,
) {
  return getById(listThreads(caller, records).items, threadId);
}

export function emitUnreadCounts(
  threadId: string,
  reader: AccountRecord,
  records: Records,
) {
  emitEvent(records, [reader.user.id], 'thread.unread', {
    threadId,
    unread: getThread(threadId, reader, records).unread[reader.user.id],
    unreadTotal: listThreads(reader, records).unreadTotal,
    revision: ++records.lastSequence,
  });
}

export const threadHandlers: Handlers = {
  listThreads: (_input, caller, records) => listThreads(caller, records),

  getThread: ({ threadId }, caller, records) =>
    getThread(threadId, caller, records),

  listMessages({ threadId }, caller, records) {
    const { id } = getThread(threadId, caller, records);
    return toPage(
      records.messages.filter(message => message.threadId === id).reverse(),
    );
  },

  markThreadRead({ threadId, messageId }, caller, records) {
    caller.readMarkers.set(
      threadId,
      getById(records.messages, messageId).sequence,
    );
    emitUnreadCounts(threadId, caller, records);
  },
};
