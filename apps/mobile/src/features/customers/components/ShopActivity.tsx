import type { Visit } from '@crm/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice, type Action } from '@/components/ui';
import { IssueRow } from '@/features/issues';
import { TaskRow } from '@/features/tasks';
import { VisitRow } from '@/features/visits';
import { useIsManager } from '@/store';
import type { ShopHistory } from '../hooks/useShopHistory';
import { RecordSection } from './RecordSection';

type Props = { customerId: string; history: ShopHistory };

export function ShopActivity({ customerId, history }: Props): ReactElement {
  const isManager = useIsManager();
  const visitRow = (visit: Visit): ReactElement => (
    <VisitRow visit={visit} showDay showRep={isManager} />
  );
  const adding = (label: string, path: string): Action => ({
    label,
    onPress: () => router.push(`${path}?customerId=${customerId}` as Href),
  });
  return (
    <>
      {history.retry && (
        <Notice
          message="Older visits, issues and tasks need a connection."
          action={{ label: 'Try again', onPress: history.retry }}
        />
      )}
      <RecordSection
        title="Planned visits"
        items={history.upcoming}
        renderItem={visitRow}
        empty={{ icon: 'calendar-outline', title: 'No visit planned' }}
        action={adding('Add visit', '/visits/new')}
      />
      <RecordSection
        title="Visit history"
        items={history.past}
        renderItem={visitRow}
        empty={{ icon: 'time-outline', title: 'No visits yet' }}
      />
      <RecordSection
        title="Issues"
        items={history.issues}
        renderItem={(issue) => <IssueRow issue={issue} />}
        empty={{ icon: 'alert-circle-outline', title: 'No issues' }}
        action={adding('Add issue', '/issues/new')}
      />
      <RecordSection
        title="Tasks"
        items={history.tasks}
        renderItem={(task) => <TaskRow task={task} />}
        empty={{ icon: 'checkbox-outline', title: 'No tasks' }}
        action={adding('Add task', '/tasks/new')}
      />
    </>
  );
}
