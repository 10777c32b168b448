// What a finger and an on-screen keyboard do differently from a mouse.
import type { Locator, Page } from '@playwright/test';
import { button, expect, radio, signIn, tab, test } from './support';
import {
  expectVisit,
  notesBox,
  notesLine,
  openFromToday,
  plannedVisit,
  standAt,
} from './support/visits';

test.use({ hasTouch: true });

async function centreOf(control: Locator) {
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Each taps a control twice, the second time once `answer` shows that the screen has redrawn. */
async function doubleTappers(page: Page) {
  const screen = await page.context().newCDPSession(page);
  // The touches carry their own times, so that a slow machine cannot stretch the gap.
  let seconds = Date.now() / 1000;
  const touch = async (at: { x: number; y: number }, secondsLater: number) => {
    const timestamp = (seconds += secondsLater);
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [at],
      timestamp,
    });
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  };
  return {
    async finger(control: Locator, answer: Locator) {
      const at = await centreOf(control);
      await touch(at, 1);
      await expect(answer).toBeVisible();
      await touch(at, 0.2);
    },
    async mouse(control: Locator, answer: Locator) {
      await control.click();
      await expect(answer).toBeVisible();
      await page.mouse.down({ clickCount: 2 });
      await page.mouse.up({ clickCount: 2 });
    },
  };
}

test('a main button acts once, and not when the finger slides off it', async ({
  page,
  context,
  dealership,
}) => {
  const { visit } = await plannedVisit(dealership);
  await plannedVisit(dealership, { name: 'Canal Motors' });
  await standAt(page, 0);
  await signIn(page, dealership.rep);
  await openFromToday(page, 'Harbor Collision');

  const { x, y } = (await button(page, 'Check in').boundingBox())!;
  const screen = await context.newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...heights: number[]) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: heights.map((height) => ({ x: x + 40, y: height })),
    });
  await touch('touchStart', y + 20);
  await touch('touchMove', y - 100);
  await touch('touchEnd');

  await button(page, 'Check in').tap();
  await notesBox(page).fill('Wants four rotors.');
  await radio(page, 'Productive').tap();
  await notesBox(page).tap();
  await button(page, 'Check out').tap();
  await expectVisit(dealership.rep, visit).toMatchObject({
    status: 'completed',
    notes: 'Wants four rotors.',
  });
  // A second press would have landed on the button that took its place.
  await expect(button(page, 'Next: Canal Motors')).toBeVisible();
  await expect(notesBox(page)).not.toBeFocused();
});

for (const pointer of ['finger', 'mouse'] as const) {
  test(`a ${pointer}’s double tap never presses what takes the first control’s place`, async ({
    page,
    dealership,
  }) => {
    const { rep } = dealership;
    const first = await plannedVisit(dealership);
    const next = await plannedVisit(dealership, { name: 'Canal Motors' });
    for (const [title, dueDate] of [
      ['Send quote', '2099-01-01'],
      ['Collect cores', '2099-01-02'],
    ]) {
      await rep.post('/tasks', { title, dueDate });
    }
    await standAt(page, 0);
    await signIn(page, rep);
    await openFromToday(page, 'Harbor Collision');
    const doubleTap = (await doubleTappers(page))[pointer];

    await doubleTap(button(page, 'Check in'), button(page, 'Check out'));
    await expectVisit(rep, first.visit).toMatchObject({ checkInDistanceM: 0 });
    await expect(page.getByRole('alert')).toHaveCount(0);
    await radio(page, 'Productive').click();
    await doubleTap(button(page, 'Check out'), button(page, 'Next: Canal Motors'));
    await doubleTap(button(page, 'Next: Canal Motors'), button(page, 'Check in'));

    await page.goto('/tasks');
    await doubleTap(page.getByRole('checkbox', { name: 'Send quote' }), radio(page, 'Open (1)'));
    await expect(button(page, 'Sync: Up to date')).toBeVisible();
    expect((await rep.get('/tasks?status=open')).items).toMatchObject([{ title: 'Collect cores' }]);
    expect(await rep.get(`/visits/${next.visit.id}`)).toMatchObject({ status: 'planned' });
  });
}

test('a finger that scrolls a list, or stops it, opens no row', async ({
  page,
  context,
  dealership: { rep, createCustomer },
}) => {
  for (let no = 100; no < 180; no++) await createCustomer({ name: `Shop ${no}` });
  await signIn(page, rep);
  await tab(page, 'Customers').tap();
  await expect(button(page, /Shop 103/)).toBeInViewport();

  const screen = await context.newCDPSession(page);
  let timestamp = Date.now() / 1000;
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...heights: number[]) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: heights.map((y) => ({ x: 150, y })),
      timestamp: (timestamp += 0.016),
    });
  await touch('touchStart', 700);
  for (const y of [650, 600, 550, 500, 450]) await touch('touchMove', y);
  // Sent together, so that the list is still gliding when the finger comes down again.
  await Promise.all([touch('touchEnd'), touch('touchStart', 300), touch('touchEnd')]);

  await expect(button(page, /Shop 100/)).not.toBeInViewport({ ratio: 1 });
  await tab(page, 'Today').tap();
  await expect(page).toHaveURL('/');
});

test('a finger does not press a disabled button', async ({ page, dealership }) => {
  await dealership.createCustomer();
  await signIn(page, dealership.manager);
  await tab(page, 'Customers').tap();
  await button(page, 'Select to reassign').tap();
  await button(page, 'Reassign 0 customers').tap({ force: true });
  // The sheet would have covered the row.
  await page.getByRole('checkbox', { name: /Harbor Collision/ }).tap();
  await expect(button(page, 'Reassign 1 customer')).toBeEnabled();
});

test('on a small phone, the keyboard leaves the whole editor in view', async ({
  page,
  dealership,
}) => {
  await plannedVisit(dealership);
  await page.setViewportSize({ width: 360, height: 560 });
  await standAt(page, 0);
  await signIn(page, dealership.rep);
  await openFromToday(page, 'Harbor Collision');
  await button(page, 'Check in').tap();
  await radio(page, 'No contact').tap();

  // As Android's browser does: it shrinks the page, then scrolls to the box.
  await notesBox(page).tap();
  await page.setViewportSize({ width: 360, height: 290 });
  await expect(button(page, 'Check out')).toBeHidden();
  await notesBox(page).evaluate((box: any) => box.scrollIntoView());
  await expect(notesBox(page)).toBeInViewport({ ratio: 0.99 });
  await expect(notesLine(page)).toBeInViewport({ ratio: 0.99 });

  await button(page, 'Done typing').tap();
  await expect(notesBox(page)).not.toBeFocused();
  await page.setViewportSize({ width: 360, height: 560 });
  await expect(radio(page, 'No contact')).toBeChecked();
  await expect(button(page, 'Check out')).toBeInViewport();
});
