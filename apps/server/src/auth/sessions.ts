import { randomUUID } from 'node:crypto';
import { daysBefore, type Instant, type SignedIn } from '@crm/domain';
import type { Db } from '../db/tables';
import type { Services } from '../services';
import { callerOf, signedOut } from './caller';
import { digest, randomSecret } from './tokens';

/** A sign-in ends after this long without a refresh. */
const IDLE_DAYS = 180;

function idleEnd(now: Instant): Instant {
  return daysBefore(now, -IDLE_DAYS);
}

async function signedIn(
  { tokens, now }: Services,
  trx: Db,
  sessionId: string,
  refreshToken: string,
): Promise<SignedIn> {
  const { member, dealership } = await callerOf(trx, sessionId);
  const accessToken = tokens.accessToken(sessionId, now());
  return { accessToken, expiresIn: tokens.accessSeconds, refreshToken, member, dealership };
}

export async function startSession(services: Services, trx: Db, userId: string): Promise<SignedIn> {
  const now = services.now();
  const id = randomUUID();
  const refreshToken = randomSecret();
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', now)
    .execute();
  await trx
    .insertInto('sessions')
    .values({ id, userId, tokenHash: digest(refreshToken), expiresAt: idleEnd(now) })
    .execute();
  return signedIn(services, trx, id, refreshToken);
}

/**
 * A token stays good until its successor is used, since the reply may be lost. The successor is
 * derived from it, so a retry or a second tab gets the same one instead of cancelling the first.
 */
export function refreshSession(services: Services, refreshToken: string): Promise<SignedIn> {
  const now = services.now();
  const used = digest(refreshToken);
  const successor = services.tokens.derive('refresh', refreshToken).toString('base64url');
  return services.db.transaction().execute(async (trx) => {
    const session = await trx
      .updateTable('sessions')
      .set({ tokenHash: digest(successor), previousTokenHash: used, expiresAt: idleEnd(now) })
      .where((is) => is('tokenHash', '=', used).or('previousTokenHash', '=', used))
      .where('expiresAt', '>', now)
      .returning('id')
      .executeTakeFirst();
    if (!session) throw signedOut();
    return signedIn(services, trx, session.id, successor);
  });
}

export async function endSession(db: Db, refreshToken: string): Promise<void> {
  const used = digest(refreshToken);
  await db
    .deleteFrom('sessions')
    .where((is) => is('tokenHash', '=', used).or('previousTokenHash', '=', used))
    .execute();
}
