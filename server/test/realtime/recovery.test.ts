import { describe, expect, test } from 'vitest';
import { waitForBlockedBackend } from '../support/locks';
import { createThread, sendText } from '../support/messages';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  connectDevice,
  POLL_OPTIONS,
  waitForNextEvent,
} from '../support/sockets';
import { createFriends, createUser } from '../support/users';
import { startInstance } from '../support/instances';

const server = await setUpTestServer();
const { database } = server;

/** A reply of this text to this text exceeds NOTIFY's 8,000 bytes. */
const LONGEST_TEXT = '😂'.repeat(1000);

/** Runs `work`, and terminates the first connection that then uses `table`. */
async function failQueryOnTable(table, work) {
  let result;
  await database.runTransaction(async transaction => {
    await transaction.execute(`LOCK TABLE ${table}`);
    result = work().catch(error => error);
    await transaction.execute('SELECT pg_terminate_backend($1)', [
      await waitForBlockedBackend(server),
    ]);
  });
  return result;
}

describe('another instance', () => {
  test('delivers an event that is too large for NOTIFY', async () => {
    const instance = await startInstance(server);
    const [sender, recipient] = await createFriends(server);
    const parent = await sendText(recipient, sender, { text: LONGEST_TEXT });
    const device = await connectDevice(instance, recipient);

    const reply = await sendText(sender, recipient, {
      text: LONGEST_TEXT,
      replyToId: parent.id,
    });

    await expect
      .poll(() => device.listPayloads('message.new'), POLL_OPTIONS)
      .toContainEqual(reply);
  });

  test('delivers a burst of 5,000 events without closing the transport', async () => {
    const user = await createUser(server);
    const device = await connectDevice(await startInstance(server), user);
    const events = Array.from({ length: 5000 }, (_value, revision) => ({
      revision,
    }));

    for (const event of events) {
      server.context.realtime.emitToUser(user.id, 'thread.unread', event);
    }

    expect(await device.waitForPayloads('thread.unread', 5000)).toEqual(events);
  });

  test('disconnects the socket of a session that ends here', async () => {
    const user = await createUser(server);
    const { socket } = await connectDevice(await startInstance(server), user);
    const disconnection = waitForNextEvent(socket, 'disconnect');
    await user.call('signOut');
    expect(await disconnection).toBe('io server disconnect');
  });
});

describe("a client's transport is closed, so that it refetches,", () => {
  test('when its instance loses the listening connection', async () => {
    const [sender, recipient] = await createFriends(server);
    const device = await connectDevice(server, recipient);
    const reconnection = waitForNextEvent(device.socket, 'connect');

    await database.execute(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'kikir-listener'`,
    );

    const [instance] = await Promise.all([startInstance(server), reconnection]);
    const message = await sendText(instance.bindUser(sender), recipient);
    expect(await device.waitForPayloads('message.new')).toEqual([message]);
  });

  test('when another instance commits a message and then loses the database', async () => {
    const instance = await startInstance(server);
    const { sender, recipient } = await createThread(server);
    const { socket } = await connectDevice(server, recipient);
    const bystander = await connectDevice(server, await createUser(server));
    const disconnection = waitForNextEvent(socket, 'disconnect');

    // A send reads reactions only after its commit.
    const error = await failQueryOnTable('reactions', () =>
      sendText(instance.bindUser(sender), recipient),
    );

    expect(error).toMatchObject({ status: 503 });
    expect(await disconnection).toBe('transport close');
    expect(bystander.socket.connected).toBe(true);
  });

  test('when another instance fails to publish an event', async () => {
    const instance = await startInstance(server);
    const [sender, recipient] = await createFriends(server);
    const parent = await sendText(recipient, sender, { text: LONGEST_TEXT });
    const { socket } = await connectDevice(server, recipient);
    const disconnection = waitForNextEvent(socket, 'disconnect');

    await failQueryOnTable('socket_io_attachments', () =>
      sendText(instance.bindUser(sender), recipient, {
        text: LONGEST_TEXT,
        replyToId: parent.id,
      }),
    );

    expect(await disconnection).toBe('transport close');
  });

  test('when another instance is killed', async () => {
    const instance = await startInstance(server);
    const { socket } = await connectDevice(server, await createUser(server));
    const disconnection = waitForNextEvent(socket, 'disconnect');
    await instance.stop('SIGKILL');
    expect(await disconnection).toBe('transport close');
  });
});
