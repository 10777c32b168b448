import { commands, distanceM, pointOf, type InputOf, type Visit } from '@crm/domain';
import { useSyncExternalStore } from 'react';
import { locate, type FixResult } from '@/services/location';
import { showToast } from '@/services/toast';
import { attempt, rowOf, rowsOf, tableOf, type Account } from '@/store';
import { describeLocation } from './describeLocation';

const START_AFTER_MS = 50;

/** In memory only: if the app dies while locating, the visit stands with no location. */
let search: { visitId: string; answered: boolean } | null = null;
const listeners = new Set<() => void>();

function setSearch(next: typeof search): void {
  search = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useIsLocating(visitId: string): boolean {
  return useSyncExternalStore(subscribe, () => search?.visitId === visitId && !search.answered);
}

function visitIn(account: Account, id: string): Visit | undefined {
  return rowOf(tableOf(account.store.getState(), 'visits'), id);
}

/** A position from before the rep left their last stop may be that shop's. */
function leftLastStopAt(account: Account, { repId }: Visit): number {
  const now = account.now();
  return rowsOf(tableOf(account.store.getState(), 'visits')).reduce(
    (latest, { repId: holder, checkOutAt }) =>
      holder === repId && checkOutAt && checkOutAt <= now
        ? Math.max(latest, Date.parse(checkOutAt))
        : latest,
    0,
  );
}

function locationFields(
  account: Account,
  visit: Visit,
  result: FixResult,
): InputOf<typeof commands.attachLocation> {
  if (typeof result === 'string') return { checkInNoFixReason: result };
  const customer = rowOf(tableOf(account.store.getState(), 'customers'), visit.customerId);
  const pin = pointOf(customer?.lat, customer?.lng);
  return {
    checkInLat: result.lat,
    checkInLng: result.lng,
    // iOS gives a negative accuracy for "unknown".
    checkInAccuracyM: result.accuracyM !== null && result.accuracyM >= 0 ? result.accuracyM : null,
    checkInDistanceM: pin && distanceM(result, pin),
    checkInMocked: result.mocked,
  };
}

function attach(account: Account, visitId: string, result: FixResult): void {
  const visit = visitIn(account, visitId);
  // The server may have refused the check-in meanwhile, or taken another device's.
  if (!visit?.checkInAt || visit.checkInLat !== null) return;
  const fields = locationFields(account, visit, result);
  void attempt(() => account.submit(commands.attachLocation, visitId, fields));
  const { kind, label, message } = describeLocation(visitIn(account, visitId) ?? visit);
  if (kind === 'warning') showToast(`${label}. ${message}`, kind);
}

/** Looks for the position of a check-in that has just been stored, and attaches what it finds. */
export function locateCheckIn(account: Account, visitId: string): void {
  const visit = visitIn(account, visitId);
  if (!visit) return;
  // Whatever the last stop's search finds from now on would be this stop's position.
  if (search && !search.answered) attach(account, search.visitId, 'no_fix_in_time');
  setSearch({ visitId, answered: false });
  const report = (result: FixResult): void => {
    if (search?.visitId !== visitId) return;
    attach(account, visitId, result);
    setSearch({ visitId, answered: true });
  };
  // After the editor has been drawn, which an instant fix would otherwise hold up.
  setTimeout(() => void locate(leftLastStopAt(account, visit), report), START_AFTER_MS);
}
