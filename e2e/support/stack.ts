import { startPreviewServer } from '@kikir/dev/preview/previewServer';
import { startSampleServer } from '@kikir/dev/sampleServer';
import { createSandbox } from '@kikir/dev/sandbox';
import { createDevelopmentDependencies } from '@kikir/dev/serverDependencies';

/** Starts the real server, with the sample memes and no job runner, and an optimized build of the preview. */
export async function startStack() {
  const sandbox = await createSandbox();
  const environment = { ...sandbox.environment, LOG_LEVEL: 'error' };
  const url = environment.PUBLIC_URL;
  // In turn, because the build blocks the event loop for longer than a database timeout.
  const preview = await startPreviewServer({
    mode: 'production',
    port: 0,
    serverUrl: url,
    mailServer: sandbox.mailServer,
  });
  const server = await startSampleServer(
    createDevelopmentDependencies(environment),
    environment.SOURCES_FILE,
  );

  return {
    url,
    environment,
    previewUrl: preview.url,
    database: server.context.database,
    async stop() {
      await Promise.all([preview.stop(), server.stop()]);
      await sandbox.destroy();
    },
  };
}
