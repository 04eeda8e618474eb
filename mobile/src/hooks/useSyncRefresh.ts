import { useState } from 'react';

import { useSyncStore } from '../store/syncStore';

/** The pull-to-refresh props of a list or RefreshControl. Only the user's own pull shows the spinner. */
export function useSyncRefresh(): { refreshing: boolean; onRefresh: () => Promise<void> } {
  const syncInventory = useSyncStore(state => state.syncInventory);
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      await syncInventory();
      setRefreshing(false);
    },
  };
}
