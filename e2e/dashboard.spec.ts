import { expect, test } from './support/fixtures';

test('a sample login signs in one of the two phones, by mail', async ({
  page,
  server,
}) => {
  await page.goto(server.previewUrl);
  await page
    .getByRole('region', { name: 'left phone' })
    .getByRole('button', { name: 'Newcomer' })
    .click();

  await expect(
    page
      .getByTitle('left phone')
      .contentFrame()
      .getByRole('textbox', { name: 'Handle' }),
  ).toBeVisible();
  await expect(
    page
      .getByTitle('right phone')
      .contentFrame()
      .getByRole('button', { name: 'Continue with e-mail' }),
  ).toBeVisible();
  await expect(page.getByRole('list', { name: 'Mail inbox' })).toContainText(
    'newcomer@sample.example',
  );
});
