import type { Language } from '@kikir/common';

/** An image post, which each stand-in renders in its network's format. */
export interface StandInPost {
  id: number;
  title: string;
  altText: string;
  language: Language;
  creatorName: string;
  communityName: string;
  upvoteCount: number;
  imageUrl: string;
  publishedAt: string;
}

/** Returns one page of `items`. A stand-in's cursor is an offset. */
export function slicePage<Item>(
  items: Item[],
  cursor: unknown,
  limit: number,
): { page: Item[]; endCursor: string; hasMore: boolean } {
  const start = Number(cursor ?? 0);
  const end = start + limit;
  return {
    page: items.slice(start, end),
    endCursor: String(end),
    hasMore: end < items.length,
  };
}
