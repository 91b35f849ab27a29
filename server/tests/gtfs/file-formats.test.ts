import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { buildGtfsFiles, zipFiles } from '../support/gtfs-feed.js';
import { formatTrips } from '../support/timetable-text.js';
import { buildFeed, readTestFeed, readZips, TRIP } from './fixtures.js';

const CLEAN_FILES = buildGtfsFiles(buildFeed());

function mapFiles(transform: (text: string) => string) {
  return Object.fromEntries(
    Object.entries(CLEAN_FILES).map(([fileName, text]) => [fileName, transform(text)]),
  );
}

function mapRows(transform: (fields: string[], rowIndex: number) => string[]) {
  return mapFiles((text) =>
    text
      .split('\n')
      .map((row, rowIndex) => transform(row.split(','), rowIndex).join(','))
      .join('\n'),
  );
}

function moveFiles(directory: string) {
  return Object.fromEntries(
    Object.entries(CLEAN_FILES).map(([fileName, text]) => [`${directory}/${fileName}`, text]),
  );
}

/** Overwrites a 32-bit field in the zip's first central directory header. */
function patchFirstEntry(fieldOffset: number, value: number) {
  const zip = zipFiles(CLEAN_FILES);
  zip.writeUInt32LE(value, zip.indexOf('PK\x01\x02') + fieldOffset);
  return zip;
}

const CRC_OFFSET = 16;
const UNZIPPED_SIZE_OFFSET = 24;

describe('file formats', () => {
  it.each([
    ['a BOM', mapFiles((text) => `\uFEFF${text}`)],
    ['a BOM before a quoted header', mapFiles((text) => `\uFEFF${text.replace(/^\w+/, '"$&"')}`)],
    ['CRLF', mapFiles((text) => `${text}\n`.replaceAll('\n', '\r\n'))],
    ['mixed line endings', mapFiles((text) => text.replace('\n', '\r\n'))],
    [
      'quoted fields and CRLF',
      mapFiles((text) => `"${text.replaceAll(',', '","').replaceAll('\n', '"\r\n"')}"\r\n`),
    ],
    ['blank rows', mapFiles((text) => `\n${text.replaceAll('\n', '\n\n,,\n')}\n\n`)],
    ['reversed columns', mapRows((fields) => fields.toReversed())],
    ['an unknown column', mapRows((fields, rowIndex) => [`extra${rowIndex}`, ...fields])],
    ['padded values', mapRows((fields) => fields.map((field) => ` ${field} `))],
    ['short rows', mapFiles((text) => text.replace(/(,0,0|,)$/gm, ''))],
    ['one-digit hours', mapFiles((text) => text.replaceAll(',08:', ',8:'))],
    [
      'a header-only file',
      { ...CLEAN_FILES, 'transfers.txt': 'from_stop_id,to_stop_id,transfer_type' },
    ],
    ['an empty file', { ...CLEAN_FILES, 'frequencies.txt': '' }],
    ['stray files', { ...CLEAN_FILES, 'error.txt': '"', 'metadata.xml': '<feed/>' }],
    ['a top-level directory', { ...moveFiles('gtfs'), '__MACOSX/gtfs/._stops.txt': '\0' }],
  ])('reads a feed with %s like a clean feed', async (_, files) => {
    const result = await readZips(zipFiles(files));

    expect(formatTrips(result.data)).toEqual([TRIP]);
    expect(result).toEqual(await readTestFeed());
  });

  it('keeps accents that straddle two chunks of a large file', async () => {
    const name = 'é'.repeat(200_001);

    const { data } = await readTestFeed({ stops: { Perrache: { lat: 45.7, lng: 4.8, name } } });

    expect(data.stations[0].name).toBe(name);
  });

  it('imports a feed without agency.txt, with a warning', async () => {
    const { summary } = await readTestFeed({ files: { 'agency.txt': null } });

    expect(summary.warnings).toEqual([expect.stringContaining('agency.txt is missing')]);
  });

  it('warns about a file that is not UTF-8', async () => {
    const entries = Object.entries(CLEAN_FILES).map(([name, text]) => [name, strToU8(text, true)]);

    const { summary } = await readZips(Buffer.from(zipSync(Object.fromEntries(entries))));

    expect(summary.warnings[0]).toContain('stops.txt in the in-memory zip is not valid UTF-8');
  });
});

describe('refusals', () => {
  it.each([
    ['text', Buffer.from('<html>Not found</html>'), 'is not a readable zip file'],
    ['a truncated zip', zipFiles(CLEAN_FILES).subarray(0, 500), 'is not a readable zip file'],
    ['a missing path', 'absent-directory/feed.zip', 'no such file'],
    ['a corrupt entry', patchFirstEntry(CRC_OFFSET, 1), 'the CRC-32 does not match'],
    [
      'a zip past the size limit',
      patchFirstEntry(UNZIPPED_SIZE_OFFSET, 4_100_000_000),
      'the maximum is 4000000000',
    ],
    [
      'an entry that understates its size',
      patchFirstEntry(UNZIPPED_SIZE_OFFSET, 10),
      'exceeds its declared size of 10 bytes',
    ],
    [
      'two feeds in one zip',
      zipFiles({ ...moveFiles('bus'), ...moveFiles('tram') }),
      'holds several feeds (bus, tram)',
    ],
    [
      'semicolons',
      zipFiles(mapFiles((text) => text.replaceAll(',', ';'))),
      'must be a comma-separated header',
    ],
  ])('refuses %s and names the cause', async (_, zip, cause) => {
    await expect(readZips(zip)).rejects.toThrow(cause);
  });

  it.each([
    ['no stop_times.txt', { 'stop_times.txt': null }, 'has no stop_times.txt'],
    ['no calendar', { 'calendar.txt': null }, 'has no trip that ever runs (trips whose service'],
    [
      'no stop times',
      { 'stop_times.txt': CLEAN_FILES['stop_times.txt'].split('\n')[0] },
      'fewer than two stops: 1',
    ],
    ['a missing column', { 'trips.txt': 'route_id,trip_id\nA,A-1' }, 'header with service_id'],
    [
      'an unclosed quote',
      { 'stops.txt': `${CLEAN_FILES['stops.txt']}\n"Foch` },
      'no closing quote',
    ],
    [
      'an endless row',
      { 'stops.txt': `${CLEAN_FILES['stops.txt']}\n"${'x'.repeat(2_000_000)}` },
      'a row exceeds 1000000 bytes',
    ],
  ])('refuses a feed with %s and names the cause', async (_, files, cause) => {
    await expect(readTestFeed({ files })).rejects.toThrow(cause);
  });

  it("refuses another city's feed", async () => {
    const zip = zipFiles(buildGtfsFiles(buildFeed({ networkId: 'nice' })));

    await expect(readZips(zip)).rejects.toThrow(
      '3 of the 3 stops in the in-memory zip lie outside the network lyon',
    );
  });
});
