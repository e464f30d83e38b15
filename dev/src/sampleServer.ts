import { writeFile } from 'node:fs/promises';
import { ingestJob } from '@kikir/server/jobs/ingest';
import { runJob } from '@kikir/server/jobs/job';
import { type RunningServer, startServer } from '@kikir/server/server';
import type { ServerDependencies } from '@kikir/server/dependencies';
import { startSourceStandIns } from './standIns/sources';

/** Starts the real server on the Lemmy and Bluesky stand-ins, listed in `sourcesFile`, and ingests their sample memes. */
export async function startSampleServer(
  dependencies: ServerDependencies,
  sourcesFile: string,
): Promise<RunningServer> {
  const standIns = await startSourceStandIns();
  await writeFile(sourcesFile, JSON.stringify(standIns.entries));
  const server = await startServer({
    ...dependencies,
    settings: { ...dependencies.settings, sourcesFile },
    blueskyUrl: standIns.blueskyUrl,
  });
  await runJob(server.context, ingestJob, message =>
    dependencies.logger.debug(message),
  );

  return {
    context: server.context,
    async stop() {
      await server.stop();
      await standIns.stop();
    },
  };
}
