import { once } from 'node:events';
import http from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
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

test.each(['/swipes', '/memes'])(
  'POST %s refuses an oversized body before it arrives',
  async path => {
    const { token } = await createUser(server);
    const request = http.request(server.url + path, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Length': 100_000_000,
      },
    });
    onTestFinished(() => {
      request.destroy();
    });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    expect(response.statusCode).toBe(413);
  },
);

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
