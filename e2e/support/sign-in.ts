import { expect, type Page } from '@playwright/test';

/** Signs in through the form, and waits until it has gone. */
export async function signIn(page: Page, account: { email: string; password: string }, url = '/') {
  await page.goto(url);
  await page.getByLabel('Email', { exact: true }).fill(account.email);
  const password = page.getByLabel('Password', { exact: true });
  await password.fill(account.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(password).toBeHidden();
}
