import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Page } from '@/components/layout';
import { Button, LongList } from '@/components/ui';
import { countOf } from '@/services/format';
import { useIsManager, usePullToRefresh } from '@/store';
import { ListTools } from '../components/ListTools';
import { NoShops } from '../components/NoShops';
import { ReassignSheet } from '../components/ReassignSheet';
import { ShopFilters } from '../components/ShopFilters';
import { ShopRow } from '../components/ShopRow';
import { useSelection } from '../hooks/useSelection';
import { useShopSearch } from '../hooks/useShopSearch';

const ADD = { label: 'Add customer', onPress: () => router.push('/customers/new') };
const openShop = (id: string): void => router.push(`/customers/${id}`);

export function ShopListScreen(): ReactElement {
  const search = useShopSearch();
  const selection = useSelection();
  const isManager = useIsManager();
  const refresh = usePullToRefresh();
  const [reassigning, setReassigning] = useState(false);
  const { ids } = selection;
  const chosen = ids ? search.all.filter(({ id }) => ids.has(id)) : [];

  const header = (
    <>
      <ShopFilters search={search} />
      {isManager && <ListTools shops={search.shops} selection={selection} />}
    </>
  );
  const reassignButton = ids && (
    <Button
      label={`Reassign ${countOf(chosen.length, 'customer')}`}
      disabled={chosen.length === 0}
      onPress={() => setReassigning(true)}
    />
  );

  return (
    <Page tab title="Customers" scroll={false} add={ids ? undefined : ADD} footer={reassignButton}>
      <LongList
        searched
        items={search.shops}
        keyOf={(customer) => customer.id}
        renderItem={(customer) => (
          <ShopRow
            customer={customer}
            showRep={isManager}
            checked={ids?.has(customer.id)}
            onPress={ids ? selection.toggle : openShop}
          />
        )}
        header={search.all.length > 0 ? header : undefined}
        empty={<NoShops search={search} />}
        {...refresh}
      />
      {reassigning && (
        <ReassignSheet
          customers={chosen}
          onDone={selection.end}
          onClose={() => setReassigning(false)}
        />
      )}
    </Page>
  );
}
