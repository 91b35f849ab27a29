import { queryOptions, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/stores/session-store';

import { hasErrorCode } from './api-error';
import { callApi } from './client';
import { queryClient } from './query-client';
import type { Schemas } from './schemas';

export type Alert = Schemas['Alert'];
export type NewAlert = Schemas['NewAlert'];
type AlertList = Schemas['AlertList'];

export const alertsQuery = queryOptions({
  queryKey: ['alerts'],
  queryFn: () => callApi((client) => client.GET('/alerts')),
  // synchronizeAlerts refetches, so that the OS notifications follow each response.
  staleTime: Infinity,
  meta: { persist: true },
});

/** The query is disabled and has no data while signed out. */
export function useAlerts(): UseQueryResult<AlertList> {
  const session = useSession();
  return useQuery({ ...alertsQuery, enabled: session !== null });
}

export function getCachedAlerts(): Alert[] | undefined {
  return queryClient.getQueryData(alertsQuery.queryKey)?.items;
}

export function isActiveAlert({ status }: Alert): boolean {
  return status === 'scheduled' || status === 'fired';
}

export function useActiveAlertCount(): number {
  return useAlerts().data?.items.filter(isActiveAlert).length ?? 0;
}

async function updateCachedAlerts(update: (alerts: Alert[]) => Alert[]): Promise<void> {
  // A response that left the server before the change would undo it.
  await queryClient.cancelQueries({ queryKey: alertsQuery.queryKey });
  queryClient.setQueryData(
    alertsQuery.queryKey,
    (list) => list && { ...list, items: update(list.items) },
  );
}

export async function createAlert(body: NewAlert): Promise<Alert> {
  const alert = await callApi((client) => client.POST('/alerts', { body }));
  await updateCachedAlerts((alerts) =>
    alerts
      .filter(({ departureKey }) => departureKey !== alert.departureKey)
      .concat(alert)
      .sort((a, b) => Date.parse(a.departure.expectedAt) - Date.parse(b.departure.expectedAt)),
  );
  return alert;
}

export async function deleteAlert(id: string): Promise<void> {
  try {
    await callApi((client) => client.DELETE('/alerts/{id}', { params: { path: { id } } }));
  } catch (error) {
    // Another device, or an earlier attempt whose response was lost, has already deleted it.
    if (!hasErrorCode(error, 'NOT_FOUND')) {
      throw error;
    }
  }
  await updateCachedAlerts((alerts) => alerts.filter((alert) => alert.id !== id));
}
