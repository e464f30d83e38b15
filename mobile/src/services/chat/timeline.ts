import type { Message } from '@kikir/common';
import { isSameDay } from '../../i18n/formatDates';
import type { QueuedWrite } from '../queue/queuedWrite';
import type { UnsentMessage } from './outbox';
import { applyQueuedReactions, hasQueuedLaugh } from './queuedResponses';

export type TimelineItem = { key: string } & (
  | { type: 'day'; timestamp: string }
  | { type: 'message'; message: Message; hasLaugh: boolean }
  | { type: 'unsent'; message: UnsentMessage }
);

interface TimelineSources {
  userId: string;
  /** Newest first. */
  messages: readonly Message[];
  hasOlderMessages: boolean;
  unsentMessages: readonly UnsentMessage[];
  queuedWrites: readonly QueuedWrite[];
}

/** True when the server stored the message, even if its response was lost. */
export function isDelivered(
  unsentMessage: UnsentMessage,
  messages: readonly Message[],
): boolean {
  return messages.some(({ id }) => id === unsentMessage.id);
}

/** Returns the rows of a thread, oldest first. */
export function buildTimeline({
  userId,
  messages,
  hasOlderMessages,
  unsentMessages,
  queuedWrites,
}: TimelineSources): TimelineItem[] {
  const items: TimelineItem[] = [];
  let previousMessage: Message | undefined;

  for (const message of [...messages].reverse()) {
    const { id, createdAt } = message;
    // The day of the oldest loaded message may begin on an older page, and a divider must never move.
    const isFirstOfDay = previousMessage
      ? !isSameDay(new Date(previousMessage.createdAt), new Date(createdAt))
      : !hasOlderMessages;
    if (isFirstOfDay) {
      items.push({ type: 'day', key: `day:${id}`, timestamp: createdAt });
    }
    items.push({
      type: 'message',
      key: id,
      message: applyQueuedReactions(message, queuedWrites, userId),
      hasLaugh:
        message.laughedAt !== null || hasQueuedLaugh(message, queuedWrites),
    });
    previousMessage = message;
  }
  for (const message of unsentMessages) {
    if (!isDelivered(message, messages)) {
      items.push({ type: 'unsent', key: message.id, message });
    }
  }
  return items;
}
