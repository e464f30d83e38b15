import { vi } from 'vitest';
import { POLL_OPTIONS } from './sockets';
import type { TestServer } from './testServer';

/** Resolves with the process id of a backend of this database, once one waits for a lock. */
export async function waitForBlockedBackend({ database }: TestServer) {
  const { pid } = await vi.waitUntil(
    () =>
      database.queryRow(
        `SELECT pid FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      ),
    POLL_OPTIONS,
  );
  return pid;
}
