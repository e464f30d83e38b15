import type { BlueskyServer } from '@kikir/dev/standIns/blueskyServer';
import type { LemmyServer } from '@kikir/dev/standIns/lemmyServer';
import type { StandInPost } from '@kikir/dev/standIns/standInPost';
import { afterAll, beforeEach } from 'vitest';
import type { MemeRow } from '../../../src/services/memes/memeRow';
import { startIngestServer } from './ingestServer';

/** Starts an ingest server for the current test file. Each test begins without memes or recorded requests. */
export async function setUpIngestServer() {
  const server = await startIngestServer();
  afterAll(() => server.stop());
  beforeEach(async () => {
    await server.database.execute('DELETE FROM memes');
    for (const standIn of server.standIns) {
      standIn.setInterceptor();
      standIn.requests.length = 0;
    }
  });

  async function ingestCommunity(
    network: LemmyServer | BlueskyServer,
    { communityName }: Pick<StandInPost, 'communityName'>,
  ) {
    const [report] = await server.ingestEntries(
      network.getSourceEntry(communityName, 'science'),
    );
    return report;
  }

  return {
    ...server,
    ingestCommunity,
    /** Publishes `post` on `network`, then ingests its community. */
    ingestPost(
      network: LemmyServer | BlueskyServer,
      post = server.createPost(),
    ) {
      network.addPost(post);
      return ingestCommunity(network, post);
    },
    listMemes: () =>
      server.database.queryRows<MemeRow>(
        'SELECT * FROM memes ORDER BY ordinal',
      ),
  };
}
