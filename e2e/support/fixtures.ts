import { createDevelopmentDependencies } from '@kikir/dev/serverDependencies';
import {
  closeContext,
  openContext,
  type ServerContext,
} from '@kikir/server/context';
import { createUser, type TestUser } from '@kikir/server/test/support/users';
import {
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { openPhonePage } from './phone';

interface WorkerFixtures {
  /** The shared server, for the helpers of server/test/support. */
  server: Pick<ServerContext, 'database'> & {
    context: ServerContext;
    url: string;
    previewUrl: string;
  };
}

interface TestFixtures {
  /** Creates a user who has finished onboarding with Science. `columns` overrides the `users` row. */
  createMember: (columns?: object) => Promise<TestUser>;
  /** Opens the app in a browser context of its own. The test fails on an uncaught error in it. */
  openPhone: (
    user?: TestUser,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

export { expect };

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, use) => {
      const { environment, previewUrl } = JSON.parse(process.env.KIKIR_STACK);
      const context = await openContext(
        createDevelopmentDependencies(environment),
      );
      await use({
        context,
        database: context.database,
        url: environment.PUBLIC_URL,
        previewUrl,
      });
      await closeContext(context);
    },
    { scope: 'worker' },
  ],

  createMember: ({ server }, use) =>
    use(async columns => {
      const user = await createUser(server, columns);
      await user.call('setCategories', { categories: ['science'] });
      return user;
    }),

  async openPhone({ browser, server }, use) {
    const contexts = [];
    const uncaughtErrors = [];
    await use(async (user, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', webError => uncaughtErrors.push(webError.error()));
      return openPhonePage(context, server.previewUrl, user);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
