import {
  commands,
  UNSTARTED_VISIT,
  type Customer,
  type Instant,
  type InputOf,
  type Outcome,
  type Visit,
} from '@crm/domain';
import { router } from 'expo-router';
import { rowsWhere, tableOf, type Account, type AccountState } from '@/store';
import { locateCheckIn } from './locating';

const UNPLANNED_PURPOSE = 'Unplanned visit';

export function showVisit(id: string): void {
  router.navigate(`/visits/${id}`);
}

const isInProgress = ({ status }: Visit): boolean => status === 'in_progress';

/** The member's visit in progress. While the server holds up a check-in there are two: the later. */
export function openVisitIn(state: AccountState): Visit | undefined {
  return rowsWhere(tableOf(state, 'visits'), isInProgress)
    .filter(({ repId }) => repId === state.records.me.id)
    .sort((a, b) => (b.checkInAt ?? '').localeCompare(a.checkInAt ?? ''))[0];
}

/** An unplanned visit, as it would stand if it were started now. */
export function expectedVisit(account: Account, id: string, customer: Customer): Visit {
  const now = account.now();
  return {
    ...UNSTARTED_VISIT,
    id,
    dealershipId: customer.dealershipId,
    version: 0,
    customerId: customer.id,
    customerName: customer.name,
    repId: account.store.getState().records.me.id,
    scheduledAt: now,
    durationMin: 0,
    purpose: UNPLANNED_PURPOSE,
    notes: '',
    status: 'in_progress',
    checkInAt: now,
  };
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

export function checkInUnplanned(account: Account, id: string, customer: Customer): void {
  const { customerId, repId, scheduledAt, purpose } = expectedVisit(account, id, customer);
  void account.submit(commands.scheduleVisit, id, { customerId, repId, scheduledAt, purpose });
  checkIn(account, id);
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
