import type { Page } from '@playwright/test';

/** Opens the Profile tab, then presses each of the named buttons. */
export async function openProfile(page: Page, ...buttonNames: string[]) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  for (const name of buttonNames) {
    await page.getByRole('button', { name }).click();
  }
}
