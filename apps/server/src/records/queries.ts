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
import { templatesByShape } from '../db/template';
import { selectionOf, toColumns, toRecord } from './columns';

export type Condition = RawBuilder<SqlBool>;

const NOTHING = sql``;

export function allOf(conditions: Condition[]): Condition {
  return conditions.length === 0 ? sql`true` : sql`${sql.join(conditions, sql` and `)}`;
}

export function columnsEqual(columns: Record<string, unknown>): Condition {
  return allOf(Object.entries(columns).map(([name, value]) => sql`${sql.id(name)} = ${value}`));
}

/** A field that is no column must not be dropped from a condition without a word. */
function everyColumnOf(collection: Collection, fields: object): Record<string, unknown> {
  const columns = toColumns(collection, fields);
  const given = Object.values(fields).filter((value) => value !== undefined);
  if (Object.keys(columns).length !== given.length) {
    throw new Error(`Not all of ${Object.keys(fields).join(', ')} are columns of ${collection}`);
  }
  return columns;
}

/** The rows whose fields have these values. */
export function fieldsEqual(collection: Collection, fields: object): Condition {
  return columnsEqual(everyColumnOf(collection, fields));
}

export function idIn(ids: readonly string[]): Condition {
  return sql`id in (${sql.join(ids)})`;
}

/**
 * The domain's SIGHT as SQL, on the collection's own table. All that a member reads passes here.
 * A query for one parent's rows can give its `parentId`, to spare looking through the others.
 */
export function inSight(viewer: Viewer, collection: Collection, parentId?: string): Condition {
  const { everyone, owner, through, personal, hiddenBy } = SIGHT[collection];
  const needed: Condition[] = [sql`"dealershipId" = ${viewer.dealershipId}`];
  if (hiddenBy) needed.push(sql`${sql.id(hiddenBy)} = 0`);
  if (everyone || (viewer.role === 'manager' && !personal)) return allOf(needed);

  const ways: Condition[] = [];
  if (owner) ways.push(sql`${sql.id(owner)} = ${viewer.id}`);
  if (through) {
    const seen = [inSight(viewer, through.collection), ...(parentId ? [idIn([parentId])] : [])];
    const parents = sql`select id from ${sql.id(through.collection)} where ${allOf(seen)}`;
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

function selectRecords(
  collection: Collection,
  condition: Condition,
  { also = NOTHING, tail = NOTHING }: Clauses,
): RawBuilder<object> {
  return sql`select ${selectionOf(collection)}${also} from ${sql.id(collection)} where ${condition} ${tail}`;
}

/** The records that meet `condition` and that the viewer may see, as they may see them. */
export async function visibleRecords<C extends Collection>(
  db: Db,
  viewer: Viewer,
  collection: C,
  condition: Condition,
  clauses: Clauses & { parentId?: string } = {},
): Promise<Records[C][]> {
  const visible: Condition = sql`${inSight(viewer, collection, clauses.parentId)} and (${condition})`;
  const { rows } = await selectRecords(collection, visible, clauses).execute(db);
  return rows.map((row) => asSeenBy(viewer, collection, toRecord(collection, row)));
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

const selectEqual = templatesByShape<object, Collection>((collection, { limit, ...columns }) =>
  selectRecords(collection, columnsEqual(columns), {
    tail: limit === undefined ? undefined : sql`limit ${limit}`,
  }),
);

/** Answers a rule's read from the whole dealership. Never for showing to a caller. */
export async function answerRead(
  db: Db,
  dealershipId: string,
  { collection, where, limit }: Read,
): Promise<StoredRecord[]> {
  const columns = everyColumnOf(collection, { ...where, dealershipId });
  const rows = await selectEqual(
    db,
    collection,
    limit === undefined ? columns : { ...columns, limit },
  );
  return rows.map((row) => toRecord(collection, row));
}

/** The dealership's records whose field has one of these values. Likewise never for showing. */
export async function recordsAmong<C extends Collection>(
  db: Db,
  dealershipId: string,
  collection: C,
  field: keyof Records[C] & string,
  values: readonly string[],
): Promise<Records[C][]> {
  if (values.length === 0) return [];
  const among: Condition = sql`"dealershipId" = ${dealershipId} and ${sql.id(field)} in (${sql.join(values)})`;
  const { rows } = await selectRecords(collection, among, {}).execute(db);
  return rows.map((row) => toRecord(collection, row));
}

export type Answer = (read: Read) => Promise<StoredRecord[]>;

/** Asks the database each thing once. Good while the dealership is locked and nothing is stored. */
export function answerOnce(trx: Db, dealershipId: string): Answer {
  const answers = new Map<string, Promise<StoredRecord[]>>();
  return (read) => {
    const question = JSON.stringify(read);
    const answer = answers.get(question) ?? answerRead(trx, dealershipId, read);
    answers.set(question, answer);
    return answer;
  };
}
