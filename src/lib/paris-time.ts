// Intl.DateTimeFormat#format is the time-zone API that Hermes implements on both platforms.
const TIME_ZONE = 'Europe/Paris';

const timeOfDayFormat = new Intl.DateTimeFormat('fr-FR', {
  timeZone: TIME_ZONE,
  hour: '2-digit',
  minute: '2-digit',
});

/** A Date or an ISO 8601 string. */
export type Instant = Date | string;

/** Returns "08:05" in Europe/Paris, whatever the device's time zone. */
export function formatTimeOfDay(instant: Instant): string {
  return timeOfDayFormat.format(new Date(instant));
}

export function formatParisDate(
  instant: Instant,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  return new Intl.DateTimeFormat(locale, { ...options, timeZone: TIME_ZONE }).format(
    new Date(instant),
  );
}
