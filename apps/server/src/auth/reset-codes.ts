import { daysBefore, invalid, type Instant, type Refusal, type SignedIn } from '@crm/domain';
import type { Db, Tables } from '../db/tables';
import type { Services } from '../services';
import { hashPassword, setPassword } from './passwords';
import { startSession } from './sessions';
import { digest, randomSecret, spokenCode, type Tokens } from './tokens';

const CODE_LENGTH = 8;
const CODE_DAYS = 1;

type Reset = Tables['passwordResets'];

/** Only the seed is stored, so the code appears in no table. */
export function resetCodeOf(tokens: Tokens, { seed }: Pick<Reset, 'seed'>): string {
  return spokenCode(tokens.derive('reset', seed), CODE_LENGTH);
}

/** Replaces any code that the user had. */
export async function openReset(trx: Db, userId: string, now: Instant): Promise<Reset> {
  const reset = { userId, seed: randomSecret(), expiresAt: daysBefore(now, -CODE_DAYS) };
  await trx
    .insertInto('passwordResets')
    .values(reset)
    .onConflict((existing) => existing.column('userId').doUpdateSet(reset))
    .execute();
  return reset;
}

function wrongCode(): Refusal {
  return invalid('code', 'This code is wrong or has expired. Ask your manager for a new one.');
}

export async function resetPassword(
  services: Services,
  { email, code, newPassword }: { email: string; code: string; newPassword: string },
): Promise<SignedIn> {
  const { db, tokens, now } = services;
  const reset = await db
    .selectFrom('passwordResets')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'seed'])
    .where('email', '=', email)
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  // Comparing digests takes the same time however much of a guess is right.
  if (!reset || digest(resetCodeOf(tokens, reset)) !== digest(code)) throw wrongCode();

  const passwordHash = await hashPassword(newPassword);
  return db.transaction().execute(async (trx) => {
    const { numDeletedRows } = await trx
      .deleteFrom('passwordResets')
      .where('userId', '=', reset.userId)
      .where('seed', '=', reset.seed)
      .executeTakeFirstOrThrow();
    if (!numDeletedRows) throw wrongCode();
    await setPassword(trx, reset.userId, passwordHash);
    return startSession(services, trx, reset.userId);
  });
}
