import type { Unsubscribe } from '../../device/types';

const onScreenMessageIds = new Set<string>();

/** Records that the user can see these messages, until the returned function is called. */
export function registerMessagesOnScreen(messageIds: string[]): Unsubscribe {
  messageIds.forEach(id => onScreenMessageIds.add(id));
  return () => messageIds.forEach(id => onScreenMessageIds.delete(id));
}

export function isMessageOnScreen(messageId: string): boolean {
  return onScreenMessageIds.has(messageId);
}
