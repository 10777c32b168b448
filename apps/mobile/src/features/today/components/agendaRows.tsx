import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Box, NothingYet, Section } from '@/components/ui';
import { IssueRow } from '@/features/issues';
import { TaskRow } from '@/features/tasks';
import { VisitRow } from '@/features/visits';
import type { Agenda } from '../hooks/useAgenda';

export type AgendaRow = { key: string; kind: string; element: ReactElement };

function section<Item extends { id: string }>(
  heading: ComponentProps<typeof Section>,
  items: readonly Item[],
  draw: (item: Item) => ReactElement,
  empty: ComponentProps<typeof NothingYet>,
): AgendaRow[] {
  const top = (
    <Box className="pt-2">
      <Section {...heading}>{items.length === 0 && <NothingYet compact {...empty} />}</Section>
    </Box>
  );
  return [
    { key: heading.title, kind: 'heading', element: top },
    ...items.map((item) => ({ key: item.id, kind: heading.title, element: draw(item) })),
  ];
}

/** The three sections as one flat list, since a manager's day can hold hundreds of visits. */
export function agendaRows({ today, visits, tasks, issues }: Agenda, team: boolean): AgendaRow[] {
  const planVisit = (): void => router.push(`/visits/new?day=${today}`);
  return [
    ...section(
      {
        title: team ? 'Team visits' : 'Visits',
        action: visits.length > 0 ? { label: 'Schedule visit', onPress: planVisit } : undefined,
      },
      visits,
      (visit) => <VisitRow visit={visit} showRep={team} />,
      {
        icon: 'calendar-outline',
        title: 'No visits today',
        action: { label: 'Schedule visit', onPress: planVisit },
      },
    ),
    ...section(
      { title: 'Tasks due', action: { label: 'All tasks', onPress: () => router.push('/tasks') } },
      tasks,
      (task) => <TaskRow task={task} />,
      {
        icon: 'checkbox-outline',
        title: 'No tasks due',
        action: { label: 'Add task', onPress: () => router.push('/tasks/new') },
      },
    ),
    ...section(
      {
        title: 'Your open issues',
        action: { label: 'All issues', onPress: () => router.push('/issues') },
      },
      issues,
      (issue) => <IssueRow issue={issue} />,
      {
        icon: 'alert-circle-outline',
        title: 'No open issues',
        action: { label: 'Log issue', onPress: () => router.push('/issues/new') },
      },
    ),
  ];
}
