import type { Queryable } from '../../db/database';

export async function deleteExpiredCredentials(
  database: Queryable,
): Promise<void> {
  await database.execute('DELETE FROM sessions WHERE expires_at <= now()');
  await database.execute('DELETE FROM sign_in_codes WHERE expires_at <= now()');
}
