import { randomUUID } from 'node:crypto';
import { COLLECTION_PATHS, type Collection } from '@crm/domain';
import { sql } from 'kysely';
import sharp from 'sharp';
import type { Db } from '../src/db/tables';
import type { Route } from '../src/http/route';
import { createTeam, dayFromNow, daysFromNow } from './harness';

/** In every text that only the world's `rep` and manager may read. */
export const SECRET = 'Zanzibar';

export const nameOf = ({ method, path }: Route) => `${method} ${path}`;

export function formWith(content: Buffer | string, fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([new Uint8Array(Buffer.from(content))]), 'upload');
  return form;
}

export const picture = (width = 40) =>
  sharp({ create: { width, height: 30, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

const salesFile = (accountNo: string) =>
  formWith(`account_no,month,amount\n${accountNo},${dayFromNow(0).slice(0, 7)},987654.32\n`);

/** A dealership with one record of every kind, each of them its `rep`'s where it can be. */
export async function createWorld(server: { url: string }) {
  const team = await createTeam(server);
  const { rep, manager } = team;
  const photo = await picture();
  const file = await rep.post('/files', formWith(photo));
  const customer = await team.createCustomer({
    name: `${SECRET} Collision`,
    accountNo: randomUUID(),
  });
  const customerId = customer.id;
  const contact = await team.addContact(customer, { name: SECRET });
  const visit = await team.addVisit(customer, { notes: `${SECRET} 🚗 “quoted”\nsecond line` });
  const issue = await rep.post('/issues', {
    customerId,
    category: 'damaged',
    description: SECRET,
    photoIds: [file.id],
  });
  const campaign = await team.addCampaign();
  await manager.post('/sales/import', salesFile(customer.accountNo));
  const task = await team.addTask({ title: SECRET, customerId });
  const records: Record<Collection | 'files', any> = {
    members: rep,
    customers: customer,
    contacts: contact,
    visits: visit,
    issues: issue,
    issueComments: await rep.post('/issue-comments', { issueId: issue.id, text: SECRET }),
    tasks: task,
    sales: (await rep.list('/sales'))[0],
    campaigns: campaign,
    campaignSends: await rep.post('/campaign-sends', {
      campaignId: campaign.id,
      contactId: contact.id,
    }),
    alerts: (await rep.list('/alerts'))[0],
    files: file,
  };
  const invite = await manager.post('/invites', {});

  const bodies: Record<string, () => object> = {
    'POST /auth/sign-up': () => ({
      email: `${randomUUID()}@example.com`,
      password: rep.password,
      displayName: 'Kim',
    }),
    'POST /auth/sign-in': () => ({ email: rep.email, password: rep.password }),
    'POST /auth/refresh': () => ({ refreshToken: 'unknown' }),
    'POST /auth/sign-out': () => ({ refreshToken: 'unknown' }),
    'POST /auth/reset-password': () => ({
      email: rep.email,
      code: 'AAAAAAAA',
      newPassword: rep.password,
    }),
    'POST /auth/change-password': () => ({
      currentPassword: rep.password,
      newPassword: rep.password,
    }),
    'POST /members/:id/reset-code': () => ({}),
    'POST /dealerships': () => ({ name: 'Second Parts' }),
    'PATCH /dealership': () => ({ name: 'Renamed Parts' }),
    'POST /invites': () => ({ role: 'manager' }),
    'POST /invites/redeem': () => ({ code: invite.code }),
    'PATCH /members/:id': () => ({ displayName: 'Renamed' }),
    'PATCH /alerts/:id': () => ({ announced: true }),
    'POST /customers': () => ({ name: 'New', type: 'mechanical', accountNo: randomUUID() }),
    'PATCH /customers/:id': () => ({ phone: '555-0100' }),
    'POST /contacts': () => ({ customerId, name: 'Pat', phone: '555-0101' }),
    'PATCH /contacts/:id': () => ({ role: 'Owner' }),
    'POST /visits': () => ({ customerId, scheduledAt: daysFromNow(1) }),
    'PATCH /visits/:id': () => ({ purpose: 'Changed' }),
    'POST /issues': () => ({ customerId, category: 'other', description: 'New' }),
    'PATCH /issues/:id': () => ({ priority: 'high' }),
    'POST /issue-comments': () => ({ issueId: issue.id, text: 'New' }),
    'POST /tasks': () => ({ customerId, title: 'New', dueDate: dayFromNow(3) }),
    'PATCH /tasks/:id': () => ({ status: 'done' }),
    'POST /campaigns': () => ({
      title: 'New',
      body: 'Text',
      startDate: dayFromNow(0),
      endDate: dayFromNow(1),
    }),
    'PATCH /campaigns/:id': () => ({ title: 'Changed' }),
    'POST /campaign-sends': () => ({ campaignId: campaign.id, contactId: contact.id }),
    'POST /batch': () => ({
      calls: [{ key: randomUUID(), method: 'DELETE', path: `/tasks/${task.id}` }],
    }),
    'POST /files': () => formWith(photo),
    'POST /sales/import': () => salesFile(customer.accountNo),
    'POST /customers/import': () =>
      formWith(`account_no,name,type\n${randomUUID()},Imported,collision\n`),
  };

  /** A well-formed call to a route, on this world's records. A new route must be taught here. */
  function callTo(route: Route): { method: string; path: string; body: any } {
    const { method } = route;
    const body = bodies[nameOf(route)]?.();
    const owner = Object.entries({ ...COLLECTION_PATHS, files: '/files' }).find(([, base]) =>
      route.path.includes(`${base}/:id`),
    )?.[0] as Collection | undefined;
    if (!body && (method === 'POST' || method === 'PATCH')) {
      throw new Error(`Give ${nameOf(route)} a body in world.ts`);
    }
    if (!owner && route.path.includes(':')) throw new Error(`Whose id is in ${nameOf(route)}?`);
    return { method, path: route.path.replace(':id', owner ? records[owner].id : ''), body };
  }

  return { ...team, records, photo, callTo };
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** Every row of every table, in an order that both databases share. */
export async function contentsOf(db: Db, dealershipId?: string) {
  const contents: Record<string, any[]> = {};
  for (const { name, columns } of await db.introspection.getTables()) {
    const link = name === 'dealerships' ? 'id' : 'dealershipId';
    if (dealershipId && !columns.some((column) => column.name === link)) continue;
    const where = dealershipId ? sql`${sql.id(link)} = ${dealershipId}` : sql`true`;
    const { rows } = await sql`select * from ${sql.id(name)} where ${where}`.execute(db);
    contents[name] = rows.sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
  }
  return contents;
}
