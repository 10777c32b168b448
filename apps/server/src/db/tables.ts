import type { Dealership, Instant, Invite, Collection, Records, Role } from '@crm/domain';
import type { Kysely } from 'kysely';

/** A boolean as both databases hold it. */
export type Flag = 0 | 1;

type Stored<Value> = [Value] extends [boolean] ? Flag : [Value] extends [object] ? string : Value;

/** Columns carry their field's name. `seq` is the dealership's counter at the last change. */
type RecordRow<C extends Collection, Derived extends keyof Records[C] = never> = {
  [Field in Exclude<keyof Records[C], Derived>]: Stored<Records[C][Field]>;
} & { seq: number };

/** Everyone in a role, or one member while they hold that role. */
export type Audience = Role | `${Role}:${string}`;

export interface Tables {
  secrets: { name: string; value: string };
  users: {
    id: string;
    email: string;
    displayName: string;
    passwordHash: string;
    createdAt: Instant;
  };
  sessions: {
    id: string;
    userId: string;
    tokenHash: string;
    previousTokenHash: string | null;
    expiresAt: Instant;
  };
  passwordResets: { userId: string; seed: string; expiresAt: Instant };
  idempotencyKeys: {
    userId: string;
    key: string;
    fingerprint: string;
    memo: string;
    createdAt: Instant;
  };
  dealerships: Dealership & { seq: number; epoch: string };
  invites: Invite;
  members: RecordRow<'members', 'email' | 'monthlyTarget'> & { monthlyTargetCents: number | null };
  customers: RecordRow<'customers'>;
  contacts: RecordRow<'contacts'>;
  visits: RecordRow<'visits', 'customerName'>;
  issues: RecordRow<'issues', 'customerName'>;
  issueComments: RecordRow<'issueComments'>;
  tasks: RecordRow<'tasks', 'customerName'>;
  sales: RecordRow<'sales', 'amount'> & { amountCents: number };
  campaigns: RecordRow<'campaigns'>;
  campaignSends: RecordRow<'campaignSends'>;
  alerts: RecordRow<'alerts'>;
  removals: {
    dealershipId: string;
    audience: Audience;
    collection: Collection;
    recordId: string;
    seq: number;
  };
  /** A row without bytes is an id that its uploader has named, and is yet to upload. */
  files: {
    dealershipId: string;
    id: string;
    uploadedBy: string;
    contentType: string | null;
    bytes: Buffer | null;
  };
  fileUses: { dealershipId: string; fileId: string; collection: Collection; recordId: string };
}

/** The database, or a transaction on it. Inside a transaction the outer handle would hang. */
export type Db = Kysely<Tables>;
