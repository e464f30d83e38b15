import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runReactNativeScript, type Platform } from './tools.mts';

/** An allowlist, so that dev/, e2e/, bench/, tests and any new directory are refused. */
const SHIPPED_PATH_PREFIXES = [
  'common/src/',
  'common/node_modules/',
  'mobile/src/',
  'mobile/assets/',
  'mobile/index.js',
  'mobile/app.json',
  'mobile/node_modules/',
  'node_modules/',
].map(prefix => path.normalize(prefix));

/** Returns the bundled files, relative to the repository root. */
async function listSourceFiles(sourceMapFile: string): Promise<string[]> {
  const { sources } = JSON.parse(await readFile(sourceMapFile, 'utf8')) as {
    sources: string[];
  };
  return (
    sources
      // Metro's generated modules, such as __prelude__, have no path.
      .filter(source => path.isAbsolute(source))
      .map(source => path.relative('..', source))
  );
}

export async function checkBundle(
  platform: Platform,
  bundleFile: string,
): Promise<string> {
  const sourceMapFile = `${bundleFile}.map`;
  // Release builds leave minification to Hermes.
  await runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
  ]);

  const sourceFiles = await listSourceFiles(sourceMapFile);
  const forbiddenFiles = sourceFiles.filter(
    file => !SHIPPED_PATH_PREFIXES.some(prefix => file.startsWith(prefix)),
  );
  if (forbiddenFiles.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains files that must not ship: ${forbiddenFiles.join(', ')}`,
    );
  }
  return `${sourceFiles.length} modules bundled, none from development or test code`;
}
