import {
  compareSales,
  fromCents,
  twelveMonthsTo,
  yearBefore,
  type Customer,
  type CustomerInsights,
  type Insights,
  type Month,
  type TopCustomer,
  type Viewer,
} from '@crm/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/tables';
import { inSight } from '../records/queries';
import { salesMonths } from '../records/sales-months';

const TOP_CUSTOMERS = 10;

type Freshness = Pick<Insights, 'latestSalesMonth' | 'lastImportAt'>;

function latestMonthOf(viewer: Viewer): RawBuilder<unknown> {
  // Asked for as values, as a join could be answered by reading every rep's sales.
  const sale = sql`select 1 from sales s
    where s."dealershipId" = c."dealershipId" and s."customerId" = c.id and s.month = sold.month`;
  const buyer = sql`select 1 from customers c
    where ${inSight(viewer, 'customers')} and (${sale}) = 1 limit 1`;
  const seen = viewer.role === 'manager' ? sql`true` : sql`(${buyer}) = 1`;
  return sql`select max(month) from (${salesMonths(viewer.dealershipId)}) as sold where ${seen}`;
}

export async function freshnessOf(db: Db, viewer: Viewer): Promise<Freshness> {
  const { rows } = await sql<Freshness>`select
    (${latestMonthOf(viewer)}) as "latestSalesMonth",
    (select max("importedAt") from sales where "dealershipId" = ${viewer.dealershipId}) as "lastImportAt"
  `.execute(db);
  return rows[0] ?? { latestSalesMonth: null, lastImportAt: null };
}

export async function topCustomersOf(
  db: Db,
  dealershipId: string,
  month: Month,
): Promise<TopCustomer[]> {
  const { rows } = await sql<{ customerId: string; name: string; amountCents: number }>`
    select "customerId", "amountCents",
      (select name from customers c where c."dealershipId" = ${dealershipId} and c.id = "customerId") as name
    from (
      select "customerId", "amountCents" from sales
      where "dealershipId" = ${dealershipId} and month = ${month} and "amountCents" > 0
      order by "amountCents" desc, "customerId" limit ${sql.lit(TOP_CUSTOMERS)}
    ) as best order by "amountCents" desc, "customerId"`.execute(db);
  return rows.map(({ amountCents, ...customer }) => ({
    ...customer,
    sales: fromCents(amountCents),
  }));
}

export async function customerInsights(
  db: Db,
  { dealershipId, id: customerId }: Customer,
  month: Month,
): Promise<CustomerInsights> {
  const months = twelveMonthsTo(month);
  const rows = await db
    .selectFrom('sales')
    .select(['month', 'amountCents'])
    .where((is) => is.and({ dealershipId, customerId }))
    .where('month', 'in', [yearBefore(month), ...months])
    .execute();
  const centsIn = (wanted: Month): number =>
    rows.find((row) => row.month === wanted)?.amountCents ?? 0;
  return {
    month,
    ...compareSales(centsIn(month), centsIn(yearBefore(month))),
    months: months.map((each) => ({ month: each, sales: fromCents(centsIn(each)) })),
  };
}
