import type { ParsedInput, User } from '@kikir/common';
import { isConstraintViolation } from '../../db/constraints';
import type { Database } from '../../db/database';
import { ApiError } from '../../errors';
import { getAccount } from './users';

/** Official-looking words, alone or combined, with any digits and underscores: `admin`, `kikir_team2`. */
const RESERVED_HANDLE_PATTERN =
  /^[\d_]*((kikir|admin|administrator|app|curator|destek|help|mod|moderator|official|resmi|root|staff|support|system|team|yonetici)[\d_]*)+$/;

export async function setHandle(
  database: Database,
  userId: string,
  { handle, displayName }: ParsedInput<'setHandle'>,
): Promise<User> {
  const takenError = new ApiError(
    'handle_taken',
    `handle: "${handle}" is taken`,
  );
  if (RESERVED_HANDLE_PATTERN.test(handle)) {
    throw takenError;
  }
  try {
    await database.execute(
      `WITH credits AS (UPDATE memes SET creator_name = $2 WHERE uploader_id = $1)
       UPDATE users SET handle = $2, display_name = $3 WHERE id = $1`,
      [userId, handle, displayName],
    );
  } catch (error) {
    throw isConstraintViolation(error, 'users_handle_key') ? takenError : error;
  }
  return getAccount(database, userId);
}
