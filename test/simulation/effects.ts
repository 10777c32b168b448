import { sql } from 'kysely';
import type { Db } from '../../apps/server/src/db/tables';

/** The columns in which simulated writes leave a value that no other write has. */
const WATCHED = {
  customers: ['address'],
  contacts: ['name'],
  visits: ['purpose', 'checkInAt', 'checkInAccuracyM', 'checkOutAt', 'notes'],
  issues: ['description'],
  issueComments: [],
  tasks: ['title'],
  campaignSends: [],
  files: ['contentType'],
} satisfies Record<string, string[]>;

export interface Effect {
  recordId: string;
  /** A column, or `created` or `deleted`. */
  what: string;
  value: string;
}

/**
 * Has the database itself log each change in order, inside the transaction that makes it. What
 * took effect is thus known apart from anything that the server's code says.
 */
export async function logEffects(db: Db, onPostgres: boolean) {
  const run = (statement: string) => sql.raw(statement).execute(db);
  await run(`create table effects (n ${onPostgres ? 'bigserial' : 'integer'} primary key,
    "dealershipId" text, "recordId" text, what text, value text)`);
  await run('create index effects_by_dealership on effects ("dealershipId")');

  async function log(table: string, event: string, what: string, when = 'true', value = "''") {
    const row = event === 'delete' ? 'old' : 'new';
    const insert = `insert into effects ("dealershipId", "recordId", what, value)
      values (${row}."dealershipId", ${row}.id, '${what}', ${value});`;
    const name = `log_${table}_${event}_${what}`;
    const trigger = `create trigger ${name} after ${event} on "${table}" for each row when (${when})`;
    if (!onPostgres) return run(`${trigger} begin ${insert} end`);
    await run(`create function ${name}() returns trigger language plpgsql
      as $$ begin ${insert} return null; end $$`);
    return run(`${trigger} execute function ${name}()`);
  }

  for (const [table, columns] of Object.entries(WATCHED)) {
    await log(table, 'insert', 'created');
    await log(table, 'delete', 'deleted');
    for (const column of columns) {
      const value =
        column === 'checkInAccuracyM' ? `cast(new."${column}" as integer)` : `new."${column}"`;
      const changed = `new."${column}" is distinct from old."${column}"`;
      await log(table, 'update', column, changed, `cast(${value} as text)`);
    }
  }
  await log('visits', 'update', 'deleted', 'new.deleted > old.deleted');
}

export async function effectsIn(db: Db, dealershipId: string) {
  const { rows } = await sql<Effect>`select "recordId", what, value from effects
    where "dealershipId" = ${dealershipId} order by n`.execute(db);
  return rows;
}
