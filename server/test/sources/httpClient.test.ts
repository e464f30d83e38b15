import { gzipSync } from 'node:zlib';
import { LIMITS } from '@kikir/common';
import { startHttpStandIn } from '@kikir/dev/standIns/httpStandIn';
import { LOOPBACK_HTTP_POLICY } from '@kikir/dev/standIns/loopbackHttpPolicy';
import type { RequestHandler } from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpClient } from '../../src/services/ingest/httpClient';
import { ResponseTooLargeError } from '../../src/services/ingest/requestError';

const SETTINGS = {
  publicUrl: 'https://kikir.example',
  contactEmail: 'hello@kikir.example',
};
const ONE_HOUR_LATER = new Date(Date.now() + 3_600_000);

function createLoopbackClient(overrides = {}) {
  return createHttpClient(SETTINGS, { ...LOOPBACK_HTTP_POLICY, ...overrides });
}

async function startHost(
  handler: RequestHandler = (_request, response) => response.json({}),
) {
  const host = await startHttpStandIn(handler);
  onTestFinished(() => host.stop());
  return host;
}

test('the User-Agent names the server and its contact address', async () => {
  const host = await startHost();
  await createLoopbackClient().getJson(host.url);
  expect(host.requests[0].headers['user-agent']).toBe(
    'Kikir/1.0 (+https://kikir.example; hello@kikir.example)',
  );
});

test.each(['127.0.0.1', 'localhost'])(
  'the production client refuses %s',
  async hostname => {
    const host = await startHost();
    const url = host.url.replace('127.0.0.1', hostname);
    await expect(createHttpClient(SETTINGS).downloadImage(url)).rejects.toThrow(
      'private IP address',
    );
    expect(host.requests).toEqual([]);
  },
);

test('the address rules also apply after a redirect', async () => {
  const target = await startHost();
  const host = await startHost((_request, response) =>
    response.redirect(target.url),
  );
  const client = createLoopbackClient({
    addressRules: {
      ...LOOPBACK_HTTP_POLICY.addressRules,
      filter: () => host.requests.length === 0,
    },
  });
  await expect(client.downloadImage(host.url)).rejects.toThrow('not allowed');
  expect(host.requests).toHaveLength(1);
  expect(target.requests).toEqual([]);
});

test('the size limit applies to the decompressed body', async () => {
  const body = gzipSync(Buffer.alloc(LIMITS.maxUploadBytes + 1));
  const host = await startHost((_request, response) =>
    response.set('Content-Encoding', 'gzip').end(body),
  );
  await expect(createLoopbackClient().downloadImage(host.url)).rejects.toThrow(
    ResponseTooLargeError,
  );
});

test('a body that never ends times out', async () => {
  const host = await startHost((_request, response) =>
    response.write('partial'),
  );
  await expect(
    createLoopbackClient({ timeoutMs: 100 }).downloadImage(host.url),
  ).rejects.toThrow('timed out');
});

test.each([
  [400, 'rate_limit_error'],
  [429, 'too_many_requests'],
  [502, 'UpstreamFailure'],
])('status %i with %s is retried', async (status, error) => {
  const host = await startHost((_request, response) =>
    host.requests.length === 1
      ? response.status(status).json({ error })
      : response.json({ posts: [] }),
  );
  expect(await createLoopbackClient().getJson(host.url)).toEqual({ posts: [] });
});

test.each([
  [503, 3],
  [404, 1],
])('a constant status %i gets %i attempts', async (status, attemptCount) => {
  const host = await startHost((_request, response) =>
    response.sendStatus(status),
  );
  await expect(createLoopbackClient().getJson(host.url)).rejects.toThrow(
    `responded with ${status}`,
  );
  expect(host.requests).toHaveLength(attemptCount);
});

test.each([
  ['Retry-After in seconds', { 'Retry-After': '3600' }],
  ['Retry-After as a date', { 'Retry-After': ONE_HOUR_LATER.toUTCString() }],
  [
    'RateLimit-Reset',
    { 'RateLimit-Reset': Math.round(ONE_HOUR_LATER.getTime() / 1000) },
  ],
])(
  'a host that sends %s gets no request before then',
  async (_name, headers) => {
    const host = await startHost((_request, response) =>
      response.set(headers).sendStatus(429),
    );
    await expect(createLoopbackClient().getJson(host.url)).rejects.toThrow(
      'is rate limited for another',
    );
    expect(host.requests).toHaveLength(1);
  },
);
