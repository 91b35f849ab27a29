import { type GetColumnIndex, readField } from '../../common/csv-stream.js';
import type { FeedCall, FeedSource, FeedStop, FeedStops, FeedTrip } from './feed.js';
import { countSkipped, type SkipReason } from './import-summary.js';
import { BLANK_TIME, interpolateTimes } from './interpolate-times.js';
import { parseNumber, parseTimeSec } from './parse-fields.js';
import { readCsvRows } from './read-csv.js';
import { StopTimeBuffer, type StopTimeRow } from './stop-time-buffer.js';

const COLUMNS = ['trip_id', 'stop_id', 'stop_sequence', 'arrival_time', 'departure_time'];
const MAX_STOP_SEQUENCE = 2 ** 31 - 1;
const NOT_AVAILABLE = 1;
const NO_PICKUP = 1;
const NO_DROP_OFF = 2;
const UNKNOWN_STOP = 4;
const MALFORMED = 8;

/** Calls `onTrip` with the ordered calls of each valid trip, and counts the other trips. */
export async function readStopTimes(
  source: FeedSource,
  trips: Map<string, FeedTrip | null>,
  stops: FeedStops,
  onTrip: (trip: FeedTrip, calls: FeedCall[]) => void,
): Promise<void> {
  const buffer = new StopTimeBuffer();

  await readCsvRows(source, 'stop_times.txt', COLUMNS, (getColumnIndex) => {
    const parseRow = createRowParser(getColumnIndex, stops);
    const tripColumn = getColumnIndex('trip_id');
    let tripId: string | undefined;
    let trip: FeedTrip | null | undefined;
    return (row) => {
      // Consecutive rows usually share a trip, and comparing a long id is cheaper than hashing it.
      if (row[tripColumn] !== tripId) {
        tripId = row[tripColumn];
        trip = trips.get(readField(row, tripColumn));
      }
      if (trip === undefined) {
        countSkipped(source.summary, 'stopTimeWithUnknownTrip');
      }
      if (!trip) {
        return;
      }
      trip.lastRowIndex = buffer.appendRow(trip.lastRowIndex, parseRow(row));
    };
  });

  for (const trip of trips.values()) {
    if (!trip) {
      continue;
    }
    const calls = buildCalls(buffer.readRows(trip.lastRowIndex), stops.list);
    if (typeof calls === 'string') {
      countSkipped(source.summary, calls);
    } else {
      onTrip(trip, calls);
    }
  }
  buffer.clear();
}

function createRowParser(
  getColumnIndex: GetColumnIndex,
  stops: FeedStops,
): (row: string[]) => StopTimeRow {
  const stopColumn = getColumnIndex('stop_id');
  const sequenceColumn = getColumnIndex('stop_sequence');
  const arrivalColumn = getColumnIndex('arrival_time');
  const departureColumn = getColumnIndex('departure_time');
  const pickupColumn = getColumnIndex('pickup_type');
  const dropOffColumn = getColumnIndex('drop_off_type');

  return (row) => {
    const stop = stops.byId.get(readField(row, stopColumn));
    const stopSequence = parseNumber(readField(row, sequenceColumn));
    const departureText = readField(row, departureColumn);
    const arrivalText = readField(row, arrivalColumn) || departureText;
    const arrivalSec = arrivalText === '' ? BLANK_TIME : parseTimeSec(arrivalText);
    const departureSec = departureText === '' ? arrivalSec : parseTimeSec(departureText);
    const isSequenceValid = Number.isInteger(stopSequence) && stopSequence <= MAX_STOP_SEQUENCE;

    let flags = 0;
    if (Number(readField(row, pickupColumn)) === NOT_AVAILABLE) {
      flags |= NO_PICKUP;
    }
    if (Number(readField(row, dropOffColumn)) === NOT_AVAILABLE) {
      flags |= NO_DROP_OFF;
    }
    if (!stop) {
      flags |= UNKNOWN_STOP;
    }
    if (!isSequenceValid || Number.isNaN(arrivalSec + departureSec)) {
      flags |= MALFORMED;
    }
    return { stopIndex: stop?.index ?? 0, stopSequence, arrivalSec, departureSec, flags };
  };
}

function buildCalls(unsortedRows: StopTimeRow[], stops: FeedStop[]): FeedCall[] | SkipReason {
  if (unsortedRows.some((row) => row.flags & MALFORMED)) {
    return 'tripWithInvalidTimes';
  }
  if (unsortedRows.some((row) => row.flags & UNKNOWN_STOP)) {
    return 'tripWithUnknownStop';
  }
  const rows = unsortedRows
    .sort((first, second) => first.stopSequence - second.stopSequence)
    .filter((row, index, sortedRows) => index === 0 || !isRepeat(row, sortedRows[index - 1]));
  if (rows.length < 2) {
    return 'tripWithTooFewStops';
  }

  const calls = rows.map((row, position) => ({
    stop: stops[row.stopIndex],
    stopSequence: row.stopSequence,
    arrivalSec: row.arrivalSec,
    departureSec: row.departureSec,
    canBoard: position < rows.length - 1 && !(row.flags & NO_PICKUP),
    canAlight: position > 0 && !(row.flags & NO_DROP_OFF),
  }));
  const endCalls = [calls[0], calls[calls.length - 1]];
  if (endCalls.some((call) => call.arrivalSec === BLANK_TIME)) {
    return 'tripWithInvalidTimes';
  }
  interpolateTimes(calls);
  return hasBackwardsTimes(calls) ? 'tripWithBackwardsTimes' : calls;
}

function isRepeat(row: StopTimeRow, previousRow: StopTimeRow | undefined): boolean {
  return row.stopSequence === previousRow?.stopSequence && row.stopIndex === previousRow.stopIndex;
}

function hasBackwardsTimes(calls: FeedCall[]): boolean {
  let previousDepartureSec = 0;
  for (const { arrivalSec, departureSec } of calls) {
    if (arrivalSec < previousDepartureSec || departureSec < arrivalSec) {
      return true;
    }
    previousDepartureSec = departureSec;
  }
  return false;
}
