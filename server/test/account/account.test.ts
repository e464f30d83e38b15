import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = await setUpTestServer();

describe('handles', () => {
  test.each(['ab', 'Capitals', 'has space', 'şakacı', 'a'.repeat(21)])(
    '"%s" is invalid',
    async handle => {
      const user = await createUser(server);
      await expect(
        user.call('setHandle', { handle, displayName: 'Name' }),
      ).rejects.toMatchObject({
        status: 400,
        message: expect.stringContaining('handle: must be 3 to 20'),
      });
    },
  );

  test("another user's handle is taken", async () => {
    const { handle } = await createUser(server);
    const user = await createUser(server);
    await expect(
      user.call('setHandle', { handle, displayName: 'Name' }),
    ).rejects.toMatchObject({ status: 409, code: 'handle_taken' });
  });

  test.each(['kikir', 'admin', 'kikir_team', 'support_1'])(
    'the official-looking "%s" is taken',
    async handle => {
      const user = await createUser(server);
      await expect(
        user.call('setHandle', { handle, displayName: 'Name' }),
      ).rejects.toMatchObject({ status: 409 });
    },
  );

  test("one's own handle is not taken", async () => {
    const user = await createUser(server);
    expect(
      await user.call('setHandle', {
        handle: user.handle,
        displayName: ' New\nname ',
      }),
    ).toMatchObject({ handle: user.handle, displayName: 'New name' });
  });
});

describe('categories', () => {
  test('a chosen category starts at 0.5 and the others at 0.05', async () => {
    const user = await createUser(server);
    expect(
      await user.call('setCategories', { categories: ['science'] }),
    ).toMatchObject({
      categories: ['science'],
      weights: { science: 0.5, history: 0.05 },
    });
  });

  test('saving again resets only the categories that changed', async () => {
    const user = await createUser(server);
    await user.call('setCategories', { categories: ['science', 'comics'] });
    await server.database.execute(
      'UPDATE category_weights SET weight_hundredths = 80 WHERE user_id = $1',
      [user.id],
    );
    const { weights } = await user.call('setCategories', {
      categories: ['science', 'history'],
    });
    expect(weights).toMatchObject({
      science: 0.8,
      gaming: 0.8,
      history: 0.5,
      comics: 0.05,
    });
  });
});

describe('preferences', () => {
  test('an update leaves omitted fields unchanged', async () => {
    const user = await createUser(server, {
      push_token: 'device-token',
      is_private: true,
    });
    expect(await user.call('updateMe', { language: 'tr' })).toMatchObject({
      language: 'tr',
      pushToken: 'device-token',
      isPrivate: true,
    });
  });

  test('an update cannot change the role or the score', async () => {
    const user = await createUser(server);
    expect(
      await user.call('updateMe', { role: 'staff', laughsCaused: 9 }),
    ).toMatchObject({ role: 'user', laughsCaused: 0 });
  });
});
