import { addDays, localDay } from '@crm/domain';
import sharp from 'sharp';
import { expect, expectAccessible, signIn, test } from './support';
import { button } from './support/controls';
import { field } from './support/field';

const inDays = (days: number) => addDays(localDay(new Date()), days);

const offer = (title: string, from: number, to: number, target = 'all') => ({
  title,
  body: '15% off pads & rotors',
  startDate: inDays(from),
  endDate: inDays(to),
  target,
});

test('check 11: a mechanical campaign shows on mechanical shops only, and Share logs a send', async ({
  page,
  context,
  dealership: { manager, rep, createCustomer },
  openDevice,
}) => {
  const campaign = await manager.post('/campaigns', offer('Brake month', -1, 1, 'mechanical'));
  await manager.post('/campaigns', offer('Next spring', 5, 9));
  const bodyShop = await createCustomer();
  const garage = await createCustomer({ name: 'Summit Garage', type: 'mechanical' });
  const addContact = (fields: object) =>
    manager.post('/contacts', { customerId: garage.id, ...fields });
  await addContact({ name: 'Ana Rossi', email: 'ana@example.com' });
  const vic = await addContact({ name: 'Vic Novak', phone: '312-555-0177' });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript('delete Navigator.prototype.share');
  const clipboard = () => page.evaluate('navigator.clipboard.readText()');

  await signIn(page, rep);
  await page.goto(`/customers/${bodyShop.id}`);
  await expect(page.getByText('No active campaigns for this shop')).toBeVisible();
  await expect(page.getByText('Brake month')).toBeHidden();

  await page.goto(`/customers/${garage.id}`);
  await button(page, 'Share Brake month').click();
  await expect(page.getByText('Next spring')).toBeHidden();
  await page.getByRole('radio', { name: 'Vic Novak' }).click();
  await button(page, 'Copy 312-555-0177').click();
  await expect.poll(clipboard).toBe('312-555-0177');
  await expectAccessible(page);

  await context.setOffline(true);
  await button(page, 'Share with Vic Novak').click();
  await expect(page.getByText('Text copied')).toBeVisible();
  expect(await clipboard()).toBe(
    'Hi Vic Novak,\n\nBrake month\n15% off pads & rotors\n\nRiley Stone\nLakeside Parts',
  );
  await expect(page.getByText('Shared with Vic Novak')).toBeVisible();
  await expect(page.getByText('Unsynced', { exact: true })).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(async () => (await manager.get('/campaign-sends')).items)
    .toMatchObject([{ campaignId: campaign.id, contactId: vic.id, repId: rep.id }]);

  const desk = await openDevice();
  await signIn(desk, manager);
  await desk.goto('/campaigns');
  await expect(button(desk, /Brake month/)).toContainText('1 send');
});

test('a manager creates a campaign with an image, changes it and deletes it', async ({
  page,
  context,
  dealership: { manager },
}) => {
  await manager.post('/campaigns', offer('Last summer', -200, -170));
  await signIn(page, manager);
  await button(page, 'Menu').click();
  await button(page, 'Campaigns').click();
  await expect(page.getByText('No active campaigns')).toBeVisible();
  await button(page, 'New campaign').first().click();

  await button(page, 'Save').click();
  await expect(page.getByText('Title is required')).toBeVisible();
  await field(page, 'Title').fill('Lamp price match');
  await field(page, 'Text').fill('We match any aftermarket quote.');
  await page.getByRole('radio', { name: 'Collision' }).click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add image').click();
  const create = { width: 2400, height: 1200, channels: 3, background: 'orange' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await (await choosing).setFiles({ name: 'lamp.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove image')).toBeVisible();
  await field(page, 'End date').fill(inDays(-3));
  await button(page, 'Save').click();
  await expect(page.getByText('The end date must be on or after the start date')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'End date').fill(inDays(1));
  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByText('Creating a campaign needs a connection')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Save').click();
  const card = button(page, /Lamp price match/);
  await expect(card).toContainText(/Collision.*0 sends/);
  await expect(card.getByAltText('Campaign image')).toHaveJSProperty('naturalWidth', 1600);
  await expectAccessible(page);

  await card.click();
  await field(page, 'Text').fill('We match any written quote.');
  await button(page, 'Save').click();
  await expect(card).toContainText('any written quote');

  await page.getByRole('radio', { name: 'Ended' }).click();
  await button(page, /Last summer/).click();
  await button(page, 'Delete campaign').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No ended campaigns')).toBeVisible();
  expect((await manager.get('/campaigns')).items).toMatchObject([{ title: 'Lamp price match' }]);
});
