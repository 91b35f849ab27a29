import { isServiceActive, parseServiceDay } from '../timetables/service-days.js';
import type { Service } from '../timetables/timetable.js';
import type { FeedSource } from './feed.js';
import { countSkipped } from './import-summary.js';
import { parseNumber } from './parse-fields.js';
import { readCsv } from './read-csv.js';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const CALENDAR_COLUMNS = ['service_id', ...WEEKDAYS, 'start_date', 'end_date'];
const EXCEPTION_ADDED = 1;
const EXCEPTION_REMOVED = 2;

/** Returns the services that run on at least one day. Ids with the same dates share one object. */
export async function readServices(source: FeedSource): Promise<Map<string, Service>> {
  const services = new Map<string, Service>();
  const getOrCreateService = (serviceId: string): Service => {
    const service = services.get(serviceId) ?? createEmptyService();
    services.set(serviceId, service);
    return service;
  };

  await readCsv(source, 'calendar.txt', CALENDAR_COLUMNS, (get) => {
    const startDay = parseServiceDay(get('start_date'));
    const endDay = parseServiceDay(get('end_date'));
    const flags = WEEKDAYS.map((weekday) => parseNumber(get(weekday)));
    const hasValidFlags = flags.every((flag) => flag === 0 || flag === 1);
    if (startDay === undefined || endDay === undefined || !hasValidFlags) {
      return countSkipped(source.summary, 'invalidCalendarRow');
    }
    const weekdayMask = flags.reduce<number>((mask, flag, bit) => mask | (flag << bit), 0);
    Object.assign(getOrCreateService(get('service_id')), { weekdayMask, startDay, endDay });
  });

  await readCsv(source, 'calendar_dates.txt', ['service_id', 'date', 'exception_type'], (get) => {
    const day = parseServiceDay(get('date'));
    const exceptionType = Number(get('exception_type'));
    if (day === undefined || ![EXCEPTION_ADDED, EXCEPTION_REMOVED].includes(exceptionType)) {
      return countSkipped(source.summary, 'invalidCalendarRow');
    }
    const { addedDays, removedDays } = getOrCreateService(get('service_id'));
    (exceptionType === EXCEPTION_ADDED ? addedDays : removedDays).push(day);
  });

  return deduplicateRunningServices(services);
}

function createEmptyService(): Service {
  return { weekdayMask: 0, startDay: 0, endDay: 0, addedDays: [], removedDays: [] };
}

function deduplicateRunningServices(services: Map<string, Service>): Map<string, Service> {
  const servicesByKey = new Map<string, Service>();
  const runningServices = new Map<string, Service>();
  for (const [serviceId, service] of services) {
    if (listBoundaryDays(service).length === 0) {
      continue;
    }
    const key = JSON.stringify(service);
    const sharedService = servicesByKey.get(key) ?? service;
    servicesByKey.set(key, sharedService);
    runningServices.set(serviceId, sharedService);
  }
  return runningServices;
}

/** Returns days on which `service` runs, among them its first and last; none if it never runs. */
export function listBoundaryDays(service: Service): number[] {
  if (service.weekdayMask === 0) {
    return service.addedDays;
  }
  let { startDay, endDay } = service;
  while (startDay <= endDay && !isServiceActive(service, startDay)) {
    startDay++;
  }
  while (endDay >= startDay && !isServiceActive(service, endDay)) {
    endDay--;
  }
  return startDay <= endDay ? [startDay, endDay, ...service.addedDays] : service.addedDays;
}
