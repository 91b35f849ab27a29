import { TZDate } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { PARIS_TIME_ZONE } from '../../common/calendar-day.js';
import type { Service, TimetableData } from './timetable.js';

const EPOCH_WEEKDAY = 4;
const MAX_CACHED_DAY_COUNT = 16;

const serviceFlagsCache = new WeakMap<Service[], Map<number, Uint8Array>>();
const dayStartCache = new Map<number, number>();

/** Returns the service day of the calendar date that contains `instant` in the timetable's zone. */
export function getServiceDay(instant: Date): number {
  const localDate = new TZDate(instant, PARIS_TIME_ZONE);
  const midnightMs = Date.UTC(localDate.getFullYear(), localDate.getMonth(), localDate.getDate());
  return midnightMs / millisecondsInDay;
}

/** Returns the instant from which GTFS times count: local noon minus 12 h, not local midnight. */
export function getServiceDayStartMs(serviceDay: number): number {
  const cachedStartMs = dayStartCache.get(serviceDay);
  if (cachedStartMs !== undefined) {
    return cachedStartMs;
  }

  const startMs = computeServiceDayStartMs(serviceDay);
  if (dayStartCache.size >= MAX_CACHED_DAY_COUNT) {
    dayStartCache.clear();
  }
  dayStartCache.set(serviceDay, startMs);
  return startMs;
}

function computeServiceDayStartMs(serviceDay: number): number {
  const date = new Date(serviceDay * millisecondsInDay);
  const noon = new TZDate(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    12,
    PARIS_TIME_ZONE,
  );
  return noon.getTime() - 12 * millisecondsInHour;
}

/** Formats a service day as `YYYY-MM-DD`. */
export function formatServiceDay(serviceDay: number): string {
  return new Date(serviceDay * millisecondsInDay).toISOString().slice(0, 10);
}

/** Parses `YYYYMMDD` or `YYYY-MM-DD`. Returns undefined if `text` is not a calendar date. */
export function parseServiceDay(text: string): number | undefined {
  const match = /^(\d{4})-?(\d{2})-?(\d{2})$/.exec(text);
  if (!match) {
    return undefined;
  }
  const month = Number(match[2]) - 1;
  const date = new Date(Date.UTC(Number(match[1]), month, Number(match[3])));
  return date.getUTCMonth() === month ? date.getTime() / millisecondsInDay : undefined;
}

export function isServiceActive(service: Service, serviceDay: number): boolean {
  if (service.addedDays.includes(serviceDay)) {
    return true;
  }
  if (serviceDay < service.startDay || serviceDay > service.endDay) {
    return false;
  }
  const weekdayBit = 1 << ((serviceDay + EPOCH_WEEKDAY) % 7);
  return (service.weekdayMask & weekdayBit) !== 0 && !service.removedDays.includes(serviceDay);
}

/** Returns, by service index, 1 for each service that runs on `serviceDay`. Callers share the array. */
export function getActiveServiceFlags({ services }: TimetableData, serviceDay: number): Uint8Array {
  const flagsByDay = serviceFlagsCache.get(services) ?? new Map<number, Uint8Array>();
  const cachedFlags = flagsByDay.get(serviceDay);
  if (cachedFlags) {
    return cachedFlags;
  }

  const flags = Uint8Array.from(services, (service) =>
    Number(isServiceActive(service, serviceDay)),
  );
  if (flagsByDay.size >= MAX_CACHED_DAY_COUNT) {
    flagsByDay.clear();
  }
  serviceFlagsCache.set(services, flagsByDay.set(serviceDay, flags));
  return flags;
}
