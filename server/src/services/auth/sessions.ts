import { randomBytes } from 'node:crypto';
import type { User } from '@kikir/common';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import { hashSecret } from '../hash';

export interface Session {
  id: string;
  userId: string;
  handle: string | null;
  role: User['role'];
}

const MAX_IDLE_DAYS = 90;
const TOKEN_BYTE_COUNT = 32;

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  database: Queryable,
  userId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.execute(
    `INSERT INTO sessions (token_hash, user_id, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [hashSecret(token), userId, MAX_IDLE_DAYS],
  );
  return token;
}

/** Returns the session of an active account, and extends its expiry at most once a day. */
export async function authenticateToken(
  database: Queryable,
  token: unknown,
): Promise<Session> {
  if (typeof token !== 'string') {
    throw new ApiError('unauthenticated', 'A bearer session token is required');
  }
  const row = await database.queryRow<Session & { needsRenewal: boolean }>(
    `SELECT sessions.id, users.id AS "userId", handle, role,
            expires_at < now() + make_interval(days => $2 - 1) AS "needsRenewal"
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND expires_at > now() AND status = 'active'`,
    [hashSecret(token), MAX_IDLE_DAYS],
  );
  if (!row) {
    throw new ApiError(
      'unauthenticated',
      'The session token is unknown, expired or revoked',
    );
  }
  const { needsRenewal, ...session } = row;
  if (needsRenewal) {
    await database.execute(
      'UPDATE sessions SET expires_at = now() + make_interval(days => $2) WHERE id = $1',
      [session.id, MAX_IDLE_DAYS],
    );
  }
  return session;
}
