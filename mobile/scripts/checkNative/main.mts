/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { checkAutolinking } from './autolinking.mts';
import { checkBundle } from './bundle.mts';
import { checkBytecode } from './bytecode.mts';
import { checkCodegen } from './codegen.mts';
import { PLATFORMS } from './tools.mts';

for (const platform of PLATFORMS) {
  const outputDirectory = path.resolve('../.cache/native', platform);
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  const bundleFile = path.join(outputDirectory, 'index.bundle');
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });

  console.log(`${platform}:`, await checkAutolinking(platform));
  console.log(`${platform}:`, await checkCodegen(platform, codegenDirectory));
  console.log(`${platform}:`, await checkBundle(platform, bundleFile));
  console.log(`${platform}:`, await checkBytecode(bundleFile));
}
