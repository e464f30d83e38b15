import { randomUUID } from 'node:crypto';
import type { Swipe, Verdict } from '@kikir/common';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

interface SwipeTarget {
  id: string;
  isExploration?: boolean;
}

export function buildSwipe(
  meme: SwipeTarget,
  verdict: Verdict = 'laugh',
  fields: Partial<Swipe> = {},
): Swipe {
  return {
    id: randomUUID(),
    memeId: meme.id,
    verdict,
    isExploration: meme.isExploration ?? false,
    at: new Date().toISOString(),
    ...fields,
  };
}

/** Sends one batch and returns the status of each swipe. */
export async function sendSwipes(user: TestUser, swipes: Swipe[]) {
  const { results } = await user.call('recordSwipes', { swipes });
  return results.map(result => result.status);
}

/** Swipes `memes` in one batch and returns the swipes. */
export async function swipeMemes(
  user: TestUser,
  memes: SwipeTarget[],
  verdict: Verdict = 'laugh',
) {
  const swipes = memes.map(meme => buildSwipe(meme, verdict));
  await sendSwipes(user, swipes);
  return swipes;
}

export function getMemeCounters({ database }: TestServer, meme: SwipeTarget) {
  return database.queryRequiredRow<{
    seenCount: number;
    laughCount: number;
    residualSum: number;
  }>(
    `SELECT seen_count AS "seenCount", laugh_count AS "laughCount", residual_sum::float8 AS "residualSum"
     FROM memes WHERE id = $1`,
    [meme.id],
  );
}
