import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { Executor } from '../../db/database.js';
import { type BadgeCode, type BadgeRow, badges } from '../../db/schema/badges.js';

export const BADGE_TARGETS: Record<BadgeCode, number> = {
  first_report: 1,
  ten_reports: 10,
  fifty_thanks: 50,
  seven_day_streak: 7,
  monthly_winner: 1,
};

/** A repeated award keeps the first `earnedAt`. */
export async function awardBadge(
  executor: Executor,
  award: Pick<BadgeRow, 'userId' | 'code' | 'earnedAt'>,
): Promise<void> {
  await executor
    .insert(badges)
    .values({ id: randomUUID(), ...award })
    .onDuplicateKeyUpdate({ set: { id: sql`${badges.id}` } });
}
