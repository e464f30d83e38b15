import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * Returns the name of the database that belongs to `dataDirectory`. Rows refer to
 * the image files there, so another checkout or a new directory gets its own database.
 */
export async function getDatabaseName(dataDirectory: string): Promise<string> {
  const nameFile = path.join(dataDirectory, 'database-name');
  if (!existsSync(nameFile)) {
    await writeFile(nameFile, `kikir_dev_${randomBytes(4).toString('hex')}`);
  }
  return readFile(nameFile, 'utf8');
}
