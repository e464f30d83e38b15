import type { Queryable } from '../../db/database';
import { MIN_UUID } from '../../db/pagination';

interface Friendship {
  user_id: string;
  friend_id: string;
}

interface Candidate extends Friendship {
  /** Agreeing verdicts ÷ common memes. */
  score: number;
  common_count: number;
}

const MIN_COMMON_MEME_COUNT = 10;
const USER_BATCH_SIZE = 200;
/** Comparing a pair reads both users' swipes, so this bounds a statement however many friends one user has. */
const FRIENDSHIP_BATCH_SIZE = 25;

/** Returns the next batch of users who have friends, in id order. */
async function listUserIdsAfter(
  database: Queryable,
  previousId: string = MIN_UUID,
): Promise<string[]> {
  const rows = await database.queryRows<{ user_id: string }>(
    `SELECT DISTINCT user_id FROM friendships WHERE user_id > $1
     ORDER BY user_id LIMIT ${USER_BATCH_SIZE}`,
    [previousId],
  );
  return rows.map(row => row.user_id);
}

/** Scores each friendship of two active users who have enough memes in common. */
function scoreFriendships(
  database: Queryable,
  friendships: Friendship[],
): Promise<Candidate[]> {
  return database.queryRows<Candidate>(
    `SELECT pair.*, agreement.*
     FROM json_to_recordset($1) pair (user_id uuid, friend_id uuid)
     CROSS JOIN LATERAL (
       SELECT avg((own.verdict = other.verdict)::int::float8) AS score, count(*) AS common_count
       FROM swipes own JOIN swipes other USING (meme_id)
       WHERE own.user_id = pair.user_id AND other.user_id = pair.friend_id
     ) agreement
     WHERE common_count >= $2
       AND (SELECT bool_and(status = 'active') FROM users WHERE id IN (user_id, friend_id))`,
    [JSON.stringify(friendships), MIN_COMMON_MEME_COUNT],
  );
}

async function findCandidates(
  database: Queryable,
  userIds: string[],
): Promise<Candidate[]> {
  const friendships = await database.queryRows<Friendship>(
    'SELECT user_id, friend_id FROM friendships WHERE user_id = ANY($1)',
    [userIds],
  );
  const candidates: Candidate[] = [];
  while (friendships.length > 0) {
    const batch = friendships.splice(-FRIENDSHIP_BATCH_SIZE);
    candidates.push(...(await scoreFriendships(database, batch)));
  }
  return candidates;
}

/** Stores each user's best candidate, and returns the number of users. */
function saveSoulmates(
  database: Queryable,
  candidates: Candidate[],
): Promise<number> {
  return database.execute(
    `INSERT INTO soulmates (user_id, soulmate_id, score)
     SELECT DISTINCT ON (user_id) user_id, friend_id, score
     FROM json_to_recordset($1) scored (user_id uuid, friend_id uuid, score float8, common_count int)
     CROSS JOIN LATERAL (
       -- Leaves out a friendship that has ended, or is ending, since it was scored.
       SELECT FROM friendships WHERE (user_id, friend_id) = (scored.user_id, scored.friend_id)
       FOR KEY SHARE SKIP LOCKED
     ) friendship
     ORDER BY user_id, score DESC, common_count DESC, friend_id
     ON CONFLICT (user_id) DO UPDATE
     SET soulmate_id = excluded.soulmate_id, score = excluded.score, computed_at = now()`,
    [JSON.stringify(candidates)],
  );
}

/** Recomputes every user's soulmate, and returns the number of users who have one. */
export async function updateSoulmates(database: Queryable): Promise<number> {
  const { startedAt } = await database.queryRequiredRow<{ startedAt: string }>(
    'SELECT now() AS "startedAt"',
  );
  let soulmateCount = 0;
  let userIds = await listUserIdsAfter(database);
  while (userIds.length > 0) {
    const candidates = await findCandidates(database, userIds);
    soulmateCount += await saveSoulmates(database, candidates);
    userIds = await listUserIdsAfter(database, userIds.at(-1));
  }
  await database.execute('DELETE FROM soulmates WHERE computed_at < $1', [
    startedAt,
  ]);
  return soulmateCount;
}
