import { SYNCED_COLLECTIONS, type SyncedCollection, type SyncedRecords } from '@crm/domain';

export interface Row {
  id: string;
}

export type Shard<T> = Readonly<Record<string, T>>;

/**
 * Immutable rows by id, in shards. A change copies one shard rather than thousands of rows, and
 * the cache rewrites only the shards that changed.
 */
export type Table<T> = readonly Shard<T>[];

export type Tables = { readonly [C in SyncedCollection]: Table<SyncedRecords[C]> };

const SHARDS = 32;

export const EMPTY_SHARD: Shard<never> = {};
export const EMPTY_TABLE: Table<never> = Array.from({ length: SHARDS }, () => EMPTY_SHARD);
export const EMPTY_TABLES = Object.fromEntries(
  SYNCED_COLLECTIONS.map((collection) => [collection, EMPTY_TABLE]),
) as Record<SyncedCollection, Table<never>> as Tables;

const shardOf = (id: string): number => Math.abs(parseInt(id.slice(-2), 16) || 0) % SHARDS;

export function rowOf<T>(table: Table<T>, id: string): T | undefined {
  const shard = table[shardOf(id)];
  return shard && Object.hasOwn(shard, id) ? shard[id] : undefined;
}

type Remembered = WeakMap<Table<unknown> | Shard<unknown>, unknown[]>;

const listed: Remembered = new WeakMap();
const passing = new WeakMap<object, Remembered>();

function once<T>(known: Remembered, part: Table<T> | Shard<T>, find: () => T[]): T[] {
  if (!known.has(part)) known.set(part, find());
  return known.get(part) as T[];
}

const joined = <T>(lists: T[][]): T[] => ([] as T[]).concat(...lists);
const rowsIn = <T>(shard: Shard<T>): T[] => once(listed, shard, () => Object.values(shard));

/** In no particular order. The same array for as long as the table is the same. */
export function rowsOf<T>(table: Table<T>): readonly T[] {
  return once(listed, table, () => joined(table.map(rowsIn)));
}

/** As `rowsOf`. Given the same `test` again, it looks only at the shards that have changed. */
export function rowsWhere<T>(table: Table<T>, test: (row: T) => boolean): readonly T[] {
  if (!passing.has(test)) passing.set(test, new WeakMap());
  const known = passing.get(test)!;
  const passingIn = (shard: Shard<T>): T[] => once(known, shard, () => rowsIn(shard).filter(test));
  return once(known, table, () => joined(table.map(passingIn)));
}

export function withRows<T extends Row>(
  table: Table<T>,
  put: readonly T[],
  removed: readonly string[] = [],
): Table<T> {
  const copies = new Map<number, Record<string, T>>();
  const copyFor = (id: string): Record<string, T> => {
    const index = shardOf(id);
    const copy = copies.get(index) ?? { ...table[index] };
    copies.set(index, copy);
    return copy;
  };
  for (const id of removed) if (rowOf(table, id)) delete copyFor(id)[id];
  for (const row of put) copyFor(row.id)[row.id] = row;
  return copies.size === 0 ? table : table.map((shard, index) => copies.get(index) ?? shard);
}

/** The same `tables` when nothing changes, so that screens do not redraw. */
export function withChanged(
  tables: Tables,
  collection: SyncedCollection,
  put: readonly Row[],
  removed?: readonly string[],
): Tables {
  const table = withRows<Row>(tables[collection], put, removed);
  return table === tables[collection] ? tables : { ...tables, [collection]: table };
}
