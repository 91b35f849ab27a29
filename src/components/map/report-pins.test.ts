import { buildReport } from '@jest-support/builders';

import type { Report } from '@/api/schemas';
import { projectToWorld } from '@/lib/mercator';

import { buildReportIndex, computePinOpacity, listReportPins } from './report-pins';

function listPins(reports: Report[], zoom: number, size = { width: 390, height: 600 }) {
  const center = projectToWorld({ latitude: 45.7578, longitude: 4.8335 });
  return listReportPins(buildReportIndex(reports), { center, zoom, size });
}

it('leaves a lone pin at the position of its report', () => {
  expect(listPins([buildReport({ lat: 45.75811, lng: 4.83372 })], 15)).toMatchObject([
    { lat: 45.75811, lng: 4.83372, reportIds: ['report-1'] },
  ]);
});

it('gives a cluster of reports 100 m apart the zoom that splits it', () => {
  const reports = [buildReport({ id: 'south' }), buildReport({ id: 'north', lat: 45.7587 })];

  expect(listPins(reports, 12)).toMatchObject([{ splitZoom: 16 }]);
});

it('gives a cluster of reports at one position no split zoom', () => {
  const reports = [buildReport({ id: 'first' }), buildReport({ id: 'second' })];

  expect(listPins(reports, 18)).toMatchObject([{ splitZoom: null }]);
});

it('leaves out a report far from the viewport', () => {
  expect(listPins([buildReport({ lat: 45.9 })], 15)).toEqual([]);
});

it('caps 500 scattered reports at 120 pins', () => {
  const reports = Array.from({ length: 500 }, (_, index) =>
    buildReport({
      id: `report-${index}`,
      lat: 45.73 + (index % 25) * 0.002,
      lng: 4.8 + Math.floor(index / 25) * 0.003,
    }),
  );

  expect(listPins(reports, 15, { width: 2_000, height: 2_000 })).toHaveLength(120);
});

it.each([
  ['a new report', '08:00', false, 1],
  ['a report at 40 % of its life', '08:12', false, 0.8],
  ['a report about to expire', '08:29', false, 0.5],
  ['a resolved report', '08:00', true, 0.5],
])('sets the opacity of %s', (_, time, isResolved, expectedOpacity) => {
  const lifetime = { createdAt: '2027-01-11T08:00:00Z', expiresAt: '2027-01-11T08:30:00Z' };
  const report = buildReport({ ...lifetime, isResolved });

  expect(computePinOpacity(report, new Date(`2027-01-11T${time}:00Z`))).toBe(expectedOpacity);
});
