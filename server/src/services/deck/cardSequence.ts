import type { MemeFeatures } from '../taste/model';

/** One creator gets at most MAX_CARDS_PER_CREATOR of any WINDOW_LENGTH consecutive cards. */
const WINDOW_LENGTH = 10;
const MAX_CARDS_PER_CREATOR = 3;

/**
 * The cards in the order that a user sees them: the swiped ones, then the
 * pending ones, which are held or just dealt. Limits that are counted over it
 * hold however often the app refetches.
 */
export class CardSequence {
  private readonly creatorHashes: number[];
  private creatorHashesAtLimit: number[];
  private readonly pendingOrdinals = new Set<number>();
  private readonly pendingCountByCommunity = new Map<number, number>();

  constructor(
    swipedMemes: readonly MemeFeatures[],
    heldMemes: readonly MemeFeatures[],
  ) {
    this.creatorHashes = swipedMemes.map(meme => meme.creatorHash);
    this.creatorHashesAtLimit = this.findCreatorsAtLimit();
    heldMemes.forEach(meme => this.appendMeme(meme));
  }

  appendMeme({ ordinal, communityHash, creatorHash }: MemeFeatures): void {
    this.pendingOrdinals.add(ordinal);
    this.pendingCountByCommunity.set(
      communityHash,
      this.countPending(communityHash) + 1,
    );
    this.creatorHashes.push(creatorHash);
    this.creatorHashesAtLimit = this.findCreatorsAtLimit();
  }

  canAppend(meme: MemeFeatures): boolean {
    return (
      !this.isPending(meme) &&
      !this.creatorHashesAtLimit.includes(meme.creatorHash)
    );
  }

  isPending({ ordinal }: MemeFeatures): boolean {
    return this.pendingOrdinals.has(ordinal);
  }

  countPending(communityHash: number): number {
    return this.pendingCountByCommunity.get(communityHash) ?? 0;
  }

  private findCreatorsAtLimit(): number[] {
    const window = this.creatorHashes.slice(1 - WINDOW_LENGTH);
    return window.filter(
      hash =>
        window.filter(other => other === hash).length >= MAX_CARDS_PER_CREATOR,
    );
  }
}
