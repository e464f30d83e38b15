import { expect, test } from './support/fixtures';
import {
  createEmail,
  getCodeField,
  signIn,
  submitEmail,
} from './support/signIn';

async function submitHandle(page, handle) {
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ada');
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('Acceptance 1: First sign-in', async ({ openPhone }) => {
  const page = await openPhone();
  await signIn(page, createEmail());

  await submitHandle(page, 'ab');
  await expect(page.getByRole('alert')).toContainText('Use 3–20 characters');

  await submitHandle(page, 'meme_fan');
  await expect(
    page.getByRole('heading', { name: 'What makes you laugh?' }),
  ).toBeVisible();
});

test('a taken handle, typed in capitals, is refused beside its field', async ({
  openPhone,
  createMember,
}) => {
  const { handle } = await createMember();
  const page = await openPhone(await createMember({ handle: null }));
  await submitHandle(page, handle.toUpperCase());
  await expect(page.getByRole('alert')).toContainText('That handle is taken');
});

test('the session survives a restart', async ({ openPhone, createMember }) => {
  const { email } = await createMember();
  const page = await openPhone();
  await signIn(page, email);
  await expect(page.getByRole('tab', { name: 'Deck' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Deck' })).toBeVisible();
});

test('a lost sign-in response is retried once with the same code', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await page.route(
    '**/auth/signin',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await signIn(page, createEmail());
  await expect(page.getByRole('textbox', { name: 'Handle' })).toBeVisible();
});

test('an unreachable server is explained, with a retry', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await page.route('**/auth/code', route => route.abort(), { times: 2 });
  await submitEmail(page, createEmail());
  await expect(page.getByRole('alert')).toContainText("Can't reach Kikir");

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(getCodeField(page)).toBeVisible();
});

test('a suspended account is told why it stays signed out', async ({
  openPhone,
  createMember,
  server,
}) => {
  const { id, email } = await createMember();
  await server.database.execute(
    `UPDATE users SET status = 'suspended' WHERE id = $1`,
    [id],
  );
  const page = await openPhone();
  await signIn(page, email);
  await expect(page.getByRole('alert')).toContainText('suspended');
});

test('a revoked session returns to sign-in', async ({
  openPhone,
  createMember,
}) => {
  const user = await createMember();
  await user.call('signOut');
  const page = await openPhone(user);
  await expect(page.getByRole('alert')).toContainText("You've been signed out");
});
