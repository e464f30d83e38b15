import { randomUUID } from 'node:crypto';
import {
  CATEGORIES,
  type Category,
  getInitialWeight,
  getLevel,
  type Meme,
  type Swipe,
  type User,
} from '@kikir/common';

export function buildWeights(chosenCategories: Category[]) {
  return Object.fromEntries(
    CATEGORIES.map(category => [
      category,
      getInitialWeight(chosenCategories.includes(category)) / 100,
    ]),
  ) as User['weights'];
}

/** Builds a user who has finished onboarding with Science. */
export function buildUser(fields: Partial<User> = {}): User {
  const id = randomUUID();
  const { categories = ['science'], laughsCaused = 0 } = fields;
  return {
    id,
    email: `${id}@kikir.example`,
    handle: `user_${id.slice(0, 8)}`,
    displayName: 'Test user',
    language: 'en',
    isPrivate: false,
    role: 'user',
    laughsCaused,
    level: getLevel(laughsCaused),
    streakCurrent: 0,
    streakBest: 0,
    lastSwipeDate: null,
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    soulmateId: null,
    soulmate: null,
    pushToken: null,
    status: 'active',
    categories,
    weights: buildWeights(categories),
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildMeme(fields: Partial<Meme> = {}): Meme {
  const id = randomUUID();
  return {
    id,
    imageUrl: `https://kikir.example/media/${id}.webp`,
    width: 600,
    height: 600,
    caption: `Meme ${id.slice(0, 8)}`,
    altText: null,
    category: 'science',
    sourceType: 'lemmy',
    sourceUri: `https://lemmy.example/post/${id}`,
    postUrl: `https://lemmy.example/post/${id}`,
    creatorName: 'test_creator',
    communityName: 'test_memes',
    creatorKey: `https://lemmy.example/u/${id}`,
    communityKey: 'https://lemmy.example/c/test_memes',
    uploaderId: null,
    status: 'live',
    laughCount: 0,
    seenCount: 0,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildSwipe({ id: memeId }: Meme): Swipe {
  return {
    id: randomUUID(),
    memeId,
    verdict: 'laugh',
    isExploration: false,
    at: new Date().toISOString(),
  };
}
