import { and, count, eq, isNull, sql } from 'drizzle-orm';

import type { CoreContext } from '../../context.js';
import type { Db } from '../../db/database.js';
import { BADGE_CODES, type BadgeCode, type BadgeRow, badges } from '../../db/schema/badges.js';
import { reports } from '../../db/schema/reports.js';
import { thanks } from '../../db/schema/thanks.js';
import type { UserRow } from '../../db/schema/users.js';
import { getCalendarDate } from '../game/game-calendar.js';
import { getRunningDayCount, getStreak } from '../game/streaks.js';
import { awardBadge, BADGE_TARGETS } from './badge-awards.js';
import type { Achievements, Badge } from './badge-schemas.js';

type Contributions = Pick<Achievements, 'reportCount' | 'receivedThankCount'>;

async function countContributions(db: Db, userId: string): Promise<Contributions> {
  const [contributions] = await db
    .select({
      reportCount: count(),
      receivedThankCount: sql`coalesce(sum(${reports.thankCount}), 0)`.mapWith(Number),
    })
    .from(reports)
    .where(and(eq(reports.userId, userId), isNull(reports.deletedAt)));
  return contributions;
}

async function findReportInstant(db: Db, userId: string, index: number): Promise<Date | undefined> {
  const rows = await db
    .select({ receivedAt: reports.receivedAt })
    .from(reports)
    .where(eq(reports.userId, userId))
    .orderBy(reports.receivedAt)
    .limit(1)
    .offset(index);
  return rows.at(0)?.receivedAt;
}

async function findThankInstant(db: Db, userId: string, index: number): Promise<Date | undefined> {
  const rows = await db
    .select({ createdAt: thanks.createdAt })
    .from(reports)
    .innerJoin(thanks, eq(thanks.reportId, reports.id))
    .where(eq(reports.userId, userId))
    .orderBy(thanks.createdAt)
    .limit(1)
    .offset(index);
  return rows.at(0)?.createdAt;
}

const CONTRIBUTION_BADGES = [
  { code: 'first_report', findInstant: findReportInstant },
  { code: 'ten_reports', findInstant: findReportInstant },
  { code: 'fifty_thanks', findInstant: findThankInstant },
] as const;

function listBadgeRows(db: Db, userId: string): Promise<BadgeRow[]> {
  return db.select().from(badges).where(eq(badges.userId, userId)).orderBy(badges.earnedAt);
}

/**
 * Awards on read, dated from the report or thank that reached the target, and returns all badges.
 * Call it before a report is deleted too, since the retention job later erases the row.
 */
export async function awardContributionBadges(db: Db, userId: string): Promise<BadgeRow[]> {
  const rows = await listBadgeRows(db, userId);
  const missingBadges = CONTRIBUTION_BADGES.filter(
    ({ code }) => !rows.some((row) => row.code === code),
  );
  for (const { code, findInstant } of missingBadges) {
    const earnedAt = await findInstant(db, userId, BADGE_TARGETS[code] - 1);
    if (earnedAt) {
      await awardBadge(db, { userId, code, earnedAt });
    }
  }
  return listBadgeRows(db, userId);
}

export async function listEarnedBadges({ db }: CoreContext, userId: string): Promise<Badge[]> {
  const rows = await awardContributionBadges(db, userId);
  return rows.map((row) => ({
    ...row,
    earnedAt: row.earnedAt.toISOString(),
    acknowledgedAt: row.acknowledgedAt?.toISOString() ?? null,
  }));
}

export async function getAchievements(
  { db, clock }: CoreContext,
  user: UserRow,
): Promise<Achievements> {
  const contributions = await countContributions(db, user.id);
  const rows = await awardContributionBadges(db, user.id);
  const today = getCalendarDate(clock.getNow());
  const streakDayCount = getRunningDayCount(await getStreak(db, user), today);
  const progressByCode: Record<BadgeCode, number> = {
    first_report: contributions.reportCount,
    ten_reports: contributions.reportCount,
    fifty_thanks: contributions.receivedThankCount,
    seven_day_streak: streakDayCount,
    monthly_winner: 0,
  };
  const items = BADGE_CODES.map((code) => {
    const badge = rows.find((row) => row.code === code);
    const target = BADGE_TARGETS[code];
    return {
      code,
      target,
      progress: badge ? target : Math.min(progressByCode[code], target),
      earnedAt: badge?.earnedAt.toISOString() ?? null,
      isNew: badge?.acknowledgedAt === null,
    };
  });
  return { ...contributions, streakDayCount, items };
}

export async function acknowledgeBadge(
  { db, clock }: CoreContext,
  userId: string,
  code: BadgeCode,
): Promise<void> {
  await db
    .update(badges)
    .set({ acknowledgedAt: clock.getNow() })
    .where(and(eq(badges.userId, userId), eq(badges.code, code), isNull(badges.acknowledgedAt)));
}
