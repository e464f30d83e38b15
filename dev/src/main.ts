import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand, waitForShutdownSignal } from '@kikir/server/command';
import { createPublicSourceAccess } from '@kikir/server/dependencies';
import { startJobRunner } from '@kikir/server/jobs/runner';
import { startServer } from '@kikir/server/server';
import { loadEnvironment } from '@kikir/server/settings';
import { getDatabaseName } from './databaseName';
import { getLanAddress, requireFreePort } from './network';
import { CACHE_DIRECTORY } from './paths';
import { ensureDatabase } from './postgres';
import { startPreviewServer } from './preview/previewServer';
import { seedSampleAccounts } from './sampleAccounts/seed';
import { startSampleServer } from './sampleServer';
import { SAMPLE_ADDRESSES } from './sandbox';
import { createDevelopmentDependencies } from './serverDependencies';
import { startMailServer } from './standIns/mailServer';

await runCommand(async () => {
  const { values: flags } = parseArgs({
    options: { live: { type: 'boolean' }, lan: { type: 'boolean' } },
  });
  const environment = loadEnvironment();
  const apiPort = await requireFreePort(environment, 'PORT', 3000);
  const previewPort = await requireFreePort(environment, 'PREVIEW_PORT', 5173);

  // Real memes and sample memes are stored apart.
  const dataDirectory = path.join(CACHE_DIRECTORY, flags.live ? 'live' : 'dev');
  await mkdir(dataDirectory, { recursive: true });
  const databaseUrl = await ensureDatabase(
    await getDatabaseName(dataDirectory),
  );

  console.log('Starting Kikir…');
  const mailServer = await startMailServer();
  const dependencies = createDevelopmentDependencies({
    ...SAMPLE_ADDRESSES,
    DATABASE_URL: databaseUrl,
    PORT: String(apiPort),
    SMTP_URL: mailServer.url,
    MEDIA_DIR: path.join(dataDirectory, 'media'),
    LOG_LEVEL: 'warn',
  });
  const { settings } = dependencies;
  const serverUrl = settings.publicUrl;
  if (flags.lan) {
    settings.host = '0.0.0.0';
    settings.publicUrl = `http://${getLanAddress()}:${apiPort}`;
    console.log(
      `Phones on this network reach the API at ${settings.publicUrl}`,
    );
  }

  const [server, preview] = await Promise.all([
    flags.live
      ? startServer({ ...dependencies, ...createPublicSourceAccess(settings) })
      : startSampleServer(
          dependencies,
          path.join(dataDirectory, 'sources.json'),
        ),
    startPreviewServer({
      mode: 'development',
      port: previewPort,
      serverUrl,
      mailServer,
    }),
  ]);
  await seedSampleAccounts(serverUrl, mailServer, server.context.database);
  const jobRunner = startJobRunner(server.context);
  console.log(`Kikir is running. Open ${preview.url}`);

  await waitForShutdownSignal();
  await Promise.all([preview.stop(), jobRunner.stop()]);
  await Promise.all([server.stop(), mailServer.stop()]);
  process.exit(0);
});
