import type { Language } from '@kikir/common';
import type { Queryable } from '../../db/database';
import type { CategoryWeight } from './slots';

/** The state of the user to whom cards are dealt, apart from their swipe history. */
export interface Viewer {
  language: Language;
  weights: CategoryWeight[];
  swipeCount: number;
  /** The cards that the app holds and whose swipes are not stored yet. */
  heldOrdinals: number[];
  excludedOrdinals: number[];
  excludedCreatorHashes: number[];
  excludedCommunityHashes: number[];
  /** Memes that the user's friends swiped lately. */
  friendOrdinals: number[];
}

const MAX_FRIEND_COUNT = 3;
const SWIPES_PER_FRIEND = 20;

/** Selects the user $1 and everyone with a block to or from them. */
export const EXCLUDED_UPLOADER_IDS = `
  SELECT $1::uuid AS id
  UNION ALL SELECT blocked_id FROM blocks WHERE blocker_id = $1
  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = $1`;

export function loadViewer(
  database: Queryable,
  userId: string,
  heldMemeIds: readonly string[],
): Promise<Viewer> {
  return database.queryRequiredRow<Viewer>(
    `SELECT language, weights, "swipeCount",
       ARRAY(
         SELECT ordinal
         FROM unnest($2::uuid[]) WITH ORDINALITY held (id, index) JOIN memes USING (id)
         WHERE (SELECT meme_id FROM swipes WHERE user_id = $1 AND meme_id = held.id) IS NULL
         ORDER BY index
       ) AS "heldOrdinals",
       ARRAY(
         SELECT ordinal FROM reports JOIN memes ON memes.id = target_id
         WHERE reporter_id = $1 AND target_type = 'meme'
       ) AS "excludedOrdinals",
       ARRAY(
         SELECT hashtext(key) FROM mutes WHERE user_id = $1 AND kind = 'creator'
         UNION ALL
         SELECT hashtext(creator_key)
         FROM (${EXCLUDED_UPLOADER_IDS}) uploader, LATERAL (
           SELECT creator_key FROM memes WHERE uploader_id = uploader.id LIMIT 1
         ) upload
       ) AS "excludedCreatorHashes",
       ARRAY(
         SELECT hashtext(key) FROM mutes WHERE user_id = $1 AND kind = 'community'
       ) AS "excludedCommunityHashes",
       ARRAY(
         SELECT (SELECT ordinal FROM memes WHERE id = meme_id)
         FROM (
           SELECT friend_id FROM friendships WHERE user_id = $1
           ORDER BY sequence DESC LIMIT ${MAX_FRIEND_COUNT}
         ) friends, LATERAL (
           SELECT meme_id FROM swipes WHERE user_id = friend_id
           ORDER BY sequence DESC LIMIT ${SWIPES_PER_FRIEND}
         ) friend_swipes
       ) AS "friendOrdinals"
     FROM users, (
       SELECT sum(swipe_count) AS "swipeCount",
              json_agg(json_build_object(
                'category', category, 'weightHundredths', weight_hundredths, 'isChosen', is_chosen
              )) AS weights
       FROM category_weights WHERE user_id = $1
     ) categories
     WHERE id = $1`,
    [userId, heldMemeIds],
  );
}
