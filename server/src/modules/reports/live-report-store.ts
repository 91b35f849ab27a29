import { setTimeout as sleep } from 'node:timers/promises';

import { and, eq, gt } from 'drizzle-orm';

import type { Clock } from '../../common/clock.js';
import { coalesceCalls } from '../../common/coalesce-calls.js';
import type { Db } from '../../db/database.js';
import { reports, reportVersions } from '../../db/schema/reports.js';
import type { NetworkId } from '../networks/network-registry.js';
import { type ActiveReport, NetworkReports } from './network-reports.js';
import { selectReports } from './report-queries.js';

const OPTIONAL_REFRESH_TIMEOUT_MS = 250;

/** This instance's copy of the unexpired reports, kept current by reading the changed rows. */
export class LiveReportStore {
  private readonly networks = new Map<NetworkId, NetworkReports>();

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
  ) {}

  /** Resolves once the store holds every change committed before the call. */
  readonly refresh = coalesceCalls(() => this.loadChanges());

  /** Returns the reports as of the last refresh, without those that have expired since. */
  getNetworkReports(networkId: NetworkId): NetworkReports {
    const networkReports = this.networks.get(networkId) ?? new NetworkReports();
    networkReports.removeExpired(this.clock.getNow());
    return networkReports;
  }

  async listActive(networkId: NetworkId): Promise<ActiveReport[]> {
    await this.refresh();
    return this.getNetworkReports(networkId).listActive();
  }

  /** Like `listActive`, but answers from the last refresh when MySQL fails or is slow. */
  async listLastKnownActive(networkId: NetworkId): Promise<ActiveReport[]> {
    await Promise.race([Promise.allSettled([this.refresh()]), sleep(OPTIONAL_REFRESH_TIMEOUT_MS)]);
    return this.getNetworkReports(networkId).listActive();
  }

  private async loadChanges(): Promise<void> {
    for (const { networkId, version } of await this.db.select().from(reportVersions)) {
      const known = this.networks.get(networkId);
      if (known?.version === version) {
        known.removeExpired(this.clock.getNow());
        continue;
      }
      // The version goes back only when the database is restored from a backup.
      const isIncremental = known !== undefined && known.version < version;
      const rowFilter = isIncremental
        ? gt(reports.version, known.version)
        : gt(reports.expiresAt, this.clock.getNow());
      const rows = await selectReports(this.db, and(eq(reports.networkId, networkId), rowFilter));
      const networkReports = isIncremental ? known : new NetworkReports();
      networkReports.applyRows(rows, version, this.clock.getNow());
      this.networks.set(networkId, networkReports);
    }
  }
}
