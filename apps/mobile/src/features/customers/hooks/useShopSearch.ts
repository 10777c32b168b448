import {
  customerFinder,
  customerSieve,
  inNameOrder,
  NO_CUSTOMER_FILTERS,
  type Customer,
  type CustomerFilters,
  type CustomerFinder,
  type FilteredCustomers,
} from '@crm/domain';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { HeldText } from '@/components/ui';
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

function lazily(build: () => CustomerFinder): () => CustomerFinder {
  let built: CustomerFinder | undefined;
  return () => (built ??= build());
}

export function useShopSearch(): ShopSearch {
  const [text] = useState(() => new HeldText(''));
  const query = useSyncExternalStore(text.subscribe, text.get);
  const [filters, setFilters] = useState(NO_CUSTOMER_FILTERS);
  const customers = useRecords('customers');
  const contacts = useRecords('contacts');
  const members = useRecords('members');
  const today = useToday();

  const all = useMemo(() => inNameOrder(customers), [customers]);
  const finder = useMemo(() => lazily(() => customerFinder(all, contacts)), [all, contacts]);
  // Built in the pause between the list's showing and the first keystroke, so neither waits for it.
  useEffect(() => {
    const timer = setTimeout(finder, INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [finder]);

  const sieve = useMemo(
    () => customerSieve(all, filters, { today, members }),
    [all, filters, today, members],
  );
  const { customers: shops, counts } = useMemo(
    () => sieve(query.trim() ? finder()(query) : undefined),
    [sieve, finder, query],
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
