import { Refusal, type Dealership, type Identity, type Member } from '@crm/domain';
import { sql } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { template } from '../db/template';
import { toRecord } from '../records/columns';

/** Where a dealership's change feed stands. A restore changes the epoch. */
export interface Feed {
  seq: number;
  epoch: string;
}

/** Whoever is signed in, with or without a dealership. */
export interface Caller extends Identity {
  sessionId: string;
  userId: string;
  feed: Feed | null;
}

export interface MemberCaller extends Caller {
  member: Member;
  dealership: Dealership;
  feed: Feed;
}

type CallerRow = Omit<Tables['members'], 'id' | 'seq'> &
  Omit<Dealership, 'id' | 'version'> &
  Feed & { id: string | null; userId: string; email: string; dealershipVersion: number };

export function signedOut(): Refusal {
  return new Refusal(401, { code: 'unauthorized', message: 'Sign in to continue' });
}

export function deactivated(): Refusal {
  const message = 'Your account has been deactivated. Ask your manager to reactivate it.';
  return new Refusal(403, { code: 'member_deactivated', message });
}

const selectCaller = template<CallerRow, { sessionId: string }>(
  ({ sessionId }) => sql`
    select s."userId", u.email,
      m.id, m."dealershipId", m.version, m."authSubject", m."displayName", m.role, m.active,
      m."monthlyTargetCents" as "monthlyTarget", m."lastSyncAt",
      d.name, d."timeZone", d.currency, d."createdAt", d.version as "dealershipVersion", d.seq, d.epoch
    from sessions s
    join users u on u.id = s."userId"
    left join members m on m."authSubject" = s."userId"
    left join dealerships d on d.id = m."dealershipId"
    where s.id = ${sessionId}`,
);

/** Runs on every request, so that joining, deactivation and sign-out take effect at once. */
export async function callerOf(db: Db, sessionId: string): Promise<Caller> {
  const rows = await selectCaller(db, { sessionId });
  if (!rows[0]) throw signedOut();

  const { userId, name, timeZone, currency, createdAt, dealershipVersion, seq, epoch, ...member } =
    rows[0];
  if (member.id === null) return { sessionId, userId, member: null, dealership: null, feed: null };
  if (!member.active) throw deactivated();
  const id = member.dealershipId;
  return {
    sessionId,
    userId,
    member: toRecord('members', member),
    dealership: { id, name, timeZone, currency, createdAt, version: dealershipVersion },
    feed: { seq, epoch },
  };
}
