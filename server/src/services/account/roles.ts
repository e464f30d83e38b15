import type { Queryable } from '../../db/database';

/** Returns false when no active account has this address. */
export async function promoteToStaff(
  database: Queryable,
  email: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    `UPDATE users SET role = 'staff' WHERE email = $1 AND status = 'active'`,
    [email],
  );
  return rowCount > 0;
}
