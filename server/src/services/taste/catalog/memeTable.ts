import { CATEGORIES } from '@kikir/common';
import type { MemeFeatures, RatedMeme } from '../model';

/** The byte offset of each field in a row. */
const OFFSET = {
  isPresent: 0,
  categoryIndex: 1,
  isUpload: 2,
  isTurkish: 3,
  communityHash: 4,
  creatorHash: 8,
  upvoteCount: 12,
  seenCount: 16,
  residualSum: 20,
} as const;
const ROW_BYTES = 28;
const ROWS_PER_PAGE = 1024;

function getPageIndex(ordinal: number): number {
  return Math.floor(ordinal / ROWS_PER_PAGE);
}

function getRowOffset(ordinal: number): number {
  return (ordinal % ROWS_PER_PAGE) * ROW_BYTES;
}

/** A map from ordinal to features, packed outside the garbage-collected heap. */
export class MemeTable {
  private readonly pages = new Map<number, DataView>();

  /** Returns a copy, whose `quality` and `style` are for the caller to set. */
  get(ordinal: number): RatedMeme | undefined {
    const page = this.pages.get(getPageIndex(ordinal));
    const row = getRowOffset(ordinal);
    if (!page?.getUint8(row + OFFSET.isPresent)) {
      return undefined;
    }
    return {
      ordinal,
      category: CATEGORIES[page.getUint8(row + OFFSET.categoryIndex)]!,
      isUpload: page.getUint8(row + OFFSET.isUpload) === 1,
      isTurkish: page.getUint8(row + OFFSET.isTurkish) === 1,
      communityHash: page.getInt32(row + OFFSET.communityHash),
      creatorHash: page.getInt32(row + OFFSET.creatorHash),
      upvoteCount: page.getInt32(row + OFFSET.upvoteCount),
      seenCount: page.getInt32(row + OFFSET.seenCount),
      residualSum: page.getFloat64(row + OFFSET.residualSum),
      style: null,
      quality: 0,
    };
  }

  set(meme: MemeFeatures): void {
    const pageIndex = getPageIndex(meme.ordinal);
    const page =
      this.pages.get(pageIndex) ??
      new DataView(new ArrayBuffer(ROWS_PER_PAGE * ROW_BYTES));
    this.pages.set(pageIndex, page);

    const row = getRowOffset(meme.ordinal);
    page.setUint8(row + OFFSET.isPresent, 1);
    page.setUint8(
      row + OFFSET.categoryIndex,
      CATEGORIES.indexOf(meme.category),
    );
    page.setUint8(row + OFFSET.isUpload, Number(meme.isUpload));
    page.setUint8(row + OFFSET.isTurkish, Number(meme.isTurkish));
    page.setInt32(row + OFFSET.communityHash, meme.communityHash);
    page.setInt32(row + OFFSET.creatorHash, meme.creatorHash);
    page.setInt32(row + OFFSET.upvoteCount, meme.upvoteCount);
    page.setInt32(row + OFFSET.seenCount, meme.seenCount);
    page.setFloat64(row + OFFSET.residualSum, meme.residualSum);
  }

  delete(ordinal: number): void {
    this.pages
      .get(getPageIndex(ordinal))
      ?.setUint8(getRowOffset(ordinal) + OFFSET.isPresent, 0);
  }
}
