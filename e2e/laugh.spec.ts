import { getLaughsCaused } from '@kikir/server/test/support/messages';
import { updateRow } from '@kikir/server/test/support/rows';
import {
  getButton,
  getLaughBadge,
  openThread,
  sendSampleMeme,
  test,
} from './support/chat';
import { getTopCard, getTopMemeId, holdTopCard } from './support/deck';
import { expect } from './support/fixtures';

test('Acceptance 5: Two-tap send and laugh', async ({
  ada,
  deniz,
  openPhone,
}) => {
  const senderPage = await openPhone(ada);
  const recipientPage = await openPhone(deniz);
  await expect(getTopCard(recipientPage)).toBeVisible();

  await getButton(senderPage, 'Send').click();
  await getButton(senderPage, /^Deniz/).click();
  await expect(senderPage.getByText('Sent', { exact: true })).toBeVisible();
  await expect(
    recipientPage.getByRole('tab', { name: 'Mailbox, 1 new' }),
  ).toBeVisible();

  await openThread(senderPage, 'Deniz');
  await openThread(recipientPage, 'Ada');
  await expect(getLaughBadge(senderPage)).toBeHidden();
  await getButton(recipientPage, 'Laugh').click();

  await expect(getLaughBadge(senderPage)).toBeInViewport();
  expect(await getLaughsCaused(ada)).toBe(1);
});

test('Acceptance 6: Level up', async ({ server, ada, deniz, openPhone }) => {
  await updateRow(server.database, 'users', ada.id, { laughs_caused: 9 });
  const message = await sendSampleMeme(ada, deniz);
  const page = await openPhone(ada);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Meme rookie')).toBeVisible();

  await deniz.call('laughAtMessage', { messageId: message.id });

  await expect(page.getByText('New level!')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Chuckle dealer' }),
  ).toBeVisible();
});

test('a laugh and a new level leave a swipe in progress intact', async ({
  server,
  ada,
  deniz,
  openPhone,
}) => {
  await updateRow(server.database, 'users', ada.id, { laughs_caused: 9 });
  const message = await sendSampleMeme(ada, deniz);
  const page = await openPhone(ada);
  const memeId = await getTopMemeId(page);
  await holdTopCard(page, 200);

  await deniz.call('laughAtMessage', { messageId: message.id });
  await expect(page.getByText('New level!')).toBeVisible();
  await expect(page.getByText('Deniz laughed at your meme')).toBeVisible();
  await expect(getTopCard(page)).toHaveId(memeId);
  await page.mouse.up();

  await expect
    .poll(async () => (await ada.call('listSavedLaughs')).items)
    .toMatchObject([{ id: memeId }]);
});
