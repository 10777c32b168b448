import {
  COLLECTIONS,
  ROLES,
  SIGHT,
  type Change,
  type Collection,
  type StoredRecord,
  type Viewer,
} from '@crm/domain';
import type { Audience } from '../db/tables';
import { fieldOf } from '../records/columns';
import { answerRead } from '../records/queries';
import { restamp, type Stamp } from './stamp';

/** The audiences whose removals are meant for this viewer. */
export function audiencesOf({ id, role }: Viewer): Audience[] {
  return [role, `${role}:${id}`];
}

/** Who sees a record, given who sees the one that it is seen through. */
function audienceOf(collection: Collection, record: object, ofParent: Audience[]): Audience[] {
  const { everyone, owner, personal, hiddenBy } = SIGHT[collection];
  if (hiddenBy && fieldOf(record, hiddenBy)) return [];
  if (everyone) return [...ROLES];
  const ownerId = owner && (fieldOf(record, owner) as string | null);
  if (personal) return ROLES.map((role) => `${role}:${ownerId}` as const);
  const own: Audience[] = ownerId ? ['manager', `rep:${ownerId}`] : ['manager'];
  return [...new Set([...own, ...ofParent])];
}

async function findAudience(
  stamp: Stamp,
  collection: Collection,
  record: StoredRecord | null | undefined,
): Promise<Audience[]> {
  if (!record) return [];
  const { through } = SIGHT[collection];
  if (!through) return audienceOf(collection, record, []);
  const where = { id: fieldOf(record, through.field) as string };
  const [parent] = await answerRead(stamp.trx, stamp.dealershipId, { ...through, where });
  return audienceOf(collection, record, await findAudience(stamp, through.collection, parent));
}

/** Tells those who lost sight of a record, and sends it to those who gained it; likewise its children. */
async function handOver(
  stamp: Stamp,
  collection: Collection,
  recordId: string,
  was: Audience[],
  now: Audience[],
): Promise<void> {
  const { trx, dealershipId, seq } = stamp;
  const lost = was.filter((audience) => !now.includes(audience));
  const gained = now.filter((audience) => !was.includes(audience));
  if (lost.length + gained.length === 0) return;

  await trx
    .deleteFrom('removals')
    .where((is) => is.and({ dealershipId, collection, recordId }))
    .where('audience', 'in', [...lost, ...gained])
    .execute();
  if (lost.length > 0) {
    const removals = lost.map((audience) => ({
      dealershipId,
      collection,
      recordId,
      audience,
      seq,
    }));
    await trx.insertInto('removals').values(removals).execute();
  }
  if (gained.length > 0) await restamp(stamp, collection, 'id', recordId);

  for (const children of COLLECTIONS) {
    const { through } = SIGHT[children];
    // Sales never reach a phone as records.
    if (through?.collection !== collection || children === 'sales') continue;
    const read = { collection: children, where: { [through.field]: recordId } };
    for (const child of await answerRead(trx, dealershipId, read)) {
      const [childWas, childNow] = [
        audienceOf(children, child, was),
        audienceOf(children, child, now),
      ];
      await handOver(stamp, children, child.id, childWas, childNow);
    }
  }
}

/** Keeps the change feed true when a record is deleted, hidden or changes hands. */
export async function trackSight(stamp: Stamp, change: Change): Promise<void> {
  const { collection, id, before, after } = change;
  if (!before) return;
  const { owner, through, hiddenBy } = SIGHT[collection];
  const same = (field?: string): boolean =>
    after !== null && (!field || fieldOf(before, field) === fieldOf(after, field));
  if ([owner, through?.field, hiddenBy].every(same)) return;

  const was = await findAudience(stamp, collection, before);
  await handOver(stamp, collection, id, was, await findAudience(stamp, collection, after));
}
