import { renderHook } from '@testing-library/react-native';

import { formatTimeOfDay } from '@/lib/paris-time';

import { useFormatters } from './use-formatters';

const getFormatters = () => renderHook(useFormatters).result.current;

it.each([
  ['2027-01-11T12:00:30Z', 'à l’instant'],
  ['2027-01-11T11:57:00Z', 'il y a 3 min'],
  ['2027-01-11T09:30:00Z', 'il y a 2 h'],
  ['2027-01-09T11:00:00Z', 'il y a 2 j'],
])('formats the age of %s at noon as %s', (instant, expected) => {
  expect(getFormatters().formatAge(instant, new Date('2027-01-11T12:00:00Z'))).toBe(expected);
});

it.each([
  [45, '45 min'],
  [65, '1 h 05'],
  [120, '2 h'],
])('formats %i minutes as %s', (durationMin, expected) => {
  expect(getFormatters().formatDuration(durationMin)).toBe(expected);
});

it.each([
  ['2027-01-11T07:05:00Z', '08:05'],
  ['2027-07-11T22:05:00Z', '00:05'],
])('formats %s as %s in Paris', (instant, expected) => {
  expect(formatTimeOfDay(instant)).toBe(expected);
});
