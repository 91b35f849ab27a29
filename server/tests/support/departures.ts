import type { Departure } from '../../src/modules/departures/departure-schemas.js';
import { toInstant } from './realtime.js';
import type { TestServer } from './test-server.js';

const timeFormat = new Intl.DateTimeFormat('fr-FR', {
  timeZone: 'Europe/Paris',
  timeStyle: 'medium',
});

export async function getDepartures({ api }: TestServer, query: string) {
  return (await api.get(`/departures?network=lyon&${query}`)).body;
}

/** "08:05", or "08:05:30", in Paris. */
export function formatTime(instant: string) {
  return timeFormat.format(new Date(instant)).replace(/:00$/, '');
}

/** "A 08:05", "A 08:05 at 08:07" when the expected time differs, or "A 08:05 cancelled". */
export function formatDeparture({ line, scheduledAt, expectedAt, cancelled }: Departure) {
  const text = `${line.shortName} ${formatTime(scheduledAt)}`;
  if (cancelled) {
    return `${text} cancelled`;
  }
  return expectedAt === scheduledAt ? text : `${text} at ${formatTime(expectedAt)}`;
}

export async function listDepartures(server: TestServer, query: string): Promise<string[]> {
  return (await getDepartures(server, query)).items.map(formatDeparture);
}

/** Line A from Bellecour at 08:10, five minutes late. */
export function buildDepartureRecord(overrides = {}) {
  return {
    stopId: 'lyon-bellecour',
    lineId: 'lyon-metro-a',
    direction: 'Vaulx-en-Velin',
    scheduledAt: toInstant('08:10'),
    expectedAt: toInstant('08:15'),
    delayMin: 5,
    cancelled: false,
    track: null,
    shortTrain: false,
    airConditioned: null,
    ...overrides,
  };
}
