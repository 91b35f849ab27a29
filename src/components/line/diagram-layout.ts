/** One stop of the diagram. Lanes are the vertical tracks, numbered from the left. */
export interface DiagramRow {
  stopId: string;
  lane: number;
  /** The lanes that reach this stop from the row above. */
  incomingLanes: number[];
  /** The lanes that leave this stop for the row below. */
  outgoingLanes: number[];
  /** The lanes of other branches, which cross the row without stopping. */
  passingLanes: number[];
}

/** Consecutive stops that no earlier branch serves, and the stops that link them to the rest. */
interface Segment {
  previousStopId?: string;
  stopIds: string[];
  nextStopId?: string;
}

interface LaneSpan {
  lane: number;
  firstRowIndex: number;
  lastRowIndex: number;
}

/** Lays out end-to-end branches, the main one first, as one list in which each stop appears once. */
export function layOutDiagram(branches: string[][]): DiagramRow[] {
  const segments = splitIntoSegments(branches);
  const orderedStopIds = orderStops(segments);
  const rows = orderedStopIds.map((stopId): DiagramRow => {
    return { stopId, lane: 0, incomingLanes: [], outgoingLanes: [], passingLanes: [] };
  });

  const spans: LaneSpan[] = [];
  for (const segment of segments) {
    const rowIndexes = listLinkedRowIndexes(segment, orderedStopIds);
    const [firstRowIndex, lastRowIndex] = [Math.min(...rowIndexes), Math.max(...rowIndexes)];
    const lane = findFreeLane(spans, firstRowIndex, lastRowIndex);
    spans.push({ lane, firstRowIndex, lastRowIndex });

    for (const [rowIndex, row] of rows.entries()) {
      if (segment.stopIds.includes(row.stopId)) {
        row.lane = lane;
      }
      const isLinked = rowIndexes.includes(rowIndex);
      const hasTrackAbove = rowIndex > firstRowIndex && rowIndex <= lastRowIndex;
      const hasTrackBelow = rowIndex >= firstRowIndex && rowIndex < lastRowIndex;
      if (hasTrackAbove) {
        (isLinked ? row.incomingLanes : row.passingLanes).push(lane);
      }
      if (hasTrackBelow && isLinked) {
        row.outgoingLanes.push(lane);
      }
    }
  }
  return rows;
}

function splitIntoSegments(branches: string[][]): Segment[] {
  const segments: Segment[] = [];
  const knownStopIds = new Set<string>();
  for (const branch of branches) {
    let segment: Segment = { stopIds: [] };
    segments.push(segment);
    for (const stopId of branch) {
      if (knownStopIds.has(stopId)) {
        segment.nextStopId = stopId;
        segment = { previousStopId: stopId, stopIds: [] };
        segments.push(segment);
      } else {
        knownStopIds.add(stopId);
        segment.stopIds.push(stopId);
      }
    }
  }
  return segments.filter(({ stopIds }) => stopIds.length > 0);
}

/** Inserts each segment next to its junction. */
function orderStops(segments: Segment[]): string[] {
  const orderedStopIds: string[] = [];
  for (const { previousStopId, stopIds, nextStopId } of segments) {
    let position = orderedStopIds.length;
    if (previousStopId !== undefined) {
      position = orderedStopIds.indexOf(previousStopId) + 1;
    } else if (nextStopId !== undefined) {
      position = orderedStopIds.indexOf(nextStopId);
    }
    orderedStopIds.splice(position, 0, ...stopIds);
  }
  return orderedStopIds;
}

function listLinkedRowIndexes(segment: Segment, orderedStopIds: string[]): number[] {
  const rowIndexes = [segment.previousStopId, ...segment.stopIds]
    .filter((stopId) => stopId !== undefined)
    .map((stopId) => orderedStopIds.indexOf(stopId));
  const nextRowIndex = orderedStopIds.findIndex((stopId) => stopId === segment.nextStopId);
  // A loop back to a row above is not drawn.
  return nextRowIndex > Math.max(...rowIndexes) ? [...rowIndexes, nextRowIndex] : rowIndexes;
}

function findFreeLane(spans: LaneSpan[], firstRowIndex: number, lastRowIndex: number): number {
  const usedLanes = spans
    .filter((span) => span.firstRowIndex < lastRowIndex && firstRowIndex < span.lastRowIndex)
    .map((span) => span.lane);
  let lane = 0;
  while (usedLanes.includes(lane)) {
    lane++;
  }
  return lane;
}

export function isTerminus({ incomingLanes, outgoingLanes }: DiagramRow): boolean {
  return incomingLanes.length === 0 || outgoingLanes.length === 0;
}
