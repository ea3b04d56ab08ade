import { useState } from 'react';

/** Returns `RefreshControl` props. `refreshing` is true only during a user-initiated refresh, not during polling. */
export function usePullToRefresh(refetch?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refetch?.().finally(() => setRefreshing(false));
    },
  };
}
