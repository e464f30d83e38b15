import { randomUUID } from 'node:crypto';
import { getLevel, type Message, type ParsedInput } from '@kikir/common';
import {
  emitEvent,
  getAccount,
  getById,
  type Handlers,
  isMutual,
  type Records,
  RouteError,
  toPage,
  toSummary,
} from './records';
import { emitUnreadCounts, getThread } from './threadHandlers';

function findOrCreateThread({ threads }: Records, memberIds: string[]) {
  let thread = threads.find(candidate =>
    memberIds.every(id => candidate.memberIds.includes(id)),
  );
  if (!thread) {
    thread = { id: randomUUID(), memberIds };
    threads.push(thread);
  }
  return thread;
}

function toContent({ senderId, kind, text, meme }: Message) {
  return { senderId, kind, text, meme };
}

function buildMessage(
  input: ParsedInput<'sendMessage'>,
  senderId: string,
  records: Records,
): Message {
  const { id, kind, text = null, memeId = null, replyToId = null } = input;
  return {
    id,
    kind,
    text,
    memeId,
    senderId,
    replyToId,
    threadId: findOrCreateThread(records, [senderId, input.recipientId]).id,
    sequence: ++records.lastSequence,
    meme: memeId && getById(records.memes, memeId),
    isReply: replyToId !== null,
    replyTo: replyToId && toContent(getById(records.messages, replyToId)),
    laughedAt: null,
    reactions: {},
    createdAt: new Date().toISOString(),
  };
}

export const messageHandlers: Handlers = {
  sendMessage(input, caller, records) {
    const storedMessage = records.messages.find(({ id }) => id === input.id);
    if (storedMessage) {
      return storedMessage;
    }
    const recipient = getAccount(records, input.recipientId);
    if (!isMutual(caller, recipient)) {
      throw new RouteError('not_friends');
    }
    const message = buildMessage(input, caller.user.id, records);
    records.messages.push(message);
    emitEvent(
      records,
      [caller.user.id, input.recipientId],
      'message.new',
      message,
    );
    emitUnreadCounts(message.threadId, recipient, records);
    return message;
  },

  laughAtMessage({ messageId }, { user }, records) {
    const message = getById(records.messages, messageId);
    if (message.senderId === user.id || message.kind !== 'meme') {
      throw new RouteError('cannot_laugh');
    }
    if (message.laughedAt) {
      return message;
    }
    message.laughedAt = new Date().toISOString();
    const event = {
      messageId,
      threadId: message.threadId,
      laughedAt: message.laughedAt,
    };
    const laugh = {
      ...event,
      sequence: ++records.lastSequence,
      recipient: toSummary(user),
      imageUrl: message.meme.imageUrl,
      isScored: message.meme.uploaderId !== user.id,
    };
    const sender = getAccount(records, message.senderId);
    const laughsCaused = sender.user.laughsCaused + Number(laugh.isScored);
    const score = { laughsCaused, level: getLevel(laughsCaused) };
    Object.assign(sender.user, score);
    sender.unseenLaughs.unshift(laugh);
    emitEvent(records, [message.senderId], 'message.laughed', {
      ...laugh,
      ...score,
    });
    emitEvent(records, [user.id], 'message.laughed', event);
    return message;
  },

  setReaction({ messageId, emoji }, caller, records) {
    const message = getById(records.messages, messageId);
    const { id: threadId, memberIds } = getThread(
      message.threadId,
      caller,
      records,
    );
    const userId = caller.user.id;
    if (emoji === null) {
      delete message.reactions[userId];
    } else {
      message.reactions[userId] = emoji;
    }
    emitEvent(records, memberIds, 'reaction.set', {
      messageId,
      threadId,
      userId,
      emoji,
    });
    return message;
  },

  listSavedLaughs: (_input, { swipes }, { memes }) =>
    toPage(
      swipes
        .filter(({ verdict }) => verdict === 'laugh')
        .map(({ memeId }) => getById(memes, memeId))
        .reverse(),
    ),

  getUnseenLaughs: (_input, { user, unseenLaughs }) => ({
    laughs: unseenLaughs,
    totalCount: unseenLaughs.length,
    scoredCount: unseenLaughs.filter(laugh => laugh.isScored).length,
    laughsCaused: user.laughsCaused,
  }),

  markLaughsSeen({ sequence }, caller) {
    caller.unseenLaughs = caller.unseenLaughs.filter(
      laugh => laugh.sequence > sequence,
    );
  },
};
