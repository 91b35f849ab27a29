import { getClusterMarkerImage } from './marker-images';

jest.mock('../../assets/markers/cluster-2.png', () => '2');
jest.mock('../../assets/markers/cluster-9.png', () => '9');
jest.mock('../../assets/markers/cluster-10.png', () => '10+');
jest.mock('../../assets/markers/cluster-50.png', () => '50+');
jest.mock('../../assets/markers/cluster-100.png', () => '100+');

it.each([
  [2, '2'],
  [9, '9'],
  [10, '10+'],
  [19, '10+'],
  [99, '50+'],
  [500, '100+'],
])('labels a cluster of %d reports "%s"', (count, expectedLabel) => {
  expect(getClusterMarkerImage(count)).toBe(expectedLabel);
});
