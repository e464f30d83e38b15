import { getUnreadTotal, sendText } from '@kikir/server/test/support/messages';
import type { TestUser } from '@kikir/server/test/support/users';
import type { Locator } from '@playwright/test';
import {
  getButton,
  getLaughBadge,
  openThread,
  sendSampleMeme,
  submitText,
  test,
} from './support/chat';
import { expect } from './support/fixtures';

const PAGE_SIZE = 50;

/** Sends "Line 1" to "Line `count`". */
async function sendLines(sender: TestUser, recipient: TestUser, count: number) {
  for (let lineNumber = 1; lineNumber <= count; lineNumber++) {
    await sendText(sender, recipient, { text: `Line ${lineNumber}` });
  }
}

async function scrollUpTo(target: Locator) {
  const { mouse } = target.page();
  await mouse.move(300, 400);
  await expect(async () => {
    await mouse.wheel(0, -5000);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
}

test('Acceptance 4: Mutual-only sending', async ({
  ada,
  createMember,
  openPhone,
}) => {
  const followee = await createMember({ display_name: 'Sam' });
  await ada.call('followUser', { userId: followee.id });
  const page = await openPhone(ada);

  await getButton(page, 'Send').click();

  await expect(
    page.getByText('Follow someone who follows you back to send memes.'),
  ).toBeVisible();
  await expect(getButton(page, /^Sam/)).toBeHidden();
});

test('an older page loads without moving the visible messages', async ({
  ada,
  deniz,
  openPhone,
}) => {
  await sendLines(deniz, ada, PAGE_SIZE + 20);
  const page = await openPhone(ada);
  let releaseOlderPage;
  const olderPageRelease = new Promise(resolve => (releaseOlderPage = resolve));
  await page.route(/messages\?cursor=/, route =>
    olderPageRelease.then(() => route.continue()),
  );
  await openThread(page, 'Deniz');
  await expect(getButton(page, 'Line 70')).toBeInViewport();
  await scrollUpTo(page.getByRole('progressbar'));
  const oldestLoadedMessage = getButton(page, 'Line 21');
  await oldestLoadedMessage.hover();
  const { y: initialY } = await oldestLoadedMessage.boundingBox();

  releaseOlderPage();

  await expect(getButton(page, 'Line 20')).toBeVisible();
  expect((await oldestLoadedMessage.boundingBox()).y).toBeCloseTo(initialY, 0);
});

test('an open thread scrolls to the end of a burst of memes', async ({
  ada,
  deniz,
  openPhone,
}) => {
  await sendLines(deniz, ada, 1);
  const page = await openPhone(ada);
  await openThread(page, 'Deniz');

  await Promise.all(
    Array.from({ length: 5 }, () => sendSampleMeme(deniz, ada)),
  );
  await sendText(deniz, ada, { text: 'That was all' });

  await expect(getButton(page, 'That was all')).toBeInViewport({ ratio: 1 });
});

test('a message that arrives below the viewport stays unread until it is reached', async ({
  ada,
  deniz,
  openPhone,
}) => {
  await sendLines(deniz, ada, 40);
  const page = await openPhone(ada);
  await openThread(page, 'Deniz');
  await expect.poll(() => getUnreadTotal(ada)).toBe(0);
  await scrollUpTo(getButton(page, 'Line 1'));

  await sendText(deniz, ada, { text: 'Still there?' });
  const jumpButton = getButton(page, 'Go to the latest message, 1 new');
  await expect(jumpButton).toBeVisible();
  expect(await getUnreadTotal(ada)).toBe(1);
  await jumpButton.click();

  await expect(getButton(page, 'Still there?')).toBeInViewport();
  await expect.poll(() => getUnreadTotal(ada)).toBe(0);
});

test('a failed send keeps its text, and a retry stores it once', async ({
  server,
  ada,
  deniz,
  openPhone,
}) => {
  const { threadId } = await sendText(deniz, ada, { text: 'Lunch?' });
  const page = await openPhone(ada);
  await openThread(page, 'Deniz');
  await page.route(`${server.url}/messages`, route => route.abort(), {
    times: 1,
  });
  await submitText(page, 'On my way');
  await expect(page.getByText('Not sent')).toBeVisible();

  await getButton(page, 'Try again').click();

  await expect
    .poll(async () => (await deniz.call('listMessages', { threadId })).items)
    .toMatchObject([{ text: 'On my way' }, { text: 'Lunch?' }]);
  await expect(getButton(page, 'On my way')).toHaveCount(1);
  await expect(page.getByText('Not sent')).toBeHidden();
});

test('events missed while the socket was down appear after it reconnects', async ({
  ada,
  deniz,
  openPhone,
}) => {
  const { id: messageId } = await sendSampleMeme(ada, deniz);
  const page = await openPhone(ada);
  let isSocketDown = false;
  let currentSocket;
  await page.routeWebSocket(/socket\.io/, socket => {
    currentSocket = socket;
    return isSocketDown ? socket.close() : void socket.connectToServer();
  });
  // Playwright intercepts only the sockets of a page that loads afterwards.
  await page.reload();
  await openThread(page, 'Deniz');
  await expect(page.getByRole('link', { name: /^by / })).toBeVisible();

  isSocketDown = true;
  await currentSocket.close();
  await deniz.call('laughAtMessage', { messageId });
  await deniz.call('setReaction', { messageId, emoji: '🔥' });
  await sendText(deniz, ada, { text: 'Too good' });
  await expect(getLaughBadge(page)).toBeHidden();
  isSocketDown = false;

  await expect(getLaughBadge(page)).toBeVisible();
  await expect(page.getByLabel('Deniz reacted with 🔥')).toBeVisible();
  await expect(getButton(page, 'Too good')).toBeVisible();
});
