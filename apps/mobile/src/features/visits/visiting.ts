import {
  commands,
  type Customer,
  type Instant,
  type InputOf,
  type Outcome,
  type Visit,
} from '@crm/domain';
import { router } from 'expo-router';
import { rowsOf, tableOf, type Account, type AccountState } from '@/store';
import { locateCheckIn } from './locating';

const UNPLANNED_PURPOSE = 'Unplanned visit';

export function showVisit(id: string): void {
  router.navigate(`/visits/${id}`);
}

/** The member's visit in progress. While the server holds up a check-in there are two: the later. */
export function openVisitIn(state: AccountState): Visit | undefined {
  return rowsOf(tableOf(state, 'visits'))
    .filter(({ status, repId }) => status === 'in_progress' && repId === state.records.me.id)
    .sort((a, b) => (b.checkInAt ?? '').localeCompare(a.checkInAt ?? ''))[0];
}

function nextAt(
  account: Account,
  scheduledAt?: Instant,
): InputOf<typeof commands.checkOut>['next'] {
  return scheduledAt ? { id: account.newId(), scheduledAt } : undefined;
}

// Each of these throws the command's Refusal, and otherwise shows its result before returning.

export function checkIn(account: Account, visitId: string): void {
  const checkInAt = account.now();
  void account.submit(commands.checkIn, visitId, { status: 'in_progress', checkInAt });
  locateCheckIn(account, visitId);
}

/** Returns the new visit's id. */
export function checkInUnplanned(account: Account, customer: Customer): string {
  const id = account.newId();
  void account.submit(commands.scheduleVisit, id, {
    customerId: customer.id,
    repId: account.store.getState().records.me.id,
    scheduledAt: account.now(),
    purpose: UNPLANNED_PURPOSE,
  });
  checkIn(account, id);
  return id;
}

export function checkOut(
  account: Account,
  visitId: string,
  outcome: Outcome,
  rescheduledTo?: Instant,
): void {
  void account.notes.commit();
  void account.submit(commands.checkOut, visitId, {
    status: 'completed',
    outcome,
    checkOutAt: account.now(),
    next: nextAt(account, rescheduledTo),
  });
}

/** With a date, this is a reschedule. */
export function cancel(account: Account, visitId: string, rescheduledTo?: Instant): void {
  const next = nextAt(account, rescheduledTo);
  void account.submit(commands.cancelVisit, visitId, { status: 'cancelled', next });
}

export function planNext(account: Account, visit: Visit, scheduledAt: Instant): void {
  const { customerId, repId, durationMin } = visit;
  const purpose = visit.purpose === UNPLANNED_PURPOSE ? '' : visit.purpose;
  const plan = { customerId, repId, scheduledAt, durationMin, purpose };
  void account.submit(commands.scheduleVisit, account.newId(), plan);
}
