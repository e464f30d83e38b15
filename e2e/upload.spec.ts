import { LIMITS } from '@kikir/common';
import { createImage } from '@kikir/server/test/sources/support/images';
import { swipeMemes } from '@kikir/server/test/support/swipes';
import { getTopCard } from './support/deck';
import { expect, test } from './support/fixtures';
import { openProfile } from './support/profile';
import { pickImage } from './support/upload';

const CAPTION = 'My code at three in the morning';

/** Leaves `user` no card but those that go live later. */
async function swipeAllMemes({ database }, user) {
  const memes = await database.queryRows(
    `SELECT id FROM memes WHERE status = 'live'`,
  );
  while (memes.length > 0) {
    await swipeMemes(user, memes.splice(0, LIMITS.maxSwipeBatchSize), 'meh');
  }
}

async function submitUpload(page, image) {
  await pickImage(page.getByRole('button', { name: 'Choose an image' }), image);
  await page.getByRole('textbox', { name: 'Caption' }).fill(CAPTION);
  await page.getByRole('radio', { name: 'Absurd' }).click();
  await page.getByRole('button', { name: 'Submit for review' }).click();
}

test('Acceptance 11: Upload validation', async ({
  createMember,
  openPhone,
  server,
}) => {
  const uploader = await createMember();
  const viewer = await createMember();
  await swipeAllMemes(server, viewer);
  const page = await openPhone(uploader);
  const uploadTile = page.getByRole('button', { name: CAPTION });
  const image = await createImage();

  await test.step('a 12 MB image is rejected', async () => {
    await openProfile(page, 'Upload');
    await pickImage(
      page.getByRole('button', { name: 'Choose an image' }),
      Buffer.concat([image], 12 * 1024 * 1024),
    );
    await expect(page.getByRole('alert')).toContainText('The limit is 8 MB');
  });

  await test.step('a valid image is pending', async () => {
    await submitUpload(page, image);
    await expect(uploadTile).toContainText('Pending');
  });

  await test.step('it is live once staff approve it', async () => {
    const staffPage = await openPhone(await createMember({ role: 'staff' }));
    await openProfile(staffPage, 'Settings', 'Moderation');
    await staffPage.getByRole('radio', { name: 'Uploads' }).click();
    const card = staffPage
      .getByTestId('list-item')
      .filter({ hasText: uploader.handle });
    await card.getByRole('button', { name: 'Approve' }).click();
    await expect(card).toBeHidden();

    await page.getByRole('tab', { name: 'Deck' }).click();
    await openProfile(page);
    await expect(uploadTile).toContainText('Live');
  });

  await test.step('another user is dealt it, with its credit', async () => {
    await expect
      .poll(async () => (await viewer.call('getDeck')).cards)
      .toContainEqual(expect.objectContaining({ uploaderId: uploader.id }));
    const topCard = getTopCard(await openPhone(viewer));
    await expect(topCard).toContainText(CAPTION);
    await expect(topCard).toContainText(`by ${uploader.handle} · Kikir`);
  });
});

test('an image that the server refuses keeps the caption and shows the reason', async ({
  createMember,
  openPhone,
}) => {
  const page = await openPhone(await createMember());
  await openProfile(page, 'Upload');
  await submitUpload(page, await createImage(199, 400));
  await expect(page.getByRole('alert')).toContainText('at least 200 px');
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue(
    CAPTION,
  );
});
