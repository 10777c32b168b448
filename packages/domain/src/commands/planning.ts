import * as yup from 'yup';
import { anyOf, command, noInput } from '../command';
import { choice, id, instant, number, text, verbatim } from '../fields';
import { LIMITS } from '../limits';
import type { Reading } from '../reads';
import { VISIT_STATUSES, type Customer, type Visit, type VisitStatus } from '../records';
import { conflict, type Refusal } from '../refusal';
import type { Workspace } from '../workspace';
import { releaseVisit, requireAssignee } from './assignment';

const DEFAULT_MINUTES = 30;

const STATUS_WORDS: Record<VisitStatus, string> = {
  planned: 'has not been checked in to',
  in_progress: 'is already in progress',
  completed: 'is already completed',
  cancelled: 'was cancelled',
};

export function wrongStatus(visit: Visit): Refusal {
  return conflict('wrong_status', `This visit ${STATUS_WORDS[visit.status]}`);
}

const details = {
  repId: id('Assignee'),
  durationMin: number('Duration', LIMITS.visitMinutesMin, LIMITS.visitMinutesMax).integer(
    'Duration must be whole minutes',
  ),
  purpose: text('Purpose', LIMITS.purpose),
};

/** The clone that a reschedule makes. The phone names it, so it can be used before it is sent. */
export const nextVisit = yup
  .object({ id: id('Id'), scheduledAt: instant('Date').required('Choose a date') })
  .typeError('The next visit must be an object')
  .optional()
  .nullable()
  .default(undefined);

type Plan = Pick<
  Visit,
  'customerId' | 'customerName' | 'repId' | 'scheduledAt' | 'durationMin' | 'purpose' | 'notes'
>;

/** Every new visit starts with these. */
export const UNSTARTED_VISIT = {
  status: 'planned',
  checkInAt: null,
  checkInReceivedAt: null,
  checkInLat: null,
  checkInLng: null,
  checkInAccuracyM: null,
  checkInDistanceM: null,
  checkInMocked: false,
  checkInNoFixReason: null,
  checkOutAt: null,
  checkOutReceivedAt: null,
  outcome: null,
  closedBy: null,
  notesEditedAt: null,
  clockAhead: false,
  workedAfter: null,
  releasedAtVersion: {},
  deleted: false,
} satisfies Partial<Visit>;

function createPlanned(workspace: Workspace, id: string, plan: Plan): void {
  workspace.create('visits', id, { ...plan, ...UNSTARTED_VISIT });
}

/** The member who makes a new visit to this customer, unless someone is chosen. */
function* usualRep(workspace: Workspace, customer: Customer): Reading<string> {
  const { assignedRepId } = customer;
  const rep = assignedRepId === null ? undefined : yield* workspace.find('members', assignedRepId);
  return rep?.active ? rep.id : workspace.actor.id;
}

export function* cloneAsPlanned(
  workspace: Workspace,
  { customerId, customerName, repId: formerRepId, durationMin, purpose }: Visit,
  next: { id?: string; scheduledAt: string },
): Reading<void> {
  const id = next.id ?? workspace.context.newId();
  // A phone that was killed while storing the server's answer may hold the clone and no more.
  if (workspace.context.redrawing && (yield* workspace.find('visits', id))) return;
  yield* workspace.requireUnused('visits', id);
  // If the shop has changed hands, its next visit is the new rep's.
  const customer = yield* workspace.find('customers', customerId);
  const wasManagers = (yield* workspace.find('members', formerRepId))?.role === 'manager';
  const repId = wasManagers ? formerRepId : (customer?.assignedRepId ?? formerRepId);
  const { scheduledAt } = next;
  const plan = { customerId, customerName, repId, scheduledAt, durationMin, purpose, notes: '' };
  createPlanned(workspace, id, plan);
}

function* requireVisitor(workspace: Workspace, repId: string, customer: Customer): Reading<void> {
  if (repId !== workspace.actor.id) workspace.requireManager('give a visit to someone else');
  yield* requireAssignee(workspace, 'repId', repId, customer);
}

function* openPlanned(workspace: Workspace, id: string): Reading<Visit> {
  const visit = yield* workspace.open('visits', id);
  if (visit.status !== 'planned') throw wrongStatus(visit);
  return visit;
}

export const scheduleVisit = command({
  label: 'Schedule visit',
  method: 'POST',
  collection: 'visits',
  schema: yup.object({
    id: id('Id'),
    customerId: id('Customer').required('Choose a customer'),
    scheduledAt: instant('Date').required('Choose a date and time'),
    ...details,
    notes: verbatim('Notes', LIMITS.notes),
  }),
  *run(workspace, id, input) {
    const customer = yield* workspace.open('customers', input.customerId);
    const repId = input.repId ?? (yield* usualRep(workspace, customer));
    yield* requireVisitor(workspace, repId, customer);
    createPlanned(workspace, id, {
      customerId: customer.id,
      customerName: customer.name,
      repId,
      scheduledAt: input.scheduledAt,
      durationMin: input.durationMin ?? DEFAULT_MINUTES,
      purpose: input.purpose ?? '',
      notes: input.notes ?? '',
    });
  },
});

const changesPlan = anyOf('scheduledAt', ...Object.keys(details));
const STATUSES_WITH_A_COMMAND: unknown[] = [undefined, 'in_progress', 'completed', 'cancelled'];

export const editVisit = command({
  label: 'Change visit',
  method: 'PATCH',
  collection: 'visits',
  selectedBy: (body) => changesPlan(body) || !STATUSES_WITH_A_COMMAND.includes(body.status),
  schema: yup.object({
    status: choice('Status', VISIT_STATUSES),
    scheduledAt: instant('Date'),
    ...details,
  }),
  *run(workspace, id, { scheduledAt, durationMin, purpose, repId }) {
    const planned = yield* openPlanned(workspace, id);
    const visit = workspace.update('visits', planned, { scheduledAt, durationMin, purpose });
    if (repId === undefined || repId === visit.repId) return;
    yield* requireVisitor(workspace, repId, yield* workspace.open('customers', visit.customerId));
    releaseVisit(workspace, visit, { repId });
  },
});

/** With `next`, this is a reschedule. */
export const cancelVisit = command({
  label: 'Cancel visit',
  method: 'PATCH',
  collection: 'visits',
  selectedBy: (body) => body.status === 'cancelled',
  schema: yup.object({ status: choice('Status', ['cancelled']).required(), next: nextVisit }),
  *run(workspace, id, { status, next }) {
    const visit = releaseVisit(workspace, yield* openPlanned(workspace, id), { status });
    if (next) yield* cloneAsPlanned(workspace, visit, next);
  },
});

export const deleteVisit = command({
  label: 'Delete visit',
  method: 'DELETE',
  collection: 'visits',
  schema: noInput,
  *run(workspace, id) {
    releaseVisit(workspace, yield* openPlanned(workspace, id), { deleted: true });
  },
});
