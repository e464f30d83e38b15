// The entry of the child process that runTrainingProcess starts.
import { once } from 'node:events';
import os from 'node:os';
import { runCommand } from './command';
import { createDatabase } from './db/database';
import { createLogger } from './logger';
import { trainModel } from './services/taste/training/trainModel';
import type { Settings } from './settings';

await runCommand(async () => {
  os.setPriority(os.constants.priority.PRIORITY_LOW);
  const [settings] = (await once(process, 'message')) as [Settings];
  const database = createDatabase(settings, createLogger(settings.logLevel));
  const summary = await trainModel(database);
  await database.close();
  process.send?.(summary);
});
