import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test, type Dealership } from './support';
import {
  expectVisit,
  notesBox,
  notesLine,
  nudgeSync,
  shown,
  startVisit,
  tap,
} from './support/visits';

async function openEditor(page: Page, dealership: Dealership, notes = '') {
  const customer = await dealership.createCustomer();
  const visit = await startVisit(dealership.rep, await dealership.addVisit(customer), { notes });
  await signIn(page, dealership.rep);
  await tap(page, /visit in progress at/);
  await expect(notesBox(page)).toHaveValue(notes);
  return { customer, visit };
}

const cursorOf = (page: Page) => notesBox(page).evaluate((box: any) => box.selectionStart);

test('notes in any script survive a closed page, and the line says how far they have got', async ({
  page,
  context,
  dealership,
}) => {
  const { visit } = await openEditor(page, dealership);
  const text = 'Pièces 部品 قطع غيار 👩🏽‍🔧\n  second line ';
  await expect(notesLine(page)).toContainText('Saves as you type');
  await context.route('**/api/**', (route) => route.abort());
  await notesBox(page).focus();
  await page.keyboard.insertText(text);
  await expect(notesLine(page)).toContainText('Saved on this phone · unsynced');

  // No timer can run between this keystroke and the page's end.
  const stored = await page.evaluate(`
    document.execCommand('insertText', false, 'last word');
    dispatchEvent(new Event('pagehide'));
    JSON.stringify(localStorage);
  `);
  expect(stored).toContain('last word');
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto(`/visits/${visit.id}`);
  await expect(notesBox(reopened)).toHaveValue(`${text}last word`);
  await expect(notesLine(reopened)).toContainText('unsynced');
  await context.unrouteAll();
  await nudgeSync(reopened);
  await expect(notesLine(reopened)).toContainText('Synced');
  await expectVisit(dealership.rep, visit).toMatchObject({ notes: `${text}last word` });
});

test('leaving the box or the tab stores the text at once, with no timer', async ({
  page,
  context,
  dealership,
}) => {
  await openEditor(page, dealership);
  await context.setOffline(true);
  const ways = {
    blur: 'document.activeElement.blur()',
    hide: `Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))`,
  };
  for (const [way, leave] of Object.entries(ways)) {
    await notesBox(page).focus();
    const stored = await page.evaluate(`
      document.execCommand('insertText', false, 'before ${way}');
      ${leave};
      JSON.stringify(localStorage);
    `);
    expect(stored).toContain(`before ${way}`);
  }
});

test('slow replies and another device’s words leave the cursor alone, and all words are kept', async ({
  page,
  dealership,
}) => {
  const { rep } = dealership;
  const { visit } = await openEditor(page, dealership, 'Needs pads. Call Friday.');
  const editor = await notesBox(page).elementHandle();
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/api/batch', async (route) => {
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  });
  await notesBox(page).evaluate((box: any) => (box.focus(), box.setSelectionRange(6, 6)));
  await page.keyboard.type('four fr');
  await expectVisit(rep, visit).toMatchObject({ notes: 'Needs four frpads. Call Friday.' });
  await rep.patch(`/visits/${visit.id}`, {
    baseNotes: 'Needs pads. Call Friday.',
    notes: 'Needs pads. Call Friday. Owner is Dana.',
  });
  await page.keyboard.type('ont');
  release();

  await expect(notesLine(page)).toContainText('Another device has changed this text');
  await expect(notesBox(page)).toBeFocused();
  expect(await cursorOf(page)).toBe('Needs four front'.length);
  await page.keyboard.type(' ');
  const merged = 'Needs four front pads. Call Friday. Owner is Dana.';
  await expectVisit(rep, visit).toMatchObject({ notes: merged });
  await expect(notesBox(page)).toHaveValue('Needs four front pads. Call Friday.');
  await notesBox(page).blur();
  await expect(notesBox(page)).toHaveValue(merged);
  expect(await editor!.evaluate((box) => box.isConnected)).toBe(true);
});

test('notes and both forms keep their text through “Log issue” and “Create follow-up task”', async ({
  page,
  dealership,
}) => {
  const { rep } = dealership;
  const { customer, visit } = await openEditor(page, dealership);
  await notesBox(page).fill('Headlamp came cracked');
  const forms = [
    { open: 'Log issue', field: 'Description', save: 'Save issue', path: '/issues' },
    { open: 'Create follow-up task', field: 'Title', save: 'Save task', path: '/tasks' },
  ];
  for (const { open, field, save, path } of forms) {
    const input = page.getByRole('textbox', { name: field });
    await tap(page, open);
    await expect(shown(page, 'Harbor Collision')).toBeVisible();
    await input.fill(`Typed for ${path}`);
    await tap(page, 'Back');
    await expect(notesBox(page)).toHaveValue('Headlamp came cracked');
    await tap(page, open);
    await expect(input).toHaveValue(`Typed for ${path}`);
    if (path === '/issues') await tap(page, 'Damaged', 'radio');
    await tap(page, save);

    await expect(notesBox(page)).toHaveValue('Headlamp came cracked');
    await expect(shown(page, `Typed for ${path}`)).toBeVisible();
    await expect
      .poll(async () => (await rep.get(path)).items)
      .toMatchObject([{ customerId: customer.id, visitId: visit.id }]);
  }

  await tap(page, 'Productive', 'radio');
  await tap(page, 'Check out');
  await expectVisit(rep, visit).toMatchObject({ status: 'completed' });
  await expect(shown(page, 'Edited after check-out')).toHaveCount(0);
  await notesBox(page).fill('Headlamp came cracked; credit agreed');
  await expect(shown(page, /Edited after check-out, .*\d:\d\d/)).toBeVisible();
  await expectVisit(rep, visit).toMatchObject({ notes: 'Headlamp came cracked; credit agreed' });
});

test('the limit shows as it nears, and text past it is kept whole', async ({
  page,
  dealership,
}) => {
  const { visit } = await openEditor(page, dealership);
  const nearly = `🔧${'a'.repeat(19_989)}`;
  await notesBox(page).fill(nearly);
  await expect(notesLine(page)).toContainText('10 characters left of 20,000');
  await expectVisit(dealership.rep, visit).toMatchObject({ notes: nearly });

  await page.keyboard.insertText('b'.repeat(13));
  await expect(notesLine(page)).toContainText('3 characters over the limit');
  await expect(notesLine(page)).toContainText('Saved on this phone');
  await page.reload();
  await expect(notesBox(page)).toHaveValue(nearly + 'b'.repeat(13));
  await notesBox(page).fill(nearly + 'b'.repeat(10));
  await expectVisit(dealership.rep, visit).toMatchObject({ notes: nearly + 'b'.repeat(10) });
});

test('the line admits a full disk, and the editor outlives its visit being given away', async ({
  page,
  context,
  dealership,
}) => {
  const { rep, manager } = dealership;
  const customer = await dealership.createCustomer();
  const visit = await dealership.addVisit(customer, { notes: 'Bring samples.' });
  await signIn(page, rep);
  await tap(page, /Harbor Collision.*Planned/);

  await context.setOffline(true);
  await page.evaluate(`
    window.store = Storage.prototype.setItem;
    Storage.prototype.setItem = () => { throw new DOMException('full', 'QuotaExceededError'); };
    undefined;
  `);
  await notesBox(page).fill('Bring samples. And the catalogue.');
  await expect(notesLine(page)).toContainText('Could not save');
  await page.evaluate('Storage.prototype.setItem = window.store; undefined');
  await expect(notesLine(page)).toContainText('unsynced');
  await context.setOffline(false);
  await expect(notesLine(page)).toContainText('Synced');

  await manager.patch(`/visits/${visit.id}`, { repId: manager.id });
  await nudgeSync(page);
  await expect(shown(page, 'This visit is no longer in your schedule')).toBeVisible();
  await expect(notesBox(page)).toBeFocused();
  await page.keyboard.type(' And pens.');
  await notesBox(page).blur();
  await expectVisit(manager, visit).toMatchObject({
    notes: 'Bring samples. And the catalogue. And pens.',
    workedAfter: 'reassigned',
  });
  await expect(notesBox(page)).toHaveValue('Bring samples. And the catalogue. And pens.');
});

test('a customer’s whole note history can be searched, and its last notes offline', async ({
  page,
  context,
  dealership,
}) => {
  const customer = await dealership.createCustomer();
  const long = `${'Nothing of note. '.repeat(60)}José wants ceramic pads.`;
  for (const [index, notes] of ['Rotors', 'Filters', 'Belts', 'Metal pads', long].entries()) {
    const scheduledAt = new Date(Date.now() - (40 + index) * 86_400_000).toISOString();
    await dealership.addVisit(customer, { repId: dealership.manager.id, scheduledAt, notes });
  }
  await signIn(page, dealership.rep);
  await page.goto(`/customers/${customer.id}`);
  await tap(page, 'Search all');
  await expect(shown(page, /^5 notes$/)).toBeVisible();
  await page.getByLabel('Search notes').fill('PADS jose');
  await expect(shown(page, '1 of 5 notes')).toBeVisible();
  await expect(shown(page, /^….*José wants ceramic pads\.$/)).toBeVisible();
  await tap(page, 'Read more');
  await expect(shown(page, long)).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Search notes').fill('(clutch');
  await expect(shown(page, 'No note has those words')).toBeVisible();

  await tap(page, 'Back');
  await context.setOffline(true);
  await tap(page, 'Search all');
  await expect(shown(page, 'Older ones need a connection')).toBeVisible();
  await page.getByLabel('Search notes').fill('belts');
  await expect(shown(page, '1 of 3 notes')).toBeVisible();
});
