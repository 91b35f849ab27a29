import { QueryObserver } from '@tanstack/react-query';

import { BillingError } from '@/services/billing';
import type { BillingService, BillingStatus } from '@/services/billing';

import { meQuery } from './me';
import { queryClient } from './query-client';

function toStatus(isPremium: boolean): BillingStatus {
  return { isPremium, isStoreAvailable: false, priceLabel: null };
}

async function getStatus(): Promise<BillingStatus> {
  const user = await queryClient.query({ ...meQuery, staleTime: 0 });
  return toStatus(user.isPremium);
}

/** The BillingService of a build with no store: it reads premium from the account. */
export const serverBilling: BillingService = {
  getStatus,
  purchase: () => Promise.reject(new BillingError('unavailable')),
  restore: getStatus,
  onStatusChange(listener) {
    const observer = new QueryObserver(queryClient, {
      ...meQuery,
      enabled: false,
      select: (user) => user.isPremium,
      notifyOnChangeProps: ['data'],
    });
    return observer.subscribe(({ data: isPremium = false }) => {
      listener(toStatus(isPremium));
    });
  },
};
