import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '@kikir/dev/apiClient';
import { listAllItems } from '../support/paging';
import { openSocket } from '../support/sockets';
import type { TestUser } from '../support/users';

const RETRY_DELAY_MS = 20;

/**
 * Displays one thread as the app does: it refetches on each connection, applies
 * events in between, and repeats a request after a network error or a 503.
 */
export function startSimulatedPhone(
  user: TestUser,
  threadId: string,
  initialUrl: string,
) {
  const sequenceByMessageId = new Map();
  const laughedMessageIds = new Set();
  let serverUrl;
  let socket;

  async function call(name, input) {
    try {
      return await createApiClient(serverUrl, user.token).call(name, input);
    } catch (error) {
      const isTransient = error instanceof TypeError || error.status === 503;
      if (!isTransient) {
        throw error;
      }
      await sleep(RETRY_DELAY_MS);
      return call(name, input);
    }
  }

  function displayMessage({ id, sequence, laughedAt }) {
    sequenceByMessageId.set(id, sequence);
    if (laughedAt) {
      laughedMessageIds.add(id);
    }
  }

  function connect(url) {
    serverUrl = url;
    socket?.close();
    socket = openSocket(url, user.token)
      .on('connect', async () => {
        const messages = await listAllItems({ call }, 'listMessages', {
          threadId,
        });
        messages.forEach(displayMessage);
      })
      .on('message.new', displayMessage)
      .on('message.laughed', ({ messageId }) =>
        laughedMessageIds.add(messageId),
      );
  }

  connect(initialUrl);
  return {
    id: user.id,
    call,
    connect,
    isConnected: () => socket.connected,
    /** The displayed messages, oldest first. */
    getScreen: () =>
      [...sequenceByMessageId]
        .sort(([, first], [, second]) => first - second)
        .map(([id]) => ({ id, hasLaugh: laughedMessageIds.has(id) })),
  };
}
