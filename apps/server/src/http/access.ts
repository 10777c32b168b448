import { forbidden, Refusal } from '@crm/domain';
import { callerOf, signedOut, type Caller } from '../auth/caller';
import type { Services } from '../services';
import type { Access } from './route';

/** The caller, or a refusal if they lack the access level. */
export async function admit(
  { db, tokens, now }: Services,
  access: Exclude<Access, 'public'>,
  authorization = '',
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const sessionId = token && tokens.sessionOf(token, now());
  if (!sessionId) throw signedOut();

  const caller = await callerOf(db, sessionId);
  if (access === 'account') return caller;
  if (!caller.member) {
    throw new Refusal(403, { code: 'no_dealership', message: 'Create or join a dealership first' });
  }
  if (access === 'manager' && caller.member.role !== 'manager') {
    throw forbidden('Only a manager can do this');
  }
  return caller;
}
