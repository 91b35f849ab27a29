import { subMinutes } from 'date-fns';

import type { AlertRow } from '../../db/schema/alerts.js';

export const FREE_ALERT_LIMIT = 2;

/** How long after its departure an alert stays listed, to offer the next departure. */
export const FINISHED_ALERT_LIFETIME_MIN = 30;

const SAFETY_MARGIN_MIN = 2;

type AlertTiming = Pick<AlertRow, 'expectedAt' | 'walkMin'>;

export function computeNotifyAt({ expectedAt, walkMin }: AlertTiming): Date {
  return subMinutes(expectedAt, walkMin + SAFETY_MARGIN_MIN);
}

export function isFinished({ status }: AlertRow): boolean {
  return status === 'cancelled' || status === 'departed';
}

/**
 * `previous` is what the phone last read. Its notification fired at that `notifyAt`, so a delay
 * found later does not return the alert to `scheduled`.
 */
export function computeStatus(previous: AlertRow, expectedAt: Date, now: Date): AlertRow['status'] {
  if (now > expectedAt) {
    return 'departed';
  }
  const hasFired = previous.status === 'fired' || now >= computeNotifyAt(previous);
  const isDue = now >= computeNotifyAt({ expectedAt, walkMin: previous.walkMin });
  return hasFired || isDue ? 'fired' : 'scheduled';
}
