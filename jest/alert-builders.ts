import type { Alert } from '@/api/alerts';

/** 08:00 in Paris. */
export const ALERT_TEST_NOW = '2027-01-12T07:00:00.000Z';

type AlertOverrides = Partial<Omit<Alert, 'departure'>> & {
  departure?: Partial<Alert['departure']>;
};

/** By default, leave at 08:13 in Paris for a departure at 08:20. */
export function buildAlert({ departure, ...overrides }: AlertOverrides = {}): Alert {
  return {
    id: '1',
    userId: 'user-1',
    networkId: 'lyon',
    departureKey: 'key-1',
    walkMin: 5,
    stopId: 'lyon-bellecour',
    lineId: 'lyon-metro-a',
    notifyAt: '2027-01-12T07:13:00.000Z',
    status: 'scheduled',
    nextDeparture: null,
    departure: {
      stopName: 'Bellecour',
      line: { id: 'lyon-metro-a', shortName: 'A', mode: 'metro', color: '#e8308a' },
      direction: 'Perrache',
      scheduledAt: '2027-01-12T07:20:00.000Z',
      expectedAt: '2027-01-12T07:20:00.000Z',
      delayMin: 0,
      track: null,
      liveUntil: '2027-01-12T07:02:00.000Z',
      source: 'realtime',
      updatedAt: ALERT_TEST_NOW,
      ...departure,
    },
    ...overrides,
  };
}

/** A reply to GET /alerts that also sets the server's clock. */
export function replyWithAlerts(items: Alert[], serverTime = ALERT_TEST_NOW) {
  const headers = { 'X-Server-Time': serverTime };
  return new Response(JSON.stringify({ items, freeLimit: 2 }), { headers });
}
