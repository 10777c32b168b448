import {
  CUSTOMER_TYPES,
  field,
  ISSUE_CATEGORIES,
  ISSUE_STATUSES,
  OUTCOMES,
  PRIORITIES,
  ROLES,
  TASK_STATUSES,
  VISIT_STATUSES,
  type Collection,
  type Records,
} from '@crm/domain';
import { boolean, type Schema } from 'yup';

export interface ListingRules<C extends Collection = Collection> {
  /** The collection in words. */
  plural: string;
  sortedBy: keyof Records[C] & string;
  /** Each is a query parameter that the field must equal. */
  filters: Partial<Record<keyof Records[C], Schema>>;
  /** Gives the schema of `from` (inclusive) and `to` (exclusive), which bound `sortedBy`. */
  bound?: (label: string) => Schema;
}

const flag = (label: string): Schema => boolean().typeError(`${label} must be true or false`);

const customerId = field.id('Customer');
const visitId = field.id('Visit');
const repId = field.id('Rep');
const assigneeId = field.id('Assignee');
const priority = field.choice('Priority', PRIORITIES);

export const LISTINGS: { [C in Collection]: ListingRules<C> } = {
  members: {
    plural: 'members',
    sortedBy: 'displayName',
    filters: { role: field.choice('Role', ROLES), active: flag('Active') },
  },
  customers: {
    plural: 'customers',
    sortedBy: 'name',
    filters: {
      assignedRepId: repId,
      type: field.choice('Type', CUSTOMER_TYPES),
      archived: flag('Archived'),
    },
  },
  contacts: { plural: 'contacts', sortedBy: 'name', filters: { customerId } },
  visits: {
    plural: 'visits',
    sortedBy: 'scheduledAt',
    filters: {
      customerId,
      repId,
      status: field.choice('Status', VISIT_STATUSES),
      outcome: field.choice('Outcome', OUTCOMES),
    },
    bound: field.instant,
  },
  issues: {
    plural: 'issues',
    sortedBy: 'createdAt',
    filters: {
      customerId,
      visitId,
      assigneeId,
      priority,
      status: field.choice('Status', ISSUE_STATUSES),
      category: field.choice('Category', ISSUE_CATEGORIES),
    },
    bound: field.instant,
  },
  issueComments: {
    plural: 'issue comments',
    sortedBy: 'createdAt',
    filters: { issueId: field.id('Issue') },
  },
  tasks: {
    plural: 'tasks',
    sortedBy: 'dueDate',
    filters: {
      customerId,
      visitId,
      assigneeId,
      priority,
      status: field.choice('Status', TASK_STATUSES),
    },
    bound: field.day,
  },
  sales: {
    plural: 'sales records',
    sortedBy: 'month',
    filters: { customerId, month: field.month('Month') },
    bound: field.month,
  },
  campaigns: { plural: 'campaigns', sortedBy: 'startDate', filters: {} },
  campaignSends: {
    plural: 'campaign sends',
    sortedBy: 'sentAt',
    filters: {
      campaignId: field.id('Campaign'),
      contactId: field.id('Contact'),
      customerId,
      repId,
    },
    bound: field.instant,
  },
  alerts: { plural: 'alerts', sortedBy: 'createdAt', filters: { announced: flag('Announced') } },
};
