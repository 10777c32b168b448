import type { ReactElement } from 'react';
import { Page } from '@/components/layout';
import { NothingYet } from '@/components/ui';

export default function InsightsTab(): ReactElement {
  return (
    <Page tab title="Insights">
      <NothingYet icon="bar-chart-outline" title="No sales data yet" />
    </Page>
  );
}
