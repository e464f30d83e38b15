import { writeFile } from 'node:fs/promises';
import { createSources } from '@kikir/server/services/ingest/createSources';
import { readSourcesFile } from '@kikir/server/services/ingest/sourcesFile';
import { expect, onTestFinished, test } from 'vitest';
import { SAMPLE_MEMES } from '../src/samples';
import { createSandbox } from '../src/sandbox';
import { createDevelopmentDependencies } from '../src/serverDependencies';
import { startSourceStandIns } from '../src/standIns/sources';

test("the server's clients accept every sample meme that the stand-ins list", async () => {
  const sandbox = await createSandbox();
  onTestFinished(() => sandbox.destroy());
  const standIns = await startSourceStandIns();
  onTestFinished(() => standIns.stop());
  const { SOURCES_FILE } = sandbox.environment;
  await writeFile(SOURCES_FILE, JSON.stringify(standIns.entries));
  const sources = createSources(
    createDevelopmentDependencies({
      ...sandbox.environment,
      BLUESKY_URL: standIns.blueskyUrl,
    }),
    await readSourcesFile(SOURCES_FILE),
  );

  const pages = await Promise.all(sources.map(source => source.fetchPage()));

  const captions = pages.flatMap(page => page.posts.map(post => post.caption));
  expect(captions.sort()).toEqual(SAMPLE_MEMES.map(meme => meme.title).sort());
});
