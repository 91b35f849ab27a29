import { tz } from '@date-fns/tz';

/** The date-fns option that evaluates calendar days in the networks' time zone. */
export const IN_PARIS = { in: tz('Europe/Paris') };
