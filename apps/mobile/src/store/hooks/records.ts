import type { Dealership, Member, SyncedCollection, SyncedRecords } from '@crm/domain';
import { shallowEqual, useSelector } from 'react-redux';
import type { AccountState } from '../accountStore';
import { rowOf, rowsOf, rowsWhere, type Table } from '../records/table';

export const useAccountState = useSelector.withTypes<AccountState>();

export function tableOf<C extends SyncedCollection>(
  state: AccountState,
  collection: C,
): Table<SyncedRecords[C]> {
  return state.records.shown[collection] as Table<SyncedRecords[C]>;
}

export function useMe(): Member {
  return useAccountState(
    ({ records }) => rowOf(records.shown.members, records.me.id) ?? records.me,
  );
}

export function useIsManager(): boolean {
  return useAccountState(({ records }) => records.me.role === 'manager');
}

export function useDealership(): Dealership {
  return useAccountState(({ records }) => records.dealership);
}

/** False until the first download: show skeleton rows rather than an empty state. */
export function useLoaded(): boolean {
  return useAccountState(({ records }) => records.loaded);
}

export function useRecord<C extends SyncedCollection>(
  collection: C,
  id: string | null | undefined,
): SyncedRecords[C] | undefined {
  return useAccountState((state) => (id ? rowOf(tableOf(state, collection), id) : undefined));
}

/** All of a collection, unordered. The array changes only when one of its records does. */
export function useRecords<C extends SyncedCollection>(collection: C): readonly SyncedRecords[C][] {
  return useAccountState((state) => rowsOf(tableOf(state, collection)));
}

/** The records that pass `test`, unordered. Changes to any others do not redraw the caller. */
export function useRecordsWhere<C extends SyncedCollection>(
  collection: C,
  test: (record: SyncedRecords[C]) => boolean,
): readonly SyncedRecords[C][] {
  return useAccountState((state) => rowsWhere(tableOf(state, collection), test), shallowEqual);
}

/** Whether a write to any of these records or photos has yet to be confirmed. */
export function useUnsynced(...ids: string[]): boolean {
  return useAccountState(({ records }) => ids.some((id) => rowOf(records.unsynced, id)));
}

/** Who holds an open item: "unassigned" where that is no one, or a deactivated member. */
export function useHolderName(memberId: string | null | undefined): string {
  const member = useRecord('members', memberId);
  return member?.active ? member.displayName : 'unassigned';
}
