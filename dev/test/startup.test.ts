import { execFile } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { requireFreePort } from '../src/network';
import { REPOSITORY_ROOT } from '../src/paths';

test('a taken port is reported with the setting that changes it', async () => {
  const listener = net.createServer().listen(0, '127.0.0.1');
  onTestFinished(() => listener.close());
  await once(listener, 'listening');
  const { port } = listener.address();

  await expect(requireFreePort({}, 'PORT', port)).rejects.toThrow(
    `PORT=${port + 1} npm run dev`,
  );
});

test('without PostgreSQL, the dev entry says what to do in two lines', async () => {
  const env = {
    ...process.env,
    PORT: await getPort(),
    PREVIEW_PORT: await getPort(),
    DATABASE_URL: `postgres://kikir@127.0.0.1:${await getPort()}`,
  };
  const run = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/src/main.ts'],
    { cwd: REPOSITORY_ROOT, env },
  );

  await expect(run).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      /^Cannot connect to PostgreSQL: .+\nStart it, or set DATABASE_URL.+\n$/,
    ),
  });
});
