import { randomUUID } from 'node:crypto';
import type { Dealership, Member, Role } from '@crm/domain';
import type { Db } from '../db/tables';
import { saveChanges } from '../records/ledger';
import type { Stamp } from '../sync/stamp';

export const DEALERSHIP_FIELDS = [
  'id',
  'name',
  'timeZone',
  'currency',
  'createdAt',
  'version',
] as const satisfies (keyof Dealership)[];

export function dealershipById(db: Db, id: string): Promise<Dealership> {
  return db
    .selectFrom('dealerships')
    .select(DEALERSHIP_FIELDS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

/** A unique index refuses a user who is a member already, here or anywhere. */
export async function addMember(stamp: Stamp, userId: string, role: Role): Promise<Member> {
  const user = await stamp.trx
    .selectFrom('users')
    .select(['email', 'displayName'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const member: Member = {
    id: randomUUID(),
    dealershipId: stamp.dealershipId,
    version: 1,
    authSubject: userId,
    ...user,
    role,
    active: true,
    monthlyTarget: null,
    lastSyncAt: null,
  };
  await saveChanges({ ...stamp, actor: member }, [
    { collection: 'members', id: member.id, before: null, after: member },
  ]);
  return member;
}
