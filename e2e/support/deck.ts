import { expect, type Page } from '@playwright/test';

export function getTopCard(page: Page) {
  return page.getByTestId('top-card');
}

export function getTopMemeId(page: Page) {
  return getTopCard(page).evaluate(card => card.id);
}

export function getDeckButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Drags the top card sideways by `distance` and keeps holding it. */
export async function holdTopCard(page: Page, distance: number) {
  await getTopCard(page).waitFor();
  const { width, height } = page.viewportSize()!;
  const [startX, startY] = [(width - distance) / 2, height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + distance, startY, { steps: 10 });
}

/** Swipes `count` cards to the right, and returns their meme ids. */
export async function swipeRight(page: Page, count: number) {
  const memeIds = [];
  for (let index = 0; index < count; index++) {
    const memeId = await getTopMemeId(page);
    await holdTopCard(page, 200);
    await page.mouse.up();
    await expect(getTopCard(page)).not.toHaveId(memeId);
    memeIds.push(memeId);
  }
  return memeIds;
}
