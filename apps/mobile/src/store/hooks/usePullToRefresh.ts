import { useState } from 'react';
import { useAccount } from './session';

/** Spread on a `Page` or `LongList`. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { sync } = useAccount();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void sync.records().then(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
