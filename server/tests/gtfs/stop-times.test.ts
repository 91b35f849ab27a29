import { describe, expect, it } from 'vitest';

import { getStopSequence } from '../../src/modules/timetables/timetable-queries.js';
import { buildTestTimetable } from '../support/gtfs-feed.js';
import { formatTrips, listServiceDates } from '../support/timetable-text.js';
import { joinRows, readTestFeed, STOP_TIMES_HEADER, TRIP } from './fixtures.js';

const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';
const DATES_HEADER = 'service_id,date,exception_type';
const FREQUENCIES_HEADER = 'trip_id,start_time,end_time,headway_secs';

function readStopTimes(...rows: string[]) {
  return readTestFeed({ files: { 'stop_times.txt': joinRows(STOP_TIMES_HEADER, ...rows) } });
}

function readTrips(...trips: string[]) {
  return readTestFeed({ lines: [{ shortName: 'A', trips }] });
}

describe('service dates', () => {
  it('applies weekdays, added dates and removed dates', async () => {
    const { data } = await readTestFeed({
      files: {
        'calendar.txt': joinRows(CALENDAR_HEADER, 'daily,1,1,0,0,0,0,0,20270110,20270120'),
        'calendar_dates.txt': joinRows(DATES_HEADER, 'daily,20270112,2', 'daily,20270123,1'),
      },
    });

    expect(listServiceDates(data)).toEqual([
      '2027-01-11',
      '2027-01-18',
      '2027-01-19',
      '2027-01-23',
    ]);
  });

  it.each([
    ['is absent', null],
    ['has no weekday', joinRows(CALENDAR_HEADER, 'daily,0,0,0,0,0,0,0,20270101,20271231')],
  ])('takes service from calendar_dates.txt when calendar.txt %s', async (_, calendar) => {
    const dates = joinRows(DATES_HEADER, 'daily,20270114,1', 'daily,20270112,1');

    const { data } = await readTestFeed({
      files: { 'calendar.txt': calendar, 'calendar_dates.txt': dates },
    });

    expect(listServiceDates(data)).toEqual(['2027-01-12', '2027-01-14']);
  });

  it('counts a calendar row with a malformed weekday instead of dropping the day', async () => {
    const calendar = joinRows(CALENDAR_HEADER, 'daily,yes,1,1,1,1,1,1,20270101,20271231');

    await expect(readTestFeed({ files: { 'calendar.txt': calendar } })).rejects.toThrow(
      'malformed calendar rows: 1',
    );
  });

  it('refuses a feed whose only date is removed', async () => {
    const files = {
      'calendar.txt': joinRows(CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20270112,20270112'),
      'calendar_dates.txt': joinRows(DATES_HEADER, 'daily,20270112,2'),
    };

    await expect(readTestFeed({ files })).rejects.toThrow('has no trip that ever runs');
  });
});

describe('stop times', () => {
  it('keeps times past 24:00 on their service day', async () => {
    const { data } = await readTrips('Perrache 24:30, Bellecour 34:10');

    expect(formatTrips(data)).toEqual(['Perrache 24:30, Bellecour 34:10']);
    expect(data.maxTimeSec).toBe(123_000);
  });

  it('sorts the trips of a pattern by start time and shares their profile', async () => {
    const { data } = await readTrips('Foch 09:00, Masséna 09:02', 'Foch 08:00, Masséna 08:02');

    expect(data.trips.gtfsIds).toEqual(['A-2', 'A-1']);
    expect([...data.profiles.departureOffsetsSec]).toEqual([0, 120]);
  });

  it('reads interleaved and unordered rows like a sorted file', async () => {
    const stopTimes = joinRows(
      STOP_TIMES_HEADER,
      'A-1,Bellecour,30,08:04:00,08:04:00',
      'A-2,Ampère,1,09:02:00,09:03:00',
      'A-1,Perrache,0,08:00:00,08:00:00',
      'A-2,Perrache,0,09:00:00,09:00:00',
      'A-1,Ampère,4,08:02:00,08:02:00',
    );

    const { data } = await readTestFeed({
      lines: [{ shortName: 'A', trips: [TRIP, TRIP] }],
      files: { 'stop_times.txt': stopTimes },
    });

    expect(formatTrips(data)).toEqual([TRIP, 'Perrache 09:00, Ampère 09:02-09:03']);
    expect([0, 1, 2].map((position) => getStopSequence(data, 0, position))).toEqual([0, 4, 30]);
  });

  it('ignores a repeated row', async () => {
    const lastRow = 'A-1,Ampère,2,08:02:00,08:03:00';

    const { data } = await readStopTimes('A-1,Perrache,1,08:00:00,08:00:00', lastRow, lastRow);

    expect(formatTrips(data)).toEqual(['Perrache 08:00, Ampère 08:02-08:03']);
  });

  it('interpolates blank times by distance', async () => {
    const stopTimes = joinRows(
      STOP_TIMES_HEADER,
      'A-1,Perrache,1,,08:00:00',
      'A-1,Ampère,2,,',
      'A-1,Bellecour,3,08:08:00,',
    );

    const { data } = await readTestFeed({
      stops: { Perrache: [45.75, 4.83], Ampère: [45.76, 4.83], Bellecour: [45.79, 4.83] },
      files: { 'stop_times.txt': stopTimes },
    });

    expect(formatTrips(data)).toEqual(['Perrache 08:00, Ampère 08:02, Bellecour 08:08']);
  });

  it('expands 06:00 to 09:00 every 600 s into 18 trips', async () => {
    const frequencies = joinRows(FREQUENCIES_HEADER, 'A-1,06:00:00,09:00:00,600');

    const { data } = await readTestFeed({ files: { 'frequencies.txt': frequencies } });

    const trips = formatTrips(data);
    expect(trips).toHaveLength(18);
    expect(trips[17]).toBe('Perrache 08:50, Ampère 08:52, Bellecour 08:54');
  });

  it('gives no departure to a template trip whose frequency is malformed', async () => {
    const frequencies = joinRows(FREQUENCIES_HEADER, 'A-1,06:00:00,09:00:00,0');

    await expect(readTestFeed({ files: { 'frequencies.txt': frequencies } })).rejects.toThrow(
      'malformed frequencies: 1',
    );
  });

  it('refuses frequencies that expand past the trip limit', async () => {
    const rows = Array(1000).fill('A-1,00:00:00,99:00:00,1');
    const files = { 'frequencies.txt': joinRows(FREQUENCIES_HEADER, ...rows) };

    await expect(readTestFeed({ files })).rejects.toThrow('over 3000000 trips');
  });

  it('forbids boarding at the last call and where pickup_type is 1', async () => {
    const { data } = await readTrips('Foch 08:00, Masséna 08:02 (no pickup), Charpennes 08:04');

    expect([...data.patterns[0].canBoard]).toEqual([1, 0, 0]);
  });

  it('forbids alighting at the first call and where drop_off_type is 1', async () => {
    const { data } = await readTrips('Foch 08:00, Masséna 08:02 (no drop-off), Charpennes 08:04');

    expect([...data.patterns[0].canAlight]).toEqual([0, 0, 1]);
  });

  it('indexes both calls of a trip that visits a stop twice', async () => {
    const { platformCalls } = await buildTestTimetable({
      lines: [{ shortName: 'A', trips: ['Foch 08:00, Masséna 08:02, Foch 08:04, Cusset 08:09'] }],
    });

    const { offsets, positions } = platformCalls;
    expect([...positions.subarray(offsets[0], offsets[1])]).toEqual([0, 2]);
  });
});

describe('invalid rows', () => {
  it.each([
    ['one stop', [], 'tripWithTooFewStops'],
    ['backwards times', ['A-2,Ampère,2,08:59:00,08:59:00'], 'tripWithBackwardsTimes'],
    ['an unknown stop', ['A-2,Unknown,2,09:02:00,09:02:00'], 'tripWithUnknownStop'],
    ['a malformed time', ['A-2,Ampère,2,9h02,9h02'], 'tripWithInvalidTimes'],
    ['no time at its last call', ['A-2,Ampère,2,,'], 'tripWithInvalidTimes'],
    ['no stop_sequence', ['A-2,Ampère,,09:02:00,09:02:00'], 'tripWithInvalidTimes'],
  ])('skips and counts a trip with %s', async (_, rows, reason) => {
    const stopTimes = joinRows(
      STOP_TIMES_HEADER,
      'A-1,Perrache,1,08:00:00,08:00:00',
      'A-1,Ampère,2,08:02:00,08:02:00',
      'A-2,Perrache,1,09:00:00,09:00:00',
      ...rows,
    );

    const { data, summary } = await readTestFeed({
      lines: [{ shortName: 'A', trips: [TRIP, TRIP] }],
      files: { 'stop_times.txt': stopTimes },
    });

    expect(data.trips.gtfsIds).toEqual(['A-1']);
    expect(summary.skippedCounts).toEqual({ [reason]: 1 });
  });

  it('skips and counts a transfer to an unknown stop', async () => {
    const { data, summary } = await readTestFeed({
      transfers: [
        ['Perrache', 'Unknown', 60],
        ['Perrache', 'Ampère', 240],
      ],
    });

    expect([...data.transfers.durationsSec]).toEqual([240]);
    expect(summary.skippedCounts).toEqual({ transferWithUnknownStop: 1 });
  });
});
