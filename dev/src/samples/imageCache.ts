import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { CATALOG, type SampleMeme } from './catalog';
import { renderScene } from './drawing/renderScene';

const CACHE_DIRECTORY = fileURLToPath(
  new URL('../../../.cache/samples', import.meta.url),
);

const pendingWrites = new Map<string, Promise<void>>();

async function writeImage(fileName: string, path: string): Promise<void> {
  const entry = CATALOG.find(({ meme }) => meme.fileName === fileName);
  if (!entry) {
    throw new Error(`No sample meme has fileName "${fileName}".`);
  }
  const image = await renderScene(entry.scene);
  // The rename is atomic, so another process never reads a partial file.
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, image);
  await rename(temporaryPath, path);
}

/** Returns the absolute path of the image of `meme`, drawing it on first use. */
export async function getSampleImagePath(meme: SampleMeme): Promise<string> {
  const path = join(CACHE_DIRECTORY, meme.fileName);
  if (!pendingWrites.has(path) && !existsSync(path)) {
    pendingWrites.set(
      path,
      writeImage(meme.fileName, path).finally(() => pendingWrites.delete(path)),
    );
  }
  await pendingWrites.get(path);
  return path;
}
