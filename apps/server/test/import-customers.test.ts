import iconv from 'iconv-lite';
import { beforeEach, expect, test } from 'vitest';
import { createTeam, serverForFile, type Team } from './harness';
import { csv, sendFile } from './importing';
import { downloaded } from './replica';

const server = serverForFile();
let team: Team;

beforeEach(async () => {
  team = await createTeam(server);
});

const send = async (file: string | Buffer, key?: string) =>
  (await sendFile(team.manager, '/customers/import', file, key)).body;
const customers = () => team.manager.list('/customers');
const contacts = () => team.manager.list('/contacts');

test('adds customers, with their rep and contact, from a spreadsheet’s file', async () => {
  const file = [
    'Accounts;;;;;;;;;',
    'Account #;Business Name;TYPE;Address;Phone;Latitude;Longitude;Rep e-mail;Contact;Contact Email',
    `0450;Muñoz’s Body Shop;Collision repair;"3 Kiln Way\nUnit 2";555-0170;41,5;-87,25;${team.rep.email.toUpperCase()};Inés;ines@example.com`,
    '450;Quick Lube;mechanical',
  ].join('\r\n');
  expect(await send(iconv.encode(file, 'win1252'))).toMatchObject({ imported: 2, added: 2 });

  const [body, lube] = await customers();
  expect(body).toMatchObject({
    accountNo: '0450',
    name: 'Muñoz’s Body Shop',
    type: 'collision',
    address: '3 Kiln Way Unit 2',
    phone: '555-0170',
    lat: 41.5,
    lng: -87.25,
    assignedRepId: team.rep.id,
  });
  expect(lube).toMatchObject({ accountNo: '450', lat: null, assignedRepId: null });
  expect(await contacts()).toMatchObject([
    { customerId: body.id, name: 'Inés', email: 'ines@example.com', phone: null },
  ]);
});

test('updates by account number, and a blank cell erases nothing', async () => {
  const shop = await team.createCustomer({ accountNo: 'KB-8', address: '3 Kiln Way' });
  const contact = await team.addContact(shop, { name: 'Lee Park' });
  const result = await send(
    csv(
      'account_no,name,address,phone,lat,lng,rep_email,contact_name,contact_phone,contact_role',
      'kb-8,,,555-0199,,,,lee park,,Owner',
    ),
  );
  expect(result).toMatchObject({ imported: 1, updated: 1 });
  expect(await customers()).toEqual([{ ...shop, phone: '555-0199', version: 2 }]);
  expect(await contacts()).toMatchObject([{ id: contact.id, phone: contact.phone, role: 'Owner' }]);
});

test('rejects what the customer and contact forms would, and keeps nothing of that row', async () => {
  await team.manager.patch(`/members/${team.otherRep.id}`, { active: false });
  const result = await send(
    csv(
      'account_no,name,type,lat,lng,rep_email,contact_name,contact_email',
      '1,Good Shop,collision,,,,,',
      '2,,collision,,,,,',
      `3,${'x'.repeat(121)},collision,,,,,`,
      '4,Shop,glass,,,,,',
      '5,Shop,collision,41.5,,,,',
      '6,Shop,collision,north,200,,,',
      '7,Shop,collision,,,nobody@example.com,,',
      `8,Shop,collision,,,${team.otherRep.email},,`,
      '9,Shop,collision,,,,Lee,',
      '10,Shop,collision,,,,,lee@example.com',
      ',Shop,collision,,,,,',
    ),
  );
  const causes = [
    'Name is required',
    'at most 120 characters',
    'collision, mechanical',
    'both latitude and longitude',
    'Latitude must be a number',
    'No team member has the e-mail address',
    'active team member',
    'needs a phone or an e-mail',
    'Contact: Name is required',
    'account number is blank',
  ];
  expect(result.rejectedRows).toEqual(
    causes.map((cause, index) => ({ line: index + 3, reason: expect.stringContaining(cause) })),
  );
  expect(await customers()).toMatchObject([{ name: 'Good Shop' }]);
  expect(await contacts()).toEqual([]);
});

test('rows that repeat an account are merged, and the same file again changes nothing', async () => {
  const file = csv(
    'account_no,name,type,lat,lng,contact_name,contact_phone',
    '1,Old Name,collision,41.5,-87.25,Lee,555-0101',
    '1,New Name,,,,Kim,555-0102',
  );
  expect(await send(file)).toMatchObject({ imported: 2, added: 1, repeated: 1 });
  const before = [await customers(), await contacts()];
  expect(before).toMatchObject([
    [{ name: 'New Name', lat: 41.5 }],
    [{ name: 'Kim' }, { name: 'Lee' }],
  ]);

  const phone = await downloaded(team.manager);
  expect(await send(file)).toMatchObject({ imported: 2, added: 0, updated: 0, unchanged: 1 });
  expect([await customers(), await contacts()]).toEqual(before);
  expect((await phone.pullPage()).records.customers).toBeUndefined();
});

test('phones follow an import and its reassignments, while other writes go on', async () => {
  const file = (email: string) =>
    csv(
      'account_no,name,type,rep_email,contact_name,contact_phone',
      ...Array.from({ length: 300 }, (_, no) => `A${no},Shop ${no},collision,${email},Lee,555`),
    );
  const [first, second] = [await downloaded(team.rep, 70), await downloaded(team.otherRep, 70)];
  const held = async (phone: typeof first) => {
    await phone.pull();
    return [phone.ids('customers').length, phone.ids('contacts').length];
  };

  await Promise.all([send(file(team.rep.email)), team.addTask(), first.pull()]);
  expect([await held(first), await held(second)]).toEqual([
    [300, 300],
    [0, 0],
  ]);
  expect(await send(file(team.otherRep.email))).toMatchObject({ updated: 300 });
  expect([await held(first), await held(second)]).toEqual([
    [0, 0],
    [300, 300],
  ]);
});

test('a repeat under the same key does not undo a later change', async () => {
  const file = csv('account_no,name,type', '1,Old Name,collision');
  const result = await send(file, 'accounts');
  await team.manager.patch(`/customers/${(await customers())[0].id}`, { name: 'New Name' });
  expect(await send(file, 'accounts')).toEqual(result);
  expect(await send(`${file}2,Other,collision`, 'accounts')).toMatchObject({ code: 'key_reused' });
  expect(await customers()).toMatchObject([{ name: 'New Name' }]);
});

test('refuses a rep, and a file without account numbers', async () => {
  const file = csv('account_no,name,type', '1,Shop,collision');
  expect((await sendFile(team.rep, '/customers/import', file)).status).toBe(403);
  expect((await send(csv('name,type', 'Shop,collision'))).message).toContain(
    'no account_no column',
  );
  expect(await customers()).toEqual([]);
});
