import { createParser } from 'eventsource-parser';
import type { EventSourceMessage } from 'eventsource-parser';

import { recordServerTime } from '@/stores/server-clock-store';

import { createApiClient, REQUEST_TIMEOUT_MS } from './client';
import { applyReportChanges, getCachedSnapshot, updateLiveReports } from './reports';
import type { ReportChanges } from './reports';
import type { NetworkId } from './schemas';

// The server sends a heartbeat every 15 s. A connection lost in a tunnel reports no error.
const IDLE_TIMEOUT_MS = 20_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

function isReportChanges(value: unknown): value is ReportChanges {
  return typeof value === 'object' && value !== null && 'version' in value && 'items' in value;
}

function applyEvent(networkId: NetworkId, { event, data }: EventSourceMessage): void {
  if (event === 'heartbeat') {
    recordServerTime(data);
    updateLiveReports(networkId);
  } else if (event === 'changes') {
    const changes: unknown = JSON.parse(data);
    if (isReportChanges(changes)) {
      applyReportChanges(networkId, changes);
    }
  }
}

/** Reads one connection until it ends, fails, stays idle or is aborted. */
async function readStream(
  network: NetworkId,
  controller: AbortController,
  onEvent: (message: EventSourceMessage) => void,
): Promise<void> {
  const abort = (): void => controller.abort();
  let idleTimer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  try {
    const { data: body } = await createApiClient(controller.signal).GET('/reports/stream', {
      params: { query: { network, since: getCachedSnapshot(network)?.version } },
      parseAs: 'stream',
    });
    const reader = body?.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent });
    for (let chunk = await reader?.read(); chunk?.done === false; chunk = await reader?.read()) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abort, IDLE_TIMEOUT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(idleTimer);
    abort();
  }
}

// The jitter keeps every phone from reconnecting at once after a server restart.
function computeReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random());
}

/**
 * Applies a network's report changes to the query cache. Each connection resumes from the cached
 * version, so no change is missed. Returns the function that closes the stream.
 */
export function openReportStream(
  networkId: NetworkId,
  onConnectionChange: (isConnected: boolean) => void,
): () => void {
  let controller: AbortController;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function handleEvent(message: EventSourceMessage): void {
    applyEvent(networkId, message);
    failureCount = 0;
    onConnectionChange(true);
  }

  function scheduleReconnect(): void {
    if (!isClosed) {
      onConnectionChange(false);
      reconnectTimer = setTimeout(connect, computeReconnectDelayMs(failureCount));
      failureCount += 1;
    }
  }

  function connect(): void {
    controller = new AbortController();
    readStream(networkId, controller, handleEvent).then(scheduleReconnect, scheduleReconnect);
  }

  connect();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    controller.abort();
    onConnectionChange(false);
  };
}
