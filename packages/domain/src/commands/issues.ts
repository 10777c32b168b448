import * as yup from 'yup';
import { command } from '../command';
import { choice, filledText, id, instant, requiredText } from '../fields';
import { LIMITS } from '../limits';
import { ISSUE_CATEGORIES, ISSUE_STATUSES, PRIORITIES, type Issue } from '../records';
import { conflict } from '../refusal';
import { NEXT_ISSUE_STATUSES } from '../statuses';
import { alertAssignee, requireAssignee, requireVisitAt } from './assignment';

const details = {
  priority: choice('Priority', PRIORITIES),
  photoIds: yup
    .array(id('Photo').required())
    .typeError('Photos must be a list of file ids')
    .max(LIMITS.photosPerIssue, `An issue holds at most ${LIMITS.photosPerIssue} photos`),
  assigneeId: id('Assignee'),
  /** The time of the tap, where that was earlier than the call. */
  at: instant('Time'),
};

export const logIssue = command({
  label: 'Log issue',
  method: 'POST',
  collection: 'issues',
  schema: yup.object({
    id: id('Id'),
    customerId: id('Customer').required('Choose a customer'),
    visitId: id('Visit').nullable(),
    category: choice('Category', ISSUE_CATEGORIES).required('Choose a category'),
    description: requiredText('Description', LIMITS.longText),
    ...details,
  }),
  *run(workspace, id, input) {
    const { actor, now } = workspace.context;
    const { visitId = null, assigneeId = actor.id } = input;
    const customer = yield* workspace.open('customers', input.customerId);
    yield* requireVisitAt(workspace, visitId, customer.id);
    yield* requireAssignee(workspace, 'assigneeId', assigneeId, customer);
    const issue = workspace.create('issues', id, {
      customerId: customer.id,
      customerName: customer.name,
      visitId,
      category: input.category,
      priority: input.priority ?? 'normal',
      status: 'open',
      description: input.description,
      photoIds: [...new Set(input.photoIds)],
      assigneeId,
      createdBy: actor.id,
      createdAt: input.at ?? now,
      resolvedAt: null,
    });
    alertAssignee(workspace, 'issues', issue, issue.description);
  },
});

function statusChange(issue: Issue, status: Issue['status'], at: string): Partial<Issue> {
  if (status === issue.status) return {};
  if (!NEXT_ISSUE_STATUSES[issue.status].includes(status)) {
    const [from, to] = [issue.status, status].map((name) => name.replace('_', ' '));
    throw conflict('wrong_status', `This issue is ${from}, so it cannot become ${to}`, 'status');
  }
  if (status === 'closed') return { status };
  return { status, resolvedAt: status === 'resolved' ? at : null };
}

export const editIssue = command({
  label: 'Change issue',
  method: 'PATCH',
  collection: 'issues',
  schema: yup.object({
    status: choice('Status', ISSUE_STATUSES),
    category: choice('Category', ISSUE_CATEGORIES),
    description: filledText('Description', LIMITS.longText),
    ...details,
  }),
  *run(workspace, id, { status, at = workspace.context.now, photoIds, ...input }) {
    const issue = yield* workspace.open('issues', id);
    const changed = workspace.update('issues', issue, {
      ...input,
      photoIds: photoIds && [...new Set(photoIds)],
      ...statusChange(issue, status ?? issue.status, at),
    });
    if (changed.assigneeId === issue.assigneeId) return;
    const customer = (yield* workspace.find('customers', issue.customerId)) ?? null;
    yield* requireAssignee(workspace, 'assigneeId', changed.assigneeId, customer);
    alertAssignee(workspace, 'issues', changed, changed.description);
  },
});

export const commentOnIssue = command({
  label: 'Comment on issue',
  method: 'POST',
  collection: 'issueComments',
  schema: yup.object({
    id: id('Id'),
    issueId: id('Issue').required('Choose an issue'),
    text: requiredText('Comment', LIMITS.longText),
    at: details.at,
  }),
  *run(workspace, id, { issueId, text, at: createdAt = workspace.context.now }) {
    yield* workspace.open('issues', issueId);
    workspace.create('issueComments', id, {
      issueId,
      authorId: workspace.actor.id,
      text,
      createdAt,
    });
  },
});
