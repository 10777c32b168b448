import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  pick,
  signIn,
  tab,
  test,
  textBox,
  type Account,
} from './support';

const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();

async function openCustomers(page: Page, account: Account) {
  await signIn(page, account);
  await tab(page, 'Customers').click();
}

async function expectShops(page: Page, names: string[]) {
  const rows = page.getByRole('button', { name: /Last visit|Never visited/ });
  await expect(rows).toHaveCount(names.length);
  for (const name of names) await expect(rows.filter({ hasText: name })).toBeVisible();
}

test('check 3: a rep sees the customer assigned to them, and a second rep does not', async ({
  page,
  openDevice,
  dealership: { manager, rep, addMember },
}) => {
  const other = await addMember('Casey Lund');
  await openCustomers(page, manager);
  await expect(button(page, 'Import customers')).toBeVisible();
  await button(page, 'Add your first customer').click();
  await textBox(page, 'Latitude').fill('41.8781');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Name is required',
    'Choose a type',
    'Account number is required',
  ]);
  await expectAccessible(page);
  await textBox(page, 'Business name').fill('Harbor Collision');
  await choose(page, 'Collision');
  await textBox(page, 'Account number').fill('0123');
  await button(page, /^Assigned rep/).click();
  await choose(page, 'Riley Stone');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Give both latitude and longitude, or neither');
  await textBox(page, 'Longitude').fill('-87.6298');
  await button(page, 'Save').click();
  await expect(page.getByText('Account 0123')).toBeVisible();
  await expect
    .poll(async () => (await rep.get('/customers')).items)
    .toMatchObject([{ type: 'collision', lat: 41.8781, lng: -87.6298 }]);

  const repPhone = await openDevice();
  await openCustomers(repPhone, rep);
  await expectShops(repPhone, ['Harbor Collision']);

  const otherPhone = await openDevice();
  await openCustomers(otherPhone, other);
  await expect(button(otherPhone, 'Add your first customer')).toBeVisible();
  await otherPhone.goto(page.url());
  await expect(otherPhone.getByText('Customer not found')).toBeVisible();
});

test('a manager searches, filters and reassigns several customers with their work', async ({
  page,
  dealership: { manager, addMember, createCustomer, addVisit },
}) => {
  const casey = await addMember('Casey Lund');
  const munoz = await createCustomer({ name: 'Muñoz Auto Body', phone: '(773) 555-9000' });
  const elm = await createCustomer({ name: 'Elm Street Garage', type: 'mechanical' });
  await createCustomer({ name: 'Northside Tire', type: 'mechanical', assignedRepId: null });
  await manager.post('/contacts', { customerId: elm.id, name: 'Zoë Park', phone: '555-0100' });
  const planned = await addVisit(munoz);
  const made = `/visits/${(await addVisit(elm, { repId: manager.id })).id}`;
  const now = new Date();
  await manager.patch(made, { status: 'in_progress', checkInAt: now });
  await manager.patch(made, { status: 'completed', outcome: 'productive', checkOutAt: now });
  await openCustomers(page, manager);
  await expectShops(page, ['Elm', 'Muñoz', 'Northside']);
  await expectAccessible(page);

  for (const [query, name] of Object.entries({ MUNOZ: 'Muñoz', zoe: 'Elm', '773-555': 'Muñoz' })) {
    await page.getByRole('searchbox').fill(query);
    await expectShops(page, [name]);
  }
  await choose(page, 'Mechanical (0)');
  await button(page, 'Clear search and filters').click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await page.getByRole('checkbox', { name: 'Not visited in 30+ days (2)' }).click();
  await choose(page, 'Mechanical (1)');
  await expectShops(page, ['Northside']);
  await choose(page, 'All');
  await page.getByRole('checkbox', { name: 'Not visited' }).click();
  await button(page, 'All reps').click();
  await choose(page, 'Riley Stone');
  await expectShops(page, ['Elm', 'Muñoz']);

  await button(page, 'Select to reassign').click();
  await button(page, 'Select all 2').click();
  await button(page, 'Reassign 2 customers').click();
  await button(page, /^Assigned rep/).click();
  await choose(page, 'Casey Lund');
  await expect(page.getByRole('switch', { name: 'Move planned visits' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Reassign').click();
  await expect(page.getByText('No customers match')).toBeVisible();
  await expect.poll(async () => (await casey.get('/customers')).items.length).toBe(2);
  expect((await casey.get('/visits')).items).toMatchObject([{ id: planned.id }]);
});

test('a deactivated rep’s task is unassigned until its customer is given to another', async ({
  page,
  dealership: { manager, rep, addMember, createCustomer },
}) => {
  const casey = await addMember('Casey Lund');
  const { id: customerId } = await createCustomer();
  const task = await rep.post('/tasks', { customerId, title: 'Send quote', dueDate: '2099-01-01' });
  await manager.patch(`/members/${rep.id}`, { active: false });
  await signIn(page, manager);
  await page.goto(`/tasks/${task.id}`);
  await expect(button(page, 'Assignee: unassigned')).toBeVisible();

  await page.goto(`/customers/${customerId}`);
  await button(page, 'Reassign').click();
  await pick(page, 'Assigned rep', 'Casey Lund');
  await button(page, 'Reassign').last().click();
  await expect.poll(async () => (await casey.get('/tasks')).items).toMatchObject([{ id: task.id }]);
});

test('a long list keeps its place, and draws no more rows, under another screen', async ({
  page,
  dealership: { rep, createCustomer },
}) => {
  for (let no = 100; no < 180; no++) await createCustomer({ name: `Shop ${no}` });
  await openCustomers(page, rep);
  await button(page, /Shop 100/).hover();
  await page.mouse.wheel(0, 2000);
  await button(page, /Shop 120/).click();
  await expect(button(page, 'Check in now')).toBeVisible();
  await expectAccessible(page);
  await expect(button(page, /Shop 120.*Never visited/)).toHaveCount(0);
  expect(await page.getByText('Never visited').count()).toBeLessThan(40);
  await button(page, 'Back').click();
  await expect(button(page, /Shop 120/)).toBeInViewport();
  // Today lies under this tab, where the Tab key must not reach.
  await expect(page.getByText('Hi, Riley Stone')).toBeAttached();
  await expect(page.getByText('Hi, Riley Stone')).toBeHidden();
});

test('a search never shows a shop that does not match, and goes on to show all that do', async ({
  page,
  dealership: { rep, createCustomer },
}) => {
  const names = Array.from(
    { length: 60 },
    (_, no) => `Shop ${100 + no} ${no % 3 ? 'Tire' : 'Body'}`,
  );
  for (const name of names) await createCustomer({ name });
  await page.clock.install();
  await openCustomers(page, rep);
  await expect(button(page, /Shop 106/)).toBeVisible();
  const listed = async () =>
    (await button(page, /Shop \d/).allTextContents()).map((row) => /Shop \d+ .{4}/.exec(row)![0]);

  // With the clock stopped, typing never pauses.
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.getByRole('searchbox').pressSequentially('body');
  const matches = names.filter((name) => name.endsWith('Body'));
  expect(await listed()).toEqual(matches.slice(0, 5));

  await page.clock.resume();
  await expect.poll(async () => (await listed()).sort().slice(0, 7)).toEqual(matches.slice(0, 7));
  await button(page, /Shop 100/).hover();
  await page.mouse.wheel(0, 5000);
  await expect(button(page, /Shop 157 Body/)).toBeInViewport();
});

test('a rep edits a customer and its contacts, offline too', async ({
  page,
  context,
  dealership: { rep, createCustomer },
}) => {
  const { id } = await createCustomer();
  await createCustomer({ name: 'Elm Street Garage', accountNo: 'AB-7' });
  await openCustomers(page, rep);
  await button(page, /Harbor Collision/).click();
  await expect(button(page, 'Check in now')).toBeVisible();
  await expect(button(page, /^(Archive|Reassign)$/)).toHaveCount(0);

  await context.setOffline(true);
  await button(page, 'Edit').click();
  await textBox(page, 'Account number').fill('ab-7');
  await button(page, 'Save').click();
  await expect(page.getByText('Account number ab-7 is already in use')).toBeVisible();
  await expectAccessible(page);
  await textBox(page, 'Account number').fill('AB-8');
  await button(page, 'Save').click();
  await expect(page.getByText('Account AB-8')).toBeVisible();

  await button(page, 'Add contact').click();
  await textBox(page, 'Name').fill('Dana Ortiz');
  await button(page, 'Save').click();
  await expect(page.getByText('A contact needs a phone or an e-mail')).toBeVisible();
  await expectAccessible(page);
  await textBox(page, 'Email').fill('dana@example.com');
  await button(page, 'Save').click();
  await button(page, 'Edit Dana Ortiz').click();
  await textBox(page, 'Role').fill('Estimator');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('Estimator')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  const contacts = async () => (await rep.get('/contacts')).items;
  await expect.poll(contacts).toMatchObject([{ customerId: id, role: 'Estimator', phone: null }]);
  expect((await rep.get(`/customers/${id}`)).accountNo).toBe('AB-8');
  await button(page, 'Edit Dana Ortiz').click();
  await button(page, 'Delete contact').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await expect.poll(contacts).toEqual([]);
});

test('a manager archives and restores a customer with history, and deletes one without', async ({
  page,
  dealership: { manager, createCustomer, addVisit },
}) => {
  await addVisit(await createCustomer(), { scheduledAt: '2020-03-03T15:00:00Z' });
  await createCustomer({ name: 'Elm Street Garage' });
  await openCustomers(page, manager);

  await button(page, /Harbor Collision/).click();
  await expect(button(page, /Mar \d, 2020/)).toBeVisible();
  await expect(button(page, 'Delete customer')).toHaveCount(0);
  await button(page, 'Archive').click();
  await button(page, 'Archive').last().click();
  await expect(page.getByText('This customer is archived.')).toBeVisible();
  await button(page, 'Back').click();
  await expectShops(page, ['Elm']);
  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await button(page, /Harbor Collision/).click();
  await button(page, 'Restore').click();
  await button(page, 'Back').click();
  await page.getByRole('checkbox', { name: 'Archived' }).click();

  await button(page, /Elm Street Garage/).click();
  await button(page, 'Delete customer').click();
  await button(page, 'Delete').click();
  await expectShops(page, ['Harbor']);
  await expect
    .poll(async () => (await manager.get('/customers')).items)
    .toMatchObject([{ name: 'Harbor Collision', archived: false }]);
});
