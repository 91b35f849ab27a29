import { serverBilling } from '@/api/server-billing';
import { BillingError } from '@/services/billing';
import type { BillingService, BillingStatus } from '@/services/billing';

import { callDevRoute } from './call-dev-route';

const STORE_TIMEOUT_MS = 2_000;
const PRICE_LABEL = '0,00 € (test)';

interface StoreResponse {
  behavior: 'granted' | BillingError['reason'];
}

/** Buys from the dev server's fake store, whose behavior the dev panel and the tests set. */
export function createFakeBilling(apiUrl: string): BillingService {
  let isStoreAvailable = true;

  function addStore({ isPremium }: BillingStatus): BillingStatus {
    return { isPremium, isStoreAvailable, priceLabel: isStoreAvailable ? PRICE_LABEL : null };
  }

  async function getStatus(): Promise<BillingStatus> {
    const { behavior } = await callDevRoute<StoreResponse>(`${apiUrl}/dev/billing/behavior`);
    isStoreAvailable = behavior !== 'unavailable';
    return addStore(await serverBilling.getStatus());
  }

  async function runOperation(name: 'purchase' | 'restore'): Promise<BillingStatus> {
    const { behavior } = await callDevRoute<StoreResponse>(`${apiUrl}/dev/billing/${name}`, {});
    if (behavior === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, STORE_TIMEOUT_MS));
    }
    if (behavior !== 'granted') {
      throw new BillingError(behavior);
    }
    return getStatus();
  }

  return {
    getStatus,
    purchase: () => runOperation('purchase'),
    restore: () => runOperation('restore'),
    onStatusChange: (listener) =>
      serverBilling.onStatusChange((status) => listener(addStore(status))),
  };
}
