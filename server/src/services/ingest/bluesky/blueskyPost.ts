import { isBlank, type Language, LANGUAGES } from '@kikir/common';
import { z } from 'zod';
import {
  postTextSchema,
  postTimeSchema,
  upvoteCountSchema,
} from '../postFields';
import type { ParsedPost, SkipReason, SourcePost } from '../source';
import { embeddedImagesSchema } from './embeds';
import { findRemovalReason, getActiveLabels, labelsSchema } from './labels';

/** Bluesky has no communities, so the feed that lists a post serves as one. */
type FeedFields = Pick<SourcePost, 'communityName' | 'communityKey' | 'apiUrl'>;

const DID_PATTERN = /^did:[\w.:%-]{1,500}$/;
const POST_URI_PATTERN =
  /^at:\/\/did:[\w.:%-]{1,500}\/app\.bsky\.feed\.post\/[\w.:~-]{1,512}$/;
const PIN_REASON = 'app.bsky.feed.defs#reasonPin';

export const postViewSchema = z.object({
  uri: z.string().regex(POST_URI_PATTERN),
  author: z.object({
    did: z.string().regex(DID_PATTERN),
    handle: postTextSchema,
    labels: labelsSchema,
  }),
  record: z.object({
    text: postTextSchema,
    langs: z.array(z.string()).default([]),
    reply: z.object({}).optional(),
    labels: z.object({ values: labelsSchema }).prefault({}),
  }),
  embed: embeddedImagesSchema,
  labels: labelsSchema,
  likeCount: upvoteCountSchema,
  indexedAt: postTimeSchema,
});

const feedItemSchema = z.object({
  post: postViewSchema,
  reason: z.object({ $type: z.string() }).optional(),
});

type PostView = z.infer<typeof postViewSchema>;
type FeedItem = z.infer<typeof feedItemSchema>;

export function getPostLabels({ labels, author, record }: PostView): string[] {
  return [labels, author.labels, record.labels.values].flatMap(getActiveLabels);
}

/** Returns null if no language is stated, and undefined if only unsupported ones are. */
function findLanguage(tags: string[]): Language | null | undefined {
  const codes = tags.map(tag => tag.toLowerCase().split('-')[0]);
  return tags.length === 0
    ? null
    : LANGUAGES.find(code => codes.includes(code));
}

function findExclusionReason({
  post,
  reason,
}: FeedItem): SkipReason | undefined {
  if (reason?.$type === PIN_REASON) {
    return 'pinned';
  }
  if (post.record.reply) {
    return 'reply';
  }
  return getPostLabels(post).includes('bot') ? 'bot' : undefined;
}

function toSourcePost(post: PostView, feedFields: FeedFields): ParsedPost {
  const { uri, author, record, embed: images } = post;
  if (author.handle === 'handle.invalid' || isBlank(author.handle)) {
    return 'no creator';
  }
  const [image] = images;
  if (!image) {
    return 'no image';
  }
  if (images.length > 1) {
    return 'several images';
  }
  const language = findLanguage(record.langs);
  if (language === undefined) {
    return 'other language';
  }
  return {
    ...feedFields,
    sourceType: 'bluesky',
    sourceUri: uri,
    postUrl: `https://bsky.app/profile/${author.did}/post/${uri.split('/').at(-1)}`,
    creatorName: author.handle,
    creatorKey: author.did,
    caption: record.text,
    altText: image.alt || null,
    language,
    upvoteCount: post.likeCount,
    imageUrl: image.fullsize,
    canonicalImageUrl: image.fullsize,
    // The author chooses record.createdAt, and could backdate it to claim credit.
    publishedAt: post.indexedAt,
    remoteId: uri,
  };
}

export function parseBlueskyPost(
  feedItem: unknown,
  feedFields: FeedFields,
): ParsedPost {
  const item = feedItemSchema.safeParse(feedItem).data;
  if (!item) {
    return 'malformed';
  }
  return (
    findRemovalReason(getPostLabels(item.post)) ??
    findExclusionReason(item) ??
    toSourcePost(item.post, feedFields)
  );
}
