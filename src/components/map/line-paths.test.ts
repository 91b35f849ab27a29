import { buildLinePaths } from './line-paths';

function buildCoordinates(pointCount: number) {
  const path = Array.from({ length: pointCount }, (_, index) => ({ lat: index, lng: 0 }));
  const geometry = { lineId: 'line-1', mode: 'metro' as const, color: '#e8308a', paths: [path] };
  return buildLinePaths([geometry]).flatMap(({ coordinates }) => coordinates);
}

it('keeps every point of a small network', () => {
  expect(buildCoordinates(300)).toHaveLength(300);
});

it('thins 20,000 points to under 6,000 and keeps the terminus', () => {
  const coordinates = buildCoordinates(20_000);

  expect(coordinates).toHaveLength(5_001);
  expect(coordinates.at(-1)).toEqual({ latitude: 19_999, longitude: 0 });
});
