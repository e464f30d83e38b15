import { writeFile } from 'node:fs/promises';
import { startBlueskyServer } from '@kikir/dev/standIns/blueskyServer';
import { startImageServer } from '@kikir/dev/standIns/imageServer';
import { startLemmyServer } from '@kikir/dev/standIns/lemmyServer';
import type { StandInPost } from '@kikir/dev/standIns/standInPost';
import { ingestSources } from '../../../src/services/ingest/ingestSources';
import type { SourceEntry } from '../../../src/services/ingest/sourcesFile';
import { startTestServer } from '../../support/testServer';
import { createImage } from './images';

export type IngestServer = Awaited<ReturnType<typeof startIngestServer>>;

/** Starts a test server, with empty stand-ins for its sources. */
export async function startIngestServer() {
  const standIns = {
    imageHost: await startImageServer(),
    lemmyV3: await startLemmyServer(3),
    lemmyV4: await startLemmyServer(4),
    bluesky: await startBlueskyServer(),
  };
  const server = await startTestServer({
    environment: { BLUESKY_URL: standIns.bluesky.url },
  });
  let postCount = 0;

  function writeSourcesFile(entries: SourceEntry[]) {
    return writeFile(
      server.context.settings.sourcesFile,
      JSON.stringify(entries),
    );
  }

  return {
    ...server,
    ...standIns,
    standIns: Object.values(standIns),
    writeSourcesFile,
    /** By default a post has an image, a creator and a community of its own. */
    createPost({
      image,
      ...fields
    }: Partial<StandInPost> & { image?: Buffer } = {}): StandInPost {
      const id = ++postCount;
      return {
        id,
        title: `Post ${id}`,
        altText: '',
        language: 'en',
        creatorName: `creator${id}`,
        communityName: `community${id}`,
        upvoteCount: 1,
        imageUrl: standIns.imageHost.addImage(
          `${id}.jpg`,
          () => image ?? createImage(),
        ),
        publishedAt: '2026-06-15T12:00:00Z',
        ...fields,
      };
    },
    /** Returns one report for each entry. */
    async ingestEntries(...entries: SourceEntry[]) {
      await writeSourcesFile(entries);
      return ingestSources(server.context, () => {});
    },
    async stop() {
      await Promise.all(
        [server, ...Object.values(standIns)].map(each => each.stop()),
      );
    },
  };
}
