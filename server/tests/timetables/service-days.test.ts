import { describe, expect, it } from 'vitest';

import {
  formatServiceDay,
  getServiceDay,
  getServiceDayStartMs,
  parseServiceDay,
} from '../../src/modules/timetables/service-days.js';

describe('service days', () => {
  it.each([
    ['20270112', '2027-01-12T05:30:00.000Z'],
    ['20270328', '2027-03-28T04:30:00.000Z'],
    ['20271031', '2027-10-31T05:30:00.000Z'],
  ])('counts 06:30:00 on %s from local noon minus 12 hours', (date, expectedInstant) => {
    const startMs = getServiceDayStartMs(Number(parseServiceDay(date)));

    expect(new Date(startMs + 6.5 * 3_600_000).toISOString()).toBe(expectedInstant);
  });

  it.each([
    ['2027-01-11T22:59:59Z', '2027-01-11'],
    ['2027-01-11T23:00:00Z', '2027-01-12'],
    ['2027-07-11T22:00:00Z', '2027-07-12'],
  ])('places %s on the Paris date %s', (instant, expectedDate) => {
    expect(formatServiceDay(getServiceDay(new Date(instant)))).toBe(expectedDate);
  });

  it.each(['20270230', '20271301', '2027112', ''])('rejects the date "%s"', (text) => {
    expect(parseServiceDay(text)).toBeUndefined();
  });
});
