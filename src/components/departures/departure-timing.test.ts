import { buildDeparture } from '@jest-support/departure-builders';

import { countLeadingMissedDepartures, getDepartureTiming } from './departure-timing';

const DEPARTURE = buildDeparture({
  expectedAt: '2027-01-12T07:10:00Z',
  catchableUntil: '2027-01-12T07:07:00Z',
  liveUntil: '2027-01-12T07:02:00Z',
});

it.each([
  ['06:00:00', { minutesLeft: null }],
  ['07:00:01', { minutesLeft: 9, isLive: true, isCatchable: true }],
  ['07:02:01', { isLive: false }],
  ['07:07:00', { isCatchable: true }],
  ['07:07:01', { isCatchable: false }],
  ['07:10:30', { minutesLeft: 0, hasDeparted: false }],
  ['07:10:31', { hasDeparted: true }],
])('counts down to %s without a refresh', (time, expected) => {
  expect(getDepartureTiming(DEPARTURE, new Date(`2027-01-12T${time}Z`))).toMatchObject(expected);
});

const MISSED = buildDeparture({ expectedAt: '2027-01-12T07:02:59Z' });
const REACHABLE = buildDeparture({ expectedAt: '2027-01-12T07:03:00Z' });
const FOUR_MISSED = [MISSED, MISSED, MISSED, MISSED];

it.each([
  ['four before a reachable one', [...FOUR_MISSED, REACHABLE, MISSED], 4],
  ['four before a cancelled one', [...FOUR_MISSED, { ...REACHABLE, cancelled: true }], 4],
  ['none of three', [MISSED, MISSED, MISSED, REACHABLE], 0],
  ['none when nothing is reachable', FOUR_MISSED, 0],
  ['none without walking times', [...FOUR_MISSED, { ...REACHABLE, walkMin: null }], 0],
])('collapses missed departures: %s', (_title, departures, expected) => {
  expect(countLeadingMissedDepartures(departures, new Date('2027-01-12T07:00:00Z'))).toBe(expected);
});
