import type { Meme, Message, RouteInput } from '@kikir/common';
import {
  type QueryClient,
  queryOptions,
  skipToken,
} from '@tanstack/react-query';
import type { Account } from '../account';
import { sendMessage } from './sendMessage';

export type OutgoingContent =
  | { kind: 'text'; text: string; meme: null }
  | { kind: 'meme'; text: null; meme: Meme };

export type OutgoingMessage = OutgoingContent & {
  id: string;
  threadId: string;
  senderId: string;
  recipientId: string;
  isReply: boolean;
  replyTo: Message | null;
};

/** A message that the server has not acknowledged. */
export type UnsentMessage = OutgoingMessage & {
  status: 'waiting' | 'sending' | 'failed';
};

/** The unsent messages, oldest first. They live in the query cache, so they survive a restart. */
export const OUTBOX_QUERY = queryOptions<UnsentMessage[]>({
  queryKey: ['outbox'],
  queryFn: skipToken,
});

function getOutbox(queryClient: QueryClient): UnsentMessage[] {
  return queryClient.getQueryData(OUTBOX_QUERY.queryKey) ?? [];
}

export function hasUnsentMessages(queryClient: QueryClient): boolean {
  return getOutbox(queryClient).length > 0;
}

function setStatus(
  queryClient: QueryClient,
  messageId: string,
  status: UnsentMessage['status'],
): void {
  queryClient.setQueryData(OUTBOX_QUERY.queryKey, (messages = []) =>
    messages.map(message =>
      message.id === messageId ? { ...message, status } : message,
    ),
  );
}

function toSendInput(message: UnsentMessage): RouteInput<'sendMessage'> {
  const { id, recipientId, replyTo } = message;
  const envelope = { id, recipientId, replyToId: replyTo?.id };
  return message.kind === 'text'
    ? { ...envelope, kind: 'text', text: message.text }
    : { ...envelope, kind: 'meme', memeId: message.meme.id };
}

export function removeFromOutbox(
  queryClient: QueryClient,
  messageId: string,
): void {
  queryClient.setQueryData(OUTBOX_QUERY.queryKey, (messages = []) =>
    messages.filter(({ id }) => id !== messageId),
  );
}

/** Appends `message`. A retry moves it to the end and keeps its id, so the server stores it once. */
export function addToOutbox(
  queryClient: QueryClient,
  message: OutgoingMessage,
): void {
  queryClient.setQueryData(OUTBOX_QUERY.queryKey, (messages = []) => [
    ...messages.filter(({ id }) => id !== message.id),
    { ...message, status: 'waiting' as const },
  ]);
}

/** Sends the waiting messages one at a time, so that the server stores them in order. */
export async function flushOutbox(
  account: Account,
  onError: (error: unknown) => void,
): Promise<void> {
  const { queryClient } = account;
  const message = getOutbox(queryClient).find(
    ({ status }) => status !== 'failed',
  );
  // If it is being sent, the call that sends it also sends the later ones.
  if (message?.status !== 'waiting') {
    return;
  }
  setStatus(queryClient, message.id, 'sending');
  try {
    await sendMessage(account, toSendInput(message));
    removeFromOutbox(queryClient, message.id);
  } catch (error) {
    setStatus(queryClient, message.id, 'failed');
    onError(error);
  }
  await flushOutbox(account, onError);
}

/** Call at launch: no request of an earlier launch is still in flight. */
export function failInterruptedSends(queryClient: QueryClient): void {
  getOutbox(queryClient).forEach(({ id }) =>
    setStatus(queryClient, id, 'failed'),
  );
}
