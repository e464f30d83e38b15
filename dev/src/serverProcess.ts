import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import type { Environment } from '@kikir/server/settings';
import { REPOSITORY_ROOT } from './paths';

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends `signal` and resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');

const HEALTH_POLL_INTERVAL_MS = 50;

/** Runs `npm run build`. Vitest's global setup and `npm run bench` each call it once. */
export async function buildServer(): Promise<void> {
  await promisify(execFile)(process.execPath, ['build.js'], {
    cwd: SERVER_DIRECTORY,
  });
}

async function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Runs Node with `nodeArguments`, and waits until it serves /health on `environment.PORT`. */
export async function startHttpProcess(
  nodeArguments: string[],
  environment: Environment,
  workingDirectory: string,
): Promise<ServerProcess> {
  const url = `http://127.0.0.1:${environment.PORT}`;
  const child = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    env: { ...process.env, NODE_ENV: 'production', ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');

  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`node ${nodeArguments.join(' ')} exited during startup`);
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return {
    url,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

/** Starts the built production server, with its job runner, as a child process. */
export function startServerProcess(
  environment: Environment,
  nodeOptions: string[] = [],
): Promise<ServerProcess> {
  // Outside the repository, the developer's own .env is not read.
  return startHttpProcess(
    [...nodeOptions, path.join(SERVER_DIRECTORY, 'dist/main.js')],
    environment,
    os.tmpdir(),
  );
}
