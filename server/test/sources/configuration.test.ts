import { writeFile } from 'node:fs/promises';
import { CATEGORIES } from '@kikir/common';
import { createSandbox } from '@kikir/dev/sandbox';
import { createDevelopmentDependencies } from '@kikir/dev/serverDependencies';
import { afterAll, describe, expect, test } from 'vitest';
import { DEFAULT_SOURCES_FILE } from '../../src/assetPaths';
import { startServer } from '../../src/server';
import { readSourcesFile } from '../../src/services/ingest/sourcesFile';

const sandbox = await createSandbox();
afterAll(() => sandbox.destroy());

const ENTRY = { type: 'lemmy', id: 'memes@lemmy.example', category: 'classic' };

async function parseSourcesText(text: string) {
  const filePath = `${sandbox.environment.SOURCES_FILE}.edited`;
  await writeFile(filePath, text);
  return readSourcesFile(filePath);
}

function parseEntry(overrides: object) {
  return parseSourcesText(JSON.stringify([{ ...ENTRY, ...overrides }]));
}

describe('the sources file', () => {
  test('the default file covers every category', async () => {
    const entries = await readSourcesFile(DEFAULT_SOURCES_FILE);
    expect(new Set(entries.map(entry => entry.category))).toEqual(
      new Set(CATEGORIES),
    );
  });

  test('a byte order mark is ignored', async () => {
    expect(
      await parseSourcesText(`\ufeff${JSON.stringify([ENTRY])}`),
    ).toMatchObject([ENTRY]);
  });

  test('names are accepted as people type them', async () => {
    expect(
      await parseEntry({ id: ' !Memes@Lemmy.example', category: 'Classic ' }),
    ).toMatchObject([ENTRY]);
  });

  test('a disabled entry is left out', async () => {
    expect(await parseEntry({ enabled: false })).toEqual([]);
  });

  test.each([
    [{ id: 'memes' }, '0.id: must be a name such as memes@lemmy.world'],
    [{ category: 'cats' }, '0.category'],
    [{ type: 'reddit' }, '0.type'],
    [{ type: 'bluesky-feed' }, '0.id: must have the form at://'],
    [{ enable: false }, '"enable"'],
  ])('%j is refused with its cause', async (overrides, message) => {
    await expect(parseEntry(overrides)).rejects.toThrow(message);
  });

  test('a syntax error is reported on one line', async () => {
    await expect(parseSourcesText('[\n{},\n]')).rejects.toThrow(
      /^SOURCES_FILE .*Unexpected token.*$/,
    );
  });
});

test.each(['SOURCES_FILE', 'MEDIA_DIR'])(
  'an unusable %s stops the server at start',
  async name => {
    const dependencies = createDevelopmentDependencies({
      ...sandbox.environment,
      [name]: `${sandbox.environment.SOURCES_FILE}/below-a-file`,
    });
    await expect(startServer(dependencies)).rejects.toThrow(
      new RegExp(`^${name} .*ENOTDIR`),
    );
  },
);
