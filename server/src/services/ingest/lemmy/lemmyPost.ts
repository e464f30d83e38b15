import { isBlank, type Language } from '@kikir/common';
import { z } from 'zod';
import {
  postTextSchema,
  postTimeSchema,
  upvoteCountSchema,
  webUrlSchema,
} from '../postFields';
import type { ParsedPost, PostState, SkipReason } from '../source';

const LANGUAGES_BY_ID = new Map<number, Language | null>([
  [0, null],
  [37, 'en'],
  [164, 'tr'],
]);
const IMAGE_TYPE_PATTERN = /^image\/(jpeg|png|gif|webp|avif)\b/i;
const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|gif|webp|avif)$/i;
const IMAGE_PROXY_PATHS = ['/api/v3/image_proxy', '/api/v4/image/proxy'];

const flagSchema = z.boolean().default(false);
const visibilityShape = {
  nsfw: z.boolean(),
  deleted: z.boolean(),
  removed: z.boolean(),
};
const actorShape = {
  name: postTextSchema,
  actor_id: webUrlSchema.optional(), // v3
  ap_id: webUrlSchema.optional(), // v4
};

/** A PostView of API v3 or v4. */
const postViewSchema = z.object({
  post: z.object({
    ...visibilityShape,
    id: z.int(),
    ap_id: webUrlSchema,
    name: postTextSchema,
    url: webUrlSchema.optional().catch(undefined),
    url_content_type: z.string().nullish(),
    alt_text: postTextSchema,
    language_id: z.int().default(0),
    featured_community: flagSchema,
    featured_local: flagSchema,
    published: postTimeSchema.optional(), // v3
    published_at: postTimeSchema.optional(), // v4
    upvotes: upvoteCountSchema, // v4
  }),
  counts: z.object({ upvotes: upvoteCountSchema }).optional(), // v3
  community: z.object({
    ...visibilityShape,
    ...actorShape,
    local_removed: flagSchema, // v4
  }),
  creator: z
    .object({
      ...actorShape,
      bot_account: flagSchema,
      deleted: flagSchema,
      banned: flagSchema, // v3
    })
    .prefault({}),
  creator_banned: flagSchema, // v4
  creator_banned_from_community: flagSchema,
});

type PostView = z.infer<typeof postViewSchema>;

/** Returns the URL behind any number of nested Lemmy image proxies. */
export function unwrapImageUrl(url: string): string {
  const { pathname, searchParams } = new URL(url);
  const innerUrl = webUrlSchema.safeParse(searchParams.get('url')).data;
  return innerUrl && IMAGE_PROXY_PATHS.includes(pathname)
    ? unwrapImageUrl(innerUrl)
    : url;
}

function isImageLink(url: string, contentType?: string | null): boolean {
  return contentType
    ? IMAGE_TYPE_PATTERN.test(contentType)
    : IMAGE_EXTENSION_PATTERN.test(new URL(unwrapImageUrl(url)).pathname);
}

/** The reasons that also take down a post after it was ingested. */
function findRemovalReason({
  post,
  community,
  creator,
}: PostView): SkipReason | undefined {
  if (
    [post, community].some(({ deleted, removed }) => deleted || removed) ||
    community.local_removed ||
    creator.deleted
  ) {
    return 'removed';
  }
  return post.nsfw || community.nsfw ? 'adult' : undefined;
}

function findExclusionReason(view: PostView): SkipReason | undefined {
  const { post, creator } = view;
  if (post.featured_community || post.featured_local) {
    return 'pinned';
  }
  if (
    creator.banned ||
    view.creator_banned ||
    view.creator_banned_from_community
  ) {
    return 'banned creator';
  }
  return creator.bot_account ? 'bot' : undefined;
}

function toSourcePost(
  { post, counts, community, creator }: PostView,
  apiUrl: string,
): ParsedPost {
  const creatorKey = creator.ap_id ?? creator.actor_id;
  if (!creatorKey || isBlank(creator.name)) {
    return 'no creator';
  }
  if (!post.url || !isImageLink(post.url, post.url_content_type)) {
    return 'no image';
  }
  const language = LANGUAGES_BY_ID.get(post.language_id);
  if (language === undefined) {
    return 'other language';
  }
  const communityKey = community.ap_id ?? community.actor_id;
  const publishedAt = post.published_at ?? post.published;
  if (!communityKey || !publishedAt || isBlank(community.name)) {
    return 'malformed';
  }
  return {
    sourceType: 'lemmy',
    sourceUri: post.ap_id,
    postUrl: post.ap_id,
    creatorName: creator.name,
    creatorKey,
    communityName: community.name,
    communityKey,
    caption: post.name,
    altText: post.alt_text || null,
    language,
    upvoteCount: counts?.upvotes ?? post.upvotes,
    imageUrl: post.url,
    canonicalImageUrl: unwrapImageUrl(post.url),
    publishedAt,
    apiUrl,
    remoteId: String(post.id),
  };
}

export function parseLemmyPost(postView: unknown, apiUrl: string): ParsedPost {
  const view = postViewSchema.safeParse(postView).data;
  if (!view) {
    return 'malformed';
  }
  return (
    findRemovalReason(view) ??
    findExclusionReason(view) ??
    toSourcePost(view, apiUrl)
  );
}

export function getLemmyPostState(postView: unknown): PostState {
  const view = postViewSchema.safeParse(postView).data;
  if (!view) {
    return 'unknown';
  }
  return findRemovalReason(view) ? 'removed' : 'present';
}
