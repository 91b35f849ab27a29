import { getDefaultDestination } from './commute-direction';

const home = { lat: 45.75, lng: 4.83 };
const work = { lat: 45.77, lng: 4.86 };
const elsewhere = { lat: 45.7, lng: 4.8 };

it.each([
  ['at home in the evening', home, '2027-01-11T18:00:00Z', 'work'],
  ['at work in the morning', work, '2027-01-11T07:00:00Z', 'home'],
  ['elsewhere at 12:59 in Paris', elsewhere, '2027-01-11T11:59:00Z', 'work'],
  ['with no position at 13:00 in Paris', null, '2027-01-11T12:00:00Z', 'home'],
  ['with no position at 00:30 in Paris', null, '2027-01-11T23:30:00Z', 'home'],
])('chooses the destination of a rider %s', (_, position, now, expectedRole) => {
  expect(getDefaultDestination({ home, work }, position, new Date(now))).toBe(expectedRole);
});
