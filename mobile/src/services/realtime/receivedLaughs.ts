import type { SenderLaughEvent } from '@kikir/common';
import type { EventSocket } from '../transport';

/** Calls `listener` for each laugh at a meme that this account sent. */
export function observeReceivedLaughs(
  socket: EventSocket,
  listener: (laugh: SenderLaughEvent) => void,
): void {
  socket.on('message.laughed', event => {
    if ('laughsCaused' in event) {
      listener(event);
    }
  });
}
