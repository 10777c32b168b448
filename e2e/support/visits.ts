import { expect, type Page } from '@playwright/test';
import { metresFromShop, type Account, type Dealership } from './api';

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const tap = (page: Page, name: string | RegExp, role: 'button' | 'radio' = 'button') =>
  page.getByRole(role, { name, exact: true }).click();

export const notesBox = (page: Page) => page.getByRole('textbox', { name: 'Notes', exact: true });

export const notesLine = (page: Page) => page.getByTestId('notes-status').filter({ visible: true });

/** Allows location, with the device this many metres from the shop. */
export async function standAt(page: Page, metres: number, accuracy?: number) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(metresFromShop(metres, accuracy));
}

/** Polls the server's record of a visit. */
export const expectVisit = (reader: Account, { id }: { id: string }) =>
  expect.poll(() => reader.get(`/visits/${id}`));

/** Checks in through the API, as another of the rep's devices would. */
export const startVisit = (rep: Account, { id }: { id: string }, fields: object = {}) =>
  rep.patch(`/visits/${id}`, { status: 'in_progress', ...fields });

/** Makes the page sync now, as it does when the network returns. */
export const nudgeSync = (page: Page) => page.evaluate("dispatchEvent(new Event('online'))");

export const openFromToday = (page: Page, shop: string) =>
  tap(page, new RegExp(`${shop}.*Planned`));

export async function plannedVisit(dealership: Dealership, fields: object = {}) {
  const customer = await dealership.createCustomer(fields);
  return { customer, visit: await dealership.addVisit(customer) };
}
