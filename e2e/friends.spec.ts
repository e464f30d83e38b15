import { sendText } from '@kikir/server/test/support/messages';
import { makeFriends } from '@kikir/server/test/support/users';
import { expect, test } from './support/fixtures';
import { openProfile } from './support/profile';

test('Acceptance 8: Private account', async ({ createMember, openPhone }) => {
  const ceren = await createMember({ display_name: 'Ceren' });
  const deniz = await createMember({ display_name: 'Deniz' });
  const getCerenProfile = () => deniz.call('getUser', { userId: ceren.id });
  const cerenPage = await openPhone(ceren);
  await openProfile(cerenPage, 'Settings');
  await cerenPage.getByRole('switch', { name: 'Private account' }).click();
  await expect.poll(getCerenProfile).toMatchObject({ isPrivate: true });

  const denizPage = await openPhone(deniz);
  await openProfile(denizPage, 'Friends');
  await denizPage
    .getByRole('textbox', { name: 'Search by handle' })
    .fill(` @${ceren.handle.toUpperCase()}`);
  await denizPage.getByRole('button', { name: 'Follow: Ceren' }).click();
  await expect(denizPage.getByText('Requested')).toBeVisible();
  expect(await getCerenProfile()).toMatchObject({ followState: 'requested' });

  await cerenPage.getByRole('button', { name: 'Back' }).click();
  await cerenPage
    .getByRole('button', { name: 'Friends, 1 follow request' })
    .click();
  await cerenPage.getByRole('button', { name: 'Accept: Deniz' }).click();
  await expect(cerenPage.getByText('No follow requests')).toBeVisible();
  expect(await getCerenProfile()).toMatchObject({ followState: 'accepted' });
});

test('Acceptance 9: Block', async ({ createMember, openPhone, server }) => {
  const ada = await createMember();
  const bora = await createMember({ display_name: 'Bora' });
  await makeFriends(server, ada, bora);
  await sendText(bora, ada);
  const page = await openPhone(ada);
  const threadRow = page.getByRole('button', { name: /Bora.*Hello/ });
  await page.getByRole('tab', { name: 'Mailbox' }).click();
  await threadRow.click();
  await page.getByRole('button', { name: bora.handle }).click();

  await page.getByRole('button', { name: 'Block' }).click();
  await expect(page.getByText(`Blocked @${bora.handle}`)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Mailbox' })).toBeVisible();
  await expect(threadRow).toBeHidden();
  await expect(sendText(bora, ada)).rejects.toMatchObject({
    code: 'not_friends',
  });

  await page.getByRole('button', { name: 'Undo', exact: true }).click();
  await expect(threadRow).toBeVisible();
  expect(await ada.call('getUser', { userId: bora.id })).toMatchObject({
    followState: null,
    followerState: null,
  });
  await expect(sendText(bora, ada)).rejects.toMatchObject({
    code: 'not_friends',
  });
});
