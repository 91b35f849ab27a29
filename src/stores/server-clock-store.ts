import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

// Smaller differences are network latency; applying them would re-render every countdown.
const MIN_OFFSET_CHANGE_MS = 2_000;
const DEFAULT_INTERVAL_MS = 10_000;

/** `offsetMs` is the server's time minus the device's. */
export const useServerClockStore = create(() => ({ offsetMs: 0 }));

export function recordServerTime(isoInstant: string): void {
  const offsetMs = Date.parse(isoInstant) - Date.now();
  if (Math.abs(offsetMs - useServerClockStore.getState().offsetMs) >= MIN_OFFSET_CHANGE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}

/** Converts a timestamp of the device's clock, such as a query's dataUpdatedAt. */
export function toServerTime(deviceTimestampMs: number): Date {
  return new Date(deviceTimestampMs + useServerClockStore.getState().offsetMs);
}

/** Converts an ISO instant of the server for the OS, which counts on the device's clock. */
export function toDeviceTimestampMs(isoInstant: string): number {
  return Date.parse(isoInstant) - useServerClockStore.getState().offsetMs;
}

export function getServerNow(): Date {
  return toServerTime(Date.now());
}

/** The server's time, updated every `intervalMs` and on each return to the foreground. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): Date {
  const offsetMs = useServerClockStore((state) => state.offsetMs);
  const [deviceNowMs, setDeviceNowMs] = useState(() => Date.now());

  useEffect(() => {
    const updateTime = (): void => {
      setDeviceNowMs(Date.now());
    };
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return new Date(deviceNowMs + offsetMs);
}
