import * as yup from 'yup';
import { choice, email, filledText, requiredText, verbatim } from './fields';
import { LIMITS } from './limits';
import { ROLES } from './records';

/** No 0/O, 1/I/L, 2/Z, 5/S or 8/B pairs: codes are read out over the phone. */
export const CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';
export const INVITE_CODE_LENGTH = 6;

const password = verbatim('Password', LIMITS.passwordMax).required('Password is required');
const newPassword = password.min(
  LIMITS.passwordMin,
  `Password must be at least ${LIMITS.passwordMin} characters`,
);

function code(label: string): yup.StringSchema<string> {
  return requiredText(label, 40).transform((text: unknown) =>
    typeof text === 'string' ? text.replace(/[\s-]/g, '').toUpperCase() : text,
  );
}

function isTimeZone(timeZone: string | undefined): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const dealershipSettings = {
  timeZone: filledText('Time zone', 64).test(
    'timeZone',
    'Time zone must be a name such as America/Chicago',
    isTimeZone,
  ),
  currency: filledText('Currency', 3)
    .transform((text: unknown) => (typeof text === 'string' ? text.toUpperCase() : text))
    .matches(/^[A-Z]{3}$/, 'Currency must be a three-letter code such as USD'),
};

export const signInSchema = yup.object({ email: email(), password });

export const signUpSchema = yup.object({
  displayName: requiredText('Name', LIMITS.name),
  email: email(),
  password: newPassword,
});

export const refreshSchema = yup.object({ refreshToken: requiredText('Refresh token', 200) });

export const changePasswordSchema = yup.object({ currentPassword: password, newPassword });

export const resetPasswordSchema = yup.object({
  email: email(),
  code: code('Reset code'),
  newPassword,
});

export const newDealershipSchema = yup.object({
  name: requiredText('Dealership name', LIMITS.name),
  ...dealershipSettings,
});

export const dealershipChangeSchema = yup.object({
  name: filledText('Dealership name', LIMITS.name),
  ...dealershipSettings,
});

export const newInviteSchema = yup.object({ role: choice('Role', ROLES).default('rep') });

export const redeemInviteSchema = yup.object({
  code: code('Invite code').length(
    INVITE_CODE_LENGTH,
    `An invite code has ${INVITE_CODE_LENGTH} characters`,
  ),
});
