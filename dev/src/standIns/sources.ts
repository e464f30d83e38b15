import { readFile } from 'node:fs/promises';
import type { SourceEntry } from '@kikir/server/services/ingest/sourcesFile';
import { getSampleImagePath, SAMPLE_MEMES } from '../samples';
import { startBlueskyServer } from './blueskyServer';
import { startImageServer } from './imageServer';
import { startLemmyServer } from './lemmyServer';

export interface SourceStandIns {
  /** The content of a sources file that lists every sample community. */
  entries: SourceEntry[];
  /** BLUESKY_URL for createDevelopmentDependencies. */
  blueskyUrl: string;
  stop(): Promise<void>;
}

/** Serves SAMPLE_MEMES, with their communities spread over Lemmy v3, Lemmy v4 and Bluesky. */
export async function startSourceStandIns(): Promise<SourceStandIns> {
  const imageServer = await startImageServer();
  const bluesky = await startBlueskyServer();
  const networks = [
    await startLemmyServer(3),
    await startLemmyServer(4),
    bluesky,
  ];
  const publishedAt = new Date().toISOString();
  const categoriesByCommunity = new Map(
    SAMPLE_MEMES.map(meme => [meme.communityName, meme.category]),
  );

  const entries: SourceEntry[] = [];
  for (const [name, category] of categoriesByCommunity) {
    const network = networks[entries.length % networks.length]!;
    for (const meme of SAMPLE_MEMES.filter(
      ({ communityName }) => communityName === name,
    )) {
      const imageUrl = imageServer.addImage(meme.fileName, async () =>
        readFile(await getSampleImagePath(meme)),
      );
      network.addPost({ ...meme, imageUrl, publishedAt });
    }
    entries.push(network.getSourceEntry(name, category));
  }

  return {
    entries,
    blueskyUrl: bluesky.url,
    async stop() {
      await Promise.all(
        [imageServer, ...networks].map(server => server.stop()),
      );
    },
  };
}
