import { sendMeme } from '@kikir/server/test/support/messages';
import { makeFriends, type TestUser } from '@kikir/server/test/support/users';
import type { Locator, Page } from '@playwright/test';
import { expect, test as base } from './fixtures';

/** Adds two mutual friends. */
export const test = base.extend<{ ada: TestUser; deniz: TestUser }>({
  ada: async ({ createMember }, use) =>
    use(await createMember({ display_name: 'Ada' })),
  async deniz({ server, createMember, ada }, use) {
    const deniz = await createMember({ display_name: 'Deniz' });
    await makeFriends(server, ada, deniz);
    await use(deniz);
  },
});

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getLaughBadge(page: Page) {
  return page.getByText(/^😂 laughed · \d+:\d\d$/);
}

export async function openThread(page: Page, peerName: string) {
  await page.getByRole('tab', { name: 'Mailbox' }).click();
  await getButton(page, new RegExp(`^${peerName},`)).click();
  await expect(getComposer(page)).toBeVisible();
}

export async function submitText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send message').click();
}

export async function sendSampleMeme(sender: TestUser, recipient: TestUser) {
  const { cards } = await sender.call('getDeck', { limit: 1 });
  return sendMeme(sender, recipient, cards[0]);
}
