import { z } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';

import { IdSchema } from '../../common/schemas.js';
import type { CoreContext } from '../../context.js';
import { monthlyWinners } from '../../db/schema/game.js';
import { packs } from '../../db/schema/packs.js';
import type { UserRow } from '../../db/schema/users.js';
import { BadgeSchema } from '../badges/badge-schemas.js';
import { listEarnedBadges } from '../badges/badge-service.js';
import { MonthSchema, StakeSchema } from './game-schemas.js';
import { listStakes } from './stake-service.js';
import { getStreak } from './streaks.js';

export const GameExportSchema = z.object({
  stakes: z.array(StakeSchema),
  badges: z.array(BadgeSchema),
  pack: z.object({ id: IdSchema, name: z.string() }).nullable(),
  streak: z.object({ lastOpenDate: z.iso.date(), dayCount: z.int() }),
  monthlyWins: z.array(z.object({ month: MonthSchema, crowns: z.int() })),
});

/** Returns everything that the game stores about `user`, and nothing about other players. */
export async function exportGameData(
  context: CoreContext,
  user: UserRow,
): Promise<z.infer<typeof GameExportSchema>> {
  const { db } = context;
  const userPacks =
    user.packId === null
      ? []
      : await db
          .select({ id: packs.id, name: packs.name })
          .from(packs)
          .where(eq(packs.id, user.packId));
  return {
    stakes: await listStakes(context, user.id),
    badges: await listEarnedBadges(context, user.id),
    pack: userPacks.at(0) ?? null,
    streak: await getStreak(db, user),
    monthlyWins: await db
      .select({ month: monthlyWinners.month, crowns: monthlyWinners.crowns })
      .from(monthlyWinners)
      .where(eq(monthlyWinners.userId, user.id))
      .orderBy(monthlyWinners.month),
  };
}
