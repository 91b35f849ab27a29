import { desc, eq } from 'drizzle-orm';

import type { CoreContext } from '../../context.js';
import { shameEntries } from '../../db/schema/game.js';
import type { NetworkId } from '../networks/network-registry.js';
import { findLineResponse } from './game-lines.js';
import type { HallOfShame } from './game-schemas.js';

/** Without `requestedMonth`, returns the latest month that lists a line. */
export async function getHallOfShame(
  context: CoreContext,
  networkId: NetworkId,
  requestedMonth: string | undefined,
): Promise<HallOfShame> {
  const entries = await context.db
    .select()
    .from(shameEntries)
    .where(eq(shameEntries.networkId, networkId))
    .orderBy(desc(shameEntries.month), shameEntries.rank);
  const publishedMonths = [...new Set(entries.map((entry) => entry.month))];
  const month = requestedMonth ?? publishedMonths.at(0) ?? null;
  const items = entries
    .filter((entry) => entry.month === month)
    .flatMap((entry) => {
      const line = findLineResponse(context, entry.lineId);
      return line ? [{ ...entry, line }] : [];
    });
  return { month, items, publishedMonths };
}
