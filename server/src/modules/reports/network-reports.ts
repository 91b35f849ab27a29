import { CachedBody } from '../../common/cached-body.js';
import { type ReportWithLines, serializeReport } from './report-queries.js';
import type { Report, ReportChanges } from './report-schemas.js';

/** A report with its author, which rules may count but responses never carry. */
export interface ActiveReport {
  report: Report;
  userId: string | null;
}

interface Entry extends ActiveReport {
  version: number;
  expiresAtMs: number;
  /** Hidden or deleted. The entry stays until it expires, for the clients that catch up. */
  isRemoved: boolean;
}

function compareNewestFirst({ report: first }: Entry, { report: second }: Entry): number {
  const isNewer =
    first.createdAt === second.createdAt
      ? first.id > second.id
      : first.createdAt > second.createdAt;
  return isNewer ? -1 : 1;
}

/** The unexpired reports of one network, as of `version`. */
export class NetworkReports {
  version = 0;
  private readonly entries = new Map<string, Entry>();
  private nextExpiryMs = Infinity;
  private activeReports?: ActiveReport[];
  private listBody?: CachedBody;

  applyRows(rows: ReportWithLines[], version: number, now: Date): void {
    for (const row of rows) {
      const expiresAtMs = row.expiresAt.getTime();
      this.entries.set(row.id, {
        report: serializeReport(row, now),
        userId: row.userId,
        version: row.version,
        expiresAtMs,
        isRemoved: row.hiddenAt !== null || row.deletedAt !== null,
      });
      this.nextExpiryMs = Math.min(this.nextExpiryMs, expiresAtMs);
    }
    this.version = version;
    this.clearCaches();
  }

  removeExpired(now: Date): void {
    if (now.getTime() < this.nextExpiryMs) {
      return;
    }
    this.nextExpiryMs = Infinity;
    for (const [id, { expiresAtMs }] of this.entries) {
      if (expiresAtMs <= now.getTime()) {
        this.entries.delete(id);
      } else {
        this.nextExpiryMs = Math.min(this.nextExpiryMs, expiresAtMs);
      }
    }
    this.clearCaches();
  }

  /** Newest first. The same array is returned until a report changes or expires. */
  listActive(): ActiveReport[] {
    this.activeReports ??= [...this.entries.values()]
      .filter((entry) => !entry.isRemoved)
      .sort(compareNewestFirst);
    return this.activeReports;
  }

  listPublic(): Report[] {
    return this.listActive().map(({ report }) => report);
  }

  getListBody(): CachedBody {
    this.listBody ??= new CachedBody({ version: this.version, items: this.listPublic() });
    return this.listBody;
  }

  /** A `sinceVersion` above the current one dates from before a database restore. */
  getChangesSince(sinceVersion: number | undefined): ReportChanges {
    const { version } = this;
    if (sinceVersion === undefined || sinceVersion > version) {
      return { version, isSnapshot: true, items: this.listPublic(), removedIds: [] };
    }
    const changed = [...this.entries.values()].filter((entry) => entry.version > sinceVersion);
    return {
      version,
      isSnapshot: false,
      items: changed.filter((entry) => !entry.isRemoved).map(({ report }) => report),
      removedIds: changed.filter((entry) => entry.isRemoved).map(({ report }) => report.id),
    };
  }

  private clearCaches(): void {
    this.activeReports = undefined;
    this.listBody = undefined;
  }
}
