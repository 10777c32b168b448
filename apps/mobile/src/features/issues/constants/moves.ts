import type { IssueStatus } from '@crm/domain';

export interface IssueMove {
  label: string;
  /** The statuses that it writes, in order. */
  through: readonly IssueStatus[];
}

/** The status buttons of an issue, the main one last. */
export const ISSUE_MOVES: Record<IssueStatus, readonly IssueMove[]> = {
  open: [
    { label: 'Start work', through: ['in_progress'] },
    { label: 'Resolve', through: ['in_progress', 'resolved'] },
  ],
  in_progress: [{ label: 'Resolve', through: ['resolved'] }],
  resolved: [
    { label: 'Reopen', through: ['open'] },
    { label: 'Close issue', through: ['closed'] },
  ],
  closed: [],
};
