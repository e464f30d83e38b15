import type { Message } from '@kikir/common';
import { focusManager } from '@tanstack/react-query';
import type { Device, ThreadNotification } from '../../device/types';
import { describePreview } from '../../i18n/describeThread';
import type { Account } from '../account';
import type { AppServices } from '../appServices';
import { findMailboxThread } from '../chat/mailboxCache';
import type { EventSocket } from '../transport';
import { observeReceivedLaughs } from './receivedLaughs';

/** Does nothing in the foreground, where the screens display the same events. */
export function showBackgroundNotification(
  { localNotifications, crashReporter }: Device,
  notification: ThreadNotification,
): void {
  if (!focusManager.isFocused()) {
    localNotifications
      .show(notification)
      .catch((error: unknown) => crashReporter.recordError(error));
  }
}

/** Shows a notification for each message and laugh that arrives while the app is in the background. */
export function notifyOfEvents(
  socket: EventSocket,
  { api, queryClient, userId }: Account,
  { device, i18n }: AppServices,
): void {
  async function notifyOfMessage(message: Message): Promise<void> {
    const { threadId, kind, text } = message;
    // Without its thread, a notification lacks only the sender's name.
    const thread =
      findMailboxThread(queryClient, threadId) ??
      (await api.call('getThread', { threadId }).catch(() => undefined));
    showBackgroundNotification(device, {
      threadId,
      title: thread?.peer?.displayName ?? i18n.t('chat.newMessage'),
      body: describePreview(
        i18n.t,
        { kind, text, isOwn: false },
        thread?.isCurator ?? false,
      ),
    });
  }

  socket.on('message.new', message => {
    if (message.senderId !== userId && !focusManager.isFocused()) {
      void notifyOfMessage(message);
    }
  });
  observeReceivedLaughs(socket, ({ threadId, recipient }) =>
    showBackgroundNotification(device, {
      threadId,
      title: recipient.displayName,
      body: i18n.t('chat.preview.laugh'),
    }),
  );
}
