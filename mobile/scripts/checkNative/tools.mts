import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const require = createRequire(import.meta.url);

export const runProgram = promisify(execFile);

export function resolvePackageFile(
  packageName: string,
  relativePath: string,
): string {
  const manifestFile = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestFile), relativePath);
}

/** Runs a script of the react-native package and returns its standard output. */
export async function runReactNativeScript(
  script: string,
  args: string[],
): Promise<string> {
  const scriptFile = resolvePackageFile('react-native', script);
  const { stdout } = await runProgram(process.execPath, [scriptFile, ...args]);
  return stdout;
}
