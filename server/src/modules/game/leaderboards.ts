import { desc, eq, gt, gte } from 'drizzle-orm';

import { groupBy } from '../../common/collections.js';
import type { CoreContext } from '../../context.js';
import { monthlyWinners } from '../../db/schema/game.js';
import { type UserRow, users } from '../../db/schema/users.js';
import { listLeadingPacks, PLAYER_COLUMNS } from '../packs/pack-queries.js';
import { assignRanks, findRank } from '../packs/ranks.js';
import { PROFILE_COLUMNS } from '../users/authors.js';
import { addMonthsToMonth, getMonthEndsAt, getScoringMonth } from './game-calendar.js';
import type { Leaderboards, MonthWinners } from './game-schemas.js';

const LEADERBOARD_SIZE = 50;
const WINNER_HISTORY_MONTH_COUNT = 24;

export async function getLeaderboards(
  context: CoreContext,
  user: UserRow | undefined,
): Promise<Leaderboards> {
  const { db, clock } = context;
  const month = getScoringMonth(clock.getNow());
  const leadingUsers = await db
    .select(PLAYER_COLUMNS)
    .from(users)
    .where(gt(users.crownsMonth, 0))
    .orderBy(desc(users.crownsMonth), desc(users.id))
    .limit(LEADERBOARD_SIZE);
  return {
    month,
    endsAt: getMonthEndsAt(month).toISOString(),
    users: assignRanks(leadingUsers),
    packs: assignRanks(await listLeadingPacks(context, LEADERBOARD_SIZE)),
    myRank: await findRank(db, users, user?.crownsMonth ?? 0),
  };
}

/** Newest first. A month that nobody won is absent. */
export async function listMonthWinners({ db, clock }: CoreContext): Promise<MonthWinners[]> {
  const firstMonth = addMonthsToMonth(getScoringMonth(clock.getNow()), -WINNER_HISTORY_MONTH_COUNT);
  const rows = await db
    .select({ winner: monthlyWinners, ...PROFILE_COLUMNS })
    .from(monthlyWinners)
    .leftJoin(users, eq(users.id, monthlyWinners.userId))
    .where(gte(monthlyWinners.month, firstMonth))
    .orderBy(desc(monthlyWinners.month), monthlyWinners.id);
  return [...groupBy(rows, ({ winner }) => winner.month)].map(([month, monthRows]) => ({
    month,
    users: monthRows
      .filter(({ winner }) => winner.kind === 'user')
      .map(({ winner, displayName, mascotId }) => ({
        displayName,
        mascotId,
        crowns: winner.crowns,
      })),
    packs: monthRows.flatMap(({ winner: { packName, crowns } }) =>
      packName === null ? [] : [{ name: packName, crowns }],
    ),
  }));
}
