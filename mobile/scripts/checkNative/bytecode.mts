import { stat } from 'node:fs/promises';
import { resolvePackageFile, runProgram } from './tools.mts';

const MAX_BYTECODE_MB = 5;
const BYTES_PER_MB = 1_000_000;

const COMPILER_PATHS: Record<string, string> = {
  'darwin-arm64': 'hermesc/osx-bin/hermesc',
  'darwin-x64': 'hermesc/osx-bin/hermesc',
  'linux-x64': 'hermesc/linux64-bin/hermesc',
  'win32-x64': 'hermesc/win64-bin/hermesc.exe',
};

export async function checkBytecode(bundleFile: string): Promise<string> {
  const host = `${process.platform}-${process.arch}`;
  const compilerPath = COMPILER_PATHS[host];
  if (!compilerPath) {
    return `bytecode NOT checked: hermes-compiler has no binary for ${host}`;
  }

  const bytecodeFile = `${bundleFile}.hbc`;
  await runProgram(resolvePackageFile('hermes-compiler', compilerPath), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodeFile}`,
    bundleFile,
  ]);

  const sizeMb = (await stat(bytecodeFile)).size / BYTES_PER_MB;
  if (sizeMb >= MAX_BYTECODE_MB) {
    throw new Error(
      `${bytecodeFile} is ${sizeMb.toFixed(2)} MB; the limit is ${MAX_BYTECODE_MB} MB.`,
    );
  }
  return `${sizeMb.toFixed(2)} MB of Hermes bytecode`;
}
