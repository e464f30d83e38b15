import type { Language } from '@kikir/common';
import { expect, type Locator, type Page, test } from '@playwright/test';
import { i18n } from '../i18n';

export type TourDriver = ReturnType<typeof createTourDriver>;

/** Operates the app by translation key, so that one tour serves both languages. */
export function createTourDriver(
  page: Page,
  language: Language,
  inspectScreen: (screenName: string) => Promise<void>,
) {
  const t = i18n.getFixedT(language);

  /** Of several matches, the last is in the topmost screen or sheet. */
  function getControl(key: string, role = 'button') {
    return page
      .getByRole(role, { name: new RegExp(`^${t(key)}($|[,:]| \\()`) })
      .last();
  }

  /** Inspects the screen once `content`, the last part of it to load, is visible. */
  function visitScreen(screenName: string, content: Locator) {
    return test.step(screenName, async () => {
      await expect(content).toBeVisible();
      await inspectScreen(screenName);
    });
  }

  return {
    page,
    t,
    getControl,
    visitScreen,
    getText: (key: string) => page.getByText(t(key)).last(),
    pressControl: (key: string, role?: string) => getControl(key, role).click(),

    /** Inspects the open sheet, then closes it. */
    async visitSheet(sheetName: string, content: Locator) {
      // A trial click waits until the sheet has stopped moving.
      await content.click({ trial: true });
      await visitScreen(sheetName, content);
      await page.mouse.click(1, 1);
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  };
}
