import type { Locator } from '@playwright/test';

/** Presses `button` and answers the photo picker that it opens. */
export async function pickImage(button: Locator, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles({
    name: 'meme.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
}
