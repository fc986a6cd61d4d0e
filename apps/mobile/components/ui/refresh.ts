import { useState } from 'react';

/** A pull to refresh spins only for the user's own pull, not for every refetch. */
export function usePull(refresh: (() => unknown) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    const stop = (): void => setRefreshing(false);
    Promise.resolve(refresh?.()).then(stop, stop);
  }
  return { refreshing, onRefresh };
}
