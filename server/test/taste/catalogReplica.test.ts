import { expect, test, vi } from 'vitest';
import {
  findChanges,
  loadCatalog,
} from '../../src/services/taste/catalog/catalogQueries';
import { createCatalogReplica } from '../../src/services/taste/catalog/catalogReplica';
import { createViewer, fetchCardIds, setUpDeckServer } from '../support/deck';
import { createMeme, createUpload } from '../support/memes';
import { updateRow } from '../support/rows';
import { createUser } from '../support/users';

const server = await setUpDeckServer();
const { database, context } = server;

async function createOtherReplica(queryable = database) {
  const replica = createCatalogReplica(queryable, context.logger);
  await replica.getCurrent();
  return {
    async countMemes() {
      const catalog = await replica.getCurrent();
      return catalog
        .listPartitions('science')
        .flatMap(partition => partition.ordinals).length;
    },
  };
}

test('each of several concurrent requests sees the meme inserted just before it', async () => {
  const user = await createViewer(server);
  await Promise.all(
    Array.from({ length: 20 }, async () => {
      const meme = await createMeme(server);
      expect(await fetchCardIds(user)).toContain(meme.id);
    }),
  );
});

test.each([
  ['an approved', 'is_approved', true],
  ['a restored', 'is_hidden_by_reports', false],
])('%s meme is in the next deck', async (_name, column, liveValue) => {
  const user = await createViewer(server);
  const meme = await createMeme(server, { [column]: !liveValue });
  expect(await fetchCardIds(user)).toEqual([]);
  await updateRow(database, 'memes', meme.id, { [column]: liveValue });
  expect(await fetchCardIds(user)).toEqual([meme.id]);
});

test('a meme is dealt although its transaction commits after a later one', async () => {
  const user = await createViewer(server);
  const lateMeme = await database.runTransaction(async transaction => {
    const meme = await createMeme({
      ...server,
      database: { ...database, ...transaction },
    });
    const laterMeme = await createMeme(server);
    expect(await fetchCardIds(user)).toEqual([laterMeme.id]);
    return meme;
  });
  expect(await fetchCardIds(user)).toContain(lateMeme.id);
});

test('another instance sees a change that this one has already read', async () => {
  const replica = await createOtherReplica();
  await createMeme(server);
  await context.catalogReplica.getCurrent();
  expect(await replica.countMemes()).toBe(1);
});

test('a cascading delete removes the meme from the catalog', async () => {
  const uploader = await createUser(server);
  await createUpload(server, uploader);
  const replica = await createOtherReplica();
  await database.execute('DELETE FROM users WHERE id = $1', [uploader.id]);
  expect(await replica.countMemes()).toBe(0);
});

test('a change survives a synchronization that fails halfway', async () => {
  const failingDatabase = { ...database };
  const replica = await createOtherReplica(failingDatabase);
  await createMeme(server);
  vi.spyOn(failingDatabase, 'queryRows').mockRejectedValueOnce(
    new Error('connection lost'),
  );
  await expect(replica.countMemes()).rejects.toThrow('connection lost');
  expect(await replica.countMemes()).toBe(1);
});

test('transaction ids restored from an older cluster are not read as changes', async () => {
  await createMeme(server);
  await database.execute(
    `UPDATE meme_changes SET transaction_id = '999999999999'`,
  );
  const { snapshot } = await loadCatalog(database);
  expect((await findChanges(database, snapshot, 10)).ordinals).toEqual([]);
});
