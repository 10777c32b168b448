import { router } from 'expo-router';
import moment from 'moment';
import type { ReactElement } from 'react';
import { AppText, SummaryCard } from '@/components/ui';
import { useMe } from '@/store';
import type { Agenda } from '../hooks/useAgenda';

type Props = { agenda: Agenda };

export function DayAtAGlance({ agenda: { today, visits, tasks, issues } }: Props): ReactElement {
  const { displayName } = useMe();
  const standing = visits.filter((visit) => visit.status !== 'cancelled');
  const done = standing.filter((visit) => visit.status === 'completed');
  return (
    <>
      <AppText variant="title" numberOfLines={1}>
        Hi, {displayName}
      </AppText>
      <SummaryCard
        title={moment(today).format('dddd, MMMM D')}
        figures={[
          {
            label: 'Visits done',
            value: `${done.length}/${standing.length}`,
            icon: 'location-outline',
            tone: 'blue',
            onPress: () => router.navigate('/schedule'),
          },
          {
            label: 'Tasks due',
            value: tasks.length,
            icon: 'checkbox-outline',
            tone: 'amber',
            onPress: () => router.push('/tasks'),
          },
          {
            label: 'Open issues',
            value: issues.length,
            icon: 'alert-circle-outline',
            tone: 'red',
            onPress: () => router.push('/issues'),
          },
        ]}
      />
    </>
  );
}
