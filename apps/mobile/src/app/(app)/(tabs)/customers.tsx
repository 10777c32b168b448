import type { ReactElement } from 'react';
import { Page } from '@/components/layout';
import { NothingYet } from '@/components/ui';

export default function CustomersTab(): ReactElement {
  return (
    <Page tab title="Customers">
      <NothingYet icon="people-outline" title="No customers yet" />
    </Page>
  );
}
