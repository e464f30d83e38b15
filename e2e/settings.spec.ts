import { expect, test } from './support/fixtures';
import { openProfile } from './support/profile';
import { signIn } from './support/signIn';

test('a deleted account is signed out and cannot sign in again', async ({
  createMember,
  openPhone,
}) => {
  const user = await createMember();
  const page = await openPhone(user);
  await openProfile(page, 'Settings', 'Delete my account', 'Delete for good');
  await expect(page.getByText('Your account is being deleted')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();

  await signIn(page, user.email);
  await expect(page.getByRole('alert')).toContainText('is being deleted');
});

test("Settings opens the server's privacy policy", async ({
  createMember,
  openPhone,
}) => {
  const page = await openPhone(await createMember());
  const [policyPage] = await Promise.all([
    page.context().waitForEvent('page'),
    openProfile(page, 'Settings', 'Privacy policy'),
  ]);
  await expect(
    policyPage.getByRole('heading', { name: 'Privacy policy' }),
  ).toBeVisible();
});
