import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from './support';

test.use({ timezoneId: 'America/Chicago' });

const visitCards = (page: Page) => page.getByRole('button', { name: /^\d+:\d\d [AP]M/ });

test('Today lists the day in order, and rolls over at local midnight', async ({
  page,
  dealership: { manager, rep, createCustomer, addVisit },
}) => {
  const harbor = await createCustomer();
  const elm = await createCustomer({ name: 'Elm Street Garage', type: 'mechanical' });
  await addVisit(harbor, { scheduledAt: '2099-06-10T22:30:00-05:00' });
  await addVisit(elm, { scheduledAt: '2099-06-10T09:00:00-05:00' });
  await addVisit(harbor, { scheduledAt: '2099-06-11T00:00:00-05:00' });
  const addTask = (title: string, dueDate: string) => rep.post('/tasks', { title, dueDate });
  await addTask('Collect the cores', '2099-06-09');
  await addTask('Quote the bumper', '2099-06-10');
  await addTask('Drop off the catalogue', '2099-06-11');
  const issue = { customerId: harbor.id, category: 'damaged' };
  await rep.post('/issues', { ...issue, description: 'Cracked lamp', assigneeId: rep.id });
  await manager.post('/issues', { ...issue, description: 'Bent rail', assigneeId: manager.id });

  await page.setViewportSize({ width: 390, height: 1200 });
  await page.clock.install({ time: '2099-06-10T23:00:00-05:00' });
  await signIn(page, rep);
  await expect(visitCards(page)).toHaveText([
    /9:00 AM.*Elm Street Garage.*Mechanical/,
    /10:30 PM.*Harbor Collision.*Planned/,
  ]);
  for (const text of ['Collect the cores', 'Quote the bumper', 'Cracked lamp']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(page.getByText(/Drop off the catalogue|Bent rail/)).toHaveCount(0);
  await expect(page.getByRole('button', { name: '0/2 Visits done' })).toBeVisible();
  await expectAccessible(page);

  await page.clock.fastForward('01:00:00');
  await expect(page.getByText('Thursday, June 11')).toBeVisible();
  await expect(visitCards(page)).toHaveText([/12:00 AM.*Harbor Collision/]);
  await expect(page.getByText('Drop off the catalogue')).toBeVisible();

  await visitCards(page).click();
  await expect(page.getByRole('button', { name: 'Check in', exact: true })).toBeVisible();
});

test('a manager’s Today shows the team’s visits with each rep’s name', async ({
  page,
  dealership: { manager, createCustomer, addVisit },
}) => {
  await addVisit(await createCustomer(), { scheduledAt: '2099-06-10T09:00:00-05:00' });
  await page.clock.install({ time: '2099-06-10T08:00:00-05:00' });
  await signIn(page, manager);
  await expect(visitCards(page)).toHaveText([/Harbor Collision.*Riley Stone/]);
});
