import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

export function createEmail() {
  return `${randomUUID()}@kikir.example`;
}

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: 'Code' });
}

export async function readMailedCode(page: Page, email: string) {
  const response = await fetch(new URL('/preview/inbox', page.url()));
  const inbox = await response.json();
  return inbox.find(mail => mail.to === email).subject.match(/\d{6}/)[0];
}

export async function signIn(page: Page, email: string) {
  await submitEmail(page, email);
  await expect(getCodeField(page)).toBeVisible();
  await getCodeField(page).fill(await readMailedCode(page, email));
}
