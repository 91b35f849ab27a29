import { act } from '@testing-library/react-native';

import { buildReport } from '@jest-support/builders';
import { renderScreen } from '@jest-support/render-screen';

import { updateLiveReports } from '@/api/reports';

import { LineStatusWatcher } from './line-status-watcher';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderWatcher() {
  const { api } = await renderScreen(<LineStatusWatcher />);
  await advanceTime(15_000);
  api.requests.length = 0;
  return () => api.requests.filter(({ route }) => route === 'GET /line-statuses').length;
}

async function receiveReports(count: number, intervalMs: number) {
  for (let index = 0; index < count; index++) {
    act(() => updateLiveReports('lyon', [buildReport({ id: `report-${index}` })]));
    await advanceTime(intervalMs);
  }
}

it('sends one request for a burst of report changes', async () => {
  const countRequests = await renderWatcher();

  await receiveReports(20, 10);
  await advanceTime(10_000);

  expect(countRequests()).toBe(1);
});

it('keeps refetching, at intervals, while reports never stop changing', async () => {
  const countRequests = await renderWatcher();

  await receiveReports(30, 500);

  expect(countRequests()).toBe(3);
});

it('sends no request when a heartbeat changes no report', async () => {
  const countRequests = await renderWatcher();

  act(() => updateLiveReports('lyon'));
  await advanceTime(15_000);

  expect(countRequests()).toBe(0);
});
