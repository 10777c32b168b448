import type { Collection, Delta, SyncedCollection } from '@crm/domain';

export function emptyDelta(): Delta {
  return { removed: {}, records: {} };
}

export function addRecord(delta: Delta, collection: SyncedCollection, record: object): void {
  ((delta.records[collection] ??= []) as object[]).push(record);
}

export function addRemoval(delta: Delta, collection: Collection, id: string): void {
  if (collection === 'sales') return;
  (delta.removed[collection] ??= []).push(id);
  if (collection === 'customers') (delta.removed.recentNotes ??= []).push(id);
}
