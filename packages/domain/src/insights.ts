import { fromCents, toCents } from './money';
import type { Instant, Month } from './records';

/** A month's sales beside the same month a year before. */
export interface SalesComparison {
  sales: number;
  salesLastYear: number;
  growthPercent: number | null;
}

/** One member's results, or a team's. A figure with no base is null. */
export interface Performance extends SalesComparison {
  target: number | null;
  attainmentPercent: number | null;
  /** Completed this week, whichever month is chosen. */
  visitsThisWeek: number;
  /** In the month. */
  completedVisits: number;
  productiveVisits: number;
  productivePercent: number | null;
  /** Now, whichever month is chosen. */
  openIssues: number;
  averageIssueAgeDays: number | null;
}

export interface RepPerformance extends Performance {
  /** Null for "Unassigned": what belongs to no active member. */
  memberId: string | null;
  name: string;
}

export interface TopCustomer {
  customerId: string;
  name: string;
  sales: number;
}

/** The reply to `GET /insights`. A rep's holds their own `totals`, and empty lists. */
export interface Insights {
  month: Month;
  /** At the dealership. */
  currentMonth: Month;
  /** The last month with sales that the caller may see; null where there is none. */
  latestSalesMonth: Month | null;
  lastImportAt: Instant | null;
  computedAt: Instant;
  totals: Performance;
  /** By sales, highest first, with "Unassigned" last. */
  reps: RepPerformance[];
  topCustomers: TopCustomer[];
}

export interface MonthSales {
  month: Month;
  sales: number;
}

/** The reply to `GET /insights/customers/:id`. The comparison is of the current month. */
export interface CustomerInsights extends SalesComparison {
  month: Month;
  /** The twelve months up to it, oldest first. */
  months: MonthSales[];
}

/** The sums from which a Performance follows. */
export interface Tally {
  cents: number;
  centsLastYear: number;
  visitsThisWeek: number;
  completedVisits: number;
  productiveVisits: number;
  openIssues: number;
  /** The open issues' ages, added up. */
  issueAgeDays: number;
}

export interface TargetedTally extends Tally {
  target: number | null;
}

export const EMPTY_TALLY: Readonly<Tally> = {
  cents: 0,
  centsLastYear: 0,
  visitsThisWeek: 0,
  completedVisits: 0,
  productiveVisits: 0,
  openIssues: 0,
  issueAgeDays: 0,
};

function percentOf(part: number, base: number): number | null {
  return base > 0 ? (part * 100) / base : null;
}

export function compareSales(cents: number, centsLastYear: number): SalesComparison {
  return {
    sales: fromCents(cents),
    salesLastYear: fromCents(centsLastYear),
    growthPercent: percentOf(cents - centsLastYear, centsLastYear),
  };
}

/** Of one member or several. Only the sales of those who have a target count towards it. */
export function performanceOf(tallies: readonly TargetedTally[]): Performance {
  const sum = (name: keyof Tally, of = tallies): number =>
    of.reduce((total, tally) => total + tally[name], 0);
  const targeted = tallies.filter(({ target }) => target);
  const targetCents = targeted.reduce((total, { target }) => total + toCents(target ?? 0), 0);
  const openIssues = sum('openIssues');
  return {
    ...compareSales(sum('cents'), sum('centsLastYear')),
    target: targetCents > 0 ? fromCents(targetCents) : null,
    attainmentPercent: percentOf(sum('cents', targeted), targetCents),
    visitsThisWeek: sum('visitsThisWeek'),
    completedVisits: sum('completedVisits'),
    productiveVisits: sum('productiveVisits'),
    productivePercent: percentOf(sum('productiveVisits'), sum('completedVisits')),
    openIssues,
    averageIssueAgeDays: openIssues > 0 ? sum('issueAgeDays') / openIssues : null,
  };
}
