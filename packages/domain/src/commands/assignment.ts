import type { Reading } from '../reads';
import type { Alert, Customer, Member, Visit } from '../records';
import { invalid } from '../refusal';
import type { Workspace } from '../workspace';

/** Work on a customer goes to its rep or a manager; other work to oneself, or anyone if a manager says so. */
export function mayBeAssigned(
  member: Member,
  customer: Pick<Customer, 'assignedRepId'> | null,
  actor: Member,
): boolean {
  if (!member.active) return false;
  if (member.role === 'manager') return true;
  if (customer) return member.id === customer.assignedRepId;
  return member.id === actor.id || actor.role === 'manager';
}

export function* requireAssignee(
  workspace: Workspace,
  field: string,
  memberId: string,
  customer: Customer | null,
): Reading<void> {
  const { actor } = workspace;
  const member = memberId === actor.id ? actor : yield* workspace.find('members', memberId);
  if (!member || !mayBeAssigned(member, customer, actor)) {
    const who = customer ? 'the customer’s rep or a manager' : 'a team member you can assign to';
    throw invalid(field, `Choose ${who}`);
  }
}

const SUMMARY_CHARACTERS = 100;

export function alertAssignee(
  workspace: Workspace,
  about: Alert['about'],
  record: { id: string; assigneeId: string },
  summary: string,
): void {
  const { actor, now, newId } = workspace.context;
  if (record.assigneeId === actor.id) return;
  workspace.create('alerts', newId(), {
    memberId: record.assigneeId,
    about,
    recordId: record.id,
    summary: [...summary].slice(0, SUMMARY_CHARACTERS).join(''),
    assignedBy: actor.id,
    createdAt: now,
    announced: false,
  });
}

/** Changes a planned visit so that it is no longer its rep's to make, and records when. */
export function releaseVisit(
  workspace: Workspace,
  visit: Visit,
  fields: Partial<Omit<Visit, 'releasedAtVersion'>>,
): Visit {
  const version = workspace.versionAfter('visits', visit);
  return workspace.update('visits', visit, {
    ...fields,
    releasedAtVersion: { ...visit.releasedAtVersion, [visit.repId]: version },
  });
}

/** An issue or task may name the visit it came from, which must be one to its customer. */
export function* requireVisitAt(
  workspace: Workspace,
  visitId: string | null,
  customerId: string | null,
): Reading<void> {
  if (visitId !== null && (yield* workspace.open('visits', visitId)).customerId !== customerId) {
    throw invalid('visitId', 'That visit was to another customer');
  }
}
