import type { ServerResponse } from 'node:http';

import { ApiError } from '../../common/api-error.js';
import type { Clock } from '../../common/clock.js';
import type { RecurringTask } from '../../common/polling.js';
import type { NetworkId } from '../networks/network-registry.js';
import type { LiveReportStore } from './live-report-store.js';
import type { ActiveReport, NetworkReports } from './network-reports.js';
import type { ReportChanges } from './report-schemas.js';

const BROADCAST_INTERVAL_MS = 150;
const HEARTBEAT_INTERVAL_MS = 15_000;
const MAX_UNSENT_BYTES = 1024 * 1024;
const FULL_RETRY_AFTER_MS = 30_000;

interface Channel {
  /** Each response, with the number of unsent bytes past which it is closed. */
  responses: Map<ServerResponse, number>;
  broadcastVersion: number;
}

function encodeEvent(name: string, data: string): Buffer {
  return Buffer.from(`event: ${name}\ndata: ${data}\n\n`);
}

function encodeChanges(changes: ReportChanges): Buffer {
  return encodeEvent('changes', JSON.stringify(changes));
}

/** Keyed by the result of `listActive`, which is a new array after each change. */
const snapshotEvents = new WeakMap<ActiveReport[], Buffer>();

/** The clients that connect between two changes share one encoded snapshot. */
function encodeFirstEvent(
  networkReports: NetworkReports,
  sinceVersion: number | undefined,
): Buffer {
  const changes = networkReports.getChangesSince(sinceVersion);
  if (!changes.isSnapshot) {
    return encodeChanges(changes);
  }
  const activeReports = networkReports.listActive();
  const event = snapshotEvents.get(activeReports) ?? encodeChanges(changes);
  snapshotEvents.set(activeReports, event);
  return event;
}

function broadcastEvent({ responses }: Channel, event: Buffer): void {
  for (const [response, maxUnsentBytes] of responses) {
    if (response.writableLength > maxUnsentBytes) {
      // The client stopped reading. It catches up from its version when it reconnects.
      response.destroy();
    } else {
      response.write(event);
    }
  }
}

/**
 * The open event streams of this instance. Each event is encoded once and written to the Node
 * responses directly, which takes a fifth of the memory of a web stream per client.
 */
export class ReportStreamHub {
  private readonly channels = new Map<NetworkId, Channel>();
  private lastHeartbeatMs = performance.now();

  constructor(
    private readonly store: LiveReportStore,
    private readonly clock: Clock,
    private readonly maxStreamCount: number,
  ) {}

  getStreamCount(): number {
    return [...this.channels.values()].reduce((sum, { responses }) => sum + responses.size, 0);
  }

  async openStream(
    response: ServerResponse,
    networkId: NetworkId,
    sinceVersion: number | undefined,
  ): Promise<void> {
    await this.store.refresh();
    // The client may have left, or the request may have timed out, during the refresh.
    if (response.destroyed || response.headersSent) {
      return;
    }
    if (this.getStreamCount() >= this.maxStreamCount) {
      const message = `This instance has its maximum of ${this.maxStreamCount} streams`;
      throw new ApiError('RATE_LIMITED', message, FULL_RETRY_AFTER_MS);
    }
    const networkReports = this.store.getNetworkReports(networkId);
    const firstEvent = encodeFirstEvent(networkReports, sinceVersion);
    response.writeHead(200, {
      'Content-Type': 'text/event-stream',
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
    });
    response.write(firstEvent);

    const channel = this.channels.get(networkId) ?? {
      responses: new Map(),
      broadcastVersion: networkReports.version,
    };
    this.channels.set(networkId, channel);
    // A large snapshot on a slow link must not count as a client that stopped reading.
    channel.responses.set(response, firstEvent.length + MAX_UNSENT_BYTES);
    response.once('close', () => channel.responses.delete(response));
  }

  async broadcastChanges(): Promise<void> {
    await this.store.refresh();
    for (const [networkId, channel] of this.channels) {
      const networkReports = this.store.getNetworkReports(networkId);
      if (networkReports.version !== channel.broadcastVersion) {
        const changes = networkReports.getChangesSince(channel.broadcastVersion);
        broadcastEvent(channel, encodeChanges(changes));
        channel.broadcastVersion = changes.version;
      }
    }
    this.broadcastHeartbeatIfDue();
  }

  closeStreams(): void {
    for (const { responses } of this.channels.values()) {
      responses.forEach((_, response) => response.end());
      responses.clear();
    }
  }

  private broadcastHeartbeatIfDue(): void {
    if (performance.now() - this.lastHeartbeatMs >= HEARTBEAT_INTERVAL_MS) {
      this.lastHeartbeatMs = performance.now();
      const event = encodeEvent('heartbeat', this.clock.getNow().toISOString());
      this.channels.forEach((channel) => broadcastEvent(channel, event));
    }
  }
}

export const broadcastReportsTask: RecurringTask = {
  name: 'broadcast-reports',
  intervalMs: BROADCAST_INTERVAL_MS,
  run: (context) => context.reportStreams.broadcastChanges(),
};
