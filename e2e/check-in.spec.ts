import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from './support';
import {
  expectVisit,
  notesBox,
  openFromToday,
  plannedVisit,
  shown,
  standAt,
  startVisit,
  tap,
} from './support/visits';

const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();

async function checkOut(page: Page, outcome = 'Productive') {
  await tap(page, outcome, 'radio');
  await tap(page, 'Check out');
}

/** Counts the page's requests for a position, each of which could show a prompt. */
async function countLocationCalls(page: Page) {
  let calls = 0;
  await page.exposeFunction('noteLocationCall', () => calls++);
  await page.addInitScript(`{
    const ask = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    navigator.geolocation.getCurrentPosition = (...given) => (noteLocationCall(), ask(...given));
  }`);
  return () => calls;
}

test('check 5: a check-in 2 km away warns and stores the distance, and the next gets its own fix', async ({
  page,
  dealership,
}) => {
  const { rep } = dealership;
  const far = await plannedVisit(dealership);
  const near = await plannedVisit(dealership, { name: 'Canal Motors' });
  const locationCalls = await countLocationCalls(page);
  await standAt(page, 2000);
  await signIn(page, rep);
  await openFromToday(page, 'Harbor Collision');
  await expect(shown(page, 'Your location is recorded once')).toBeVisible();
  expect(locationCalls()).toBe(0);

  await tap(page, 'Check in');
  await expect(page.getByTestId('toast')).toContainText('2,000 m from the shop');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectVisit(rep, far.visit).toMatchObject({
    status: 'in_progress',
    checkInDistanceM: 2000,
    checkInAccuracyM: 10,
  });
  await expect(page.getByTestId('toast')).toBeHidden();
  await expect(page.getByRole('alert')).toContainText('more than 500 m away');
  await expectAccessible(page);

  await checkOut(page);
  await standAt(page, 0);
  await tap(page, 'Next: Canal Motors');
  await tap(page, 'Check in');
  await expect(shown(page, /^At the shop$/)).toBeVisible();
  await expectVisit(rep, near.visit).toMatchObject({ checkInDistanceM: 0 });
  expect(locationCalls()).toBe(2);

  // The next stop took the first one's place, in the address and in the way back.
  await expect(page).toHaveURL(`/visits/${near.visit.id}`);
  await tap(page, 'Back');
  await expect(page).toHaveURL('/');
});

test('check 6: check-out is blocked without an outcome, and then sets the last visit', async ({
  page,
  dealership,
}) => {
  const { rep } = dealership;
  const { customer, visit } = await plannedVisit(dealership);
  await standAt(page, 500);
  await signIn(page, rep);
  await openFromToday(page, 'Harbor Collision');
  await tap(page, 'Check in');
  await expect(shown(page, /^At the shop$/)).toBeVisible();
  await expect(shown(page, 'Checked in 500 m away')).toBeVisible();

  await tap(page, 'Check out');
  await expect(page.getByRole('alert')).toHaveText('Choose an outcome to check out');
  await expectVisit(rep, visit).toMatchObject({ status: 'in_progress', outcome: null });
  expect((await rep.get(`/customers/${customer.id}`)).lastVisitAt).toBeNull();

  await checkOut(page);
  await expectVisit(rep, visit).toMatchObject({ status: 'completed', outcome: 'productive' });
  const { checkOutAt } = await rep.get(`/visits/${visit.id}`);
  expect((await rep.get(`/customers/${customer.id}`)).lastVisitAt).toBe(checkOutAt);

  await tap(page, 'Plan the next visit');
  await tap(page, 'In 2 weeks', 'radio');
  await expectAccessible(page);
  await tap(page, 'Plan visit');
  await expect(page.getByRole('button', { name: /^Next visit: / })).toBeVisible();
  await expect
    .poll(async () => (await rep.get('/visits')).items.filter((each: any) => each.id !== visit.id))
    .toMatchObject([{ status: 'planned', customerId: customer.id, purpose: 'Weekly call' }]);
  await tap(page, 'Back to Today');
  await expect(page.getByRole('button', { name: /Harbor Collision.*Completed/ })).toBeVisible();
});

test('check 12: with location denied the visit starts, and nothing asks again', async ({
  page,
  dealership,
}) => {
  const { rep } = dealership;
  const first = await plannedVisit(dealership);
  const second = await plannedVisit(dealership, { name: 'Canal Motors' });
  const locationCalls = await countLocationCalls(page);
  await signIn(page, rep);
  await openFromToday(page, 'Harbor Collision');
  // With no grant, a headless browser dismisses its prompt.
  await tap(page, 'Check in');
  await expect(shown(page, 'location unavailable')).toBeVisible();
  await expect(notesBox(page)).toBeVisible();
  const noLocation = { checkInLat: null, checkInLng: null, checkInDistanceM: null };
  await expectVisit(rep, first.visit).toMatchObject({
    status: 'in_progress',
    checkInNoFixReason: 'denied',
    ...noLocation,
  });
  await tap(page, 'How to allow it in settings');
  await expect(page.getByTestId('toast')).toContainText('allow Location');

  await checkOut(page, 'No contact');
  await page.goto(`/visits/${second.visit.id}`);
  await tap(page, 'Check in');
  await expect(shown(page, 'location unavailable')).toBeVisible();
  await expectVisit(rep, second.visit).toMatchObject({ status: 'in_progress', ...noLocation });
  expect(locationCalls()).toBe(1);
});

test('the editor does not wait for a position, and a page closed meanwhile leaves the visit standing', async ({
  page,
  dealership,
}) => {
  const { visit } = await plannedVisit(dealership);
  await page.addInitScript('navigator.geolocation.getCurrentPosition = () => {}');
  await signIn(page, dealership.rep);
  await openFromToday(page, 'Harbor Collision');
  await tap(page, 'Check in');
  await expect(notesBox(page)).toBeVisible();
  await expect(shown(page, 'Finding your location')).toBeVisible();
  await expectVisit(dealership.rep, visit).toMatchObject({ status: 'in_progress' });

  await page.reload();
  await expect(shown(page, 'location unavailable')).toBeVisible();
  await expect(shown(page, 'may have been closed while it was looking')).toBeVisible();
  await expectVisit(dealership.rep, visit).toMatchObject({ checkInLat: null });
});

test('offline, the briefing is readable and a whole stop queues; a double tap is one check-in', async ({
  page,
  context,
  dealership,
}) => {
  const { rep, manager } = dealership;
  const { customer, visit } = await plannedVisit(dealership);
  const customerId = customer.id;
  await manager.post('/contacts', { customerId, name: 'Dana Wolfe', phone: '312-555-0199' });
  await rep.post('/issues', { customerId, category: 'damaged', description: 'Cracked headlamp' });
  await rep.post('/tasks', { customerId, title: 'Send quote', dueDate: '2099-01-01' });
  for (const [index, notes] of ['Newest', ' ', 'Second', 'Third', 'Oldest'].entries()) {
    const scheduledAt = daysAgo(30 + index);
    await dealership.addVisit(customer, { repId: manager.id, scheduledAt, notes });
  }
  await standAt(page, 40);
  await signIn(page, rep);
  await expect(page.getByRole('button', { name: /Harbor Collision.*Planned/ })).toBeVisible();
  await context.setOffline(true);

  await openFromToday(page, 'Harbor Collision');
  await expect(page.getByRole('link', { name: 'Call Dana Wolfe, 312-555-0199' })).toBeVisible();
  await expect(page.getByRole('link', { name: '410 Canal Street, open in maps' })).toBeVisible();
  const notes = shown(page, /^(Newest|Second|Third|Oldest)$/);
  await expect(notes).toHaveText(['Newest', 'Second', 'Third']);
  await expect(shown(page, /\d.* · Morgan Hale$/)).toHaveCount(3);
  await expect(shown(page, 'Cracked headlamp')).toBeVisible();
  await expect(shown(page, 'Send quote')).toBeVisible();
  await expectAccessible(page);

  // Both taps land before the screen can redraw.
  await page.getByRole('button', { name: 'Check in', exact: true }).evaluate((button: any) => {
    button.click();
    button.click();
  });
  await expect(shown(page, /^At the shop$/)).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await expect(notesBox(page)).toBeInViewport();
  await notesBox(page).fill('Needs four rotors');
  await checkOut(page);
  await expect(shown(page, /^Unsynced$/)).toBeVisible();

  await context.setOffline(false);
  await expectVisit(rep, visit).toMatchObject({
    status: 'completed',
    checkInDistanceM: 40,
    notes: 'Needs four rotors',
    // One change each for the check-in, its fix, the notes and the check-out.
    version: visit.version + 4,
  });
  await expect(shown(page, /unsynced/i)).toHaveCount(0);
});

test('a good fix can become a shop’s location or correct it, and a vague one cannot', async ({
  page,
  dealership,
}) => {
  const { rep } = dealership;
  const unpinned = await plannedVisit(dealership, { lat: null, lng: null });
  const wrong = await plannedVisit(dealership, { name: 'Canal Motors' });
  const vague = await plannedVisit(dealership, { name: 'Delta Auto' });
  const pinOf = ({ customer }: any) => expect.poll(() => rep.get(`/customers/${customer.id}`));
  await standAt(page, 900, 100);
  await signIn(page, rep);

  await openFromToday(page, 'Harbor Collision');
  await tap(page, 'Check in');
  await expect(shown(page, 'Distance unknown')).toBeVisible();
  await tap(page, "Save as this shop's location");
  await pinOf(unpinned).toMatchObject({ lng: -87.6298, pinMovedBy: rep.id });
  await expectVisit(rep, unpinned.visit).toMatchObject({ checkInDistanceM: null });
  await checkOut(page);

  await tap(page, 'Next: Canal Motors');
  await tap(page, 'Check in');
  await tap(page, 'Correct the shop’s location');
  await tap(page, 'Move it');
  await pinOf(wrong).toMatchObject({ lat: expect.closeTo(41.8862, 3), pinMovedBy: rep.id });
  await expect(shown(page, 'Location set by Riley Stone')).toBeVisible();
  await expectVisit(rep, wrong.visit).toMatchObject({ checkInDistanceM: 900 });
  await checkOut(page);

  await standAt(page, 2000, 3000);
  await tap(page, 'Next: Delta Auto');
  await tap(page, 'Check in');
  await expect(page.getByTestId('toast')).toContainText('approximate: it may be off by 3,000 m');
  await expect(shown(page, /^About 2,000 m from the shop$/)).toBeVisible();
  await expect(shown(page, 'Correct the shop’s location')).toHaveCount(0);
  await expectVisit(rep, vague.visit).toMatchObject({ checkInAccuracyM: 3000 });
});

test('“Check in now” closes the visit left open and carries on; “Rescheduled” makes the clone', async ({
  page,
  dealership,
}) => {
  const { rep } = dealership;
  const { visit: leftOpen } = await plannedVisit(dealership);
  const other = await dealership.createCustomer({ name: 'Canal Motors' });
  await startVisit(rep, leftOpen);
  await standAt(page, 20);
  await signIn(page, rep);
  const bar = page.getByRole('button', { name: /visit in progress at Harbor Collision/ });
  for (const name of ['Schedule', 'Insights', 'Today', 'Customers']) {
    await page.getByRole('tab', { name }).click();
    await expect(bar).toBeVisible();
  }
  await bar.click();
  await expect(page).toHaveURL(`/visits/${leftOpen.id}`);

  await page.goto(`/customers/${other.id}`);
  await tap(page, 'Check in now');
  await expect(shown(page, 'The visit to Harbor Collision has been open')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'No contact');
  await expect(notesBox(page)).toBeVisible();
  await expectVisit(rep, leftOpen).toMatchObject({ status: 'completed', outcome: 'no_contact' });

  await checkOut(page, 'Rescheduled');
  await page.getByLabel('Date', { exact: true }).fill('2001-01-01');
  await tap(page, 'Reschedule');
  await expect(shown(page, 'Choose today or a later day')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2099-03-04');
  await page.getByLabel('Start time').fill('14:30');
  await tap(page, 'Reschedule');
  await expect
    .poll(async () => {
      const { items } = await rep.get(`/visits?customerId=${other.id}`);
      return items.sort((a: any, b: any) => a.scheduledAt.localeCompare(b.scheduledAt));
    })
    .toMatchObject([
      { status: 'completed', outcome: 'rescheduled', checkInDistanceM: 20 },
      { status: 'planned', scheduledAt: new Date('2099-03-04T14:30').toISOString() },
    ]);
});

test('a check-in held up by a visit open on another device asks for its outcome', async ({
  page,
  context,
  dealership,
}) => {
  const { rep } = dealership;
  const here = await plannedVisit(dealership);
  const elsewhere = await plannedVisit(dealership, { name: 'Canal Motors' });
  await standAt(page, 20);
  await signIn(page, rep);
  await openFromToday(page, 'Harbor Collision');
  await context.setOffline(true);
  await startVisit(rep, elsewhere.visit);
  await tap(page, 'Check in');
  await notesBox(page).fill('Typed before the question');

  // The question waits for a sheet that is open, over which iOS would refuse to show it.
  await checkOut(page, 'Rescheduled');
  const pulled = page.waitForResponse('**/api/sync*');
  await context.setOffline(false);
  await pulled;
  await page.waitForTimeout(1000);
  await expect(page.getByText('has been open')).toHaveCount(0);
  await tap(page, 'Close');

  await expect(shown(page, 'The visit to Canal Motors has been open')).toBeVisible();
  await tap(page, 'Rescheduled');
  await tap(page, 'Reschedule');
  await expectVisit(rep, elsewhere.visit).toMatchObject({ outcome: 'rescheduled' });
  await expectVisit(rep, here.visit).toMatchObject({
    status: 'in_progress',
    checkInDistanceM: 20,
    notes: 'Typed before the question',
  });
});

test('a manager reads how a visit went and closes one left open', async ({ page, dealership }) => {
  const { rep, manager } = dealership;
  const { visit } = await plannedVisit(dealership);
  await manager.patch(`/visits/${visit.id}`, { status: 'cancelled' });
  await startVisit(rep, visit, {
    baseVersion: visit.version,
    checkInAt: new Date(Date.now() + 3_600_000).toISOString(),
    checkInLat: 42,
    checkInLng: -87,
    checkInDistanceM: 501,
    checkInAccuracyM: 0,
    checkInMocked: true,
    notes: 'Owner away <b>until</b> Monday',
  });
  await signIn(page, manager);
  await page.goto(`/visits/${visit.id}`);
  for (const text of [
    /· Riley Stone ·/,
    '501 m from the shop',
    'Mock location',
    'had been cancelled before the rep’s phone heard',
    'The phone’s clock was ahead',
    'Owner away <b>until</b> Monday',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(notesBox(page)).toHaveCount(0);
  await expectAccessible(page);

  await tap(page, 'Close this visit');
  await tap(page, 'No contact');
  await expect(shown(page, 'Closed by Morgan Hale')).toBeVisible();
  await expect(shown(page, /^No contact$/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Step 3 of 3: Done' })).toContainText(/\d:\d\d/);
  await expectVisit(manager, visit).toMatchObject({ outcome: 'no_contact', closedBy: manager.id });
});

test('a manager sees each other location result in the rep’s words', async ({
  page,
  dealership,
}) => {
  const { rep, manager } = dealership;
  const fix = { checkInLat: 42, checkInLng: -87 };
  await signIn(page, manager);
  for (const [words, location, shop] of [
    [/At the shop.*500 m away/, { ...fix, checkInDistanceM: 500 }],
    [/About 900 m.*off by 2,000 m/, { ...fix, checkInDistanceM: 900, checkInAccuracyM: 2000 }],
    [/Distance unknown/, fix, { lat: null, lng: null }],
    [/location unavailable.*declined/, { checkInNoFixReason: 'denied' }],
    [/location unavailable.*blocked/, { checkInNoFixReason: 'denied_for_good' }],
    [/location unavailable.*turned off/, { checkInNoFixReason: 'services_off' }],
    [/location unavailable.*in time/, { checkInNoFixReason: 'no_fix_in_time' }],
    [/location unavailable.*not answered/, { checkInNoFixReason: 'prompt_unanswered' }],
  ] as [RegExp, object, object?][]) {
    const { visit } = await plannedVisit(dealership, shop);
    await startVisit(rep, visit, location);
    await rep.patch(`/visits/${visit.id}`, { status: 'completed', outcome: 'productive' });
    await page.goto(`/visits/${visit.id}`);
    await expect(shown(page, words)).toBeVisible();
  }
});

test('a planned visit can be edited, rescheduled, cancelled or deleted', async ({
  page,
  dealership,
}) => {
  const { rep } = dealership;
  const moved = await plannedVisit(dealership);
  const deleted = await plannedVisit(dealership, { name: 'Canal Motors' });
  await signIn(page, rep);

  await openFromToday(page, 'Canal Motors');
  await tap(page, 'Edit');
  await expect(page).toHaveURL(`/visits/${deleted.visit.id}/edit`);
  await expectAccessible(page);
  await tap(page, 'Back');
  await tap(page, 'Delete');
  await tap(page, 'Keep it');
  await tap(page, 'Delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).last().click();

  await openFromToday(page, 'Harbor Collision');
  await tap(page, 'Reschedule');
  await page.getByRole('dialog').getByRole('button', { name: 'Reschedule' }).click();
  await tap(page, /^Next visit: /);
  await tap(page, 'Cancel');
  await tap(page, 'Cancel visit');
  const cancelled = { customerId: moved.customer.id, status: 'cancelled' };
  await expect
    .poll(async () => (await rep.get('/visits')).items)
    .toMatchObject([cancelled, cancelled]);

  await page.goto(`/visits/${deleted.visit.id}`);
  await expect(shown(page, 'Visit not found')).toBeVisible();
});
