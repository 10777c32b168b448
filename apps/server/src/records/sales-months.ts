import { sql, type RawBuilder } from 'kysely';

/**
 * Selects each `month` that has sales, newest first, with one index probe for each. Sales are
 * indexed month first, so one customer's are found by looking in each of these.
 */
export function salesMonths(dealershipId: string): RawBuilder<{ month: string }> {
  const latest = sql`select max(month) from sales where "dealershipId" = ${dealershipId}`;
  return sql`
    with recursive months(found) as (
      select (${latest})
      union all select (${latest} and month < found) from months where found is not null
    ) select found as month from months where found is not null`;
}
