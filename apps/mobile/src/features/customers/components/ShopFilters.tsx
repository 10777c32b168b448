import { CUSTOMER_TYPES, NOT_VISITED_DAYS } from '@crm/domain';
import type { ReactElement } from 'react';
import { FilterPills, Pill, PillRow, SearchField } from '@/components/ui';
import { RepFilter, SHOP_TYPES } from '@/features/directory';
import { useIsManager } from '@/store';
import type { ShopSearch } from '../hooks/useShopSearch';

type Props = { search: ShopSearch };

export function ShopFilters({ search }: Props): ReactElement {
  const { filters, changeFilters, counts } = search;
  const isManager = useIsManager();
  const anyArchived = filters.archived || search.all.some((customer) => customer.archived);
  return (
    <>
      <SearchField
        label="Search customers"
        placeholder="Name, account, contact…"
        text={search.text}
      />
      <FilterPills
        label="Type"
        options={[null, ...CUSTOMER_TYPES].map((type) => ({
          value: type,
          label: type ? SHOP_TYPES[type].label : 'All',
          count: counts[type ?? 'anyType'],
        }))}
        value={filters.type}
        onChange={(type) => changeFilters({ type })}
      />
      <PillRow>
        {isManager && (
          <RepFilter
            withUnassigned
            value={filters.rep}
            onChange={(rep) => changeFilters({ rep })}
          />
        )}
        <Pill
          label={`Not visited in ${NOT_VISITED_DAYS}+ days`}
          count={counts.notVisited}
          checked={filters.notVisited}
          onPress={() => changeFilters({ notVisited: !filters.notVisited })}
        />
        {anyArchived && (
          <Pill
            label="Archived"
            checked={filters.archived}
            onPress={() => changeFilters({ archived: !filters.archived })}
          />
        )}
      </PillRow>
    </>
  );
}
