import { describe, expect, test } from 'vitest';
import { createSession } from '../../src/services/auth/sessions';
import { waitForBlockedBackend } from '../support/locks';
import { sendText } from '../support/messages';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  connectDevice,
  openSocket,
  waitForNextEvent,
} from '../support/sockets';
import { createFriends, createUser } from '../support/users';

const server = await setUpTestServer();

function waitForRefusal(token) {
  return waitForNextEvent(openSocket(server.url, token), 'connect_error');
}

describe('a socket is refused', () => {
  test.each([
    ['missing', undefined],
    ['unknown', 'not-a-token'],
    ['not a string', { length: 43 }],
  ])('when its token is %s', async (_name, token) => {
    expect(await waitForRefusal(token)).toMatchObject({
      message: 'unauthenticated',
    });
  });

  test('when its session has ended', async () => {
    const user = await createUser(server);
    await user.call('signOut');
    expect(await waitForRefusal(user.token)).toMatchObject({
      message: 'unauthenticated',
    });
  });

  test('when it is revoked while its token is being checked', async () => {
    const user = await createUser(server);
    let refusal;

    await server.database.runTransaction(async transaction => {
      await transaction.execute('LOCK TABLE sessions');
      refusal = waitForRefusal(user.token);
      await waitForBlockedBackend(server);
      server.context.realtime.disconnectUser(user.id);
    });

    expect(await refusal).toMatchObject({ message: 'unauthenticated' });
  });

  test('when it uses HTTP polling', async () => {
    const response = await fetch(
      `${server.url}/socket.io/?EIO=4&transport=polling`,
    );
    expect(response.status).toBe(400);
  });
});

test("sign-out silences that session's socket and no other", async () => {
  const [sender, user] = await createFriends(server);
  const signedOutDevice = await connectDevice(server, user);
  const otherDevice = await connectDevice(server, {
    id: user.id,
    token: await createSession(server.database, user.id),
  });
  const disconnection = waitForNextEvent(signedOutDevice.socket, 'disconnect');

  await user.call('signOut');
  const message = await sendText(sender, user);

  expect(await otherDevice.waitForPayloads('message.new')).toEqual([message]);
  expect(await disconnection).toBe('io server disconnect');
  expect(signedOutDevice.events).toEqual([]);
});

test('a socket that emits an event is disconnected', async () => {
  const { socket } = await connectDevice(server, await createUser(server));
  socket.emit('message.new', { text: 'Hello' });
  expect(await waitForNextEvent(socket, 'disconnect')).toBe(
    'io server disconnect',
  );
});

test('a frame over 1 KB closes the transport', async () => {
  const { socket } = await connectDevice(server, await createUser(server));
  socket.emit('message.new', 'a'.repeat(1025));
  expect(await waitForNextEvent(socket, 'disconnect')).toBe('transport close');
});

test('a client retries by itself when the database fails during its handshake', async () => {
  const user = await createUser(server);
  let connection;

  await server.database.runTransaction(async transaction => {
    await transaction.execute('LOCK TABLE sessions');
    connection = connectDevice(server, user);
    await transaction.execute('SELECT pg_terminate_backend($1)', [
      await waitForBlockedBackend(server),
    ]);
  });

  expect((await connection).socket.connected).toBe(true);
});
