import { startPreviewServer } from '@kikir/dev/preview/previewServer';
import { startSampleServer } from '@kikir/dev/sampleServer';
import { createSandbox } from '@kikir/dev/sandbox';
import { createDevelopmentDependencies } from '@kikir/dev/serverDependencies';

/** Starts the real server, with the sample memes and no job runner, and an optimized build of the preview. */
export async function startStack() {
  const sandbox = await createSandbox();
  const environment = { ...sandbox.environment, LOG_LEVEL: 'error' };
  const url = environment.PUBLIC_URL;
  const [server, preview] = await Promise.all([
    startSampleServer(
      createDevelopmentDependencies(environment),
      environment.SOURCES_FILE,
    ),
    startPreviewServer({
      mode: 'production',
      port: 0,
      serverUrl: url,
      mailServer: sandbox.mailServer,
    }),
  ]);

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
