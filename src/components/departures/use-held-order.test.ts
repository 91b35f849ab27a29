import { buildDeparture } from '@jest-support/departure-builders';
import { act, renderHook } from '@testing-library/react-native';

import { useHeldOrder } from './use-held-order';

const FIRST = buildDeparture({ departureKey: 'first', expectedAt: '2027-01-12T07:01:00Z' });
const SECOND = buildDeparture({ departureKey: 'second', expectedAt: '2027-01-12T07:02:00Z' });
const THIRD = buildDeparture({ departureKey: 'third', expectedAt: '2027-01-12T07:03:00Z' });
const DELAYED_SECOND = { ...SECOND, expectedAt: '2027-01-12T07:09:00Z' };

function refreshUnderFinger() {
  const { result, rerender } = renderHook(useHeldOrder, { initialProps: [FIRST, SECOND, THIRD] });
  act(result.current.holdOrder);
  rerender([THIRD, DELAYED_SECOND]);
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('updates rows in place while a finger is on the list', () => {
  expect(refreshUnderFinger().current.rows).toEqual([FIRST, DELAYED_SECOND, THIRD]);
});

it('reorders the rows once the finger has left', () => {
  const result = refreshUnderFinger();

  act(result.current.releaseOrder);
  act(() => jest.advanceTimersByTime(1_500));

  expect(result.current.rows).toEqual([THIRD, DELAYED_SECOND]);
});
