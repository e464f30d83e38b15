import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger';
import { createUpload } from '../support/memes';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const logLines: string[] = [];
const server = await setUpTestServer({
  dependencies: {
    logger: createLogger('info', { write: line => logLines.push(line) }),
  },
});

test('responses carry HSTS and are not cached', async () => {
  const { headers } = await fetch(`${server.url}/health`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age='),
    'cache-control': 'no-store',
  });
});

test('the request log holds no token, address or image key', async () => {
  const user = await createUser(server);
  const imageUrl = new URL(
    (await createUpload(server, user, { is_approved: false })).imageUrl,
  );
  await fetch(imageUrl);
  await server.call('requestSignInCode', { email: user.email });
  await user.call('getMe');

  await expect
    .poll(() => logLines.map(line => JSON.parse(line).path))
    .toContain('/me');
  for (const secret of [
    user.token,
    user.email,
    imageUrl.searchParams.get('key'),
  ]) {
    expect(logLines.join('')).not.toContain(secret);
  }
});
