import { createSandbox } from '@kikir/dev/sandbox';
import { startServerProcess } from '@kikir/dev/serverProcess';
import getPort from 'get-port';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startInstance } from '../support/instances';
import { runBuiltCommand } from '../support/builtCommand';
import { waitForBlockedBackend } from '../support/locks';
import { createMemes } from '../support/memes';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectDevice, waitForNextEvent } from '../support/sockets';
import { swipeMemes } from '../support/swipes';
import { createUser } from '../support/users';

const server = await setUpTestServer();

describe('startup', () => {
  test('two instances migrate an empty database at the same time', async () => {
    const sandbox = await createSandbox();
    onTestFinished(sandbox.destroy);
    const ports = [await getPort(), await getPort()];

    const instances = await Promise.all(
      ports.map(port =>
        startServerProcess({ ...sandbox.environment, PORT: String(port) }),
      ),
    );

    expect(
      await Promise.all(instances.map(instance => instance.stop())),
    ).toEqual([0, 0]);
  });

  test('a wrong setting stops the server with one line that names it', async () => {
    await expect(
      runBuiltCommand(server, ['main.js'], { PORT: 'eighty' }),
    ).rejects.toMatchObject({
      code: 1,
      stderr: 'Invalid settings. PORT: must be an integer from 1 to 65535\n',
    });
  });
});

test('SIGTERM lets a request in flight finish', async () => {
  const instance = await startInstance(server);
  const user = instance.bindUser(await createUser(server));
  const { socket } = await connectDevice(instance, user);

  const { response, exitCode } = await server.database.runTransaction(
    async transaction => {
      await transaction.execute('SELECT FROM users WHERE id = $1 FOR UPDATE', [
        user.id,
      ]);
      const blockedResponse = user.call('updateMe', { language: 'tr' });
      await waitForBlockedBackend(server);
      const stopped = instance.stop('SIGTERM');
      await waitForNextEvent(socket, 'disconnect');
      return { response: blockedResponse, exitCode: stopped };
    },
  );

  expect((await response).language).toBe('tr');
  expect(await exitCode).toBe(0);
});

describe('the admin command', () => {
  test('makes an account staff', async () => {
    const user = await createUser(server);
    await runBuiltCommand(server, [
      'admin.js',
      'staff',
      user.email.toUpperCase(),
    ]);
    expect((await user.call('getMe')).role).toBe('staff');
  });

  test('returns when its job is done', async () => {
    await swipeMemes(await createUser(server), await createMemes(server, 5));
    await runBuiltCommand(server, ['admin.js', 'job', 'train']);
    expect(
      await server.database.queryRows('SELECT FROM taste_model'),
    ).toHaveLength(1);
  });

  test('prints its usage for an unknown job', async () => {
    await expect(
      runBuiltCommand(server, ['admin.js', 'job', 'unknown']),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
