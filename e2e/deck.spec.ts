import {
  getDeckButton,
  getTopCard,
  getTopMemeId,
  holdTopCard,
  swipeRight,
} from './support/deck';
import { expect, test } from './support/fixtures';

function listSwipes({ database }, user) {
  return database.queryRows(
    'SELECT meme_id AS "memeId", verdict FROM swipes WHERE user_id = $1 ORDER BY sequence',
    [user.id],
  );
}

function toLaughs(memeIds) {
  return memeIds.map(memeId => ({ memeId, verdict: 'laugh' }));
}

function getTransform(locator) {
  return locator.evaluate(element => {
    const matrix = new DOMMatrix(getComputedStyle(element).transform);
    return { translateX: matrix.e, rotation: Math.atan2(matrix.b, matrix.a) };
  });
}

function countCachedImages(page) {
  return page.evaluate(async () => {
    const cache = await caches.open('kikir:left:images');
    return (await cache.keys()).length;
  });
}

test('Acceptance 2: Category learning', async ({ openPhone, createMember }) => {
  const user = await createMember();
  const getScienceWeight = async () =>
    (await user.call('getMe')).weights.science;
  const page = await openPhone(user);
  expect(await getScienceWeight()).toBe(0.5);

  const firstIds = await swipeRight(page, 5);
  await expect.poll(getScienceWeight).toBe(1);

  await page.reload();
  const laterIds = await swipeRight(page, 10);
  expect(new Set([...firstIds, ...laterIds]).size).toBe(15);
  expect(await getScienceWeight()).toBe(1);
});

test('Acceptance 10: Offline deck', async ({
  openPhone,
  createMember,
  server,
}) => {
  const user = await createMember();
  const page = await openPhone(user);
  await expect.poll(() => countCachedImages(page)).toBeGreaterThanOrEqual(20);

  await page.context().setOffline(true);
  const memeIds = await swipeRight(page, 3);
  await expect(page.getByRole('alert')).toHaveText('Offline');
  await expect(getDeckButton(page, 'Send')).toBeDisabled();
  await expect(getTopCard(page).locator('img')).toBeVisible();
  expect(await listSwipes(server, user)).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(() => listSwipes(server, user)).toEqual(toLaughs(memeIds));
});

test('the card follows the pointer and tilts', async ({
  openPhone,
  createMember,
}) => {
  const page = await openPhone(await createMember());
  await holdTopCard(page, 100);
  await expect(async () => {
    const { translateX, rotation } = await getTransform(getTopCard(page));
    expect(translateX).toBeCloseTo(100, 0);
    expect(rotation).toBeGreaterThan(0);
  }).toPass();
});

test('a refill that arrives in mid-drag leaves the verdict on the dragged card', async ({
  openPhone,
  createMember,
  server,
}) => {
  const user = await createMember();
  const page = await openPhone(user);
  await expect(getTopCard(page)).toBeVisible();
  const heldRoutes = [];
  await page.route('**/deck?*', route => heldRoutes.push(route));
  const memeIds = [...(await swipeRight(page, 5)), await getTopMemeId(page)];
  await expect.poll(() => heldRoutes.length).toBe(1);

  await holdTopCard(page, 200);
  await Promise.all([
    page.waitForEvent('requestfinished', request =>
      request.url().includes('/deck?'),
    ),
    heldRoutes[0].continue(),
  ]);
  await page.mouse.move(320, 400, { steps: 5 });
  await page.mouse.up();

  await expect.poll(() => listSwipes(server, user)).toEqual(toLaughs(memeIds));
});

test('rapid presses give each displayed card its own verdict', async ({
  openPhone,
  createMember,
  server,
}) => {
  const user = await createMember();
  const page = await openPhone(user);
  await expect(getTopCard(page)).toBeVisible();

  // In the page, so that a press follows on every frame.
  const presses = await page.evaluate(async () => {
    const expectedSwipes = [];
    while (expectedSwipes.length < 40) {
      const label = expectedSwipes.length % 3 === 0 ? 'Meh' : 'Laugh';
      const memeId = document.querySelector('[data-testid="top-card"]')?.id;
      if (memeId) {
        document.querySelector(`[aria-label="${label}"]`).click();
        expectedSwipes.push({ memeId, verdict: label.toLowerCase() });
      }
      await new Promise(requestAnimationFrame);
    }
    return expectedSwipes;
  });

  await expect.poll(() => listSwipes(server, user)).toEqual(presses);
});

test('undo moves the card back to the centre', async ({
  openPhone,
  createMember,
}) => {
  const page = await openPhone(await createMember());
  const [memeId] = await swipeRight(page, 1);
  await getDeckButton(page, 'Undo last swipe').click();
  await expect(getTopCard(page)).toHaveId(memeId);
  await expect
    .poll(() => getTransform(getTopCard(page)))
    .toEqual({ translateX: 0, rotation: 0 });
});

test('a tap opens the zoom view, where a double tap magnifies the meme', async ({
  openPhone,
  createMember,
}) => {
  const page = await openPhone(await createMember());
  await getTopCard(page).locator('img').click();
  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();

  const image = page.locator('img:visible');
  await image.dblclick();
  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});
