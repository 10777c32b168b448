import {
  filterCustomers,
  indexCustomers,
  inNameOrder,
  NO_CUSTOMER_FILTERS,
  searchCustomers,
  type Customer,
  type CustomerFilters,
  type CustomerIndex,
  type FilteredCustomers,
} from '@crm/domain';
import { useEffect, useMemo, useState } from 'react';
import { useSearchText, type HeldText } from '@/components/ui';
import { useRecords, useToday } from '@/store';

export type ShopSearch = {
  text: HeldText;
  filters: CustomerFilters;
  changeFilters: (change: Partial<CustomerFilters>) => void;
  clear: () => void;
  /** Every customer, archived ones too. */
  all: readonly Customer[];
  shops: readonly Customer[];
  counts: FilteredCustomers['counts'];
};

const INDEX_AFTER_MS = 300;

function lazily(build: () => CustomerIndex): () => CustomerIndex {
  let index: CustomerIndex | undefined;
  return () => (index ??= build());
}

export function useShopSearch(): ShopSearch {
  const [text, query] = useSearchText();
  const [filters, setFilters] = useState(NO_CUSTOMER_FILTERS);
  const customers = useRecords('customers');
  const contacts = useRecords('contacts');
  const members = useRecords('members');
  const today = useToday();

  const all = useMemo(() => inNameOrder(customers), [customers]);
  const index = useMemo(() => lazily(() => indexCustomers(all, contacts)), [all, contacts]);
  // Built in the pause between the list's showing and the first keystroke, so neither waits for it.
  useEffect(() => {
    const timer = setTimeout(index, INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [index]);

  const found = useMemo(
    () => (query.trim() ? searchCustomers(index(), query) : all),
    [all, index, query],
  );
  const { customers: shops, counts } = useMemo(
    () => filterCustomers(found, filters, { today, members }),
    [found, filters, today, members],
  );

  return {
    text,
    filters,
    changeFilters: (change) => setFilters({ ...filters, ...change }),
    clear() {
      text.set('');
      setFilters(NO_CUSTOMER_FILTERS);
    },
    all,
    shops,
    counts,
  };
}
