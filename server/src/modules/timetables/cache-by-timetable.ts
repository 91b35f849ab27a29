import type { Timetable } from './timetable.js';

/** Wraps `derive` so that it runs once per timetable. A result is freed with its timetable. */
export function cacheByTimetable<Result>(
  derive: (timetable: Timetable) => Result,
): (timetable: Timetable) => Result {
  const results = new WeakMap<Timetable, Result>();
  return (timetable) => {
    const result = results.get(timetable) ?? derive(timetable);
    results.set(timetable, result);
    return result;
  };
}
