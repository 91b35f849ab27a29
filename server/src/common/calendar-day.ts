import { tz } from '@date-fns/tz';

export const PARIS_TIME_ZONE = 'Europe/Paris';

/** The date-fns option that evaluates calendar days in the networks' time zone. */
export const IN_PARIS = { in: tz(PARIS_TIME_ZONE) };
