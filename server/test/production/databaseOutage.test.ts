import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { createApiClient } from '@kikir/dev/apiClient';
import { startServerProcess } from '@kikir/dev/serverProcess';
import getPort from 'get-port';
import pg from 'pg';
import { afterAll, describe, expect, beforeAll, test } from 'vitest';
import { enqueueJob } from '../../src/services/jobQueue';
import { waitForBlockedBackend } from '../support/locks';
import { sendText } from '../support/messages';
import {
  createRouteScenario,
  ROUTE_NAMES,
  sendRawRequest,
} from '../support/routeScenario';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectDevice, POLL_OPTIONS } from '../support/sockets';

/** Forwards TCP to the test's PostgreSQL. While closed, it looks like a stopped server. */
async function createDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set<net.Socket>();
  const proxy = net.createServer(socket => {
    sockets.add(socket);
    pipeline(socket, net.connect(target), socket, () => sockets.delete(socket));
  });
  const proxyPort = await getPort();
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxyPort}`;
  url.searchParams.delete('host');

  return {
    url: url.href,
    open: () => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening'),
    close() {
      proxy.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}

const server = await setUpTestServer();
const { owner, friend, inputs } = await createRouteScenario(server);
const databaseProxy = await createDatabaseProxy(
  server.sandbox.environment.DATABASE_URL,
);
await databaseProxy.open();
const instance = await startServerProcess({
  ...server.sandbox.environment,
  PORT: String(await getPort()),
  DATABASE_URL: databaseProxy.url,
});
afterAll(async () => {
  await instance.stop();
  databaseProxy.close();
});

function startOutageDuringJob() {
  return server.database.runTransaction(async transaction => {
    await transaction.execute('LOCK TABLE deletion_requests');
    await enqueueJob(server.database, 'purge');
    await waitForBlockedBackend(server);
    databaseProxy.close();
  });
}

describe('while PostgreSQL is unreachable', () => {
  beforeAll(startOutageDuringJob);

  test.each(ROUTE_NAMES.filter(name => name !== 'getServerInfo'))(
    '%s responds 503',
    async name => {
      expect(
        (await sendRawRequest(instance, name, inputs[name], owner.token))
          .status,
      ).toBe(503);
    },
  );
});

describe('after an outage', () => {
  beforeAll(async () => {
    databaseProxy.close();
    await databaseProxy.open();
  });

  test('requests succeed', async () => {
    expect(
      (await createApiClient(instance.url, owner.token).call('getMe')).id,
    ).toBe(owner.id);
  });

  test("sockets receive another instance's events", async () => {
    const device = await connectDevice(instance, owner);
    const message = await sendText(friend, owner);
    expect(await device.waitForPayloads('message.new')).toMatchObject([
      { id: message.id },
    ]);
  });

  test('jobs run', async () => {
    await enqueueJob(server.database, 'soulmates');
    await expect
      .poll(
        () =>
          server.database.queryRows(
            `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'soulmates'`,
          ),
        POLL_OPTIONS,
      )
      .toHaveLength(0);
  });
});
