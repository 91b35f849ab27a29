import { differenceInMinutes } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { formatParisDate } from '@/lib/paris-time';
import type { Instant } from '@/lib/paris-time';
import { useLanguage } from '@/stores/preferences-store';

import { useFormatterStrings } from './formatters.i18n';

const LOCALES = { fr: 'fr-FR', en: 'en-GB' };
const METRES_PER_KM = 1_000;
const DISTANCE_STEP_M = 10;

interface Formatters {
  /** "il y a 3 min" */
  formatAge: (instant: Instant, now: Date) => string;
  /** "45 min", "1 h 05", "2 h" */
  formatDuration: (durationMin: number) => string;
  /** "120 m", "1,4 km" */
  formatDistance: (distanceM: number) => string;
  /** "lun. 11 janv.", in Europe/Paris */
  formatDay: (instant: Instant) => string;
  /** "janvier 2027", from YYYY-MM */
  formatMonth: (month: string) => string;
  /** "janvier 2027", in Europe/Paris */
  formatMonthOf: (instant: Instant) => string;
  /** "1 000" */
  formatNumber: (value: number) => string;
}

function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / minutesInHour);
  const minutes = durationMin % minutesInHour;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}

export function useFormatters(): Formatters {
  const t = useFormatterStrings();
  const locale = LOCALES[useLanguage()];

  function formatAge(instant: Instant, now: Date): string {
    const ageMin = differenceInMinutes(now, instant);
    if (ageMin < 1) {
      return t('justNow');
    }
    if (ageMin < minutesInHour) {
      return t('minutesAgo', { value: ageMin });
    }
    return ageMin < minutesInDay
      ? t('hoursAgo', { value: Math.floor(ageMin / minutesInHour) })
      : t('daysAgo', { value: Math.floor(ageMin / minutesInDay) });
  }

  function formatNumber(value: number): string {
    return value.toLocaleString(locale, { maximumFractionDigits: 1 });
  }

  function formatDistance(distanceM: number): string {
    const roundedM = Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M;
    return roundedM < METRES_PER_KM
      ? `${roundedM} m`
      : `${formatNumber(distanceM / METRES_PER_KM)} km`;
  }

  function formatMonthOf(instant: Instant): string {
    return formatParisDate(instant, locale, { month: 'long', year: 'numeric' });
  }

  return {
    formatAge,
    formatDuration,
    formatDistance,
    formatNumber,
    formatDay: (instant) =>
      formatParisDate(instant, locale, { weekday: 'short', day: 'numeric', month: 'short' }),
    formatMonth: (month) => formatMonthOf(`${month}-15T12:00:00Z`),
    formatMonthOf,
  };
}
