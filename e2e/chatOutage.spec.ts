import { createSandbox } from '@kikir/dev/sandbox';
import { createDevelopmentDependencies } from '@kikir/dev/serverDependencies';
import { startServer } from '@kikir/server/server';
import {
  createThread,
  getLaughsCaused,
} from '@kikir/server/test/support/messages';
import type { Page } from '@playwright/test';
import {
  getButton,
  getComposer,
  getLaughBadge,
  openThread,
} from './support/chat';
import { expect, test as base } from './support/fixtures';
import { openPhonePage } from './support/phone';

const TEXTS = ['Line 1', 'Line 2', 'Line 3', 'Line 4'];

/** Terminating connections would fail other tests, so this file has its own server and database. */
const test = base.extend({
  async isolatedServer({ server }, use) {
    const { environment, destroy } = await createSandbox();
    const { context, stop } = await startServer(
      createDevelopmentDependencies({ ...environment, LOG_LEVEL: 'silent' }),
    );
    await use({
      database: context.database,
      url: environment.PUBLIC_URL,
      terminateConnections: () =>
        server.database.execute(
          'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
          [new URL(environment.DATABASE_URL).pathname.slice(1)],
        ),
    });
    await stop();
    await destroy();
  },

  async openPhone({ browser, server, isolatedServer }, use) {
    const contexts = [];
    await use(async user => {
      await user.call('setCategories', { categories: ['science'] });
      const context = await browser.newContext();
      contexts.push(context);
      await context.route('**/preview/config', route =>
        route.fulfill({ json: { serverUrl: isolatedServer.url } }),
      );
      return openPhonePage(context, server.previewUrl, user);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

/** Presses "Try again" after each failure, as a user would. */
async function waitForDelivery(
  senderPage: Page,
  recipientPage: Page,
  text: string,
) {
  await expect(async () => {
    for (const retryButton of await getButton(senderPage, 'Try again').all()) {
      await retryButton.click({ timeout: 1000 });
    }
    await expect(getButton(recipientPage, text)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [100] });
}

test('both screens end up right when the database connections are terminated at each step', async ({
  isolatedServer,
  openPhone,
}) => {
  test.slow();
  const { terminateConnections } = isolatedServer;
  const { sender, recipient } = await createThread(isolatedServer);
  const senderPage = await openPhone(sender);
  const recipientPage = await openPhone(recipient);
  await openThread(senderPage, recipient.displayName);
  await openThread(recipientPage, sender.displayName);

  for (const text of TEXTS) {
    await getComposer(senderPage).fill(text);
    await getButton(senderPage, 'Send message').click();
    await terminateConnections();
    await waitForDelivery(senderPage, recipientPage, text);
  }
  await getButton(recipientPage, 'Laugh').click();
  await terminateConnections();

  await expect(getLaughBadge(senderPage)).toBeVisible();
  await expect(recipientPage.getByText('😂 You laughed')).toBeVisible();
  await expect(getButton(senderPage, /^Line/)).toHaveText(TEXTS);
  await expect(getButton(recipientPage, /^Line/)).toHaveText(TEXTS);
  expect(await getLaughsCaused(sender)).toBe(1);
});
