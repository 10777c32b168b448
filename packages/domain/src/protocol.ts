import type { Dealership, Instant, Member, Outcome, Records } from './records';
import type { ErrorBody } from './refusal';

export interface Identity {
  member: Member | null;
  dealership: Dealership | null;
}

/** The reply to sign-up, sign-in and refresh. */
export interface SignedIn extends Identity {
  accessToken: string;
  /** Seconds for which the access token is good. */
  expiresIn: number;
  refreshToken: string;
}

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

/** What a customer's rep may read of anyone's visit there. Its id is the visit's. */
export interface VisitNote {
  id: string;
  customerId: string;
  authorId: string;
  text: string;
  /** The check-in time, or the planned time where there was none. */
  at: Instant;
  outcome: Outcome | null;
}

/** A customer's last non-empty notes, newest first. Its id is the customer's, and it leaves with them. */
export interface RecentNotes {
  id: string;
  notes: VisitNote[];
}

/** What a phone holds. Sales stay on the server and reach it as totals. */
export interface SyncedRecords extends Omit<Records, 'sales'> {
  recentNotes: RecentNotes;
}

export type SyncedCollection = keyof SyncedRecords;

export const SYNCED_COLLECTIONS: readonly SyncedCollection[] = [
  'members',
  'customers',
  'contacts',
  'visits',
  'issues',
  'issueComments',
  'tasks',
  'campaigns',
  'campaignSends',
  'alerts',
  'recentNotes',
];

/** Removals apply first. Collections with nothing to say are left out. */
export interface Delta {
  removed: { [C in SyncedCollection]?: string[] };
  records: { [C in SyncedCollection]?: SyncedRecords[C][] };
}

/** The reply to `GET /sync`. */
export interface SyncPage extends Delta {
  cursor: string;
  /** Ask again at once with `cursor`. */
  more: boolean;
  /** A fresh download starts with this page: once it ends, it replaces all that the phone held. */
  reset: boolean;
  /** Present on a fresh download and whenever it may have changed. */
  dealership?: Dealership;
}

/** A write as it goes over HTTP; `path` hangs from `/api`. */
export interface Call {
  method: 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: Record<string, unknown>;
}

export interface KeyedCall extends Call {
  /** The call's Idempotency-Key. */
  key: string;
}

/** The body of `POST /batch`. */
export interface Batch {
  calls: KeyedCall[];
}

/**
 * `status` and `body` are what the call would have answered alone. A success adds the present
 * state of each record it touched: under `removed` if it is gone or out of the caller's sight.
 */
export type CallResult =
  | { status: number; body: unknown; changes: Delta }
  | { status: number; body: ErrorBody; changes?: undefined };

/** One result for each call, in order, ending with the first that did not succeed. */
export interface BatchReply {
  results: CallResult[];
}
