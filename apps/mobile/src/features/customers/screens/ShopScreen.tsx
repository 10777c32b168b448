import type { Customer } from '@crm/domain';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Page } from '@/components/layout';
import { CustomerCampaigns } from '@/features/campaigns';
import { RecordMissing } from '@/features/directory';
import { CustomerSales } from '@/features/insights';
import { LastNotes, WithUnplannedVisit } from '@/features/visits';
import { useIsManager, useOpenedRecord, usePullToRefresh } from '@/store';
import { ArchivedNotice } from '../components/ArchivedNotice';
import { ManagerActions } from '../components/ManagerActions';
import { ShopActions } from '../components/ShopActions';
import { ShopActivity } from '../components/ShopActivity';
import { ShopContacts } from '../components/ShopContacts';
import { ShopFacts } from '../components/ShopFacts';
import { useShopHistory } from '../hooks/useShopHistory';

export function ShopScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const opened = useOpenedRecord('customers', id);
  const customer = opened.answer;
  return (
    <WithUnplannedVisit key={id} customer={customer}>
      {(checkInNow) =>
        customer ? (
          <Shop customer={customer} footer={checkInNow} />
        ) : (
          <RecordMissing title="Customer" fetched={opened} />
        )
      }
    </WithUnplannedVisit>
  );
}

function Shop({ customer, footer }: { customer: Customer; footer: ReactNode }): ReactElement {
  const { id, archived } = customer;
  const refresh = usePullToRefresh();
  // What lies under the contacts follows a frame later, so that the screen opens sooner.
  const settled = useDeferredValue(customer, null);
  return (
    <Page title="Customer" footer={footer} {...refresh}>
      {archived && <ArchivedNotice customerId={id} />}
      <ShopFacts customer={customer} />
      <ShopActions customerId={id} />
      <ShopContacts customerId={id} />
      {settled && <BelowTheContacts customer={settled} />}
    </Page>
  );
}

function BelowTheContacts({ customer }: { customer: Customer }): ReactElement {
  const { id } = customer;
  const history = useDeferredValue(useShopHistory(id));
  const isManager = useIsManager();
  return (
    <>
      <LastNotes customerId={id} />
      <CustomerCampaigns customer={customer} />
      <ShopActivity customerId={id} history={history} />
      <CustomerSales customerId={id} />
      {isManager && <ManagerActions customer={customer} history={history} />}
    </>
  );
}
