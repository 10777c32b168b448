import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  PASSWORD,
  pick,
  radio,
  signIn,
  tab,
  test,
  textBox,
} from './support';
import { notesBox, shown, standAt, tap } from './support/visits';

async function signUpAs(page: Page, name: string) {
  const account = { email: `${crypto.randomUUID()}@example.com`, password: PASSWORD };
  await page.goto('/');
  await tap(page, 'Sign up');
  await textBox(page, 'Name').fill(name);
  await textBox(page, 'Email').fill(account.email);
  await textBox(page, 'Password').fill(account.password);
  await tap(page, 'Create account');
  return account;
}

async function createDealership(page: Page) {
  await textBox(page, 'Dealership name').fill('Lakeside Parts');
  await tap(page, 'Create dealership');
}

test('check 1: a new user creates a dealership, becomes its manager and finds every tab empty', async ({
  page,
}) => {
  await signUpAs(page, 'Morgan Hale');
  await tap(page, 'Create dealership');
  await expect(shown(page, 'Dealership name is required')).toBeVisible();
  await expectAccessible(page);
  await createDealership(page);

  const emptyStates = {
    Today: 'No visits today',
    Schedule: 'No visits this week',
    Customers: 'Add your first customer',
    Insights: 'No sales data yet — import to begin',
  };
  for (const [name, text] of Object.entries(emptyStates)) {
    await tab(page, name).click();
    await expect(shown(page, text)).toBeVisible();
  }
  await tap(page, 'Menu');
  await expect(page.getByRole('dialog')).toContainText(/Morgan Hale.*Lakeside Parts.*Manager/);
  await expectAccessible(page);
});

test('a wrong password and a missing connection each say so, and keep what was typed', async ({
  page,
  context,
  dealership: { rep },
}) => {
  await page.goto('/customers');
  await textBox(page, 'Email').fill(` ${rep.email.toUpperCase()}`);
  await textBox(page, 'Password').fill('not the password');
  await tap(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('Wrong e-mail or password');
  await expectAccessible(page);

  await textBox(page, 'Password').fill(rep.password);
  await context.setOffline(true);
  await tap(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('Signing in needs a connection');
  await context.setOffline(false);
  await tap(page, 'Sign in');
  await expect(shown(page, 'No visits today')).toBeVisible();
});

test('from sign-up to a finished visit, which is still there after a server restart', async ({
  page,
  openDevice,
  server,
}) => {
  const manager = await signUpAs(page, 'Morgan Hale');
  await createDealership(page);
  await tap(page, 'Menu');
  await tap(page, 'Team');
  await tap(page, 'Invite a member');
  await tap(page, 'Create invite code');
  const code = await page
    .getByRole('dialog')
    .getByText(/^[A-Z\d]{6}$/)
    .innerText();

  const phone = await openDevice();
  await signUpAs(phone, 'Riley Stone');
  await textBox(phone, 'Invite code').fill(code);
  await tap(phone, 'Join dealership');
  await expect(shown(phone, 'No visits today')).toBeVisible();

  await page.goto('/customers');
  await tap(page, 'Add your first customer');
  await textBox(page, 'Business name').fill('Harbor Collision');
  await radio(page, 'Collision').click();
  await textBox(page, 'Account number').fill('0123');
  await pick(page, 'Assigned rep', 'Riley Stone');
  await tap(page, 'Save');
  await expect(shown(page, 'Account 0123')).toBeVisible();
  await expect(button(page, 'Sync: Up to date')).toBeVisible();

  await standAt(phone, 0);
  await phone.reload();
  await tap(phone, 'Schedule visit');
  await pick(phone, 'Customer', 'Harbor Collision');
  await phone.getByLabel('Start time').fill('10:00');
  await tap(phone, 'Save');
  await tap(phone, /^10:00 AM Harbor Collision/);
  await tap(phone, 'Check in');
  await notesBox(phone).fill('Wants a quote on two bumper covers');
  await tap(phone, 'Productive', 'radio');
  await tap(phone, 'Check out');
  await expect(button(phone, 'Check out')).toBeHidden();
  await expect(button(phone, 'Sync: Up to date')).toBeVisible();

  await server.restart();
  const office = await openDevice();
  await signIn(office, manager);
  await tap(office, /Harbor Collision.*Productive/);
  await expect(shown(office, 'Wants a quote on two bumper covers')).toBeVisible();
});
