import type { StandInPost } from './standInPost';

type Fields = Record<string, unknown>;

export interface BlueskyFeedItem {
  post: Fields & {
    uri: string;
    author: Fields & { did: string; handle: string };
    record: Fields;
  };
  reason?: Fields;
}

export function buildBlueskyFeedItem(source: StandInPost): BlueskyFeedItem {
  const handle = `${source.creatorName.replaceAll('_', '-')}.example`;
  const did = `did:web:${handle}`;
  return {
    post: {
      uri: `at://${did}/app.bsky.feed.post/${source.id}`,
      author: { did, handle, labels: [] },
      record: {
        $type: 'app.bsky.feed.post',
        text: source.title,
        langs: [source.language],
        createdAt: source.publishedAt,
      },
      embed: {
        $type: 'app.bsky.embed.images#view',
        images: [
          {
            fullsize: source.imageUrl,
            thumb: source.imageUrl,
            alt: source.altText,
          },
        ],
      },
      labels: [],
      likeCount: source.upvoteCount,
      indexedAt: source.publishedAt,
    },
  };
}
