import { randomUUID } from 'node:crypto';
import type { Dealership, ImportResult, Instant } from '@crm/domain';
import { sql, type CompiledQuery } from 'kysely';
import type { Db } from '../db/tables';
import { importResult } from './rejections';
import { readSalesFile, type Sale } from './sales-rows';
import { Turn } from './turns';

const ROWS_PER_STATEMENT = 500;

type Upsert = CompiledQuery<{ version: number }>;

/** Each returns the rows that it added or changed. One with the same amount is left alone. */
async function upsertsOf(
  db: Db,
  dealershipId: string,
  sales: Sale[],
  now: Instant,
): Promise<Upsert[]> {
  // Rows in index order, under ids that differ only at their end, touch far fewer pages.
  const idStart = randomUUID().slice(0, -4);
  const sorted = sales.toSorted((a, b) =>
    (a.month === b.month ? a.customerId < b.customerId : a.month < b.month) ? -1 : 1,
  );

  const upserts: Upsert[] = [];
  const turn = new Turn();
  for (let start = 0; start < sorted.length; start += ROWS_PER_STATEMENT) {
    const rows = sorted.slice(start, start + ROWS_PER_STATEMENT).map((sale, index) => {
      const id = idStart + (start + index).toString(16).padStart(4, '0');
      return sql`(${id}, ${sale.customerId}, ${sale.month}, ${sale.cents})`;
    });
    const upsert = sql<{ version: number }>`
      insert into sales ("dealershipId", id, "customerId", month, "amountCents", "importedAt", version, seq)
      select ${dealershipId}, column1, column2, column3, cast(column4 as bigint), ${now}, 1, 0
      from (values ${sql.join(rows)}) as given where true
      on conflict ("dealershipId", month, "customerId") do update
        set "amountCents" = excluded."amountCents", "importedAt" = excluded."importedAt",
          version = sales.version + 1
        where sales."amountCents" <> excluded."amountCents"
      returning version`;
    upserts.push(upsert.compile(db));
    await turn.next();
  }
  return upserts;
}

/**
 * Reads a sales file and gives the write that stores it. All the slow work is done by then,
 * because on SQLite the write's one transaction makes every other request wait. Sales are not in the
 * change feed, so it leaves the dealership's counter alone, and on PostgreSQL nothing waits.
 */
export async function prepareSalesImport(
  db: Db,
  dealership: Dealership,
  bytes: Buffer,
  now: Instant,
): Promise<(trx: Db) => Promise<ImportResult>> {
  const { sales, repeated, rejectedRows } = await readSalesFile(db, dealership, bytes);
  const upserts = await upsertsOf(db, dealership.id, sales, now);

  return async (trx) => {
    const counts = { added: 0, updated: 0, unchanged: sales.length, repeated };
    for (const upsert of upserts) {
      for (const { version } of (await trx.executeQuery(upsert)).rows) {
        counts[version === 1 ? 'added' : 'updated']++;
        counts.unchanged--;
      }
    }
    return importResult(counts, rejectedRows);
  };
}
