import { eq } from 'drizzle-orm';

import type { Executor } from '../../db/database.js';
import { streaks } from '../../db/schema/game.js';
import type { UserRow } from '../../db/schema/users.js';
import { addDaysToDate, getCalendarDate } from './game-calendar.js';

export interface Streak {
  lastOpenDate: string;
  dayCount: number;
}

export async function getStreak(executor: Executor, user: UserRow): Promise<Streak> {
  const [streak] = await executor
    .select({ lastOpenDate: streaks.lastOpenDate, dayCount: streaks.dayCount })
    .from(streaks)
    .where(eq(streaks.userId, user.id));
  return streak ?? { lastOpenDate: getCalendarDate(user.createdAt), dayCount: 1 };
}

/** Returns 0 once a whole day has passed without an open. */
export function getRunningDayCount({ lastOpenDate, dayCount }: Streak, today: string): number {
  return lastOpenDate >= addDaysToDate(today, -1) ? dayCount : 0;
}
