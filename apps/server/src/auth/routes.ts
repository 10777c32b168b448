import { randomUUID } from 'node:crypto';
import {
  changePasswordSchema,
  invalid,
  refreshSchema,
  Refusal,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
  type Identity,
} from '@crm/domain';
import { route, type Route } from '../http/route';
import { visibleRecord } from '../records/queries';
import { waitingLine } from '../waiting-line';
import { hashPassword, isPassword, setPassword } from './passwords';
import { openReset, resetCodeOf, resetPassword } from './reset-codes';
import { endSession, refreshSession, startSession } from './sessions';

// Anyone may sign up. Waiting apart, a flood of them puts only one hash ahead of a sign-in.
const signUps = waitingLine(1);

function wrongCredentials(): Refusal {
  return new Refusal(401, { code: 'wrong_credentials', message: 'Wrong e-mail or password' });
}

export const authRoutes: Route[] = [
  route({
    method: 'POST',
    path: '/auth/sign-up',
    access: 'public',
    summary: 'Create an account and sign in',
    body: signUpSchema,
    status: 201,
    async handle({ services, body: { email, displayName, password } }) {
      const passwordHash = await signUps(() => hashPassword(password));
      const user = {
        id: randomUUID(),
        email,
        displayName,
        passwordHash,
        createdAt: services.now(),
      };
      return services.db.transaction().execute(async (trx) => {
        await trx.insertInto('users').values(user).execute();
        return startSession(services, trx, user.id);
      });
    },
  }),
  route({
    method: 'POST',
    path: '/auth/sign-in',
    access: 'public',
    summary: 'Sign in',
    body: signInSchema,
    guessable: true,
    async handle({ services, body: { email, password } }) {
      const user = await services.db
        .selectFrom('users')
        .select(['id', 'passwordHash'])
        .where('email', '=', email)
        .executeTakeFirst();
      if (!user || !(await isPassword(user.passwordHash, password))) throw wrongCredentials();
      return services.db.transaction().execute(async (trx) => {
        // Locks the user, so that a password changed during the check lets no one in by the old one.
        const { numUpdatedRows } = await trx
          .updateTable('users')
          .set({ passwordHash: user.passwordHash })
          .where((is) => is.and(user))
          .executeTakeFirstOrThrow();
        if (!numUpdatedRows) throw wrongCredentials();
        return startSession(services, trx, user.id);
      });
    },
  }),
  route({
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Trade a refresh token for new tokens',
    body: refreshSchema,
    handle: ({ services, body }) => refreshSession(services, body.refreshToken),
  }),
  route({
    method: 'POST',
    path: '/auth/sign-out',
    access: 'public',
    summary: 'End the sign-in that a refresh token belongs to',
    body: refreshSchema,
    status: 204,
    handle: ({ services, body }) => endSession(services.db, body.refreshToken),
  }),
  route({
    method: 'POST',
    path: '/auth/change-password',
    access: 'account',
    summary: 'Change your password, which ends your other sign-ins',
    body: changePasswordSchema,
    guessable: true,
    status: 204,
    async handle({ services, caller: { userId, sessionId }, body, once }) {
      const { passwordHash } = await services.db
        .selectFrom('users')
        .select('passwordHash')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      const [known, newHash] = await Promise.all([
        isPassword(passwordHash, body.currentPassword),
        hashPassword(body.newPassword),
      ]);
      const change = async (trx: typeof services.db): Promise<void> => {
        // Not a 401, which would tell the app that its sign-in had ended.
        if (!known) throw invalid('currentPassword', 'This is not your current password');
        await setPassword(trx, userId, newHash, sessionId);
      };
      // A fast hash of the passwords must not be stored, so they are not part of the fingerprint.
      await once(change, {});
    },
  }),
  route({
    method: 'POST',
    path: '/auth/reset-password',
    access: 'public',
    summary: 'Set a new password with a reset code, and sign in',
    body: resetPasswordSchema,
    guessable: true,
    handle: ({ services, body }) => resetPassword(services, body),
  }),
  route({
    method: 'POST',
    path: '/members/:id/reset-code',
    access: 'manager',
    summary: 'Issue a one-time password reset code for a member',
    status: 201,
    async handle({ services, caller, id, once }) {
      const { authSubject } = await visibleRecord(services.db, caller.member, 'members', id);
      const reset = await once((trx) => openReset(trx, authSubject, services.now()));
      return { code: resetCodeOf(services.tokens, reset), expiresAt: reset.expiresAt };
    },
  }),
  route({
    method: 'GET',
    path: '/me',
    access: 'account',
    summary: 'Your member record and dealership, both null until you have one',
    handle: ({ caller: { member, dealership } }): Identity => ({ member, dealership }),
  }),
];
