/** An ISO 8601 instant in UTC, as `Date.toISOString` writes it, so text order is time order. */
export type Instant = string;
/** `YYYY-MM-DD`: the same day in every time zone. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

export const ROLES = ['rep', 'manager'] as const;
export const CUSTOMER_TYPES = ['collision', 'mechanical'] as const;
export const VISIT_STATUSES = ['planned', 'in_progress', 'completed', 'cancelled'] as const;
export const OUTCOMES = ['productive', 'no_contact', 'rescheduled'] as const;
export const NO_FIX_REASONS = [
  'denied',
  'denied_for_good',
  'services_off',
  'no_fix_in_time',
  'prompt_unanswered',
  'device_error',
] as const;
export const PRIORITIES = ['low', 'normal', 'high'] as const;
export const ISSUE_STATUSES = ['open', 'in_progress', 'resolved', 'closed'] as const;
export const ISSUE_CATEGORIES = [
  'wrong_part',
  'damaged',
  'late_delivery',
  'pricing',
  'return',
  'other',
] as const;
export const TASK_STATUSES = ['open', 'done'] as const;
export const CAMPAIGN_TARGETS = [...CUSTOMER_TYPES, 'all'] as const;

export type Role = (typeof ROLES)[number];
export type CustomerType = (typeof CUSTOMER_TYPES)[number];
export type VisitStatus = (typeof VISIT_STATUSES)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type NoFixReason = (typeof NO_FIX_REASONS)[number];
export type Priority = (typeof PRIORITIES)[number];
export type IssueStatus = (typeof ISSUE_STATUSES)[number];
export type IssueCategory = (typeof ISSUE_CATEGORIES)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type CampaignTarget = (typeof CAMPAIGN_TARGETS)[number];

export interface Dealership {
  id: string;
  name: string;
  timeZone: string;
  currency: string;
  createdAt: Instant;
  version: number;
}

export interface Invite {
  code: string;
  dealershipId: string;
  role: Role;
  expiresAt: Instant;
  usedBy: string | null;
}

export interface StoredRecord {
  id: string;
  dealershipId: string;
  /** Starts at 1 and rises with each change. */
  version: number;
}

export interface Member extends StoredRecord {
  authSubject: string;
  displayName: string;
  role: Role;
  active: boolean;
  /** Null in a colleague's view, as are the target and the last sync: see `asSeenBy`. */
  email: string | null;
  monthlyTarget: number | null;
  lastSyncAt: Instant | null;
}

export interface Customer extends StoredRecord {
  name: string;
  type: CustomerType;
  accountNo: string;
  /** `accountKey(accountNo)`, unique within the dealership. */
  accountKey: string;
  address: string;
  phone: string;
  lat: number | null;
  lng: number | null;
  pinMovedBy: string | null;
  pinMovedAt: Instant | null;
  assignedRepId: string | null;
  archived: boolean;
  lastVisitAt: Instant | null;
}

export interface Contact extends StoredRecord {
  customerId: string;
  name: string;
  role: string;
  phone: string | null;
  email: string | null;
}

export interface Visit extends StoredRecord {
  customerId: string;
  /** Lets a rep read their own visit after the customer has left their sight. */
  customerName: string;
  repId: string;
  scheduledAt: Instant;
  durationMin: number;
  purpose: string;
  status: VisitStatus;
  checkInAt: Instant | null;
  checkInReceivedAt: Instant | null;
  checkInLat: number | null;
  checkInLng: number | null;
  checkInAccuracyM: number | null;
  checkInDistanceM: number | null;
  checkInMocked: boolean;
  checkInNoFixReason: NoFixReason | null;
  checkOutAt: Instant | null;
  checkOutReceivedAt: Instant | null;
  outcome: Outcome | null;
  /** The manager who closed it in the rep's place. */
  closedBy: string | null;
  notes: string;
  notesEditedAt: Instant | null;
  /** The phone reported a time from the server's future. */
  clockAhead: boolean;
  /** What had happened to the visit when a phone that did not know worked on it. */
  workedAfter: 'cancelled' | 'deleted' | 'reassigned' | null;
  /** For each former holder, the version at which it stopped being planned and theirs. */
  releasedAtVersion: Record<string, number>;
  /** A deleted visit is kept, unseen, because an offline phone may still check in to it. */
  deleted: boolean;
}

export interface Issue extends StoredRecord {
  customerId: string;
  customerName: string;
  visitId: string | null;
  category: IssueCategory;
  priority: Priority;
  status: IssueStatus;
  description: string;
  photoIds: string[];
  assigneeId: string;
  createdBy: string;
  createdAt: Instant;
  resolvedAt: Instant | null;
}

export interface IssueComment extends StoredRecord {
  issueId: string;
  authorId: string;
  text: string;
  createdAt: Instant;
}

export interface Task extends StoredRecord {
  title: string;
  customerId: string | null;
  customerName: string | null;
  visitId: string | null;
  assigneeId: string;
  createdBy: string;
  dueDate: Day;
  priority: Priority;
  status: TaskStatus;
  doneAt: Instant | null;
}

export interface SalesRecord extends StoredRecord {
  customerId: string;
  month: Month;
  amount: number;
  importedAt: Instant;
}

export interface Campaign extends StoredRecord {
  title: string;
  body: string;
  imageId: string | null;
  startDate: Day;
  endDate: Day;
  target: CampaignTarget;
  createdBy: string;
}

export interface CampaignSend extends StoredRecord {
  campaignId: string;
  customerId: string;
  /** Null once the contact has been deleted; the send still counts. */
  contactId: string | null;
  repId: string;
  sentAt: Instant;
}

/** Tells a member that someone else assigned them an issue or a task. */
export interface Alert extends StoredRecord {
  memberId: string;
  about: 'issues' | 'tasks';
  recordId: string;
  summary: string;
  assignedBy: string;
  createdAt: Instant;
  announced: boolean;
}

export interface Records {
  members: Member;
  customers: Customer;
  contacts: Contact;
  visits: Visit;
  issues: Issue;
  issueComments: IssueComment;
  tasks: Task;
  sales: SalesRecord;
  campaigns: Campaign;
  campaignSends: CampaignSend;
  alerts: Alert;
}

export type Collection = keyof Records;

export const COLLECTION_PATHS: Record<Collection, string> = {
  members: '/members',
  customers: '/customers',
  contacts: '/contacts',
  visits: '/visits',
  issues: '/issues',
  issueComments: '/issue-comments',
  tasks: '/tasks',
  sales: '/sales',
  campaigns: '/campaigns',
  campaignSends: '/campaign-sends',
  alerts: '/alerts',
};

export const COLLECTIONS = Object.keys(COLLECTION_PATHS) as Collection[];
