import { conflict, type Refusal } from '@crm/domain';

const UNIQUE = ['SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY', '23505'];
const FOREIGN_KEY = ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'];

export function alreadyMember(): Refusal {
  return conflict('already_member', 'You already belong to a dealership');
}

/** SQLite's message names the columns and PostgreSQL's the index, so each index names its column. */
const UNIQUE_COLUMNS: Record<string, () => Refusal> = {
  email: () => conflict('email_taken', 'There is already an account with this e-mail', 'email'),
  authSubject: alreadyMember,
  accountKey: () =>
    conflict('account_no_taken', 'Another customer has this account number', 'accountNo'),
  repId: () => conflict('visit_in_progress', 'Another visit is still in progress'),
};

/** The refusal that a broken constraint stands for, if the error is one. */
export function violationRefusal(error: unknown): Refusal | undefined {
  if (!(error instanceof Error) || !('code' in error)) return undefined;
  const code = String(error.code);
  if (FOREIGN_KEY.includes(code)) return conflict('in_use', 'Other records still depend on this');
  if (!UNIQUE.includes(code)) return undefined;
  const known = Object.entries(UNIQUE_COLUMNS).find(([column]) => error.message.includes(column));
  return known?.[1]() ?? conflict('already_exists', 'This already exists');
}
