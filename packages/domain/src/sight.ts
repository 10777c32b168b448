import { readById, type Reading } from './reads';
import type { Collection, Member, Records, StoredRecord } from './records';

export type Viewer = Pick<Member, 'id' | 'role' | 'dealershipId'>;

/** Who sees a collection's records, within their dealership. Managers see all but `personal` ones. */
export interface Sight {
  everyone?: true;
  /** The field that names the member who sees it. */
  owner?: string;
  /** It is also seen by whoever sees the record that this field names. */
  through?: { field: string; collection: Collection };
  personal?: true;
  /** A boolean field that hides the record from everyone. */
  hiddenBy?: string;
}

const throughCustomer = { field: 'customerId', collection: 'customers' } as const;

/** Data rather than code, so that the server can turn the same rules into SQL. */
export const SIGHT: Record<Collection, Sight> = {
  members: { everyone: true },
  customers: { owner: 'assignedRepId' },
  contacts: { through: throughCustomer },
  visits: { owner: 'repId', hiddenBy: 'deleted' },
  issues: { owner: 'assigneeId', through: throughCustomer },
  issueComments: { through: { field: 'issueId', collection: 'issues' } },
  tasks: { owner: 'assigneeId' },
  sales: { through: throughCustomer },
  campaigns: { everyone: true },
  campaignSends: { owner: 'repId' },
  alerts: { owner: 'memberId', personal: true },
};

export function* canSee(
  viewer: Viewer,
  collection: Collection,
  record: StoredRecord,
): Reading<boolean> {
  const { everyone, owner, through, personal, hiddenBy } = SIGHT[collection];
  const fields: Record<string, unknown> = { ...record };
  if (record.dealershipId !== viewer.dealershipId || (hiddenBy && fields[hiddenBy])) return false;
  if (everyone || (viewer.role === 'manager' && !personal)) return true;
  if (owner && fields[owner] === viewer.id) return true;
  if (!through) return false;
  const parent = yield* readById(through.collection, fields[through.field] as string);
  return parent !== undefined && (yield* canSee(viewer, through.collection, parent));
}

/** Blanks what a rep has no business knowing of a colleague. */
export function asSeenBy<C extends Collection>(
  viewer: Viewer,
  collection: C,
  record: Records[C],
): Records[C] {
  if (collection !== 'members' || viewer.role === 'manager' || record.id === viewer.id) {
    return record;
  }
  return { ...record, email: null, monthlyTarget: null, lastSyncAt: null };
}
