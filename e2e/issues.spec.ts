import { randomBytes, randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import {
  button,
  expect,
  expectAccessible,
  pick,
  radio,
  signIn,
  test,
  type Account,
} from './support';

const canvas = (width: number, height: number, background = 'steelblue') =>
  sharp({ create: { width, height, channels: 4, background } });

const smallPhoto = () => canvas(640, 480).jpeg().toBuffer();

async function addPhotos(page: Page, buffers: Buffer[], from = 'Choose photos') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, from).click();
  const files = buffers.map((buffer) => ({ name: 'part.jpg', mimeType: 'image/jpeg', buffer }));
  await (await chooser).setFiles(files);
}

async function describeDamage(page: Page) {
  await radio(page, 'Damaged').click();
  await page.getByLabel('Description').fill('Bumper cover arrived cracked');
}

const issuesOf = async (account: Account) => (await account.get('/issues')).items;

const download = (serverUrl: string, { accessToken }: Account, id: string) =>
  fetch(`${serverUrl}/api/files/${id}`, { headers: { authorization: `Bearer ${accessToken}` } });

function expectPhotosShown(within: Page | Locator, count: number) {
  const drawn = (images: HTMLImageElement[]) => images.filter((one) => one.naturalWidth > 0).length;
  return expect.poll(() => within.getByAltText(/^Photo \d/).evaluateAll(drawn)).toBe(count);
}

/** How many photos the browser is keeping, after removing them all if asked to. */
function keptPhotos(page: Page, { erase = false } = {}) {
  return page.evaluate(async (erase) => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('keyval-store'));
    const store = database.transaction('keyval', 'readwrite').objectStore('keyval');
    if (erase) store.clear();
    return result(store.count());
  }, erase);
}

test('check 7: an issue with photos reaches its assignee, is resolved and reopened', async ({
  page,
  dealership,
  openDevice,
}) => {
  const { rep, manager } = dealership;
  await dealership.createCustomer();
  await signIn(page, rep);
  await page.goto('/issues');
  await expect(page.getByText('No issues yet')).toBeVisible();
  await button(page, 'Log an issue').click();
  await button(page, 'Save issue').click();
  for (const error of ['Choose a customer', 'Choose a category', 'Description is required']) {
    await expect(page.getByText(error)).toBeVisible();
  }
  await pick(page, 'Customer', 'Harbor Collision');
  await describeDamage(page);
  await radio(page, 'High').click();
  await pick(page, 'Assignee', manager.displayName);
  await addPhotos(page, [await smallPhoto()], 'Take photo');
  await expectPhotosShown(page, 1);
  await addPhotos(page, [await smallPhoto()]);
  await expectPhotosShown(page, 2);
  await expectAccessible(page);
  await button(page, 'Save issue').click();
  const row = page.getByTestId('issue-row');
  await expect(row).toContainText('High priority');
  await expect(row).not.toContainText('Unsynced');
  const [logged] = await issuesOf(manager);
  expect(logged).toMatchObject({ category: 'damaged', priority: 'high', assigneeId: manager.id });

  const desk = await openDevice();
  await signIn(desk, manager);
  await desk.getByTestId('toast').filter({ hasText: 'Issue assigned to you' }).click();
  await expect(desk).toHaveURL(new RegExp(`/issues/${logged.id}$`));
  await expectPhotosShown(desk, 2);
  await expect
    .poll(async () => (await manager.get('/alerts')).items)
    .toMatchObject([{ announced: true }]);

  const stored = () => manager.get(`/issues/${logged.id}`);
  await button(desk, 'Resolve').click();
  await expect.poll(stored).toMatchObject({ status: 'resolved', resolvedAt: expect.any(String) });
  await expect(desk.getByText(/^Resolved \w/)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Reopen').click();
  await expect.poll(stored).toMatchObject({ status: 'open', resolvedAt: null });
  await expect(desk.getByText(/^Resolved \w/)).toBeHidden();
});

test('issues are filtered, commented on, reassigned and closed', async ({ page, dealership }) => {
  const { rep, manager } = dealership;
  const customerId = (await dealership.createCustomer()).id;
  const log = (description: string, fields: object) =>
    rep.post('/issues', { customerId, category: 'pricing', description, ...fields });
  const urgent = await log('Billed twice', { priority: 'high', photoIds: [randomUUID()] });
  const minor = await log('Core charge', { priority: 'low' });
  await rep.patch(`/issues/${minor.id}`, { status: 'in_progress' });
  await manager.patch(`/members/${rep.id}`, { active: false });
  await signIn(page, manager);
  await page.goto('/issues');

  const rows = page.getByTestId('issue-row');
  await expect(rows).toHaveText([/Billed twice.*unassigned/, /Core charge/]);
  await expectAccessible(page);
  await radio(page, 'In progress (1)').click();
  await expect(rows).toHaveText([/Core charge/]);
  await radio(page, 'High').click();
  await expect(page.getByText('No issues match these filters')).toBeVisible();
  await radio(page, 'All (1)').click();
  await rows.click();
  await expect(page.getByText('Not uploaded yet')).toBeVisible();

  const box = page.getByLabel('Your comment');
  await box.fill('Credit note <b>4471</b> is on its way');
  await page.reload();
  await expect(box).toHaveValue(/4471/);
  await button(page, 'Add comment').click();
  await expect(page.getByTestId('comment')).toHaveText(/Morgan Hale.*Credit note <b>4471<\/b>/);
  await expect(box).toHaveValue('');
  await expect.poll(async () => (await manager.get('/issue-comments')).items).toHaveLength(1);

  await page.getByText('Edit or reassign').click();
  await expectAccessible(page);
  await pick(page, 'Assignee', manager.displayName);
  await button(page, 'Save issue').click();
  await expect(page.getByText('Assignee: Morgan Hale')).toBeVisible();
  for (const name of ['Start work', 'Resolve', 'Close issue', 'Close for good']) {
    await button(page, name).click();
  }
  await expect
    .poll(() => manager.get(`/issues/${urgent.id}`))
    .toMatchObject({ status: 'closed', assigneeId: manager.id, photoIds: urgent.photoIds });
});

test('photos are upright, within 1600 px and 1 MB, never enlarged, without EXIF, and five at most', async ({
  page,
  dealership,
  server,
}) => {
  const { rep } = dealership;
  const customer = await dealership.createCustomer();
  const noise = { raw: { width: 1600, height: 1600, channels: 3 } } as const;
  const originals = await Promise.all([
    canvas(4000, 3000)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 41/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
    sharp(randomBytes(1600 * 1600 * 3), noise)
      .jpeg({ quality: 100 })
      .toBuffer(),
    canvas(300, 200, 'transparent').png().toBuffer(),
    canvas(3200, 40).jpeg().toBuffer(),
    smallPhoto(),
    smallPhoto(),
  ]);
  expect((await sharp(originals[0]).metadata()).exif).toBeDefined();
  await signIn(page, rep);
  await page.goto(`/issues/new?customerId=${customer.id}`);
  await describeDamage(page);
  await addPhotos(page, [Buffer.from('not a picture')]);
  await expect(page.getByText('That picture could not be opened')).toBeVisible();
  await addPhotos(page, originals);
  await expect(page.getByText('5 of 5 photos')).toBeVisible();
  await expect(button(page, 'Choose photos')).toBeHidden();
  await button(page, 'Remove photo 5').click();
  await expect.poll(() => keptPhotos(page)).toBe(4);
  await button(page, 'Save issue').click();
  await expect.poll(() => keptPhotos(page)).toBe(0);

  await expect.poll(() => issuesOf(rep)).toHaveLength(1);
  const [{ photoIds }] = await issuesOf(rep);
  const sizes = [];
  for (const id of photoIds) {
    const bytes = Buffer.from(await (await download(server.url, rep, id)).arrayBuffer());
    const { format, exif, width, height } = await sharp(bytes).metadata();
    expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
    expect(bytes.length).toBeLessThanOrEqual(1_000_000);
    // What was transparent must not turn black.
    expect((await sharp(bytes).stats()).channels[2].mean).toBeGreaterThan(100);
    sizes.push(`${width} × ${height}`);
  }
  expect(sizes).toEqual([
    '1200 × 1600',
    expect.stringMatching(/^(\d+) × \1$/),
    '300 × 200',
    '1600 × 20',
  ]);
});

test('photos survive a reload in a draft, and while queued offline', async ({
  page,
  context,
  dealership,
  server,
}) => {
  const { rep } = dealership;
  const customer = await dealership.createCustomer();
  await signIn(page, rep);
  await page.goto(`/issues/new?customerId=${customer.id}`);
  await expect(button(page, 'Customer: Harbor Collision')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);

  await addPhotos(page, [await smallPhoto()]);
  await expectPhotosShown(page, 1);
  await page.reload();
  await page.getByText('Start over').click();
  await button(page, 'Discard').click();
  await expect.poll(() => keptPhotos(page)).toBe(0);

  await describeDamage(page);
  await addPhotos(page, [await smallPhoto(), await smallPhoto()]);
  await expectPhotosShown(page, 2);
  await page.reload();
  await expectPhotosShown(page, 2);
  await button(page, 'Save issue').click();
  await page.getByTestId('issue-row').click();
  await page.reload();
  const issue = page.getByTestId('issue');
  await expect(issue).toContainText('Unsynced');
  await expectPhotosShown(issue, 2);
  expect(await issuesOf(rep)).toEqual([]);

  await context.setOffline(false);
  await expect(issue).not.toContainText('Unsynced');
  const [{ photoIds }] = await issuesOf(rep);
  const replies = await Promise.all(photoIds.map((id: string) => download(server.url, rep, id)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200]);
  await button(page, 'Photo 2').click();
  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('a photo that has gone missing does not hold back its issue', async ({
  page,
  context,
  dealership,
}) => {
  const { rep } = dealership;
  const customer = await dealership.createCustomer();
  await signIn(page, rep);
  await page.goto(`/issues/new?customerId=${customer.id}`);
  await expect(button(page, 'Customer: Harbor Collision')).toBeVisible();
  await describeDamage(page);
  await addPhotos(page, [await smallPhoto()]);
  await expectPhotosShown(page, 1);
  await context.setOffline(true);
  await keptPhotos(page, { erase: true });
  await button(page, 'Save issue').click();
  await expect(page.getByTestId('issue-row')).toContainText('Unsynced');

  await context.setOffline(false);
  await expect
    .poll(() => issuesOf(rep))
    .toMatchObject([{ description: 'Bumper cover arrived cracked' }]);
  await expect(page.getByTestId('issue-row')).not.toContainText('Unsynced');
  await page.goto('/sync');
  await expect(page.getByText('This photo is no longer on the phone')).toBeVisible();
});
