import type { Locator, Page } from '@playwright/test';
import { button, expect, expectAccessible, signIn, tab, test } from './support';

// The clocks there go forward on Sunday 8 March 2099.
test.use({ timezoneId: 'America/Chicago' });
const WEDNESDAY_MORNING = '2099-03-04T08:00:00-06:00';

async function carry(page: Page, to: Locator) {
  const box = (await to.boundingBox())!;
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 8 });
}

test.beforeEach(({ page }) => page.clock.install({ time: WEDNESDAY_MORNING }));

test('check 4: a visit scheduled for today at 10:00 appears on Today and in Schedule', async ({
  page,
  dealership: { rep, createCustomer },
}) => {
  await createCustomer();
  await signIn(page, rep);
  await tab(page, 'Schedule').click();
  await button(page, 'Schedule a visit').click();

  await page.getByLabel('Start time').fill('10:00');
  await page.getByLabel('Duration').fill('10');
  await page.getByLabel('Purpose').fill('Show the new brake line');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose a customer',
    'Duration must be from 15 to 240',
  ]);
  await expectAccessible(page);
  await button(page, /^Customer:/).click();
  await page.getByRole('radio', { name: 'Harbor Collision' }).click();
  await page.getByLabel('Duration').fill('45');
  await button(page, 'Save').click();

  const card = button(page, /^10:00 AM Harbor Collision/);
  await expect(button(page, 'Wed 4, 1 visit')).toBeVisible();
  await expect(card).toBeVisible();
  await expectAccessible(page);
  await tab(page, 'Today').click();
  await expect(button(page, '0/1 Visits done')).toBeVisible();
  await expect(card).toBeVisible();
  await expect
    .poll(async () => (await rep.get('/visits')).items)
    .toMatchObject([
      {
        scheduledAt: '2099-03-04T16:00:00.000Z',
        durationMin: 45,
        purpose: 'Show the new brake line',
        repId: rep.id,
      },
    ]);
});

test('a visit moves by drag, by "Move to…" and by its form, keeping its local time', async ({
  page,
  dealership: { rep, createCustomer, addVisit },
}) => {
  const { id } = await addVisit(await createCustomer(), {
    scheduledAt: '2099-03-04T10:00:00-06:00',
  });
  const expectAt = (time: string) =>
    expect
      .poll(async () => (await rep.get(`/visits/${id}`)).scheduledAt)
      .toBe(new Date(time).toISOString());
  const drag = async (from: Locator, to: Locator, saying: string) => {
    await from.hover();
    await page.mouse.down();
    await carry(page, to);
    await expect(page.getByText(saying)).toBeVisible();
    await page.mouse.up();
  };
  await signIn(page, rep);
  await tab(page, 'Schedule').click();

  const card = button(page, /^10:00 AM/);
  const grip = page.getByTestId(`grip-${id}`);
  await drag(grip, tab(page, 'Insights'), 'Drop on a day');
  await drag(card, button(page, /^Sun 8/), 'To Sun, Mar 8');
  await expectAt('2099-03-08T10:00:00-05:00');
  await drag(grip, page.getByRole('heading', { name: 'Fri, Mar 6' }), 'To Fri, Mar 6');
  await expectAt('2099-03-06T10:00:00-06:00');

  await button(page, /^Move to…/).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Thu, Mar 5' }).click();
  await expectAt('2099-03-05T10:00:00-06:00');

  await button(page, /^Move to…/).click();
  await page.getByRole('radio', { name: 'Another date or time…' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2099-03-10');
  await button(page, 'Save').click();
  await expectAt('2099-03-10T10:00:00-05:00');
  await expect(page.getByText('No visits this week')).toBeVisible();
  await button(page, 'Next week').click();
  await expect(button(page, 'Tue 10, 1 visit')).toBeVisible();
  expect((await rep.get(`/visits/${id}`)).version).toBe(5);
});

test('a manager plans for a rep, filters by rep and looks back past the phone’s window', async ({
  page,
  dealership: { manager, addMember, createCustomer, addVisit },
}) => {
  const casey = await addMember('Casey Lund');
  const harbor = await createCustomer();
  await createCustomer({ name: 'Elm Street Garage', assignedRepId: casey.id });
  await addVisit(harbor, { scheduledAt: '2099-03-05T10:00:00-06:00' });
  await addVisit(harbor, { scheduledAt: '2020-03-03T09:00:00-06:00' });
  await signIn(page, manager);
  await tab(page, 'Schedule').click();

  await button(page, 'Add visit').click();
  await button(page, /^Customer:/).click();
  await page.getByRole('radio', { name: 'Elm Street Garage' }).click();
  await expect(button(page, 'Assignee: Casey Lund')).toBeVisible();
  await button(page, 'Save').click();

  const cards = button(page, /^\d+:\d\d [AP]M/);
  await expect(cards).toHaveCount(2);
  // The toast slides over the filter, and would take the click.
  await page.clock.runFor(10_000);
  await expect(page.getByTestId('toast')).toBeHidden();
  await button(page, 'All reps').click();
  await page.getByRole('radio', { name: 'Casey Lund' }).click();
  await expect(cards).toHaveText([/Elm Street Garage.*Casey Lund/]);

  await page.clock.setSystemTime('2020-03-25T08:00:00-05:00');
  await page.reload();
  for (let weeks = 0; weeks < 3; weeks++) await button(page, 'Previous week').click();
  await expect(cards).toHaveText([/9:00 AM.*Harbor Collision.*Missed/]);
});

test('the week opens at today, and earlier days come into view without a jump', async ({
  page,
  dealership: { rep, createCustomer, addVisit },
}) => {
  const tall = await createCustomer({ name: 'Harbor Collision and Frame Straightening Center' });
  const short = await createCustomer({ name: 'Elm' });
  for (const hour of [10, 11, 12, 13, 14, 15, 16, 17]) {
    await addVisit(tall, { scheduledAt: `2099-03-03T${hour}:00:00-06:00`, purpose: 'Returns' });
    await addVisit(short, { scheduledAt: `2099-03-04T${hour}:00:00-06:00` });
  }
  await signIn(page, rep);
  await tab(page, 'Schedule').click();
  const heading = page.getByText('Today · Wed, Mar 4');
  await expect(heading).toBeInViewport();
  await page.clock.runFor(1000);
  const top = async () => (await heading.boundingBox())!.y;
  const start = await top();

  await heading.hover();
  for (const scrolled of [100, 200, 300, 400]) {
    await page.mouse.wheel(0, -100);
    await expect.poll(async () => Math.abs((await top()) - start - scrolled)).toBeLessThan(5);
  }
});
