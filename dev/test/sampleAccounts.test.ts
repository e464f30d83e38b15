import { readAccountViews } from '@kikir/server/test/support/accountViews';
import { createMemes } from '@kikir/server/test/support/memes';
import { setUpTestServer } from '@kikir/server/test/support/setUpTestServer';
import { expect, test } from 'vitest';
import { createApiClient } from '../src/apiClient';
import { SAMPLE_ACCOUNTS } from '../src/sampleAccounts/accounts';
import { seedSampleAccounts } from '../src/sampleAccounts/seed';
import { signInByMail } from '../src/signInByMail';

const server = await setUpTestServer();
const { mailServer } = server.sandbox;
await createMemes(server, 20);
await seedSampleAccounts(server.url, mailServer, server.database);

test.each([
  ['ada', { laughsCaused: 9, streakCurrent: 4 }],
  ['newcomer', { handle: null }],
  ['private', { isPrivate: true }],
  ['moderator', { role: 'staff' }],
])('the sample account %s signs in as %j', async (name, expected) => {
  const { user } = await signInByMail(
    server.url,
    mailServer,
    SAMPLE_ACCOUNTS[name].email,
  );
  expect(user).toMatchObject(expected);
});

test('a second start changes no sample data', async () => {
  const { token } = await signInByMail(
    server.url,
    mailServer,
    SAMPLE_ACCOUNTS.ada.email,
  );
  const client = createApiClient(server.url, token);
  const viewsBefore = await readAccountViews(client);

  await seedSampleAccounts(server.url, mailServer, server.database);

  expect(await readAccountViews(client)).toEqual(viewsBefore);
});
