import { execFile } from 'node:child_process';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from '@kikir/dev/serverProcess';
import type { TestServer } from './testServer';

/** Runs a file of server/dist with the settings of `server`. `environment` overrides them. */
export function runBuiltCommand(
  { sandbox }: TestServer,
  [fileName, ...commandArguments]: string[],
  environment = {},
) {
  return promisify(execFile)(
    process.execPath,
    [path.join(SERVER_DIRECTORY, 'dist', fileName), ...commandArguments],
    {
      cwd: os.tmpdir(),
      env: { ...process.env, ...sandbox.environment, ...environment },
    },
  );
}
