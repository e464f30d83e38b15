import { uploadImage } from '@kikir/server/test/sources/support/uploads';
import { sendText } from '@kikir/server/test/support/messages';
import { sendReport, toTarget } from '@kikir/server/test/support/reports';
import { createFriends } from '@kikir/server/test/support/users';
import { expect, test } from './support/fixtures';
import { openProfile } from './support/profile';

function getEntry(page, user) {
  return page.getByTestId('list-item').filter({ hasText: user.handle });
}

test('staff suspend the sender of a reported message, and undo it from the log', async ({
  createMember,
  openPhone,
  server,
}) => {
  const [sender, reporter] = await createFriends(server);
  const message = await sendText(sender, reporter, { text: 'Buy my coins' });
  await sendReport(reporter, toTarget('message', message), 'spam');
  const getSenderProfile = () =>
    reporter.call('getUser', { userId: sender.id });
  const page = await openPhone(await createMember({ role: 'staff' }));
  const entry = getEntry(page, sender);
  await openProfile(page, 'Settings', 'Moderation');

  await expect(entry).toContainText('Buy my coins');
  await entry.getByRole('button', { name: 'Suspend user' }).click();
  await expect(entry).toBeHidden();
  await expect(getSenderProfile()).rejects.toMatchObject({ status: 404 });

  await page.getByRole('radio', { name: 'Log' }).click();
  await entry.getByRole('button', { name: 'Undo' }).click();
  await expect(entry.getByText('Suspension lifted')).toBeVisible();
  await expect(getSenderProfile()).resolves.toMatchObject({ id: sender.id });
});

test('staff reject a repost, and its uploader sees the reason', async ({
  createMember,
  openPhone,
  server,
}) => {
  const uploader = await createMember();
  const {
    cards: [original],
  } = await uploader.call('getDeck', { limit: 1 });
  const response = await fetch(original.imageUrl);
  await uploadImage(
    server,
    uploader,
    Buffer.from(await response.arrayBuffer()),
  );
  const staffPage = await openPhone(await createMember({ role: 'staff' }));
  const entry = getEntry(staffPage, uploader);
  await openProfile(staffPage, 'Settings', 'Moderation');
  await staffPage.getByRole('radio', { name: 'Uploads' }).click();

  await expect(entry).toContainText(
    `Looks like a repost of this meme${original.caption}`,
  );
  await entry.getByRole('button', { name: 'Reject', exact: true }).click();
  await staffPage.getByRole('button', { name: 'Repost', exact: true }).click();
  await expect(entry).toBeHidden();

  const page = await openPhone(uploader);
  await openProfile(page, 'Rejected');
  await expect(page.getByText('Reason: Repost.')).toBeVisible();
});
