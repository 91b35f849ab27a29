import { hoursToMilliseconds, subHours } from 'date-fns';
import { lt } from 'drizzle-orm';

import type { RecurringTask } from '../../common/polling.js';
import { sessions, signInCodes } from '../../db/schema/auth.js';
import { rateLimits } from '../../db/schema/operations.js';
import { SESSION_LIFETIME_HOURS } from './session-service.js';

export const deleteExpiredCredentialsJob: RecurringTask = {
  name: 'delete-expired-credentials',
  intervalMs: hoursToMilliseconds(1),
  async run({ db, clock }) {
    const now = clock.getNow();
    // A code counts towards the hourly limit after it has expired.
    await db.delete(signInCodes).where(lt(signInCodes.createdAt, subHours(now, 1)));
    await db.delete(sessions).where(lt(sessions.lastUsedAt, subHours(now, SESSION_LIFETIME_HOURS)));
    // rate-limiter-flexible writes `expire` from the system time.
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
};
