import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SearchedList } from '@/components/ui';
import { useIsManager, usePullToRefresh } from '@/store';
import type { Selection } from '../hooks/useSelection';
import { useShopSearch } from '../hooks/useShopSearch';
import { ListTools } from './ListTools';
import { NoShops } from './NoShops';
import { ShopFilters } from './ShopFilters';
import { ShopRow, usualRowHeight } from './ShopRow';

/** The header, the filters and the tab bar. */
const AROUND_ROWS = 344;
const ROWS_ABOVE_A_KEYBOARD = 3;

const openShop = (id: string): void => router.push(`/customers/${id}`);

type Props = { selection: Selection };

export function ShopList({ selection }: Props): ReactElement {
  const search = useShopSearch();
  const isManager = useIsManager();
  const refresh = usePullToRefresh();
  const room = useWindowDimensions().height - AROUND_ROWS;
  const { ids } = selection;

  const header = (
    <>
      <ShopFilters search={search} />
      {isManager && <ListTools shops={search.shops} selection={selection} />}
    </>
  );
  return (
    <SearchedList
      search={search.text}
      rowsInView={Math.max(ROWS_ABOVE_A_KEYBOARD, Math.ceil(room / usualRowHeight(isManager)))}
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
  );
}
