import type { ReactElement } from 'react';
import { Page } from '@/components/layout';
import { NothingYet } from '@/components/ui';

export default function ScheduleTab(): ReactElement {
  return (
    <Page tab title="Schedule">
      <NothingYet icon="calendar-outline" title="No visits this week" />
    </Page>
  );
}
