import type { ReactElement } from 'react';
import { Page } from '@/components/layout';
import { NothingYet } from '@/components/ui';

export default function TodayTab(): ReactElement {
  return (
    <Page tab title="Today">
      <NothingYet icon="home-outline" title="No visits today" />
    </Page>
  );
}
