import { gt } from 'drizzle-orm';

import type { Executor } from '../../db/database.js';
import type { packs } from '../../db/schema/packs.js';
import type { users } from '../../db/schema/users.js';

/** `leaders` starts at the top, by descending crowns. Tied entries share a rank: 1, 1, 3. */
export function assignRanks<Leader extends { crownsMonth: number }>(
  leaders: Leader[],
): (Leader & { rank: number })[] {
  return leaders.map((leader) => ({
    ...leader,
    rank: leaders.findIndex(({ crownsMonth }) => crownsMonth === leader.crownsMonth) + 1,
  }));
}

/** Returns null for 0 crowns, which is not ranked. */
export async function findRank(
  executor: Executor,
  table: typeof users | typeof packs,
  crownsMonth: number,
): Promise<number | null> {
  if (crownsMonth === 0) {
    return null;
  }
  return 1 + (await executor.$count(table, gt(table.crownsMonth, crownsMonth)));
}
