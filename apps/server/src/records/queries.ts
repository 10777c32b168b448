import {
  asSeenBy,
  notFound,
  SIGHT,
  type Collection,
  type Read,
  type Records,
  type StoredRecord,
  type Viewer,
} from '@crm/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../db/tables';
import { selectionOf, toColumns, toRecord } from './columns';

export type Condition = RawBuilder<SqlBool>;

const NOTHING = sql``;

export function allOf(conditions: Condition[]): Condition {
  return conditions.length === 0 ? sql`true` : sql`${sql.join(conditions, sql` and `)}`;
}

/** The rows whose fields have these values. */
export function fieldsEqual(collection: Collection, fields: object): Condition {
  const columns = Object.entries(toColumns(collection, fields));
  if (columns.length !== Object.values(fields).filter((value) => value !== undefined).length) {
    throw new Error(`Not all of ${Object.keys(fields).join(', ')} are columns of ${collection}`);
  }
  return allOf(columns.map(([name, value]) => sql`${sql.id(name)} = ${value}`));
}

export function idIn(ids: readonly string[]): Condition {
  return sql`id in (${sql.join(ids)})`;
}

/** The domain's SIGHT as SQL, on the collection's own table. All that a member reads passes here. */
export function inSight(viewer: Viewer, collection: Collection): Condition {
  const { everyone, owner, through, personal, hiddenBy } = SIGHT[collection];
  const needed: Condition[] = [sql`"dealershipId" = ${viewer.dealershipId}`];
  if (hiddenBy) needed.push(sql`${sql.id(hiddenBy)} = 0`);
  if (everyone || (viewer.role === 'manager' && !personal)) return allOf(needed);

  const ways: Condition[] = [];
  if (owner) ways.push(sql`${sql.id(owner)} = ${viewer.id}`);
  if (through) {
    const parents = sql`select id from ${sql.id(through.collection)} where ${inSight(viewer, through.collection)}`;
    ways.push(sql`${sql.id(through.field)} in (${parents})`);
  }
  if (ways.length === 1) return allOf([...needed, ...ways]);

  // A union, as neither database answers an `or` of these from its indexes.
  const idsByWay = ways.map(
    (way) => sql`select id from ${sql.id(collection)} where ${allOf([...needed, way])}`,
  );
  return allOf([...needed, sql`id in (${sql.join(idsByWay, sql` union all `)})`]);
}

/**
 * Whether the viewer's rows are best found from their parents and then sorted. Left to itself, a
 * database walks a dealership-wide index that is in order, at a cost that grows with other reps.
 */
export function foundThroughParents(viewer: Viewer, collection: Collection): boolean {
  return viewer.role === 'rep' && SIGHT[collection].through !== undefined;
}

interface Clauses {
  /** Further select list items, each after a comma. */
  also?: RawBuilder<unknown>;
  /** `order by` and `limit`. */
  tail?: RawBuilder<unknown>;
}

async function selectRecords<C extends Collection>(
  db: Db,
  collection: C,
  condition: Condition,
  { also = NOTHING, tail = NOTHING }: Clauses,
): Promise<Records[C][]> {
  const query = sql<object>`select ${selectionOf(collection)}${also} from ${sql.id(collection)} where ${condition} ${tail}`;
  return (await query.execute(db)).rows.map((row) => toRecord(collection, row));
}

/** The records that meet `condition` and that the viewer may see, as they may see them. */
export async function visibleRecords<C extends Collection>(
  db: Db,
  viewer: Viewer,
  collection: C,
  condition: Condition,
  clauses: Clauses = {},
): Promise<Records[C][]> {
  const visible: Condition = sql`${inSight(viewer, collection)} and (${condition})`;
  const records = await selectRecords(db, collection, visible, clauses);
  return records.map((record) => asSeenBy(viewer, collection, record));
}

/** Refuses alike whether the record is missing, another rep's or another dealership's. */
export async function visibleRecord<C extends Collection>(
  db: Db,
  viewer: Viewer,
  collection: C,
  id: string,
): Promise<Records[C]> {
  const [record] = await visibleRecords(db, viewer, collection, sql`id = ${id}`);
  if (!record) throw notFound('record');
  return record;
}

/** Answers a rule's read from the whole dealership. Never for showing to a caller. */
export function answerRead(
  db: Db,
  dealershipId: string,
  { collection, where, limit }: Read,
): Promise<StoredRecord[]> {
  const condition = fieldsEqual(collection, { ...where, dealershipId });
  return selectRecords(db, collection, condition, {
    tail: limit === undefined ? undefined : sql`limit ${limit}`,
  });
}
