// “Check in now” shows its visit in the place of the customer's page.
import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, radio, signIn, tab, test } from './support';
import type { Dealership } from './support';
import { notesBox, plannedVisit, shown, standAt, startVisit } from './support/visits';

async function openShop(page: Page, { rep, createCustomer }: Dealership) {
  const { id } = await createCustomer();
  await standAt(page, 20);
  await signIn(page, rep);
  await tab(page, 'Customers').click();
  await button(page, /Harbor Collision/).click();
  await expect(shown(page, 'Last notes')).toBeVisible();
  const visits = async () =>
    (await rep.get(`/visits?customerId=${id}`)).items.sort((a: any, b: any) =>
      a.checkInAt.localeCompare(b.checkInAt),
    );
  return { id, visits };
}

test('Back leads to the customer, and each check-in there is a visit of its own', async ({
  page,
  dealership,
}) => {
  const missing: string[] = [];
  page.on('response', (reply) => reply.status() === 404 && missing.push(reply.url()));
  const { id, visits } = await openShop(page, dealership);
  await expect(notesBox(page)).toHaveCount(0);
  await expect(shown(page, 'You are checked in')).toHaveCount(0);

  await button(page, 'Check in now').click();
  await notesBox(page).pressSequentially('Owner is out.', { delay: 30 });
  await expect(page).toHaveURL(/\?visit=/);
  await expect(notesBox(page)).toBeFocused();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(`/customers/${id}`);
  await button(page, 'Back to the visit').click();
  await expect(notesBox(page)).toHaveValue('Owner is out.');
  await radio(page, 'No contact').click();
  await button(page, 'Check out').click();
  await button(page, 'Back').click();

  await button(page, 'Check in now').click();
  await expect(notesBox(page)).toHaveValue('');
  await notesBox(page).fill('Back from lunch.');
  await expect.poll(visits).toMatchObject([
    { status: 'completed', notes: 'Owner is out.', checkInDistanceM: 20 },
    { status: 'in_progress', notes: 'Back from lunch.' },
  ]);
  expect(missing).toEqual([]);
});

test('the browser’s Back and Forward step between it, its customer and the list', async ({
  page,
  dealership,
}) => {
  await openShop(page, dealership);
  await button(page, 'Check in now').click();
  await expect(page).toHaveURL(/\?visit=/);
  await notesBox(page).fill('Wants four rotors.');
  await page.goBack();
  await expect(button(page, 'Back to the visit')).toBeVisible();
  await page.goForward();
  await expect(notesBox(page)).toHaveValue('Wants four rotors.');
  await button(page, 'Back').click();
  await expect(button(page, 'Back to the visit')).toBeVisible();
  await expect(page).not.toHaveURL(/\?visit=/);
  await page.goBack();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('Back leads to a customer that was opened from a link', async ({ page, dealership }) => {
  await openShop(page, dealership);
  await page.reload();
  await button(page, 'Check in now').click();
  await expect(page).toHaveURL(/\?visit=/);
  await button(page, 'Back').click();
  await expect(button(page, 'Back to the visit')).toBeVisible();
});

test('it survives a reload, and leads on to its customer, the next stop and Today', async ({
  page,
  dealership,
}) => {
  await plannedVisit(dealership, { name: 'Canal Motors', accountNo: 'CM-2' });
  await openShop(page, dealership);
  await button(page, 'Check in now').click();
  await notesBox(page).fill('Wants four rotors.');
  await expect(page).toHaveURL(/\?visit=/);
  await page.reload();
  await expect(notesBox(page)).toHaveValue('Wants four rotors.');
  await radio(page, 'Productive').click();
  await shown(page, 'View customer').click();
  await expect(button(page, 'Back to the visit')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Check out').click();
  await button(page, 'Next: Canal Motors').click();
  await shown(page, 'View customer').click();
  await expect(button(page, 'Check in now')).toBeVisible();
  await expect(shown(page, 'Account CM-2')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Check in').click();
  await radio(page, 'Productive').click();
  await button(page, 'Check out').click();
  await button(page, 'Back to Today').click();
  await expect(tab(page, 'Today')).toBeVisible();
});

test('the rep can finish it after the shop is given to another', async ({ page, dealership }) => {
  const { id, visits } = await openShop(page, dealership);
  await button(page, 'Check in now').click();
  await expect.poll(visits).toMatchObject([{ checkInDistanceM: 20 }]);
  await expect(page).toHaveURL(/\?visit=/);
  await dealership.manager.patch(`/customers/${id}`, { assignedRepId: dealership.manager.id });
  await page.reload();
  await expect(shown(page, 'This shop is no longer assigned to you')).toBeVisible();
  await notesBox(page).fill('Handed over.');
  await radio(page, 'Productive').click();
  await button(page, 'Check out').click();
  await expect.poll(visits).toMatchObject([{ status: 'completed', notes: 'Handed over.' }]);
});

test('a customer under a visit holds no second box labelled Notes', async ({
  page,
  dealership,
}) => {
  const { customer, visit } = await plannedVisit(dealership);
  await startVisit(dealership.rep, visit);
  await signIn(page, dealership.rep);
  await page.goto(`/customers/${customer.id}`);
  await expect(page.getByLabel('Notes', { exact: true })).toBeAttached();
  await button(page, 'Back to the visit').click();
  await expect(notesBox(page)).toBeVisible();
  await expect(page.getByLabel('Notes', { exact: true })).toHaveCount(1);
});
