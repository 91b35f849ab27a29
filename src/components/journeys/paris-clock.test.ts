import { countDaysBetween, setClockMinutes } from './paris-clock';

it.each([
  ['an ordinary day', '2027-01-12T07:00:00Z', 18 * 60, '2027-01-12T17:00:00.000Z'],
  ['the 23-hour day', '2027-03-27T23:30:00Z', 9 * 60, '2027-03-28T07:00:00.000Z'],
  ['the 23-hour day, backwards', '2027-03-28T10:00:00Z', 10, '2027-03-27T23:10:00.000Z'],
  ['the 25-hour day', '2027-10-30T22:30:00Z', 23 * 60 + 50, '2027-10-31T22:50:00.000Z'],
])('sets the time in Paris on %s', (_, instant, clockMin, expected) => {
  expect(setClockMinutes(instant, clockMin).toISOString()).toBe(expected);
});

it.each([
  ['2027-01-12T22:59:00Z', '2027-01-12T23:00:00Z', 1],
  ['2027-01-11T23:00:00Z', '2027-01-12T22:59:00Z', 0],
  ['2027-03-29T10:00:00Z', '2027-03-27T10:00:00Z', -2],
])('counts the midnights in Paris from %s to %s', (from, to, expected) => {
  expect(countDaysBetween(from, to)).toBe(expected);
});
