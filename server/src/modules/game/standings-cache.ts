import { eq } from 'drizzle-orm';

import type { Db } from '../../db/database.js';
import { reportVersions } from '../../db/schema/reports.js';
import type { NetworkId } from '../networks/network-registry.js';
import type { LineScore } from './game-rules.js';
import { computeDayScores } from './line-scores.js';

interface Standings {
  date: string;
  reportVersion: number | undefined;
  lineScores: Promise<LineScore[]>;
}

/** Scores a network's day once per change to its reports, however many riders watch the game. */
export class StandingsCache {
  private readonly standingsByNetwork = new Map<NetworkId, Standings>();

  constructor(private readonly db: Db) {}

  async getDayScores(networkId: NetworkId, date: string): Promise<LineScore[]> {
    const versions = await this.db
      .select()
      .from(reportVersions)
      .where(eq(reportVersions.networkId, networkId));
    const reportVersion = versions.at(0)?.version;
    const cached = this.standingsByNetwork.get(networkId);
    if (cached?.date === date && cached.reportVersion === reportVersion) {
      return cached.lineScores;
    }

    const lineScores = computeDayScores(this.db, networkId, date);
    this.standingsByNetwork.set(networkId, { date, reportVersion, lineScores });
    try {
      return await lineScores;
    } catch (error) {
      this.standingsByNetwork.delete(networkId);
      throw error;
    }
  }
}
