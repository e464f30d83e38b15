import type { StandInPost } from '@kikir/dev/standIns/standInPost';

/** For parser tests, which download nothing. */
export const EXAMPLE_POST: StandInPost = {
  id: 7,
  title: 'A title',
  altText: 'A cat',
  language: 'en',
  creatorName: 'poster',
  communityName: 'memes',
  upvoteCount: 42,
  imageUrl: 'https://images.example/cat.png',
  publishedAt: '2026-06-15T12:00:00.000Z',
};
