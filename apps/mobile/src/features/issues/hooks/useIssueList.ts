import {
  byIssueUrgency,
  isOpenIssue,
  ISSUE_STATUSES,
  type Issue,
  type IssueStatus,
  type Priority,
} from '@crm/domain';
import { useMemo, useState } from 'react';
import type { Choice } from '@/components/ui';
import { useHistory, useRecords, type Fetched } from '@/store';
import { ISSUE_STATUS_LOOKS } from '../constants/labels';

interface IssueList {
  all: readonly Issue[];
  shown: readonly Issue[];
  statuses: Choice<IssueStatus | null>[];
  status: IssueStatus | null;
  setStatus(status: IssueStatus | null): void;
  priority: Priority | null;
  setPriority(priority: Priority | null): void;
  /** Finished issues from before the phone's window, asked for when their filter is chosen. */
  older: Fetched<void>;
}

export function useIssueList(): IssueList {
  const [status, setStatus] = useState<IssueStatus | null>(null);
  const [priority, setPriority] = useState<Priority | null>(null);
  const older = useHistory('issues', status && !isOpenIssue({ status }) ? { status } : null);
  const issues = useRecords('issues');
  const all = useMemo(() => [...issues].sort(byIssueUrgency), [issues]);

  const ofPriority = all.filter((issue) => !priority || issue.priority === priority);
  const having = (wanted: IssueStatus | null): Issue[] =>
    ofPriority.filter((issue) => !wanted || issue.status === wanted);
  const statuses = [null, ...ISSUE_STATUSES].map((value) => ({
    value,
    label: value ? ISSUE_STATUS_LOOKS[value].label : 'All',
    count: having(value).length,
  }));
  return { all, shown: having(status), statuses, status, setStatus, priority, setPriority, older };
}
