import type { Level } from '../rules/levels';
import type { ReceivedLaugh } from './laughs';
import type { Message } from './messages';

export interface LaughEvent {
  messageId: string;
  threadId: string;
  laughedAt: string;
}

/** The sender's copy of `message.laughed`. */
export interface SenderLaughEvent extends ReceivedLaugh {
  laughsCaused: number;
  level: Level;
}

export interface ReactionEvent {
  messageId: string;
  threadId: string;
  userId: string;
  emoji: string | null;
}

export interface UnreadEvent {
  threadId: string;
  unread: number;
  unreadTotal: number;
  /** Grows with each change to the account's counts. Events can arrive out of order; a lower revision is outdated. */
  revision: number;
}

/** The socket.io events. Only the server emits. */
export interface ServerEvents {
  'message.new': (message: Message) => void;
  'message.laughed': (event: LaughEvent | SenderLaughEvent) => void;
  'reaction.set': (event: ReactionEvent) => void;
  'thread.unread': (event: UnreadEvent) => void;
}
