import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../../../../server/src/db/tables';

const DAY_MS = 86_400_000;
const ROWS_AT_ONCE = 500;
const NOTES = 'Went over last month’s returns and the open quote with the owner. '
  .repeat(5)
  .slice(0, 300);

interface Writer {
  post(path: string, body: object): Promise<any>;
}

/** Replaces a record's row with variations of it, which is far faster than a call for each. */
async function multiply(db: Db, table: string, { id }: { id: string }, variations: object[]) {
  const { rows } = await sql<object>`select * from ${sql.id(table)} where id = ${id}`.execute(db);
  await sql`delete from ${sql.id(table)} where id = ${id}`.execute(db);
  const copies = variations.map((variation) => ({ ...rows[0], id: randomUUID(), ...variation }));
  while (copies.length > 0) {
    await db
      .insertInto(table as 'contacts')
      .values(copies.splice(0, ROWS_AT_ONCE) as never)
      .execute();
  }
}

/**
 * Gives a rep that many shops, each with two contacts and three visits' notes of 300 characters.
 * For use before any phone has synced.
 */
export async function addTerritory(db: Db, manager: Writer, repId: string, count: number) {
  const customer = await manager.post('/customers', {
    name: 'Harbor Collision',
    type: 'collision',
    accountNo: 'T',
    address: '4100 West Canal Street, Chicago, IL 60606',
    phone: '312-555-0142',
    lat: 41.878113,
    lng: -87.629799,
    assignedRepId: repId,
  });
  const contact = await manager.post('/contacts', {
    customerId: customer.id,
    name: 'Lee Whitfield',
    phone: '312-555-0143',
    email: 'lee.whitfield@example.com',
  });
  const visit = await manager.post('/visits', {
    customerId: customer.id,
    scheduledAt: new Date().toISOString(),
    purpose: 'Regular call',
    notes: NOTES,
  });

  const shops = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    name: `Harbor Collision and Repair ${index}`,
    accountNo: `T-${index}`,
    accountKey: `t-${index}`,
  }));
  const contacts = shops.flatMap(({ id: customerId }) =>
    ['Owner', 'Parts manager'].map((role) => ({ customerId, role })),
  );
  // One round of all the shops takes five weeks, so two in five were visited in the last fortnight.
  const visits = shops.flatMap(({ id: customerId }, index) =>
    [1, 36, 71].map((daysAgo) => {
      const at = new Date(Date.now() - (daysAgo + (index % 35)) * DAY_MS).toISOString();
      const times = { checkInAt: at, checkInReceivedAt: at, checkOutAt: at, notesEditedAt: at };
      const place = { checkInLat: 41.878201, checkInLng: -87.629655, checkInDistanceM: 15 };
      const done = { status: 'completed', outcome: 'productive', checkOutReceivedAt: at };
      return { customerId, scheduledAt: at, ...times, ...place, ...done };
    }),
  );
  await db.transaction().execute(async (trx) => {
    await multiply(trx, 'customers', customer, shops);
    await multiply(trx, 'contacts', contact, contacts);
    await multiply(trx, 'visits', visit, visits);
  });
}
