import type { BrowserContext } from '@playwright/test';

/** Opens the app in `context`, with the stored session of `user` if one is given. */
export async function openPhonePage(
  context: BrowserContext,
  previewUrl: string,
  user?: { id: string; token: string },
) {
  const page = await context.newPage();
  if (user) {
    const credentials = JSON.stringify({ userId: user.id, token: user.token });
    // On the first load only, so that a reload does not undo a sign-out.
    await page.addInitScript(`if (!sessionStorage.isSeeded) {
      sessionStorage.isSeeded = true;
      localStorage.setItem('kikir:left:credentials', ${JSON.stringify(credentials)});
    }`);
  }
  await page.goto(`${previewUrl}/phone.html?phone=left`);
  return page;
}
