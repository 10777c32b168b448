import type { Page } from '@playwright/test';
import { expect, signIn, test } from './support';

const DAY = new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10);

// Phoenix has no daylight saving, so its offset can be written down.
test.use({ timezoneId: 'America/Phoenix' });
const at = (time: string) => new Date(`${DAY}T${time}-07:00`);

/** Records system notifications, which a headless browser does not show. */
async function systemNotifications(page: Page) {
  const titles: string[] = [];
  await page.exposeFunction('noteNotification', (title: string) => titles.push(title));
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    constructor(title) { noteNotification(title); }
    close() {}
  }`);
  return titles;
}

/** Lets pending timers run, then moves the clock on and stops it. */
async function waitUntil(page: Page, time: string) {
  await page.clock.runFor(1000);
  await page.clock.pauseAt(at(time));
}

test('check 4: a visit at 10:00 is announced at 9:30, and a due task at 8:00', async ({
  page,
  dealership,
}) => {
  const { rep } = dealership;
  const customer = await dealership.createCustomer();
  const visit = await dealership.addVisit(customer, { scheduledAt: at('10:00') });
  const cancelled = await dealership.addVisit(customer, { scheduledAt: at('09:00') });
  await rep.patch(`/visits/${cancelled.id}`, { status: 'cancelled' });
  await rep.post('/tasks', { title: 'Send the rotor quote', dueDate: DAY });
  const notified = await systemNotifications(page);
  const toast = page.getByTestId('toast');
  await page.clock.install({ time: at('07:00') });
  await signIn(page, rep);
  await expect(page.getByTestId('task-row')).toBeVisible();

  await waitUntil(page, '07:59:58');
  expect(notified).toEqual([]);
  await waitUntil(page, '08:00:00');
  await expect(toast).toHaveText(/Task due today.*Send the rotor quote/);

  await waitUntil(page, '09:29:58');
  expect(notified).toEqual(['Task due today']);
  await waitUntil(page, '09:30:00');
  await expect(toast).toHaveText(/Visit at 10:00 AM.*Harbor Collision/);
  await expect.poll(() => notified).toEqual(['Task due today', 'Visit at 10:00 AM']);

  await page.clock.resume();
  await toast.click();
  await expect(page).toHaveURL(new RegExp(`/visits/${visit.id}$`));
});

test('a reminder that is switched off stays off, and leaves the others on', async ({
  page,
  dealership,
}) => {
  const { rep } = dealership;
  await dealership.addVisit(await dealership.createCustomer(), { scheduledAt: at('08:20') });
  await rep.post('/tasks', { title: 'Send the rotor quote', dueDate: DAY });
  const notified = await systemNotifications(page);
  await page.clock.install({ time: at('07:00') });
  await signIn(page, rep);
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Visit reminders' }).click();
  await page.goto('/');
  await expect(page.getByTestId('task-row')).toBeVisible();

  await waitUntil(page, '08:00:00');
  await expect.poll(() => notified).toEqual(['Task due today']);
});
