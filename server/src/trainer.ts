// The entry of the child process that runTrainingProcess starts.
import { once } from 'node:events';
import os from 'node:os';
import { runCommand } from './command';
import { createDatabase } from './db/database';
import { createLogger } from './logger';
import { trainModel } from './services/taste/training/trainModel';
import type { Settings } from './settings';

await runCommand(async () => {
  // Requests go first. A larger value is a lower priority, and raising one needs privileges.
  os.setPriority(
    Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL),
  );
  const [settings] = (await once(process, 'message')) as [Settings];
  const database = createDatabase(settings, createLogger(settings.logLevel));
  const summary = await trainModel(database);
  await database.close();
  process.send?.(summary);
});
