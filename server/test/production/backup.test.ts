import { execFile, spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createApiClient } from '@kikir/dev/apiClient';
import { createSandbox } from '@kikir/dev/sandbox';
import { createDevelopmentDependencies } from '@kikir/dev/serverDependencies';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../src/server';
import { readAccountViews } from '../support/accountViews';
import { createRouteScenario, sendRawRequest } from '../support/routeScenario';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const hasClientTools = spawnSync('pg_dump', ['--version']).status === 0;

/** Runs the first shell block under `heading` in docs/server.md. */
async function runDocumentedCommands(heading, environment) {
  const manual = await readFile(
    new URL('../../../docs/server.md', import.meta.url),
    'utf8',
  );
  const [, commands] = manual
    .split(`# ${heading}\n`)[1]
    .match(/```sh\n([^`]+)```/);
  await promisify(execFile)('sh', ['-ec', commands], {
    cwd: path.dirname(server.sandbox.environment.MEDIA_DIR),
    env: { ...process.env, ...environment },
  });
}

async function readScreens(serverUrl, token) {
  const client = createApiClient(serverUrl, token);
  const views = await readAccountViews(client);
  const { cards } = await client.call('getDeck');
  const image = await fetch(
    views.uploads.items[0].imageUrl.replace(server.url, serverUrl),
  );
  return {
    ...views,
    cardIds: cards.map(card => card.id).sort(),
    imageStatus: image.status,
    imageBytes: await image.bytes(),
  };
}

test.skipIf(!hasClientTools)(
  'every screen shows the same after the documented backup and restore',
  async () => {
    const { owner, inputs } = await createRouteScenario(server);
    await sendRawRequest(server, 'uploadMeme', inputs.uploadMeme, owner.token);
    const target = await createSandbox();
    onTestFinished(target.destroy);

    await runDocumentedCommands('Back up', server.sandbox.environment);
    await runDocumentedCommands('Restore', target.environment);
    const restoredServer = await startServer(
      createDevelopmentDependencies({
        ...target.environment,
        PUBLIC_URL: server.url,
        LOG_LEVEL: 'error',
      }),
    );
    onTestFinished(restoredServer.stop);

    expect(
      await readScreens(target.environment.PUBLIC_URL, owner.token),
    ).toEqual({
      ...(await readScreens(server.url, owner.token)),
      imageStatus: 200,
    });
  },
);
