import { useFormatters } from '@/hooks/use-formatters';
import { formatTimeOfDay } from '@/lib/paris-time';

import { useLineStrings } from './line.i18n';

/** The returned function gives "lun. 11 janv. à 22:00", in Europe/Paris. */
export function useFormatDateTime(): (instant: string) => string {
  const t = useLineStrings();
  const { formatDay } = useFormatters();
  return (instant) => t('dateTime', { day: formatDay(instant), time: formatTimeOfDay(instant) });
}
