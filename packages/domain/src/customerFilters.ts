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

export function filterCustomers(
  customers: readonly Customer[],
  { type, rep, notVisited, archived }: CustomerFilters,
  { today, members }: { today: Day; members: readonly Member[] },
): Customer[] {
  const recentFrom = localInstant(addDays(today, 1 - NOT_VISITED_DAYS), '00:00');
  const active = new Set<string | null>(members.filter((one) => one.active).map(({ id }) => id));
  const holder = (id: string | null): string | null => (active.has(id) ? id : UNASSIGNED);
  return customers.filter(
    (customer) =>
      customer.archived === archived &&
      (type === null || customer.type === type) &&
      (rep === null || holder(customer.assignedRepId) === rep) &&
      (!notVisited || customer.lastVisitAt === null || customer.lastVisitAt < recentFrom),
  );
}
