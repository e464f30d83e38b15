import type { Category, Meme } from '@kikir/common';

export interface MemeRow {
  id: string;
  image_format: 'webp' | 'gif';
  image_key: string;
  width: number;
  height: number;
  caption: string;
  alt_text: string | null;
  category: Category;
  source_type: Meme['sourceType'];
  source_uri: string;
  post_url: string | null;
  creator_name: string;
  creator_key: string;
  community_name: string;
  community_key: string;
  uploader_id: string | null;
  status: Meme['status'];
  laugh_count: number;
  seen_count: number;
  created_at: string;
}

/** The select list of a MemeRow. */
export const MEME_COLUMNS = `
  memes.id, memes.image_format, memes.image_key, memes.width, memes.height,
  memes.caption, memes.alt_text, memes.category, memes.source_type, memes.source_uri,
  memes.post_url, memes.creator_name, memes.creator_key, memes.community_name,
  memes.community_key, memes.uploader_id, memes.status, memes.laugh_count,
  memes.seen_count, memes.created_at`;

/** The URL of a meme that is not live contains its access key: give it to the uploader and staff only. */
export function buildImageUrl(
  row: Pick<MemeRow, 'id' | 'image_format' | 'image_key' | 'status'>,
  publicUrl: string,
): string {
  const url = `${publicUrl}/media/${row.id}.${row.image_format}`;
  return row.status === 'live' ? url : `${url}?key=${row.image_key}`;
}

export function toMeme(row: MemeRow, publicUrl: string): Meme {
  return {
    id: row.id,
    imageUrl: buildImageUrl(row, publicUrl),
    width: row.width,
    height: row.height,
    caption: row.caption,
    altText: row.alt_text,
    category: row.category,
    sourceType: row.source_type,
    sourceUri: row.source_uri,
    postUrl: row.post_url,
    creatorName: row.creator_name,
    creatorKey: row.creator_key,
    communityName: row.community_name,
    communityKey: row.community_key,
    uploaderId: row.uploader_id,
    status: row.status,
    laughCount: row.laugh_count,
    seenCount: row.seen_count,
    createdAt: row.created_at,
  };
}
