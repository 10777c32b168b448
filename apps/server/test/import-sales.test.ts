import iconv from 'iconv-lite';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTeam, serverForFile, type Team } from './harness';
import { csv, sendFile } from './importing';

const server = serverForFile();
const HEADER = 'account_no,month,amount';
let team: Team;
const accountNos = new Map<string, string>();

beforeAll(async () => {
  team = await createTeam(server);
  for (const accountNo of ['0450', '450', 'KÖ-8', '007']) {
    accountNos.set((await team.createCustomer({ accountNo })).id, accountNo);
  }
});

beforeEach(async () => {
  await server.db.deleteFrom('sales').execute();
});

const send = (file: string | Buffer, key?: string) =>
  sendFile(team.manager, '/sales/import', file, key);

async function stored() {
  const sales = await team.manager.list('/sales');
  return sales
    .map((sale) => `${accountNos.get(sale.customerId)} ${sale.month} ${sale.amount}`)
    .sort();
}

describe('files as dealers save them', () => {
  const lines = [HEADER, '0450,2025-03,4821.30', '450,2025-03,96', 'KÖ-8,2025-04,-61.15'];
  const tabbed = lines.join('\r\n').replaceAll(',', '\t');

  test.each<[string, string | Buffer]>([
    ['clean', csv(...lines)],
    ['with a byte-order mark and CRLF', `\ufeff${lines.join('\r\n')}`],
    ['with a sheet’s worth of empty rows below', csv(...lines) + ',,\r\n'.repeat(100_000)],
    ['with CR line ends', lines.join('\r')],
    ['with mixed line ends', `${lines[0]}\r\n${lines[1]}\n${lines[2]}\r${lines[3]}`],
    ['in Windows-1252', iconv.encode(csv(...lines), 'win1252')],
    ['in UTF-16 with tabs', iconv.encode(tabbed, 'utf16le', { addBOM: true })],
    ['in big-endian UTF-16', iconv.encode(tabbed, 'utf16be', { addBOM: true })],
    ['with every row ending in a comma', csv(HEADER, ...lines.slice(1).map((line) => `${line},`))],
    [
      'with semicolons, decimal commas and a trailing minus',
      csv(
        'sep=;',
        'Amount;Account-No.;Month',
        '4.821,30;0450;01.03.2025',
        '96,00;450;01.03.2025',
        '61,15-;KÖ-8;01.04.2025',
      ),
    ],
    [
      'as a printed report with titles, extra columns and a second page',
      csv(
        '"Sales, by account"',
        'Month,March to April',
        '',
        'Customer,ACCT #,Total, Month ,Amount ($)',
        '"Ace 24"" Wheels",="0450",1,Mar-25,"$4,821.30"',
        ',,,,',
        'Customer,ACCT #,Total, Month ,Amount ($)',
        '"Two\nlines", 450 ,2,Mar-25,$96.00 ',
        '18" Rims,kö-8,3,Apr-25,($61.15)',
      ),
    ],
  ])('%s', async (_, file) => {
    expect((await send(file)).body).toMatchObject({ imported: 3, rejected: 0, rejectedRows: [] });
    expect(await stored()).toEqual([
      '0450 2025-03 4821.3',
      '450 2025-03 96',
      'KÖ-8 2025-04 -61.15',
    ]);
  });
});

test('lists each rejected row with its line and cause, and imports the rest', async () => {
  const { body } = await send(
    csv(
      'Spring sales',
      `${HEADER},note`,
      '450,2025-01,10.00,"first\nsecond"',
      '',
      '999,2025-01,10.00,',
      '7,2025-01,10.00,',
      '450,2025-02,4,821.30,',
      '450,2025-14,,',
      ',2025-02,10.00,',
      '1.23457E+11,2025-02,10.00,',
    ),
  );
  expect(body).toMatchObject({ imported: 1, rejected: 6 });
  expect(body.rejectedRows).toEqual([
    { line: 6, reason: 'Unknown account number "999".' },
    { line: 7, reason: expect.stringContaining('If it is 007') },
    { line: 8, reason: expect.stringContaining('more cells than the header') },
    { line: 9, reason: expect.stringMatching(/"2025-14" is not a month.*amount is blank/) },
    { line: 10, reason: 'The account number is blank.' },
    { line: 11, reason: expect.stringContaining('shortened by a spreadsheet') },
  ]);
  expect(await stored()).toEqual(['450 2025-01 10']);
});

test.each<[string, string | Buffer]>([
  ['is a workbook', Buffer.from('504b030414000600', 'hex')],
  ['is a workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['cannot be read as text', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
  ['is empty', ''],
  ['on line 2 is too long', csv(HEADER, `450,2025-01,${'9'.repeat(200_000)}`)],
  ['no rows below its header', csv(HEADER, ',,')],
  ['no header row', csv('450,2025-01,10')],
  ['has no amount column', csv('account_no,month,qty', '450,2025-01,10')],
  ['could be the amount column', csv('account_no,month,Sales,Total', '450,2025-01,10,12')],
  ['on line 3 is never closed', csv(HEADER, '450,2025-01,1', '"450,2025-02,1', '450,2025-03,1')],
  ['on line 2 is never closed', csv(HEADER, '"450,2025-01,1', '450,2025-02,1', '"450",2025-03,1')],
])('refuses a whole file, saying "%s"', async (cause, file) => {
  const { status, body } = await send(file);
  expect([status, body.message]).toEqual([422, expect.stringContaining(cause)]);
  expect(await stored()).toEqual([]);
});

test('a repeat replaces, within a file and across files', async () => {
  const first = await send(csv(HEADER, '450,2025-01,1', '450,Jan-25,2', '0450,2025-01,3'));
  expect(first.body).toMatchObject({ imported: 3, added: 2, repeated: 1 });
  expect(await stored()).toEqual(['0450 2025-01 3', '450 2025-01 2']);

  const second = await send(csv(HEADER, '450,2025-01,0', '0450,2025-01,3', '450,2025-02,5'));
  expect(second.body).toMatchObject({ imported: 3, added: 1, updated: 1, unchanged: 1 });
  expect(await stored()).toEqual(['0450 2025-01 3', '450 2025-01 0', '450 2025-02 5']);
});

test('importing the same file twice changes nothing', async () => {
  const file = csv(HEADER, '450,2025-01,1', '450,2025-01,2', '0450,2025-01,3');
  await send(file);
  const before = await team.manager.list('/sales');
  expect((await send(file)).body).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  expect(await team.manager.list('/sales')).toEqual(before);
});

test('a repeat under the same key does not undo a later import', async () => {
  const file = csv(HEADER, '450,2025-01,1');
  const first = await send(file, 'january');
  await send(csv(HEADER, '450,2025-01,2'));
  expect((await send(file, 'january')).body).toEqual(first.body);
  expect((await send(csv(HEADER, '450,2025-01,3'), 'january')).status).toBe(409);
  expect(await stored()).toEqual(['450 2025-01 2']);
});

test('takes 10,000 rows, and refuses the whole of a longer or oversized file', async () => {
  const rows = Array.from({ length: 10_001 }, (_, index) => {
    const month = Math.floor(index / 4) % 2400;
    const accountNo = [...accountNos.values()][index % 4];
    return `${accountNo},${1900 + Math.floor(month / 12)}-${(month % 12) + 1},1.01`;
  });
  expect(await send(csv(HEADER, ...rows))).toMatchObject({
    status: 413,
    body: { code: 'too_many_rows' },
  });
  expect((await send(csv(HEADER, ',,\n'.repeat(60_000), rows[0]))).status).toBe(413);
  expect((await send(Buffer.alloc(10_000_001, 'a'))).status).toBe(413);
  expect(await stored()).toEqual([]);

  const { body } = await send(csv(HEADER, ...rows.slice(0, 10_000), ',,'));
  expect(body).toMatchObject({ imported: 10_000, added: 9600, repeated: 400 });
  expect(await server.db.selectFrom('sales').select('id').execute()).toHaveLength(9600);
});

test('only a manager imports, and only into their own dealership', async () => {
  const file = csv(HEADER, '450,2025-01,1');
  expect((await sendFile(team.rep, '/sales/import', file)).status).toBe(403);
  const { manager: stranger } = await createTeam(server);
  expect((await sendFile(stranger, '/sales/import', file)).body).toMatchObject({ rejected: 1 });
  expect(await stored()).toEqual([]);
});
