import { randomBytes } from 'node:crypto';
import {
  conflict,
  daysBefore,
  INVITE_CODE_LENGTH,
  LIMITS,
  Refusal,
  type Instant,
  type Invite,
  type Member,
  type Role,
} from '@crm/domain';
import type { Caller } from '../auth/caller';
import { spokenCode } from '../auth/tokens';
import type { Db } from '../db/tables';
import { alreadyMember } from '../db/violations';
import { raiseCounter } from '../records/ledger';
import { addMember } from './membership';

export async function createInvite(
  trx: Db,
  dealershipId: string,
  role: Role,
  now: Instant,
): Promise<Invite> {
  const expiresAt = daysBefore(now, -LIMITS.inviteDays);
  const code = spokenCode(randomBytes(4 * INVITE_CODE_LENGTH), INVITE_CODE_LENGTH);
  const invite = await trx
    .insertInto('invites')
    .values({ code, dealershipId, role, expiresAt, usedBy: null })
    .onConflict((sameCode) => sameCode.doNothing())
    .returningAll()
    .executeTakeFirst();
  return invite ?? createInvite(trx, dealershipId, role, now);
}

async function inviteByCode(trx: Db, code: string): Promise<Invite> {
  const invite = await trx
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirst();
  if (invite) return invite;
  const message = 'There is no invite with this code';
  throw new Refusal(404, { code: 'invite_not_found', message, fields: { code: message } });
}

function inviteUsed(): Refusal {
  return conflict('invite_used', 'Invite already used', 'code');
}

/** A member's answer tells nothing of other dealerships' codes, not even that one exists. */
async function refusalFor(trx: Db, { dealershipId }: Member, code: string): Promise<Refusal> {
  const own = await trx
    .selectFrom('invites')
    .select('usedBy')
    .where((is) => is.and({ code, dealershipId }))
    .executeTakeFirst();
  return own?.usedBy ? inviteUsed() : alreadyMember();
}

export async function redeemInvite(
  trx: Db,
  caller: Caller,
  code: string,
  now: Instant,
): Promise<void> {
  if (caller.member) throw await refusalFor(trx, caller.member, code);
  const stamp = await raiseCounter(trx, (await inviteByCode(trx, code)).dealershipId);
  // Read again under the dealership's lock, so that of two racing users one finds it used.
  const { usedBy, expiresAt, role } = await inviteByCode(trx, code);
  if (usedBy) throw inviteUsed();
  if (expiresAt <= now) {
    throw conflict('invite_expired', 'This invite has expired. Ask for a new one.', 'code');
  }
  const member = await addMember(stamp, caller.userId, role);
  await trx.updateTable('invites').set({ usedBy: member.id }).where('code', '=', code).execute();
}
