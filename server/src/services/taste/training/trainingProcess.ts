import { fork } from 'node:child_process';
import { once } from 'node:events';
import { TRAINER_ENTRY_FILE } from '../../../assetPaths';
import type { Settings } from '../../../settings';
import type { TrainingSummary } from './trainModel';

/** Trains in a child process, which unlike a thread has its own priority and returns all its memory. */
export async function runTrainingProcess(
  settings: Settings,
): Promise<TrainingSummary> {
  const isUnbuilt = TRAINER_ENTRY_FILE.endsWith('.ts');
  const child = fork(TRAINER_ENTRY_FILE, {
    execArgv: isUnbuilt ? ['--import', 'tsx'] : [],
  });
  const killChild = (): boolean => child.kill();
  process.once('exit', killChild);
  try {
    let summary: TrainingSummary | undefined;
    child.once('message', (message: TrainingSummary) => {
      summary = message;
    });
    child.send(settings);
    await once(child, 'close');
    if (!summary) {
      throw new Error(
        `The training process ended with ${child.signalCode ?? `exit code ${child.exitCode}`}`,
      );
    }
    return summary;
  } finally {
    process.off('exit', killChild);
  }
}
