import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError, ConfigurationError, getErrorMessage } from '../../errors';
import type { MemeRow } from '../memes/memeRow';

/** The columns of a meme that name its image file. */
export type ImageFile = Pick<MemeRow, 'id' | 'image_format'>;

function createStorageError(cause: unknown): ApiError {
  return new ApiError('storage_unavailable', 'Image storage is unavailable', {
    cause,
  });
}

export function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

/** Files are spread over 256 subdirectories, by the first two digits of the id. */
export function getImagePath(
  mediaDirectory: string,
  { id, image_format }: ImageFile,
): string {
  return path.join(mediaDirectory, id.slice(0, 2), `${id}.${image_format}`);
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

async function writeFileDurably(filePath: string, data: Buffer): Promise<void> {
  const directory = path.dirname(filePath);
  const createdDirectory = await mkdir(directory, { recursive: true });
  const temporaryPath = `${filePath}.tmp`;
  try {
    await writeFile(temporaryPath, data, { flush: true });
    await rename(temporaryPath, filePath);
    // Windows cannot sync a directory.
    if (process.platform !== 'win32') {
      await syncDirectory(directory);
      if (createdDirectory) {
        await syncDirectory(path.dirname(createdDirectory));
      }
    }
  } catch (error) {
    await Promise.allSettled([rm(temporaryPath), rm(filePath)]);
    throw error;
  }
}

/** Resolves once the complete file would survive a power failure. A failed write leaves no file. */
export async function writeImageFile(
  mediaDirectory: string,
  file: ImageFile,
  data: Buffer,
): Promise<void> {
  try {
    await writeFileDurably(getImagePath(mediaDirectory, file), data);
  } catch (error) {
    throw createStorageError(error);
  }
}

/** Returns undefined if the file does not exist. */
export async function readImageFile(
  mediaDirectory: string,
  file: ImageFile,
): Promise<Buffer | undefined> {
  try {
    return await readFile(getImagePath(mediaDirectory, file));
  } catch (error) {
    if (isMissingFileError(error)) {
      return undefined;
    }
    throw createStorageError(error);
  }
}

/** Does nothing if the file does not exist. */
export async function deleteImageFile(
  mediaDirectory: string,
  file: ImageFile,
): Promise<void> {
  try {
    await rm(getImagePath(mediaDirectory, file), { force: true });
  } catch (error) {
    throw createStorageError(error);
  }
}

/** Creates `mediaDirectory` if needed, and throws a ConfigurationError unless it is writable. */
export async function prepareMediaDirectory(
  mediaDirectory: string,
): Promise<void> {
  const probePath = path.join(mediaDirectory, `${randomUUID()}.probe`);
  try {
    await writeFileDurably(probePath, Buffer.alloc(0));
    await rm(probePath);
  } catch (error) {
    throw new ConfigurationError(
      `MEDIA_DIR ${mediaDirectory} is not a writable directory: ${getErrorMessage(error)}`,
    );
  }
}
