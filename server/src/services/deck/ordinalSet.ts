function getByteIndex(ordinal: number): number {
  return ordinal >> 3;
}

function getBitMask(ordinal: number): number {
  return 1 << (ordinal & 0b111);
}

/** A bitmap of meme ordinals. For a long swipe history it is far cheaper to build than a Set. */
export class OrdinalSet {
  private readonly bytes: Uint8Array;

  /** Ordinals above `maxOrdinal` are ignored. */
  constructor(maxOrdinal: number) {
    this.bytes = new Uint8Array(getByteIndex(maxOrdinal) + 1);
  }

  addAll(ordinals: readonly number[]): this {
    for (const ordinal of ordinals) {
      this.bytes[getByteIndex(ordinal)]! |= getBitMask(ordinal);
    }
    return this;
  }

  /** Returns the first index from `startIndex` whose ordinal is not in the set, or else `ordinals.length`. */
  findAbsentIndex(ordinals: readonly number[], startIndex: number): number {
    let index = startIndex;
    while (index < ordinals.length && this.has(ordinals[index]!)) {
      index++;
    }
    return index;
  }

  private has(ordinal: number): boolean {
    return (this.bytes[getByteIndex(ordinal)]! & getBitMask(ordinal)) !== 0;
  }
}
