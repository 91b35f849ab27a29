import { differenceInMinutes } from 'date-fns';

import type { Schemas } from '@/api/schemas';

import type { ApiClient } from './api-client';

type Departure = Schemas['Departure'];

/** A weekday at 08:00 in Paris. At night, a stop has too few departures to set alerts on. */
export const RUSH_HOUR = '2040-01-10T08:00:00+01:00';

export async function listAlerts(api: ApiClient) {
  return (await api.get<Schemas['AlertList']>('/alerts')).items;
}

/** Running departures from a stop, far enough away that no alert is due during a test. */
export async function listLaterDepartures(api: ApiClient, network: string, stopId: string) {
  const { items } = await api.get<Schemas['DepartureList']>(
    `/departures?network=${network}&stopId=${stopId}&limit=200`,
  );
  return items.filter(
    ({ cancelled, expectedAt }) =>
      !cancelled && differenceInMinutes(expectedAt, items[0]?.expectedAt ?? 0) >= 15,
  ) as [Departure, Departure, Departure, Departure, ...Departure[]];
}

export function createAlert(
  api: ApiClient,
  { departureKey }: Departure,
  { networkId = 'lyon', walkMin = 5 } = {},
) {
  return api.post<Schemas['Alert']>('/alerts', { networkId, departureKey, walkMin });
}
