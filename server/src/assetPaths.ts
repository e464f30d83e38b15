import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** `relativePath` must be valid from both src/ and the bundled dist/. */
function resolveAsset(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export const MIGRATIONS_DIRECTORY = resolveAsset('./db/migrations');
export const TRAINER_ENTRY_FILE = resolveAsset(
  `./trainer${path.extname(import.meta.url)}`,
);
export const DEFAULT_SOURCES_FILE = resolveAsset('../sources.json');
