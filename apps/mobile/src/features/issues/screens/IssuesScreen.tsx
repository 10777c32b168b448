import type { Priority } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout';
import { FilterPills, LongList, NothingYet, SkeletonRows, type Choice } from '@/components/ui';
import { OlderRecords, PRIORITY_CHOICES } from '@/features/directory';
import { useLoaded, usePullToRefresh } from '@/store';
import { IssueFigures } from '../components/IssueFigures';
import { IssueRow } from '../components/IssueRow';
import { useIssueList } from '../hooks/useIssueList';

const PRIORITY_FILTERS: Choice<Priority | null>[] = [
  { value: null, label: 'Any priority' },
  ...[...PRIORITY_CHOICES].reverse(),
];

const logIssue = (): void => router.push('/issues/new');

export function IssuesScreen(): ReactElement {
  const refresh = usePullToRefresh();
  const loaded = useLoaded();
  const list = useIssueList();
  const header = (
    <>
      <IssueFigures issues={list.all} />
      <FilterPills
        label="Status"
        options={list.statuses}
        value={list.status}
        onChange={list.setStatus}
      />
      <FilterPills
        label="Priority"
        options={PRIORITY_FILTERS}
        value={list.priority}
        onChange={list.setPriority}
      />
    </>
  );
  const empty = (
    <NothingYet
      icon="alert-circle-outline"
      title={list.status || list.priority ? 'No issues match these filters' : 'No issues yet'}
      hint="Log a wrong or damaged part, a late delivery or a return, and follow it up here."
      action={{ label: 'Log an issue', onPress: logIssue }}
    />
  );
  return (
    <Page title="Issues" scroll={false} add={{ label: 'Log issue', onPress: logIssue }}>
      <LongList
        items={list.shown}
        keyOf={(issue) => issue.id}
        renderItem={(issue) => <IssueRow issue={issue} />}
        header={header}
        empty={loaded && !list.older.loading ? empty : <SkeletonRows />}
        footer={<OlderRecords noun="issues" fetched={list.older} />}
        {...refresh}
      />
    </Page>
  );
}
