import { randomUUID } from 'node:crypto';
import type { Db } from '../db/tables';

/** Has every phone download afresh. For after a restore, when their cursors mean nothing. */
export async function renewEpoch(db: Db): Promise<void> {
  await db.updateTable('dealerships').set({ epoch: randomUUID() }).execute();
}
