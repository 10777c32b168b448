import { isDeepStrictEqual } from 'node:util';
import { SYNCED_COLLECTIONS, type SyncedCollection } from '@crm/domain';
import { sql } from 'kysely';
import type { QueuedWrite } from '@/store/queue/write';
import { rowsOf, type Tables } from '@/store/records/table';
import type { App } from '../../apps/mobile/test/node/support';
import { recentNotesOf } from '../../apps/server/src/notes/history';
import { visibleRecords } from '../../apps/server/src/records/queries';
import { inWindow } from '../../apps/server/src/sync/window';
import { effectsIn, type Effect } from './effects';
import { carries, isWords, type Intent } from './journal';
import type { Person } from './office';
import type { World } from './world';

const describe = ({ handset, kind, effect }: Intent) =>
  `${handset.name}’s ${kind} ${JSON.stringify(effect)}`;

/** Each place in the database's log at which an intent took effect. */
function placesOf(intent: Intent, effects: Effect[]) {
  const { recordId, what, value } = intent.effect;
  const places = [...effects.keys()].filter(
    (at) => effects[at]!.recordId === recordId && effects[at]!.what === what,
  );
  if (!isWords(intent)) return places.filter((at) => effects[at]!.value === value);
  const last = places.at(-1);
  return last === undefined
    ? []
    : effects[last]!.value.split(value)
        .slice(1)
        .map(() => last);
}

function keepsStrictOrder({ journal }: World, intent: Intent) {
  const { kind, writeId, effect, handset, storedLate } = intent;
  // Note edits collapse, photos have their own lane, and the log cannot tell whose a delete was.
  if (!writeId || kind === 'photo' || effect.what === 'deleted') return false;
  if (kind === 'check out' && journal.heldBy.has(effect.recordId)) return false;
  return !journal.everRefused.has(writeId) && !(storedLate && handset.phone.options.browser);
}

/** Each write took effect once and in order, or is in "Not sent", or was discarded from there. */
export async function checkWrites(world: World, notSent: QueuedWrite[]) {
  const { journal, violations } = world;
  const effects = await effectsIn(world.backend.db, world.office.dealershipId);
  const latest = new Map<string, number>();

  for (const intent of journal.intents) {
    const places = placesOf(intent, effects);
    const [place] = places;
    const held = notSent.some((write) => carries(write, intent));
    const discarded = journal.discarded.some((write) => carries(write, intent));
    // Two devices can check out in the same millisecond; the one in the log is the one not refused.
    const isArrivedTwin = (other: Intent) =>
      isDeepStrictEqual(other.effect, intent.effect) &&
      !notSent.some((write) => carries(write, other));
    if (place === undefined || (held && journal.intents.some(isArrivedTwin))) {
      if (held) world.note('kept in Not sent');
      else if (intent.promised && !discarded) violations.push(`loss: ${describe(intent)}`);
      continue;
    }
    world.note(`took effect: ${intent.kind}`);
    if (intent.effect.what === 'deleted') continue;
    if (places.length > 1) violations.push(`duplicate: ${describe(intent)}`);
    if (held && !isWords(intent)) violations.push(`arrived, yet in Not sent: ${describe(intent)}`);
    if (!keepsStrictOrder(world, intent)) continue;
    const queue = `${intent.handset.name} ${intent.person.id}`;
    if (place < (latest.get(queue) ?? -1)) violations.push(`order: ${describe(intent)}`);
    latest.set(queue, place);
  }
}

type Rows = Map<string, object>;
export type ServerView = Record<SyncedCollection, Rows>;

// The last sync of a member is not part of the change feed.
const rowsById = (rows: readonly any[]): Rows =>
  new Map(rows.map(({ lastSyncAt, ...row }) => [row.id, row]));

const viewerOf = ({ office }: World, { id, role }: Person) => ({
  id,
  role,
  dealershipId: office.dealershipId,
});

/** All that a member may see, read from the tables and not through the change feed. */
export async function serverViewOf(world: World, person: Person) {
  const { db } = world.backend;
  const view = {} as ServerView;
  for (const collection of SYNCED_COLLECTIONS) {
    view[collection] = rowsById(
      collection === 'recentNotes'
        ? await recentNotesOf(db, world.office.dealershipId, [...view.customers.keys()])
        : await visibleRecords(db, viewerOf(world, person), collection, sql`true`),
    );
  }
  return view;
}

async function mayBeLeftOut(
  world: World,
  person: Person,
  collection: SyncedCollection,
  id: string,
) {
  if (collection === 'recentNotes') return false;
  const { backend, office } = world;
  const wanted = inWindow(collection, office.dealershipId, new Date(backend.now()).toISOString());
  const rows = await visibleRecords(backend.db, viewerOf(world, person), collection, wanted);
  return !rows.some((row) => row.id === id);
}

function differences(shown: any, stored: any) {
  const fields = Object.keys(stored).filter(
    (name) => !isDeepStrictEqual(shown[name], stored[name]),
  );
  return JSON.stringify(fields.map((name) => ({ name, shown: shown[name], server: stored[name] })));
}

/** The tables hold exactly what the server has for the member, but for what is too old to hold. */
export async function checkEqual(
  world: World,
  where: string,
  person: Person,
  tables: Tables,
  view: ServerView,
) {
  for (const collection of SYNCED_COLLECTIONS) {
    const shown = rowsById(rowsOf<any>(tables[collection]));
    const report = (fault: string, id: string, detail = '') =>
      world.violations.push(`${fault} ${collection} ${id} on ${where} ${detail}`);
    for (const id of shown.keys()) if (!view[collection].has(id)) report('leak: leftover', id);
    for (const [id, row] of view[collection]) {
      if (isDeepStrictEqual(shown.get(id), row)) continue;
      if (shown.has(id)) report('unequal: stale', id, differences(shown.get(id), row));
      else if (!(await mayBeLeftOut(world, person, collection, id))) report('unequal: missing', id);
    }
  }
}

/** An app's queue holds no one else's work. */
export function checkOwnQueue(world: World, app: App) {
  const person = world.personOn(app);
  if (!person) return;
  world.journal.watch(app);
  const { authors } = world.journal;
  if (app.state.records.queue.some(({ id }) => (authors.get(id) ?? person) !== person)) {
    world.violations.push(`leak: ${person.name} was shown another’s queue`);
  }
}
