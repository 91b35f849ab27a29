import { count, desc, eq, gt, inArray, like, type SQL } from 'drizzle-orm';

import { ApiError } from '../../common/api-error.js';
import type { CoreContext } from '../../context.js';
import type { Db, Executor } from '../../db/database.js';
import { packs } from '../../db/schema/packs.js';
import { users } from '../../db/schema/users.js';
import { PROFILE_COLUMNS } from '../users/authors.js';
import type { Pack, PackSummary } from './pack-schemas.js';
import { findRank } from './ranks.js';

export const MAX_PACK_MEMBER_COUNT = 20;
const MAX_SEARCH_RESULT_COUNT = 50;

const PACK_COLUMNS = { id: packs.id, name: packs.name, crownsMonth: packs.crownsMonth };

/** What other riders may see of a user. */
export const PLAYER_COLUMNS = {
  id: users.id,
  ...PROFILE_COLUMNS,
  crownsMonth: users.crownsMonth,
};

async function listPacks(db: Db, filter: SQL, order: SQL[], limit: number): Promise<PackSummary[]> {
  const rows = await db
    .select(PACK_COLUMNS)
    .from(packs)
    .where(filter)
    .orderBy(...order)
    .limit(limit);
  const packIds = rows.map(({ id }) => id);
  const memberCounts = await db
    .select({ packId: users.packId, memberCount: count() })
    .from(users)
    .where(inArray(users.packId, packIds))
    .groupBy(users.packId);
  return rows.map((row) => ({
    ...row,
    memberCount: memberCounts.find(({ packId }) => packId === row.id)?.memberCount ?? 0,
    maxMemberCount: MAX_PACK_MEMBER_COUNT,
  }));
}

export function listLeadingPacks({ db }: CoreContext, limit: number): Promise<PackSummary[]> {
  return listPacks(db, gt(packs.crownsMonth, 0), [desc(packs.crownsMonth), desc(packs.id)], limit);
}

/** Matches part of a name, ignoring case and accents. An exact name comes first. */
export function searchPacks({ db }: CoreContext, query: string): Promise<PackSummary[]> {
  const pattern = `%${query.replaceAll(/[\\%_]/g, '\\$&')}%`;
  const order = [desc(eq(packs.name, query)), desc(packs.crownsMonth), desc(packs.createdAt)];
  return listPacks(db, like(packs.name, pattern), order, MAX_SEARCH_RESULT_COUNT);
}

export async function getPack(executor: Executor, packId: string): Promise<Pack> {
  const [pack] = await executor.select(PACK_COLUMNS).from(packs).where(eq(packs.id, packId));
  if (!pack) {
    throw new ApiError('NOT_FOUND', `No pack has the id ${packId}`);
  }
  const members = await executor
    .select(PLAYER_COLUMNS)
    .from(users)
    .where(eq(users.packId, packId))
    .orderBy(desc(users.crownsMonth), users.displayName);
  return {
    ...pack,
    rank: await findRank(executor, packs, pack.crownsMonth),
    memberCount: members.length,
    maxMemberCount: MAX_PACK_MEMBER_COUNT,
    memberIds: members.map(({ id }) => id),
    members,
  };
}
