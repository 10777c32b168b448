import { useMemo, type ReactElement } from 'react';
import { Page } from '@/components/layout';
import { LongList, SkeletonRows } from '@/components/ui';
import { ReminderOffer } from '@/features/reminders';
import { useIsManager, useLoaded, usePullToRefresh } from '@/store';
import { agendaRows } from '../components/agendaRows';
import { DayAtAGlance } from '../components/DayAtAGlance';
import { FirstSteps } from '../components/FirstSteps';
import { useAgenda } from '../hooks/useAgenda';

export function TodayScreen(): ReactElement {
  const agenda = useAgenda();
  const isManager = useIsManager();
  const loaded = useLoaded();
  const refresh = usePullToRefresh();
  const rows = useMemo(
    () => (loaded ? agendaRows(agenda, isManager) : []),
    [agenda, isManager, loaded],
  );
  return (
    <Page tab title="Today" scroll={false}>
      <LongList
        items={rows}
        keyOf={(row) => row.key}
        kindOf={(row) => row.kind}
        renderItem={(row) => row.element}
        header={
          loaded ? (
            <>
              <DayAtAGlance agenda={agenda} />
              {isManager && <FirstSteps />}
              <ReminderOffer />
            </>
          ) : undefined
        }
        empty={<SkeletonRows />}
        {...refresh}
      />
    </Page>
  );
}
