import { button, expect, expectAccessible, pick, radio, signIn, test } from './support';

const dayFromNow = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toLocaleDateString('sv-SE');

test('a task is added, changed, ticked off, reopened and deleted', async ({ page, dealership }) => {
  const { rep, manager } = dealership;
  const customer = await dealership.createCustomer();
  await manager.post('/tasks', { title: 'Not the rep’s', dueDate: dayFromNow(1) });
  const stored = async () => (await rep.get('/tasks')).items;
  await signIn(page, rep);
  await page.goto('/tasks');
  await expect(page.getByText('No open tasks')).toBeVisible();

  await button(page, 'Add a task').click();
  await button(page, 'Save task').click();
  await expect(page.getByText('Title is required')).toBeVisible();
  await page.getByLabel('Title').fill('Send the rotor quote');
  await pick(page, 'Customer', 'Harbor Collision');
  await page.getByLabel('Due date').fill(dayFromNow(-1));
  await button(page, 'Save task').click();
  await expect(page.getByText('The due date cannot be in the past')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Due date').fill(dayFromNow(0));
  await button(page, 'Save task').click();
  const row = page.getByTestId('task-row');
  await expect(row).toHaveText(/Send the rotor quote.*Harbor Collision.*Due today/);
  await expect.poll(stored).toMatchObject([{ customerId: customer.id, assigneeId: rep.id }]);
  await expectAccessible(page);

  await row.getByRole('button').click();
  await radio(page, 'High').click();
  await expectAccessible(page);
  await button(page, 'Save task').click();
  await expect(row).toContainText('High priority');

  await row.getByRole('checkbox').click();
  await expect.poll(stored).toMatchObject([{ status: 'done', doneAt: expect.any(String) }]);
  await radio(page, 'Done (1)').click();
  await row.getByRole('checkbox', { checked: true }).click();
  await expect.poll(stored).toMatchObject([{ status: 'open', doneAt: null, priority: 'high' }]);

  await radio(page, 'Open (1)').click();
  await row.getByRole('button').click();
  await button(page, 'Delete task').click();
  await button(page, 'Cancel').click();
  expect(await stored()).toHaveLength(1);
  await button(page, 'Delete task').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No open tasks')).toBeVisible();
  await expect.poll(stored).toEqual([]);
});

test('a due date is the same day on either side of the date line', async ({
  dealership,
  openDevice,
}) => {
  const { rep, manager } = dealership;
  const dueDate = `${new Date().getFullYear() + 2}-03-01`;
  const east = await openDevice({ timezoneId: 'Pacific/Kiritimati' });
  await signIn(east, manager);
  await east.goto('/tasks');
  await button(east, 'Add task').click();
  await east.getByLabel('Title').fill('Count the cores');
  await east.getByLabel('Due date').fill(dueDate);
  await pick(east, 'Assignee', rep.displayName);
  await button(east, 'Save task').click();
  await expect(east.getByTestId('task-row')).toHaveText(/Riley Stone.*Due Mar 1, /);
  await expect.poll(async () => (await rep.get('/tasks')).items).toMatchObject([{ dueDate }]);

  const west = await openDevice({ timezoneId: 'Pacific/Pago_Pago' });
  await signIn(west, rep);
  await west.getByTestId('toast').filter({ hasText: 'Task assigned to you' }).click();
  await expect(west.getByLabel('Due date')).toHaveValue(dueDate);
  await west.goto('/tasks');
  await expect(west.getByTestId('task-row')).toContainText('Due Mar 1, ');
});
