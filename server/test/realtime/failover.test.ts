import { expect, test, vi } from 'vitest';
import {
  createThread,
  getLaughsCaused,
  getUnreadTotal,
  sendMeme,
} from '../support/messages';
import { listAllItems } from '../support/paging';
import { setUpTestServer } from '../support/setUpTestServer';
import { POLL_OPTIONS } from '../support/sockets';
import { startInstance } from '../support/instances';
import { startSimulatedPhone } from './simulatedPhone';

const server = await setUpTestServer();

const TERMINATIONS_PER_PHASE = 5;
const EXCHANGES_BETWEEN_FAULTS = 6;
const TIMEOUT_MS = 120_000;

/** Has both phones send memes and laugh at each other's until `stop` is called. */
function startTraffic(phones, meme) {
  const acknowledgedMessages = [];
  let isRunning = true;

  async function exchangeMemes([sender, recipient]) {
    while (isRunning) {
      const message = await sendMeme(sender, recipient, meme);
      await recipient.call('laughAtMessage', { messageId: message.id });
      acknowledgedMessages.push(message);
    }
  }
  const loops = Promise.all([phones, phones.toReversed()].map(exchangeMemes));

  return {
    waitForProgress() {
      const count = acknowledgedMessages.length + EXCHANGES_BETWEEN_FAULTS;
      return Promise.race([
        loops,
        vi.waitUntil(() => acknowledgedMessages.length >= count, POLL_OPTIONS),
      ]);
    },
    async stop() {
      isRunning = false;
      await loops;
      return acknowledgedMessages;
    },
  };
}

test(
  'killing one of two instances and terminating their database connections ten times loses and doubles nothing',
  async () => {
    const { sender, recipient, meme, threadId, message } =
      await createThread(server);
    await recipient.call('laughAtMessage', { messageId: message.id });
    const instances = await Promise.all([
      startInstance(server),
      startInstance(server),
    ]);
    const phones = [sender, recipient].map((user, index) =>
      startSimulatedPhone(user, threadId, instances[index].url),
    );
    const traffic = startTraffic(phones, meme);

    async function waitForLiveTraffic() {
      await vi.waitUntil(
        () => phones.every(phone => phone.isConnected()),
        POLL_OPTIONS,
      );
      await traffic.waitForProgress();
    }

    async function terminateConnectionsRepeatedly() {
      await waitForLiveTraffic();
      for (let index = 0; index < TERMINATIONS_PER_PHASE; index++) {
        await Promise.all(
          instances.map(instance => instance.terminateConnections()),
        );
        await traffic.waitForProgress();
      }
      await waitForLiveTraffic();
    }

    await terminateConnectionsRepeatedly();
    await instances[0].stop('SIGKILL');
    phones[0].connect(instances[1].url);
    await terminateConnectionsRepeatedly();
    const acknowledgedMessages = [message, ...(await traffic.stop())];

    const storedMessages = await listAllItems(sender, 'listMessages', {
      threadId,
    });
    const storedIds = storedMessages.map(({ id }) => id).toReversed();
    expect(storedIds.toSorted()).toEqual(
      acknowledgedMessages.map(({ id }) => id).sort(),
    );
    for (const phone of phones) {
      const sentCount = acknowledgedMessages.filter(
        ({ senderId }) => senderId === phone.id,
      ).length;
      expect(await getLaughsCaused(phone)).toBe(sentCount);
      expect(await getUnreadTotal(phone)).toBe(storedIds.length - sentCount);
      await expect
        .poll(phone.getScreen, POLL_OPTIONS)
        .toEqual(storedIds.map(id => ({ id, hasLaugh: true })));
    }
  },
  TIMEOUT_MS,
);
