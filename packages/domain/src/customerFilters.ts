import { addDays, localInstant } from './days';
import type { Customer, CustomerType, Day, Member } from './records';

export const NOT_VISITED_DAYS = 30;

/** As a rep filter: the customers with no rep, or with a deactivated one. */
export const UNASSIGNED = 'unassigned';

export interface CustomerFilters {
  type: CustomerType | null;
  /** A member's id, or UNASSIGNED. */
  rep: string | null;
  notVisited: boolean;
  /** Archived customers in place of the others. */
  archived: boolean;
}

export const NO_CUSTOMER_FILTERS: CustomerFilters = {
  type: null,
  rep: null,
  notVisited: false,
  archived: false,
};

export interface FilteredCustomers {
  customers: Customer[];
  /** How many would be left with that one filter chosen, and the others as they are. */
  counts: Record<CustomerType | 'anyType' | 'notVisited', number>;
}

export function filterCustomers(
  customers: readonly Customer[],
  { type, rep, notVisited, archived }: CustomerFilters,
  { today, members }: { today: Day; members: readonly Member[] },
): FilteredCustomers {
  const recentFrom = localInstant(addDays(today, 1 - NOT_VISITED_DAYS), '00:00');
  const active = new Set<string | null>(members.filter((one) => one.active).map(({ id }) => id));
  const holder = (id: string | null): string | null => (active.has(id) ? id : UNASSIGNED);
  const left: Customer[] = [];
  const counts = { anyType: 0, collision: 0, mechanical: 0, notVisited: 0 };
  for (const customer of customers) {
    if (customer.archived !== archived) continue;
    if (rep !== null && holder(customer.assignedRepId) !== rep) continue;
    const ofType = type === null || customer.type === type;
    const overdue = customer.lastVisitAt === null || customer.lastVisitAt < recentFrom;
    if (ofType && overdue) counts.notVisited++;
    if (notVisited && !overdue) continue;
    counts.anyType++;
    counts[customer.type]++;
    if (ofType) left.push(customer);
  }
  return { customers: left, counts };
}
