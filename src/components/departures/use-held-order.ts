import { useEffect, useState } from 'react';

import type { Departure } from '@/api/departures';

/** Covers the gap between a scroll and the tap that follows it. */
const RELEASE_DELAY_MS = 1_500;

interface HeldOrder {
  rows: Departure[];
  holdOrder: () => void;
  releaseOrder: () => void;
}

/** Gives the held rows their new content in their old order. Only later rows are added. */
function mergeIntoHeldRows(heldRows: Departure[], departures: Departure[]): Departure[] {
  const departuresByKey = new Map(departures.map((item) => [item.departureKey, item]));
  const heldKeys = new Set(heldRows.map(({ departureKey }) => departureKey));
  const lastExpectedAt = heldRows.at(-1)?.expectedAt ?? '';
  return [
    ...heldRows.map((row) => departuresByKey.get(row.departureKey) ?? row),
    ...departures.filter(
      (item) => !heldKeys.has(item.departureKey) && item.expectedAt >= lastExpectedAt,
    ),
  ];
}

/** Keeps rows from moving or leaving while a finger is on the list. */
export function useHeldOrder(departures: Departure[]): HeldOrder {
  const [hold, setHold] = useState<{ rows: Departure[]; isTouching: boolean } | null>(null);
  const isReleasing = hold?.isTouching === false;

  useEffect(() => {
    if (!isReleasing) {
      return undefined;
    }
    const timer = setTimeout(() => setHold(null), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReleasing]);

  const rows = hold ? mergeIntoHeldRows(hold.rows, departures) : departures;
  return {
    rows,
    holdOrder: () => setHold({ rows, isTouching: true }),
    releaseOrder: () => setHold((current) => current && { ...current, isTouching: false }),
  };
}
