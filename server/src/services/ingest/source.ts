import type { Category } from '@kikir/common';
import type { Credit } from '../memes/storeMeme';

/** A single-image post that may be shown. */
export interface SourcePost extends Credit {
  imageUrl: string;
  /** `imageUrl` without any proxy, which cross-posts have in common. */
  canonicalImageUrl: string;
  publishedAt: string;
  /** The server that listed the post, and the post's id there. */
  apiUrl: string;
  remoteId: string;
}

/** Why a listed post is not downloaded. */
export type SkipReason =
  | 'removed'
  | 'adult'
  | 'opted out'
  | 'pinned'
  | 'bot'
  | 'reply'
  | 'banned creator'
  | 'no creator'
  | 'no image'
  | 'several images'
  | 'other language'
  | 'author lookup failed'
  | 'malformed';

export type ParsedPost = SourcePost | SkipReason;

export interface SourcePage {
  posts: ParsedPost[];
  nextCursor?: string;
}

/** A community or feed. */
export interface Source {
  name: string;
  category: Category;
  fetchPage(cursor?: string): Promise<SourcePage>;
}

/** `removed` needs a definite response from the source; anything doubtful is `unknown`. */
export type PostState = 'present' | 'removed' | 'unknown';

/** Looks up ingested posts on the server that listed them. */
export interface PostChecker {
  batchSize: number;
  /** Returns one state for each id, in order. Rejects if the server is unavailable. */
  checkPosts(remoteIds: string[]): Promise<PostState[]>;
}
