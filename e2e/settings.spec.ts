import { expect, expectAccessible, signIn, test } from './support';
import { button } from './support/controls';
import { field } from './support/field';

test('a rep changes their name, reminders and password, and signs out', async ({
  page,
  context,
  dealership: { manager, rep },
}) => {
  await signIn(page, rep);
  await button(page, 'Menu').click();
  await button(page, 'Settings').click();
  await expect(page.getByText(rep.email)).toBeVisible();
  await expect(page.getByText('Your next check-in asks for it.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Riley Stone-Ortiz');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('Riley Stone-Ortiz', { exact: true })).toBeVisible();
  expect((await manager.get(`/members/${rep.id}`)).displayName).toBe('Riley Stone-Ortiz');

  await page.getByRole('switch', { name: 'Task reminders' }).click();
  await expect(page.getByRole('switch', { name: 'Task reminders' })).not.toBeChecked();
  await context.grantPermissions(['geolocation']);
  await page.reload();
  await expect(page.getByText('Allowed', { exact: true })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Task reminders' })).not.toBeChecked();

  const password = 'a brand new password';
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not my password');
  await field(page, 'New password').fill(password);
  await button(page, 'Save').click();
  await expect(page.getByText('This is not your current password')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Change password').click();
  await expect(field(page, 'New password')).toBeEmpty();
  expect(JSON.stringify(await context.storageState())).not.toContain(password);

  await field(page, 'Current password').fill(rep.password);
  await field(page, 'New password').fill(password);
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await signIn(page, { email: rep.email, password });
});
