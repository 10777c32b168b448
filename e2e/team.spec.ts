import type { Page } from '@playwright/test';
import { expect, expectAccessible, PASSWORD, signIn, test } from './support';
import { button } from './support/controls';
import { field } from './support/field';

async function openTeam(page: Page, manager: { email: string; password: string }) {
  await signIn(page, manager);
  await button(page, 'Menu').click();
  await button(page, 'Team').click();
}

async function signUpAndRedeem(page: Page, name: string, code: string) {
  await page.goto('/');
  await button(page, 'Sign up').click();
  await field(page, 'Name').fill(name);
  await page.getByRole('textbox', { name: 'Email' }).fill(`${crypto.randomUUID()}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await button(page, 'Create account').click();
  await field(page, 'Invite code').fill(code);
  await button(page, 'Join dealership').click();
}

test('check 2: an invite made in Team lets one user join as a rep', async ({
  page,
  dealership: { manager },
  openDevice,
}) => {
  await openTeam(page, manager);
  await button(page, 'Invite a member').click();
  await button(page, 'Create invite code').click();
  const code = await page
    .getByRole('dialog')
    .getByText(/^[A-Z\d]{6}$/)
    .innerText();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'Open invites' })).toBeVisible();
  await expect(page.getByText(code)).toBeVisible();
  await expectAccessible(page);

  const joiner = await openDevice();
  await signUpAndRedeem(joiner, 'Dana Cole', code.toLowerCase());
  await expect(joiner.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await joiner.goto('/team');
  await expect(joiner.getByText('Only a manager can open this')).toBeVisible();

  const latecomer = await openDevice();
  await signUpAndRedeem(latecomer, 'Lee Park', code);
  await expect(latecomer.getByText('Invite already used')).toBeVisible();

  await button(page, 'Refresh').click();
  await expect(button(page, /Dana Cole/)).toContainText(/Rep.*Last sync .+ ago/);
  await expect(button(page, /Riley Stone/)).toContainText('Never synced');
  await expect(page.getByText(code)).toBeHidden();
});

test('a manager sets a role, a target and the dealership, given a connection', async ({
  page,
  context,
  dealership: { manager, rep },
}) => {
  await openTeam(page, manager);
  await button(page, /Morgan Hale/).click();
  await page.getByRole('radio', { name: 'Rep' }).click();
  await button(page, 'Save').click();
  await button(page, 'Become a rep').click();
  await expect(page.getByText('A dealership needs at least one active manager')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /Riley Stone/).click();
  await page.getByRole('radio', { name: 'Manager' }).click();
  await field(page, 'Monthly target').fill('42000.5');
  await expectAccessible(page);
  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByText('Changing a team member needs a connection')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Save').click();
  await expect(button(page, /Riley Stone/)).toContainText(/Manager.*\$42,000\.50/);
  expect((await rep.get('/me')).member).toMatchObject({ role: 'manager', monthlyTarget: 42000.5 });

  await button(page, 'Edit').click();
  await field(page, 'Dealership name').fill('Lakeside Auto Supply');
  await field(page, 'Time zone').fill('Toronto');
  await field(page, 'Currency').fill('cad');
  await button(page, 'Save').click();
  await expect(page.getByText('Time zone must be a name such as')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Time zone').fill('America/Toronto');
  await button(page, 'Save').click();
  await expect(button(page, /Riley Stone/)).toContainText('CA$42,000.50');
  expect((await rep.get('/me')).dealership).toMatchObject({
    name: 'Lakeside Auto Supply',
    timeZone: 'America/Toronto',
  });
});

test('a deactivated member returns to Sign-in, and is back by a reset code once reactivated', async ({
  page,
  dealership: { manager, rep },
  openDevice,
}) => {
  const phone = await openDevice();
  await signIn(phone, rep);
  await openTeam(page, manager);
  await button(page, /Riley Stone/).click();
  await button(page, 'Deactivate').click();
  const question = page.getByRole('dialog');
  await expect(question).toContainText('unsynced work on their phone cannot arrive');
  await question.getByRole('button', { name: 'Deactivate' }).click();
  await expect(button(page, 'Reactivate')).toBeVisible();

  await phone.reload();
  await expect(phone.getByText(/deactivated/)).toBeVisible();
  await expect(button(phone, 'Sign in')).toBeVisible();

  await button(page, 'Reactivate').click();
  await button(page, 'Password reset code').click();
  const code = await page.getByText(/^[A-Z\d]{8}$/).innerText();

  await button(phone, 'Forgot it?').click();
  await field(phone, 'Reset code').fill(code);
  await phone.getByRole('textbox', { name: 'Email' }).fill(rep.email);
  await field(phone, 'New password').fill('a brand new password');
  await button(phone, 'Set password').click();
  await expect(phone.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(rep.get('/me'), 'the sign-in by the old password').rejects.toThrow('401');
});
