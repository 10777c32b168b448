import { randomBytes } from 'node:crypto';
import { field } from '@crm/domain';
import { hashPassword, setPassword } from '../auth/passwords';
import { spokenCode } from '../auth/tokens';
import { connectToExisting, type DatabasePlace } from '../db/open';

const PASSWORD_LENGTH = 14;

/** Gives the account a random password, which it returns, and ends all its sign-ins. */
export async function resetPassword(place: DatabasePlace, address: string): Promise<string> {
  const email = field.email().validateSync(address);
  const { db } = await connectToExisting(place);
  try {
    const user = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (!user) throw new Error(`There is no account for ${email}.`);
    const password = spokenCode(randomBytes(4 * PASSWORD_LENGTH), PASSWORD_LENGTH).toLowerCase();
    const passwordHash = await hashPassword(password);
    await db.transaction().execute((trx) => setPassword(trx, user.id, passwordHash));
    return password;
  } finally {
    await db.destroy();
  }
}
