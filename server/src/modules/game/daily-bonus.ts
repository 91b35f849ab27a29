import { eq } from 'drizzle-orm';

import type { CoreContext } from '../../context.js';
import { streaks } from '../../db/schema/game.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { awardBadge, BADGE_TARGETS } from '../badges/badge-awards.js';
import { lockUser } from '../users/user-service.js';
import { getCalendarDate } from './game-calendar.js';
import { DAILY_BONUS_FLEEZ } from './game-rules.js';
import type { DailyBonus } from './game-schemas.js';
import { getRunningDayCount, getStreak } from './streaks.js';

/** Records today's open. Only the first call of a day after the sign-up day changes anything. */
export function claimDailyBonus({ db, clock }: CoreContext, userId: string): Promise<DailyBonus> {
  return runTransaction(db, async (tx) => {
    const user = await lockUser(tx, userId);
    const now = clock.getNow();
    const today = getCalendarDate(now);
    const previousStreak = await getStreak(tx, user);
    if (previousStreak.lastOpenDate >= today) {
      const streakDayCount = previousStreak.dayCount;
      return { grantedFleez: 0, fleezBalance: user.fleezBalance, streakDayCount };
    }

    const dayCount = getRunningDayCount(previousStreak, today) + 1;
    const streak = { lastOpenDate: today, dayCount };
    const fleezBalance = user.fleezBalance + DAILY_BONUS_FLEEZ;
    await tx.update(users).set({ fleezBalance }).where(eq(users.id, userId));
    await tx
      .insert(streaks)
      .values({ userId, ...streak })
      .onDuplicateKeyUpdate({ set: streak });
    if (dayCount === BADGE_TARGETS.seven_day_streak) {
      await awardBadge(tx, { userId, code: 'seven_day_streak', earnedAt: now });
    }
    return { grantedFleez: DAILY_BONUS_FLEEZ, fleezBalance, streakDayCount: dayCount };
  });
}
