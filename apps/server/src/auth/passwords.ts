import { hash, verify } from '@node-rs/argon2';
import type { Db } from '../db/tables';
import { waitingLine } from '../waiting-line';

// Each hash takes 19 MB while it runs.
const inTurn = waitingLine(1);

// Keyboards differ in how they compose accented letters.
const composed = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(composed(password)));
}

export function isPassword(passwordHash: string, password: string): Promise<boolean> {
  return inTurn(() => verify(passwordHash, composed(password)));
}

/** Also voids any reset code, and ends every sign-in but `keptSessionId`. */
export async function setPassword(
  trx: Db,
  userId: string,
  passwordHash: string,
  keptSessionId = '',
): Promise<void> {
  await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await trx.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '<>', keptSessionId)
    .execute();
}
