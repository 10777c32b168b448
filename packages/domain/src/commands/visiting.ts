import * as yup from 'yup';
import { anyOf, command } from '../command';
import { distanceM, pointOf } from '../distance';
import { characterCount, choice, flag, instant, number, verbatim } from '../fields';
import { LIMITS } from '../limits';
import { mergeNotes } from '../mergeNotes';
import { readWhere, type Reading } from '../reads';
import { NO_FIX_REASONS, OUTCOMES, type Instant, type Visit } from '../records';
import { conflict, forbidden, invalid, Refusal } from '../refusal';
import type { Workspace } from '../workspace';
import { releaseVisit } from './assignment';
import { cloneAsPlanned, nextVisit, wrongStatus } from './planning';

/** Clocks differ a little; only a time further ahead than this is marked. */
const CLOCK_TOLERANCE_MS = 5 * 60_000;
const FARTHEST_M = 21_000_000;

const baseVersion = number('Base version', 0, Number.MAX_SAFE_INTEGER).integer().nullable();

const location = {
  checkInLat: number('Latitude', -90, 90).nullable(),
  checkInLng: number('Longitude', -180, 180).nullable(),
  checkInAccuracyM: number('Accuracy', 0, FARTHEST_M).nullable(),
  checkInDistanceM: number('Distance', 0, FARTHEST_M).nullable(),
  checkInMocked: flag('Mock location'),
  checkInNoFixReason: choice('Reason', NO_FIX_REASONS).nullable(),
};
const locationSchema = yup.object(location);

function clockMark({ context }: Workspace, at: Instant): { clockAhead?: true } {
  return Date.parse(at) - Date.parse(context.now) > CLOCK_TOLERANCE_MS ? { clockAhead: true } : {};
}

/**
 * The visit that the actor is working on. Offline work is judged by what the phone knew: a visit
 * taken from them after `knownVersion`, and not started since, is still theirs, and is marked.
 */
function* openForWork(
  workspace: Workspace,
  id: string,
  knownVersion: number | null | undefined,
  action: string,
): Reading<{ visit: Visit; unaware: boolean }> {
  const { actor } = workspace;
  const found = yield* workspace.find('visits', id);
  if (found && knownVersion != null && found.checkInAt === null) {
    const reassigned = found.repId !== actor.id;
    const taken = reassigned || found.deleted || found.status === 'cancelled';
    if (taken && knownVersion < (found.releasedAtVersion[actor.id] ?? 0)) {
      const cause = found.deleted ? 'deleted' : reassigned ? 'reassigned' : 'cancelled';
      const workedAfter = found.workedAfter ?? cause;
      return { visit: workspace.update('visits', found, { workedAfter }), unaware: true };
    }
  }
  const visit = yield* workspace.open('visits', id);
  if (visit.repId !== actor.id) throw forbidden(`Only the visit’s rep can ${action}`);
  return { visit, unaware: false };
}

function* recordLocation(
  workspace: Workspace,
  visit: Visit,
  input: yup.InferType<typeof locationSchema>,
): Reading<void> {
  const fix = pointOf(input.checkInLat, input.checkInLng);
  if (!fix) {
    if ((input.checkInLat ?? input.checkInLng) != null) {
      const missing = input.checkInLat == null ? 'checkInLat' : 'checkInLng';
      throw invalid(missing, 'Give both latitude and longitude, or neither');
    }
    workspace.update('visits', visit, { checkInNoFixReason: input.checkInNoFixReason });
    return;
  }
  let distance = input.checkInDistanceM ?? null;
  if (distance === null) {
    const customer = yield* workspace.find('customers', visit.customerId);
    const pin = pointOf(customer?.lat, customer?.lng);
    distance = pin && distanceM(fix, pin);
  }
  workspace.update('visits', visit, {
    checkInLat: fix.lat,
    checkInLng: fix.lng,
    checkInAccuracyM: input.checkInAccuracyM == null ? null : Math.ceil(input.checkInAccuracyM),
    checkInDistanceM: distance === null ? null : Math.round(distance),
    checkInMocked: input.checkInMocked,
    checkInNoFixReason: null,
  });
}

function* requireNoOpenVisit({ actor, context }: Workspace): Reading<void> {
  if (context.redrawing) return;
  const [open] = yield* readWhere('visits', { repId: actor.id, status: 'in_progress' }, 1);
  if (open) {
    const message = `You are still checked in at ${open.customerName}`;
    throw new Refusal(409, { code: 'visit_in_progress', message, visitId: open.id });
  }
}

export const checkIn = command({
  label: 'Check in',
  method: 'PATCH',
  collection: 'visits',
  selectedBy: (body) => body.status === 'in_progress',
  schema: yup.object({
    status: choice('Status', ['in_progress']).required(),
    checkInAt: instant('Check-in time'),
    ...location,
    baseVersion,
  }),
  *run(workspace, id, input) {
    const { actor, now } = workspace.context;
    const { visit, unaware } = yield* openForWork(workspace, id, input.baseVersion, 'check in');
    if (!unaware && visit.status !== 'planned') throw wrongStatus(visit);
    yield* requireNoOpenVisit(workspace);
    const { status, checkInAt = now } = input;
    const own =
      visit.repId === actor.id ? visit : releaseVisit(workspace, visit, { repId: actor.id });
    const started = workspace.update('visits', own, {
      status,
      deleted: false,
      checkInAt,
      checkInReceivedAt: now,
      ...clockMark(workspace, checkInAt),
    });
    yield* recordLocation(workspace, started, input);
  },
});

const carriesLocation = anyOf(...Object.keys(location));

/** The fix follows the check-in, which never waits for it. */
export const attachLocation = command({
  label: 'Check-in location',
  method: 'PATCH',
  collection: 'visits',
  selectedBy: (body) => body.status !== 'in_progress' && carriesLocation(body),
  schema: locationSchema,
  *run(workspace, id, input) {
    const { visit } = yield* openForWork(workspace, id, null, 'record its location');
    if (visit.checkInAt === null) throw wrongStatus(visit);
    if (visit.checkInLat !== null) {
      throw conflict('location_recorded', 'This check-in already has its location');
    }
    yield* recordLocation(workspace, visit, input);
  },
});

export const writeNotes = command({
  label: 'Visit notes',
  method: 'PATCH',
  collection: 'visits',
  selectedBy: anyOf('notes'),
  schema: yup.object({
    notes: verbatim('Notes', LIMITS.notes).defined(),
    baseNotes: verbatim('Base notes', LIMITS.mergedNotes).nullable(),
    editedAt: instant('Edit time'),
    baseVersion,
  }),
  *run(workspace, id, input) {
    const { now, redrawing } = workspace.context;
    const { visit } = yield* openForWork(workspace, id, input.baseVersion, 'write its notes');
    const base = redrawing ? visit.notes : (input.baseNotes ?? visit.notes);
    const notes = mergeNotes(base, visit.notes, input.notes);
    if (characterCount(notes) > LIMITS.mergedNotes) {
      throw invalid('notes', 'Together with another device’s text, these notes are too long');
    }
    workspace.update('visits', visit, {
      notes,
      ...(notes !== visit.notes && { notesEditedAt: input.editedAt ?? now }),
      // Words written on a deleted visit must be readable somewhere.
      ...(visit.deleted && { deleted: false, status: 'cancelled' }),
    });
  },
});

/** Also how a manager closes a visit that was left in progress. */
export const checkOut = command({
  label: 'Check out',
  method: 'PATCH',
  collection: 'visits',
  selectedBy: (body) => body.status === 'completed',
  schema: yup.object({
    status: choice('Status', ['completed']).required(),
    outcome: choice('Outcome', OUTCOMES).required('Choose an outcome to check out'),
    checkOutAt: instant('Check-out time'),
    next: nextVisit,
  }),
  *run(workspace, id, input) {
    const { actor, now } = workspace.context;
    const visit = yield* workspace.open('visits', id);
    if (visit.status !== 'in_progress') throw wrongStatus(visit);
    const { status, outcome, checkOutAt = now, next } = input;
    workspace.update('visits', visit, {
      status,
      outcome,
      checkOutAt,
      checkOutReceivedAt: now,
      closedBy: visit.repId === actor.id ? null : actor.id,
      ...clockMark(workspace, checkOutAt),
    });
    // lastVisitAt never moves back, so a phone's fast clock must not push it into the future.
    const lastVisitAt = checkOutAt < now ? checkOutAt : now;
    const customer = yield* workspace.find('customers', visit.customerId);
    if (customer && lastVisitAt > (customer.lastVisitAt ?? '')) {
      workspace.update('customers', customer, { lastVisitAt });
    }
    if (next) yield* cloneAsPlanned(workspace, visit, next);
  },
});
