import { appendFileSync, cpSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { writeServiceWorker } from '../scripts/support/offline-web';
import { webDir } from '../scripts/support/run';
import { isolatedSettings, spawnServer } from '../scripts/support/server-process';
import { button, createDealership, expect, expectAccessible, signIn, test } from './support';
import {
  expectVisit,
  notesBox,
  notesLine,
  nudgeSync,
  shown,
  startVisit,
  tap,
} from './support/visits';

const HOUR_MS = 3_600_000;

const installed = (page: Page) =>
  expect.poll(() => page.evaluate('navigator.serviceWorker.controller !== null')).toBe(true);
const upToDate = (page: Page) => expect(button(page, 'Sync: Up to date')).toBeVisible();

async function addTask(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await tap(page, 'Save task');
  await expect(button(page, 'Save task')).toBeHidden();
}

async function addTaskFromToday(page: Page, title: string) {
  await tap(page, 'All tasks');
  await page
    .getByRole('button', { name: /^Add.* task$/ })
    .first()
    .click();
  await addTask(page, title);
  await tap(page, 'Back');
}

test('check 10: notes and a task made offline show “unsynced”, outlast a reload, and sync', async ({
  page,
  context,
  dealership: { rep, createCustomer, addVisit },
}) => {
  const visit = await startVisit(rep, await addVisit(await createCustomer()));
  await signIn(page, rep);
  await installed(page);
  await tap(page, /visit in progress at/);
  await context.setOffline(true);
  await notesBox(page).fill('Needs rotors by Friday');
  await tap(page, 'Create follow-up task');
  await addTask(page, 'Quote the rotors');

  await page.reload();
  const task = page.getByTestId('task-row');
  await expect(notesBox(page)).toHaveValue('Needs rotors by Friday');
  await expect(notesLine(page)).toContainText('unsynced');
  await expect(task).toContainText(/Quote the rotors.*unsynced/i);
  await tap(page, 'Sync: 2 waiting');
  await expect(page.getByTestId('waiting')).toContainText([
    'Visit notes: Harbor Collision',
    'Add task: Quote the rotors',
  ]);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await expectAccessible(page);
  await tap(page, 'Back');
  expect((await rep.get('/tasks')).items).toEqual([]);

  await context.setOffline(false);
  await upToDate(page);
  await expect(shown(page, /unsynced/i)).toHaveCount(0);
  await expectVisit(rep, visit).toMatchObject({ notes: 'Needs rotors by Friday' });
  expect((await rep.get('/tasks')).items).toMatchObject([{ title: 'Quote the rotors' }]);
});

test('the app starts cold on Today with no network and an expired token', async ({
  page,
  context,
  dealership: { rep, createCustomer, addVisit },
}) => {
  await addVisit(await createCustomer());
  await signIn(page, rep);
  await upToDate(page);
  await installed(page);
  await page.evaluate((expired) => {
    const signIn = JSON.parse(localStorage['crm/sign-in']);
    Object.assign(signIn.value, { accessToken: 'expired', freshUntil: expired });
    localStorage['crm/sign-in'] = JSON.stringify(signIn);
  }, Date.now() - HOUR_MS);
  await page.close();

  await context.setOffline(true);
  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(button(reopened, /Harbor Collision.*Planned/)).toBeVisible();
  await expect(button(reopened, 'Sync: Offline')).toBeVisible();
  await context.setOffline(false);
  await upToDate(reopened);
});

test('refused work waits in Not sent, where it can be copied, retried and discarded', async ({
  page,
  context,
  dealership: { rep, manager, createCustomer },
}) => {
  const customer = await createCustomer();
  const assignTo = (assignedRepId: string | null) =>
    manager.patch(`/customers/${customer.id}`, { assignedRepId });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, rep);
  await installed(page);
  await upToDate(page);
  await context.setOffline(true);
  for (const title of ['Bring the catalog', 'Collect the cores']) {
    await page.goto(`/tasks/new?customerId=${customer.id}`);
    await addTask(page, title);
  }
  await addTaskFromToday(page, 'Wash the van');
  await assignTo(null);

  await context.setOffline(false);
  await expect(page.getByTestId('toast')).toContainText('Not sent: This customer no longer exists');
  await tap(page, 'Sync: 2 not sent');
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  expect((await rep.get('/tasks')).items).toMatchObject([{ title: 'Wash the van' }]);
  await page.reload();
  const card = (title: string) => page.getByTestId('not-sent').filter({ hasText: title });
  await card('Bring the catalog').getByRole('button', { name: 'Copy' }).click();
  await expect(page.getByTestId('toast')).toContainText('Copied');
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain('Bring the catalog');
  await expectAccessible(page);

  await card('Bring the catalog').getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await assignTo(rep.id);
  await card('Collect the cores').getByRole('button', { name: 'Retry' }).click();
  await upToDate(page);
  const titles = (await rep.get('/tasks')).items.map((task: any) => task.title);
  expect(titles.sort()).toEqual(['Collect the cores', 'Wash the van']);
});

test.describe('with requests intercepted', () => {
  test.use({ serviceWorkers: 'block' });

  test('a write that the server keeps failing on can be set aside', async ({
    page,
    dealership: { rep },
  }) => {
    await signIn(page, rep);
    await page.route('**/api/batch', (route) =>
      route.request().postData()?.includes('Cursed')
        ? route.fulfill({ status: 500, json: { code: 'internal', message: 'Server error' } })
        : route.continue(),
    );
    await addTaskFromToday(page, 'Cursed');
    await addTaskFromToday(page, 'Harmless');
    await tap(page, 'Sync: 2 waiting');
    await tap(page, 'Set aside');
    await expect(page.getByTestId('not-sent')).toContainText('Title: Cursed');
    await expect(shown(page, 'Nothing is waiting')).toBeVisible();
    expect((await rep.get('/tasks')).items).toMatchObject([{ title: 'Harmless' }]);
  });

  test('signing out warns of unsynced work, which waits for its own member', async ({
    page,
    dealership: { rep, manager },
  }) => {
    await signIn(page, rep);
    await page.route('**/api/batch', (route) => route.abort());
    await addTaskFromToday(page, 'Riley’s own');
    await tap(page, 'Menu');
    await tap(page, 'Sign out');
    await expect(shown(page, 'Sign out with 1 unsynced change?')).toBeVisible();
    await tap(page, 'Sign out');
    await expect(button(page, 'Sign in')).toBeVisible();
    await page.unrouteAll();

    await signIn(page, manager);
    await upToDate(page);
    expect((await manager.get('/tasks')).items).toEqual([]);
    await tap(page, 'Menu');
    await tap(page, 'Sign out');
    await expect(button(page, 'Sign in')).toBeVisible();
    await signIn(page, rep);
    await expect
      .poll(async () => (await manager.get('/tasks')).items)
      .toMatchObject([{ title: 'Riley’s own', createdBy: rep.id }]);
  });
});

test('two tabs neither lose nor double each other’s work', async ({
  page,
  context,
  dealership: { rep },
}) => {
  await signIn(page, rep);
  await installed(page);
  await upToDate(page);
  await context.setOffline(true);
  const second = await context.newPage();
  await second.goto('/');
  await addTaskFromToday(page, 'From the first tab');
  await addTaskFromToday(second, 'From the second tab');
  for (const tab of [page, second]) await expect(button(tab, 'Sync: 2 waiting')).toBeVisible();

  await context.setOffline(false);
  for (const tab of [page, second]) await upToDate(tab);
  const titles = (await rep.get('/tasks')).items.map((task: any) => task.title);
  expect(titles.sort()).toEqual(['From the first tab', 'From the second tab']);
});

test('the app can be installed, and a new version reaches the user', async ({ page, context }) => {
  // A copy of the build, so that the other tests keep their version.
  const copy = test.info().outputPath('dist');
  cpSync(path.dirname(webDir), copy, { recursive: true });
  const served = path.join(copy, 'web');
  const settings = isolatedSettings(path.join(copy, 'data'));
  const server = await spawnServer(settings, [path.join(copy, 'server/main.js')]);
  try {
    const { rep } = await createDealership(server.url);
    await signIn(page, rep, server.url);
    await installed(page);
    const devTools = await context.newCDPSession(page);
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    // Chromium counts every test's browser context as incognito.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    appendFileSync(path.join(served, 'index.html'), '<meta name="second-version" />');
    await writeServiceWorker(served);
    await nudgeSync(page);
    await tap(page, 'Sync: New version');
    await tap(page, 'Reload');
    await expect(page.locator('meta[name="second-version"]')).toBeAttached();
    await upToDate(page);
  } finally {
    await page.close();
    await server.stop();
  }
});
