import { randomUUID } from 'node:crypto';
import {
  dealershipChangeSchema,
  newDealershipSchema,
  newInviteSchema,
  redeemInviteSchema,
  type Identity,
  type Invite,
} from '@crm/domain';
import { sql } from 'kysely';
import { object } from 'yup';
import { callerOf } from '../auth/caller';
import { listPage, pagingFields } from '../http/paging';
import { route, type Route } from '../http/route';
import { raiseCounter } from '../records/ledger';
import { createInvite, redeemInvite } from './invites';
import { addMember, dealershipById } from './membership';

export const dealershipRoutes: Route[] = [
  route({
    method: 'POST',
    path: '/dealerships',
    access: 'account',
    summary: 'Create a dealership and become its manager',
    body: newDealershipSchema,
    status: 201,
    async handle({ services, caller, body: { name, timeZone = 'UTC', currency = 'USD' }, once }) {
      const createdId = await once(async (trx) => {
        const id = randomUUID();
        const fields = { id, name, timeZone, currency, createdAt: services.now(), version: 1 };
        await trx
          .insertInto('dealerships')
          .values({ ...fields, seq: 0, epoch: randomUUID() })
          .execute();
        await addMember(await raiseCounter(trx, id), caller.userId, 'manager');
        return id;
      });
      return dealershipById(services.db, createdId);
    },
  }),
  route({
    method: 'PATCH',
    path: '/dealership',
    access: 'manager',
    summary: 'Change your dealership’s name, time zone or currency',
    body: dealershipChangeSchema,
    async handle({ services, caller: { dealership }, body, once }) {
      await once(async (trx) => {
        await raiseCounter(trx, dealership.id);
        await trx
          .updateTable('dealerships')
          .set((stored) => ({ ...body, version: stored('version', '+', 1) }))
          .where('id', '=', dealership.id)
          .execute();
      });
      return dealershipById(services.db, dealership.id);
    },
  }),
  route({
    method: 'POST',
    path: '/invites',
    access: 'manager',
    summary: 'Create a single-use invite code',
    body: newInviteSchema,
    status: 201,
    handle: ({ services, caller, body, once }) =>
      once((trx) => createInvite(trx, caller.dealership.id, body.role, services.now())),
  }),
  route({
    method: 'GET',
    path: '/invites',
    access: 'manager',
    summary: 'List your dealership’s invites, newest first',
    query: object(pagingFields),
    handle: ({ services, caller, query }) =>
      listPage<Invite>(query, {
        order: [sql`"expiresAt"`, sql`code`],
        descending: true,
        async fetch(onPage, tail) {
          const invites = sql<Invite>`
            select * from invites where "dealershipId" = ${caller.dealership.id} and ${onPage} ${tail}`;
          return (await invites.execute(services.db)).rows;
        },
        placeOf: (invite) => [invite.expiresAt, invite.code],
      }),
  }),
  route({
    method: 'POST',
    path: '/invites/redeem',
    access: 'account',
    summary: 'Join a dealership with an invite code',
    body: redeemInviteSchema,
    guessable: true,
    async handle({ services, caller, body, once }): Promise<Identity> {
      await once((trx) => redeemInvite(trx, caller, body.code, services.now()));
      const { member, dealership } = await callerOf(services.db, caller.sessionId);
      return { member, dealership };
    },
  }),
];
