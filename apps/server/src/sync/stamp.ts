import type { Collection } from '@crm/domain';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

/** A transaction that holds a dealership's counter, and the number that its changes carry. */
export interface Stamp {
  trx: Db;
  dealershipId: string;
  seq: number;
}

/** Has phones pull the rows whose `field` has this value again, though they did not change. */
export async function restamp(
  { trx, dealershipId, seq }: Stamp,
  collection: Collection,
  field: string,
  value: string,
): Promise<void> {
  await sql`update ${sql.id(collection)} set seq = ${seq}
    where "dealershipId" = ${dealershipId} and ${sql.id(field)} = ${value}`.execute(trx);
}
