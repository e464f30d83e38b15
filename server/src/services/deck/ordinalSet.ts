const BITS_PER_WORD = 32;

/** A bitmap of meme ordinals. For a long swipe history it is far cheaper to build than a Set. */
export class OrdinalSet {
  private words = new Uint32Array(0);

  addAll(ordinals: readonly number[]): this {
    for (const ordinal of ordinals) {
      const wordIndex = Math.floor(ordinal / BITS_PER_WORD);
      if (wordIndex >= this.words.length) {
        const words = new Uint32Array(2 * wordIndex + 1);
        words.set(this.words);
        this.words = words;
      }
      this.words[wordIndex]! |= 1 << (ordinal % BITS_PER_WORD);
    }
    return this;
  }

  has(ordinal: number): boolean {
    const word = this.words[Math.floor(ordinal / BITS_PER_WORD)] ?? 0;
    return (word & (1 << (ordinal % BITS_PER_WORD))) !== 0;
  }
}
