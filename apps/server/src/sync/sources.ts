import {
  SYNCED_COLLECTIONS,
  type Collection,
  type Delta,
  type Instant,
  type SyncedCollection,
  type Viewer,
} from '@crm/domain';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { recentNotesOf } from '../notes/history';
import {
  allOf,
  foundThroughParents,
  inSight,
  visibleRecords,
  type Condition,
} from '../records/queries';
import { BEGINNING, type Place } from './cursor';
import { addRecord, addRemoval } from './delta';
import { audiencesOf } from './handover';
import { inWindow } from './window';

export interface SourceRequest {
  db: Db;
  viewer: Viewer;
  now: Instant;
  since: number;
  after: Place | undefined;
  limit: number;
  unchanged: Collection[];
}

/**
 * Adds up to `limit` rows to the delta, and returns their places in order. A row that changes
 * during a pull only moves later in that order, so it may come twice but is never passed over.
 */
type Source = (request: SourceRequest, delta: Delta) => Promise<Place[]>;

const removals: Source = async ({ db, viewer, since, after, limit }, delta) => {
  if (since === BEGINNING) return [];
  const id = sql`collection || "recordId"`;
  const { rows } = await sql<Place & { collection: Collection; recordId: string }>`
    select seq, ${id} as id, collection, "recordId" from removals
    where "dealershipId" = ${viewer.dealershipId} and audience in (${sql.join(audiencesOf(viewer))})
      and seq > ${since} and ${after ? sql`(seq, ${id}) > (${after.seq}, ${after.id})` : sql`true`}
    order by seq, ${id} limit ${limit}`.execute(db);
  for (const { collection, recordId } of rows) addRemoval(delta, collection, recordId);
  return rows;
};

function records(collection: Exclude<SyncedCollection, 'recentNotes'>): Source {
  return async ({ db, viewer, now, since, after, limit, unchanged }, delta) => {
    if (unchanged.includes(collection)) return [];
    // No index matches `+seq`.
    const seq = foundThroughParents(viewer, collection) ? sql`+seq` : sql`seq`;
    const wanted: Condition[] = [
      since === BEGINNING ? inWindow(collection, viewer.dealershipId, now) : sql`seq > ${since}`,
    ];
    if (after) wanted.push(sql`(${seq}, id) > (${after.seq}, ${after.id})`);
    const found = await visibleRecords(db, viewer, collection, allOf(wanted), {
      also: sql`, seq`,
      tail: sql`order by ${seq}, id limit ${limit}`,
    });
    return (found as unknown as Place[]).map((record) => {
      const place = { seq: record.seq, id: record.id };
      // Left out of the JSON all the same, and far cheaper than a copy without it.
      addRecord(delta, collection, Object.assign(record, { seq: undefined }));
      return place;
    });
  };
}

const recentNotes: Source = async ({ db, viewer, since, after, limit }, delta) => {
  const wanted = [inSight(viewer, 'customers')];
  if (since !== BEGINNING) {
    const changed = sql`"dealershipId" = ${viewer.dealershipId} and seq > ${since}`;
    wanted.push(sql`id in (select id from customers where ${changed}
      union select "customerId" from visits where ${changed})`);
  }
  // Likewise, a rep's few customers are found by their own index and then sorted.
  const order = viewer.role === 'rep' ? sql`id || ''` : sql`id`;
  if (after) wanted.push(sql`${order} > ${after.id}`);
  const { rows } = await sql<{ id: string }>`
    select id from customers where ${allOf(wanted)} order by ${order} limit ${limit}`.execute(db);
  const customerIds = rows.map(({ id }) => id);
  for (const notes of await recentNotesOf(db, viewer.dealershipId, customerIds)) {
    addRecord(delta, 'recentNotes', notes);
  }
  return customerIds.map((id) => ({ seq: 0, id }));
};

/** Removals come first, as they apply first. */
export const SOURCES: readonly Source[] = [
  removals,
  ...SYNCED_COLLECTIONS.map((name) => (name === 'recentNotes' ? recentNotes : records(name))),
];
