import pLimit from 'p-limit';
import type { Queryable } from '../../../db/database';
import type { Fingerprint } from './fingerprint';

/** All perceptual hashes, in memory: PostgreSQL has no index for Hamming distance. */
export interface HashIndex {
  /** Returns the `fingerprints.sequence` of each hash within MAX_HASH_DISTANCE bits of `hash`. */
  findNeighbours(hash: Buffer): Promise<number[]>;
}

interface HashRow {
  sequence: number;
  perceptual_hash: Buffer;
}

const MAX_HASH_DISTANCE = 12;
const LOAD_BATCH_SIZE = 10_000;

/** Counts the set bits of a 32-bit word: in pairs, then nibbles, then bytes. */
function countBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  const bytes = (nibbles + (nibbles >>> 4)) & 0x0f0f0f0f;
  return Math.imul(bytes, 0x01010101) >>> 24;
}

/** Holds a lock until `transaction` commits, so that no index skips a sequence. */
export async function insertFingerprint(
  transaction: Queryable,
  memeId: string,
  { perceptualHash, thumbnail }: Fingerprint,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO fingerprints (meme_id, perceptual_hash, thumbnail)
     SELECT $1, $2, $3 FROM pg_advisory_xact_lock(hashtextextended('fingerprints', 0))`,
    [memeId, perceptualHash, thumbnail],
  );
}

export function createHashIndex(database: Queryable): HashIndex {
  const sequences: number[] = [];
  const highWords: number[] = [];
  const lowWords: number[] = [];
  const runSerially = pLimit(1);

  async function loadNewHashes(): Promise<void> {
    let rows: HashRow[];
    do {
      rows = await database.queryRows<HashRow>(
        `SELECT sequence, perceptual_hash FROM fingerprints
         WHERE sequence > $1 ORDER BY sequence LIMIT $2`,
        [sequences.at(-1) ?? 0, LOAD_BATCH_SIZE],
      );
      for (const row of rows) {
        sequences.push(row.sequence);
        highWords.push(row.perceptual_hash.readInt32BE(0));
        lowWords.push(row.perceptual_hash.readInt32BE(4));
      }
    } while (rows.length === LOAD_BATCH_SIZE);
  }

  return {
    async findNeighbours(hash) {
      await runSerially(loadNewHashes);
      const highWord = hash.readInt32BE(0);
      const lowWord = hash.readInt32BE(4);
      return sequences.filter(
        (_sequence, index) =>
          countBits(highWord ^ highWords[index]!) +
            countBits(lowWord ^ lowWords[index]!) <=
          MAX_HASH_DISTANCE,
      );
    },
  };
}
