import { max } from 'date-fns';

import { coalesceCalls } from '../../common/coalesce-calls.js';
import type { RecurringTask } from '../../common/polling.js';
import type { Db } from '../../db/database.js';
import { NETWORK_IDS } from '../networks/network-registry.js';
import type { TimetableStore } from '../timetables/timetable-store.js';
import type { Timetable } from '../timetables/timetable.js';
import { decodeDocument } from './decode-document.js';
import { type DocumentMetadata, listDocumentMetadata, loadDocuments } from './document-storage.js';
import { RealtimeStateBuilder } from './realtime-state-builder.js';
import { EMPTY_REALTIME_STATE, type FeedStatus, type RealtimeState } from './realtime-state.js';
import type { FeedKind } from './transit-feed.js';

function computeFeedStatus(documents: DocumentMetadata[], kinds: FeedKind[]): FeedStatus | null {
  const selectedDocuments = documents.filter(({ kind }) => kinds.includes(kind));
  if (selectedDocuments.length === 0) {
    return null;
  }
  const failureTimes = selectedDocuments.flatMap(({ failedAt }) => failedAt ?? []);
  return {
    updatedAt: max(selectedDocuments.map(({ updatedAt }) => updatedAt)),
    failedAt: failureTimes.length > 0 ? max(failureTimes) : null,
  };
}

async function loadRealtimeState(db: Db, timetable: Timetable): Promise<RealtimeState> {
  const documents = await loadDocuments(db, timetable);
  const builder = new RealtimeStateBuilder(timetable);
  for (const { kind, content, updatedAt } of documents) {
    const document = await decodeDocument(kind, content);
    await document.matchInto(builder, updatedAt);
  }
  return {
    ...(await builder.build()),
    departureStatus: computeFeedStatus(documents, ['trip-updates', 'departures']),
    trafficMessageStatus: computeFeedStatus(documents, ['alerts', 'traffic-messages']),
  };
}

/** Holds each network's stored real-time documents, matched to its current timetable. */
export class RealtimeStore {
  private readonly entries = new WeakMap<Timetable, { version: string; state: RealtimeState }>();

  constructor(
    private readonly db: Db,
    private readonly timetables: TimetableStore,
  ) {}

  get(timetable: Timetable): RealtimeState {
    return this.entries.get(timetable)?.state ?? EMPTY_REALTIME_STATE;
  }

  /** Loads what changed since the last call. */
  readonly refresh = coalesceCalls(() => this.loadChanges());

  private async loadChanges(): Promise<void> {
    const allMetadata = await listDocumentMetadata(this.db);
    for (const networkId of NETWORK_IDS) {
      const timetable = this.timetables.find(networkId);
      const version = JSON.stringify(allMetadata.filter((row) => row.networkId === networkId));
      if (!timetable || version === this.entries.get(timetable)?.version) {
        continue;
      }
      this.entries.set(timetable, { version, state: await loadRealtimeState(this.db, timetable) });
    }
  }
}

export const refreshRealtimeTask: RecurringTask = {
  name: 'refresh-realtime',
  intervalMs: 500,
  run: (context) => context.realtime.refresh(),
};
