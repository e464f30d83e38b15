import { runCommand, waitForShutdownSignal } from './command';
import { createProductionDependencies } from './dependencies';
import { startJobRunner } from './jobs/runner';
import { startServer } from './server';

await runCommand(async () => {
  const dependencies = createProductionDependencies();
  const { settings, logger } = dependencies;

  const server = await startServer(dependencies);
  const jobRunner = startJobRunner(server.context);
  logger.info({ host: settings.host, port: settings.port }, 'listening');

  const signal = await waitForShutdownSignal();
  logger.info({ signal }, 'draining');
  await jobRunner.stop();
  await server.stop();
  // A job that outlived the drain is safe to repeat, so it must not keep the process alive.
  process.exit(0);
});
