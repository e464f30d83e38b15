import type { StandInPost } from './standInPost';

export type LemmyApiVersion = 3 | 4;

type Fields = Record<string, unknown>;

export interface LemmyPostView extends Fields {
  post: Fields & { id: number; ap_id: string };
  creator: Fields;
  community: Fields & { name: string };
}

const LANGUAGE_IDS = { en: 37, tr: 164 };
const VISIBLE = { nsfw: false, deleted: false, removed: false };

/** The host in post URIs. Unlike the stand-in's port, it is the same after a restart. */
export function getLemmyHost(apiVersion: LemmyApiVersion): string {
  return `v${apiVersion}.lemmy.example`;
}

export function buildLemmyPostView(
  source: StandInPost,
  apiVersion: LemmyApiVersion,
): LemmyPostView {
  const origin = `https://${getLemmyHost(apiVersion)}`;
  const creatorUri = `${origin}/u/${source.creatorName}`;
  const communityUri = `${origin}/c/${source.communityName}`;
  const votes = { score: source.upvoteCount, upvotes: source.upvoteCount };
  const creator = {
    name: source.creatorName,
    bot_account: false,
    deleted: false,
  };
  const community = { ...VISIBLE, name: source.communityName };
  const post = {
    ...VISIBLE,
    id: source.id,
    ap_id: `${origin}/post/${source.id}`,
    name: source.title,
    url: source.imageUrl,
    alt_text: source.altText,
    language_id: LANGUAGE_IDS[source.language],
    featured_community: false,
    featured_local: false,
  };

  if (apiVersion === 3) {
    return {
      post: { ...post, published: source.publishedAt },
      creator: { ...creator, actor_id: creatorUri, banned: false },
      community: { ...community, actor_id: communityUri },
      counts: votes,
      creator_banned_from_community: false,
    };
  }
  return {
    post: { ...post, ...votes, published_at: source.publishedAt },
    creator: { ...creator, ap_id: creatorUri },
    community: { ...community, ap_id: communityUri, local_removed: false },
    creator_banned: false,
    creator_banned_from_community: false,
  };
}
