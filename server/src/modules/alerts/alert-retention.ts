import { hoursToMilliseconds, subHours } from 'date-fns';
import { lt } from 'drizzle-orm';

import type { RecurringTask } from '../../common/polling.js';
import { alerts } from '../../db/schema/alerts.js';

// Past alerts are a travel history. The stored `expectedAt` can miss a delay of up to 2 hours.
const RETENTION_HOURS = 3;

export const deletePastAlertsJob: RecurringTask = {
  name: 'delete-past-alerts',
  intervalMs: hoursToMilliseconds(1),
  async run({ db, clock }) {
    await db.delete(alerts).where(lt(alerts.expectedAt, subHours(clock.getNow(), RETENTION_HOURS)));
  },
};
