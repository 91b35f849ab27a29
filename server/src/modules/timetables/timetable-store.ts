import { ApiError } from '../../common/api-error.js';
import { coalesceCalls } from '../../common/coalesce-calls.js';
import type { RecurringTask } from '../../common/polling.js';
import type { Db } from '../../db/database.js';
import {
  findNetworkIdByEntityId,
  NETWORK_IDS,
  type NetworkId,
} from '../networks/network-registry.js';
import { indexTimetable } from './index-timetable.js';
import { listTimetableVersions, loadTimetable } from './timetable-storage.js';
import type { Timetable } from './timetable.js';

/** Holds the current timetable of each network in this instance's memory. */
export class TimetableStore {
  private readonly timetables = new Map<NetworkId, Timetable>();

  constructor(private readonly db: Db) {}

  find(networkId: NetworkId): Timetable | undefined {
    return this.timetables.get(networkId);
  }

  /** Returns the timetable of the network that a Line id or a Stop id belongs to. */
  findByEntityId(entityId: string): Timetable | undefined {
    const networkId = findNetworkIdByEntityId(entityId);
    return networkId && this.find(networkId);
  }

  get(networkId: NetworkId): Timetable {
    const timetable = this.find(networkId);
    if (!timetable) {
      throw new ApiError('NETWORK_UNAVAILABLE', `network ${networkId} has no imported timetable`);
    }
    return timetable;
  }

  /** Loads what was imported since the last call. */
  readonly refresh = coalesceCalls(() => this.loadChanges());

  private async loadChanges(): Promise<void> {
    const versions = await listTimetableVersions(this.db);
    for (const networkId of NETWORK_IDS) {
      if (!versions.has(networkId)) {
        continue;
      }
      if (versions.get(networkId) === this.find(networkId)?.version) {
        continue;
      }
      const stored = await loadTimetable(this.db, networkId);
      if (!stored) {
        continue;
      }
      const { data, version, importedAt } = stored;
      this.timetables.set(networkId, await indexTimetable(data, version, importedAt));
    }
  }
}

export const refreshTimetablesTask: RecurringTask = {
  name: 'refresh-timetables',
  intervalMs: 1000,
  run: (context) => context.timetables.refresh(),
};
