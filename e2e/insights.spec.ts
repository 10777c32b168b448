import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, signIn, tab, test, type Account } from './support';

function monthsAgo(count: number) {
  const now = new Date();
  const first = new Date(now.getFullYear(), now.getMonth() - count);
  return {
    id: `${first.getFullYear()}-${String(first.getMonth() + 1).padStart(2, '0')}`,
    name: first.toLocaleDateString('en-US', { month: 'long', year: 'numeric' }),
  };
}

const THIS_MONTH = monthsAgo(0).id;
const salesFile = (rows: string[]) => ['account_no,month,amount', ...rows].join('\r\n');

function importSales(manager: Account, ...rows: string[]) {
  const form = new FormData();
  form.append('file', new Blob([salesFile(rows)]), 'sales.csv');
  return manager.post('/sales/import', form);
}

async function chooseFile(page: Page, content: string, label = 'Choose file') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles({
    name: 'export.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

test('check 8: a sales import reports 3 imported and 1 rejected, and Insights updates', async ({
  page,
  dealership,
}) => {
  await dealership.createCustomer({ accountNo: 'A1', name: 'Harbor Collision' });
  await dealership.createCustomer({
    accountNo: 'A2',
    name: 'Kiln Way Motors',
    assignedRepId: null,
  });
  await signIn(page, dealership.manager);
  await tab(page, 'Insights').click();
  await expect(page.getByText('No sales data yet — import to begin')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Import sales').click();
  await chooseFile(page, 'account_no,month\nA1,2025-01');
  await expect(page.getByText('has no amount column')).toBeVisible();
  await expectAccessible(page);
  await chooseFile(
    page,
    salesFile([
      `A1,${THIS_MONTH},1500.25`,
      `A1,${monthsAgo(12).id},1000`,
      `NOPE,${THIS_MONTH},5`,
      `A2,${THIS_MONTH},2000`,
    ]),
  );
  await expect(page.getByText('3 imported, 1 rejected')).toBeVisible();
  await expect(page.getByTestId('rejected-row')).toHaveText(/Line 4.*Unknown account.*NOPE/);
  await expectAccessible(page);

  await button(page, 'See insights').click();
  await expect(page.getByTestId('figure-Sales')).toContainText('$3,500.25');
  await expect(page.getByTestId('top-customers').getByRole('button')).toHaveText([
    /Kiln Way Motors.*\$2,000\.00/,
    /Harbor Collision.*\$1,500\.25/,
  ]);
  const rows = [/1\. Riley Stone.*\$1,500\.25.*\+50%/, /Unassigned.*\$2,000\.00/];
  await expect(page.getByTestId('rep-ranking').getByRole('listitem')).toHaveText(rows);
  await expectAccessible(page);

  await page.setViewportSize({ width: 1440, height: 900 });
  const table = page.getByRole('table', { name: 'Reps by sales' });
  await expect(table.getByRole('row')).toHaveText([/Rep.*Sales.*Growth/, ...rows]);
  expect((await table.boundingBox())!.width).toBeLessThanOrEqual(720);
  await expectAccessible(page);
});

test('check 9: growth shows "—" for a customer with no sales last year', async ({
  page,
  dealership,
}) => {
  const shop = await dealership.createCustomer();
  await importSales(dealership.manager, `${shop.accountNo},${THIS_MONTH},1000`);
  await signIn(page, dealership.rep);
  await tab(page, 'Insights').click();
  await expect(page.getByTestId('figure-Sales')).toContainText('$1,000.00');
  await expect(page.getByTestId('figure-Growth').getByText('—', { exact: true })).toBeVisible();

  await page.goto(`/customers/${shop.id}`);
  const sales = page.getByTestId('customer-sales');
  await expect(sales.getByRole('group', { name: 'Growth: —' })).toBeVisible();
  await expect(sales.getByRole('img', { name: `${monthsAgo(0).name} $1,000.00` })).toBeVisible();
  await expectAccessible(page);
});

test('a rep’s figures refresh when shown again, and stay readable offline', async ({
  page,
  context,
  dealership,
}) => {
  const { manager, rep } = dealership;
  const shop = await dealership.createCustomer();
  const sales = page.getByTestId('figure-Sales');
  await signIn(page, rep);
  await tab(page, 'Insights').click();
  await expect(page.getByText('No sales data yet', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import sales' })).toBeHidden();

  await tab(page, 'Today').click();
  await manager.patch(`/members/${rep.id}`, { monthlyTarget: 1000 });
  await importSales(manager, `${shop.accountNo},${monthsAgo(1).id},250`);
  await tab(page, 'Insights').click();
  await page.getByText(`Show ${monthsAgo(1).name}`).click();
  await expect(sales).toContainText('$250.00');
  await expect(page.getByTestId('figure-Of target')).toContainText('25%');

  await importSales(manager, `${shop.accountNo},${THIS_MONTH},640`);
  await button(page, 'Next month').click();
  await expect(sales).toContainText('$640.00');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText('Updating them needs a connection')).toBeVisible();
  await expect(sales).toContainText('$640.00');
  await button(page, 'Previous month').click();
  await expect(sales).toContainText('$250.00');
  await button(page, 'Previous month').click();
  await expect(page.getByText('Loading these figures needs a connection')).toBeVisible();

  await context.setOffline(false);
  await expect(sales).toContainText('$0.00');
});

test('an import needs a connection, and imported customers reach the list', async ({
  page,
  context,
  dealership,
}) => {
  const file = 'Account No;Name;Type\n0450;Muñoz Body Shop;Collision\n';
  await signIn(page, dealership.manager);
  await tab(page, 'Customers').click();
  await page.getByText('Import customers').first().click();

  await context.setOffline(true);
  await chooseFile(page, file);
  await expect(page.getByText('Importing needs a connection')).toBeVisible();
  await context.setOffline(false);
  expect((await dealership.manager.get('/customers')).items).toEqual([]);

  await chooseFile(page, file);
  await expect(page.getByText('1 imported, 0 rejected')).toBeVisible();
  await button(page, 'See customers').click();
  await expect(page.getByText('Muñoz Body Shop')).toBeVisible();
});
