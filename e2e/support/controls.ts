import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const radio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });

export const textBox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** Opens a picker field and chooses an option from its sheet. */
export async function pick(page: Page, field: string, option: string) {
  await button(page, new RegExp(`^${field}: `)).click();
  await page.getByRole('radio', { name: option }).click();
}
