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

const [COLLISION, MECHANICAL, NOT_VISITED, LEFT] = [1, 2, 4, 8];

/**
 * Judges each customer once. What it returns picks from those at the given places, or from all,
 * without reading a record: that is all the filtering that a search's keystroke needs.
 */
export function customerSieve(
  customers: readonly Customer[],
  { type, rep, notVisited, archived }: CustomerFilters,
  { today, members }: { today: Day; members: readonly Member[] },
): (places?: readonly number[]) => FilteredCustomers {
  const recentFrom = localInstant(addDays(today, 1 - NOT_VISITED_DAYS), '00:00');
  const active = new Set<string | null>(members.filter((one) => one.active).map(({ id }) => id));
  const holder = (id: string | null): string | null => (active.has(id) ? id : UNASSIGNED);
  const marks = customers.map((customer) => {
    if (customer.archived !== archived) return 0;
    if (rep !== null && holder(customer.assignedRepId) !== rep) return 0;
    const overdue = customer.lastVisitAt === null || customer.lastVisitAt < recentFrom;
    if (notVisited && !overdue) return 0;
    const kind = customer.type === 'collision' ? COLLISION : MECHANICAL;
    if (type !== null && customer.type !== type) return kind;
    return kind | LEFT | (overdue ? NOT_VISITED : 0);
  });
  const everyPlace = marks.map((_, place) => place);

  return (places = everyPlace) => {
    const left: Customer[] = [];
    const counts = { collision: 0, mechanical: 0, notVisited: 0 };
    for (const place of places) {
      const mark = marks[place]!;
      if (mark & COLLISION) counts.collision++;
      if (mark & MECHANICAL) counts.mechanical++;
      if (mark & NOT_VISITED) counts.notVisited++;
      if (mark & LEFT) left.push(customers[place]!);
    }
    return {
      customers: left,
      counts: { ...counts, anyType: counts.collision + counts.mechanical },
    };
  };
}
