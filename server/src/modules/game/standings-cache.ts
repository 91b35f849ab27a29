import { differenceInSeconds } from 'date-fns';
import { eq } from 'drizzle-orm';

import type { Clock } from '../../common/clock.js';
import type { Db } from '../../db/database.js';
import { reportVersions } from '../../db/schema/reports.js';
import type { NetworkId } from '../networks/network-registry.js';
import type { LineScore } from './game-rules.js';
import { computeDayScores } from './line-scores.js';

/** Scoring reads one row a point, so its cost and the rate of changes grow together. */
const BUSY_DAY_SCORE = 1000;
const BUSY_DAY_REFRESH_S = 10;

interface Standings {
  date: string;
  computedAt: Date;
  isBusyDay: boolean;
  reportVersion: number | undefined;
  lineScores: Promise<LineScore[]>;
}

/**
 * Scores a network's day once per change to its reports, however many riders watch the game, and
 * at most once in `BUSY_DAY_REFRESH_S` on a busy day.
 */
export class StandingsCache {
  private readonly standingsByNetwork = new Map<NetworkId, Standings>();

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
  ) {}

  async getDayScores(networkId: NetworkId, date: string): Promise<LineScore[]> {
    const versions = await this.db
      .select()
      .from(reportVersions)
      .where(eq(reportVersions.networkId, networkId));
    const reportVersion = versions.at(0)?.version;
    const cached = this.standingsByNetwork.get(networkId);
    if (cached?.date === date && this.isReusable(cached, reportVersion)) {
      return cached.lineScores;
    }

    const standings = {
      date,
      reportVersion,
      computedAt: this.clock.getNow(),
      // Inherited, so that requests share the query while it runs.
      isBusyDay: cached?.isBusyDay ?? false,
      lineScores: computeDayScores(this.db, networkId, date),
    };
    this.standingsByNetwork.set(networkId, standings);
    try {
      const lineScores = await standings.lineScores;
      const totalScore = lineScores.reduce((total, { score }) => total + score, 0);
      standings.isBusyDay = totalScore >= BUSY_DAY_SCORE;
      return lineScores;
    } catch (error) {
      this.standingsByNetwork.delete(networkId);
      throw error;
    }
  }

  private isReusable(standings: Standings, reportVersion: number | undefined): boolean {
    const ageS = Math.abs(differenceInSeconds(this.clock.getNow(), standings.computedAt));
    return (
      standings.reportVersion === reportVersion ||
      (standings.isBusyDay && ageS < BUSY_DAY_REFRESH_S)
    );
  }
}
