import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { meQuery } from '@/api/me';
import { queryClient } from '@/api/query-client';
import type { BillingStatus } from '@/services/billing';
import { useServices } from '@/services/services-context';
import { useSession } from '@/stores/session-store';

const QUERY_KEY = ['billing-status'];

export function storeBillingStatus(status: BillingStatus): void {
  queryClient.setQueryData(QUERY_KEY, status);
  // Premium also decides which mascots the account can use.
  void queryClient.invalidateQueries({ queryKey: meQuery.queryKey });
}

export function useBillingStatus(): UseQueryResult<BillingStatus> {
  const { billing } = useServices();
  const isSignedIn = useSession() !== null;
  useEffect(() => billing.onStatusChange(storeBillingStatus), [billing]);
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => billing.getStatus(),
    enabled: isSignedIn,
    // A cached `isPremium: true` would retry the refused bell and reopen the Paywall.
    gcTime: 0,
  });
}
