import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { runReactNativeScript, type Platform } from './tools.mts';

interface CliConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

async function listNativeDependencies(): Promise<string[]> {
  const { dependencies } = JSON.parse(
    await readFile('package.json', 'utf8'),
  ) as {
    dependencies: Record<string, string>;
  };
  return Object.keys(dependencies).filter(name =>
    existsSync(`../node_modules/${name}/android/src`),
  );
}

export async function checkAutolinking(platform: Platform): Promise<string> {
  const config = JSON.parse(
    await runReactNativeScript('cli.js', ['config']),
  ) as CliConfig;
  if (!config.project[platform]) {
    throw new Error(`The React Native CLI finds no ${platform} project.`);
  }

  const nativeNames = await listNativeDependencies();
  const unlinkedNames = nativeNames.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
    );
  }
  return `${nativeNames.length} libraries autolinked`;
}
