import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { dropDatabase, ensureDatabase } from './postgres';
import { type MailServer, startMailServer } from './standIns/mailServer';

/** A temporary database, media directory, sources file and mail server for a test or benchmark. */
export interface Sandbox {
  /** The settings of a server that uses this sandbox, as environment variables. */
  environment: Record<string, string> &
    Record<
      'DATABASE_URL' | 'PUBLIC_URL' | 'MEDIA_DIR' | 'SOURCES_FILE',
      string
    >;
  mailServer: MailServer;
  destroy(): Promise<void>;
}

export const SAMPLE_ADDRESSES = {
  MAIL_FROM: 'Kikir <hello@kikir.example>',
  CONTACT_EMAIL: 'support@kikir.example',
};

export async function createSandbox(): Promise<Sandbox> {
  const databaseName = `kikir_sandbox_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const directory = await mkdtemp(path.join(os.tmpdir(), 'kikir-'));
  const sourcesFile = path.join(directory, 'sources.json');
  await writeFile(sourcesFile, '[]');
  const mailServer = await startMailServer();
  const port = await getPort({ host: '127.0.0.1' });

  return {
    environment: {
      ...SAMPLE_ADDRESSES,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      SMTP_URL: mailServer.url,
      MEDIA_DIR: path.join(directory, 'media'),
      SOURCES_FILE: sourcesFile,
    },
    mailServer,
    async destroy() {
      await Promise.all([
        mailServer.stop(),
        dropDatabase(databaseName),
        rm(directory, { recursive: true, force: true }),
      ]);
    },
  };
}
