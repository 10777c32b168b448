import { invalid, type Change, type Collection, type Viewer } from '@crm/domain';
import type { Db } from '../db/tables';
import { fieldOf } from '../records/columns';
import { idIn, visibleRecords } from '../records/queries';
import type { Stamp } from '../sync/stamp';

const FILE_FIELDS: Partial<Record<Collection, string>> = {
  issues: 'photoIds',
  campaigns: 'imageId',
};

/** Whoever first names an id, in an upload or in a record, owns it. Tells whether that is this member. */
export async function claimFile(
  trx: Db,
  file: { dealershipId: string; id: string; uploadedBy: string },
): Promise<boolean> {
  await trx
    .insertInto('files')
    .values(file)
    .onConflict((named) => named.doNothing())
    .execute();
  const own = await trx
    .selectFrom('files')
    .select('id')
    .where((is) => is.and(file))
    .executeTakeFirst();
  return own !== undefined;
}

/** Records which files a changed record uses. Only a file's uploader may attach it. */
export async function trackFileUses(
  { trx, dealershipId }: Stamp,
  actorId: string,
  { collection, id: recordId, before, after }: Change,
): Promise<void> {
  const field = FILE_FIELDS[collection];
  if (!field) return;
  const filesOf = (record: object | null): string[] =>
    [(record && fieldOf(record, field)) ?? []].flat() as string[];
  const [was, now] = [filesOf(before), filesOf(after)];

  for (const fileId of was.filter((id) => !now.includes(id))) {
    const use = { dealershipId, fileId, collection, recordId };
    await trx
      .deleteFrom('fileUses')
      .where((is) => is.and(use))
      .execute();
  }
  for (const fileId of now.filter((id) => !was.includes(id))) {
    if (!(await claimFile(trx, { dealershipId, id: fileId, uploadedBy: actorId }))) {
      throw invalid(field, 'You can attach only pictures that you uploaded');
    }
    await trx
      .insertInto('fileUses')
      .values({ dealershipId, fileId, collection, recordId })
      .execute();
  }
}

/** A file is read through a record that uses it; one that none uses, by its uploader. */
export async function mayReadFile(
  db: Db,
  viewer: Viewer,
  file: { id: string; uploadedBy: string },
): Promise<boolean> {
  const uses = await db
    .selectFrom('fileUses')
    .select(['collection', 'recordId'])
    .where((is) => is.and({ dealershipId: viewer.dealershipId, fileId: file.id }))
    .execute();
  for (const { collection, recordId } of uses) {
    if ((await visibleRecords(db, viewer, collection, idIn([recordId]))).length > 0) return true;
  }
  return uses.length === 0 && file.uploadedBy === viewer.id;
}
