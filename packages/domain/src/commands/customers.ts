import * as yup from 'yup';
import { command, noInput } from '../command';
import { choice, filledText, flag, id, number, requiredText, text } from '../fields';
import { LIMITS } from '../limits';
import { readWhere, type Reading } from '../reads';
import { CUSTOMER_TYPES, type Customer } from '../records';
import { conflict, invalid } from '../refusal';
import { isOpenIssue } from '../statuses';
import type { Workspace } from '../workspace';
import { alertAssignee, releaseVisit } from './assignment';

/** Account numbers match without regard to case; leading zeros count. */
export function accountKey(accountNo: string): string {
  return accountNo.trim().normalize('NFC').toLowerCase();
}

const details = {
  address: text('Address', LIMITS.address),
  phone: text('Phone', LIMITS.phone),
  lat: number('Latitude', -90, 90).nullable(),
  lng: number('Longitude', -180, 180).nullable(),
  assignedRepId: id('Rep').nullable(),
};

function requireWholePin({ lat, lng }: Pick<Customer, 'lat' | 'lng'>): void {
  if ((lat === null) !== (lng === null)) {
    throw invalid(lat === null ? 'lat' : 'lng', 'Give both latitude and longitude, or neither');
  }
}

function* requireFreeAccountNo(accountNo: string): Reading<void> {
  const [holder] = yield* readWhere('customers', { accountKey: accountKey(accountNo) }, 1);
  if (holder) {
    const message = `Account number ${accountNo} is already in use`;
    throw conflict('account_no_taken', message, 'accountNo');
  }
}

function* requireAssignable(workspace: Workspace, repId: string | null): Reading<void> {
  workspace.requireManager('assign a customer to someone else');
  if (repId !== null && !(yield* workspace.find('members', repId))?.active) {
    throw invalid('assignedRepId', 'Choose an active team member');
  }
}

function* moveOpenItems(
  workspace: Workspace,
  { id: customerId, assignedRepId: from }: Customer,
  to: string,
): Reading<void> {
  if (from === null) return;
  const planned = { customerId, repId: from, status: 'planned', deleted: false };
  for (const visit of yield* readWhere('visits', planned)) {
    releaseVisit(workspace, visit, { repId: to });
  }
  const issues = yield* readWhere('issues', { customerId, assigneeId: from });
  for (const issue of issues.filter(isOpenIssue)) {
    const moved = workspace.update('issues', issue, { assigneeId: to });
    alertAssignee(workspace, 'issues', moved, issue.description);
  }
  for (const task of yield* readWhere('tasks', { customerId, assigneeId: from, status: 'open' })) {
    const moved = workspace.update('tasks', task, { assigneeId: to });
    alertAssignee(workspace, 'tasks', moved, task.title);
  }
}

export const createCustomer = command({
  label: 'Add customer',
  method: 'POST',
  collection: 'customers',
  schema: yup.object({
    id: id('Id'),
    name: requiredText('Name', LIMITS.name),
    type: choice('Type', CUSTOMER_TYPES).required('Choose a type'),
    accountNo: requiredText('Account number', LIMITS.accountNo),
    ...details,
  }),
  *run(workspace, id, input) {
    const { actor, now } = workspace.context;
    const ownId = actor.role === 'rep' ? actor.id : null;
    const assignedRepId = input.assignedRepId ?? ownId;
    if (assignedRepId !== ownId) yield* requireAssignable(workspace, assignedRepId);
    const pin = { lat: input.lat ?? null, lng: input.lng ?? null };
    requireWholePin(pin);
    yield* requireFreeAccountNo(input.accountNo);
    workspace.create('customers', id, {
      name: input.name,
      type: input.type,
      accountNo: input.accountNo,
      accountKey: accountKey(input.accountNo),
      address: input.address ?? '',
      phone: input.phone ?? '',
      ...pin,
      pinMovedBy: pin.lat === null ? null : actor.id,
      pinMovedAt: pin.lat === null ? null : now,
      assignedRepId,
      archived: false,
      lastVisitAt: null,
    });
  },
});

export const editCustomer = command({
  label: 'Change customer',
  method: 'PATCH',
  collection: 'customers',
  schema: yup.object({
    name: filledText('Name', LIMITS.name),
    type: choice('Type', CUSTOMER_TYPES),
    accountNo: filledText('Account number', LIMITS.accountNo),
    ...details,
    archived: flag('Archived'),
    /** With a new `assignedRepId`: the former rep's planned visits and open items go along. */
    moveOpenItems: flag('Move open items'),
  }),
  *run(workspace, id, { moveOpenItems: itemsGoAlong, ...input }) {
    const { actor, now } = workspace.context;
    const customer = yield* workspace.open('customers', id);
    const { assignedRepId = customer.assignedRepId, archived = customer.archived } = input;
    const { accountNo = customer.accountNo, lat = customer.lat, lng = customer.lng } = input;

    if (archived !== customer.archived) workspace.requireManager('archive or restore a customer');
    if (assignedRepId !== customer.assignedRepId) {
      yield* requireAssignable(workspace, assignedRepId);
      if (itemsGoAlong && assignedRepId) yield* moveOpenItems(workspace, customer, assignedRepId);
    }
    if (accountKey(accountNo) !== customer.accountKey) yield* requireFreeAccountNo(accountNo);
    requireWholePin({ lat, lng });
    const pinMoved = lat !== customer.lat || lng !== customer.lng;
    workspace.update('customers', customer, {
      ...input,
      accountKey: accountKey(accountNo),
      ...(pinMoved && { pinMovedBy: actor.id, pinMovedAt: now }),
    });
  },
});

export const removeCustomer = command({
  label: 'Delete customer',
  method: 'DELETE',
  collection: 'customers',
  schema: noInput,
  *run(workspace, customerId) {
    const customer = yield* workspace.open('customers', customerId);
    workspace.requireManager('delete a customer');
    const visits = yield* readWhere('visits', { customerId });
    let hasHistory = customer.lastVisitAt !== null || visits.some((visit) => !visit.deleted);
    for (const collection of ['issues', 'tasks', 'sales', 'campaignSends'] as const) {
      hasHistory ||= (yield* readWhere(collection, { customerId }, 1)).length > 0;
    }
    if (hasHistory) {
      const message = 'This customer has visits or other history. Archive it instead.';
      throw conflict('customer_has_history', message);
    }
    for (const visit of visits) workspace.remove('visits', visit);
    for (const contact of yield* readWhere('contacts', { customerId })) {
      workspace.remove('contacts', contact);
    }
    workspace.remove('customers', customer);
  },
});
