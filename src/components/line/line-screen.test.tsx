import { buildLine, buildReport } from '@jest-support/builders';
import { failWithNetworkError, replyWithError } from '@jest-support/fake-api';
import { renderScreen } from '@jest-support/render-screen';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { queryClient } from '@/api/query-client';
import { toggleTypeFilter } from '@/stores/filter-store';

import { LineScreen } from './line-screen';

const LINE_D = buildLine({ id: 'lyon-metro-d', shortName: 'D' });
const LINE_DETAIL = {
  ...buildLine(),
  longName: '',
  termini: ['Perrache', 'Foch'],
  isDemo: false,
  stops: [
    { id: 'lyon-perrache', name: 'Perrache', connectionLineIds: [] },
    { id: 'lyon-bellecour', name: 'Bellecour', connectionLineIds: [LINE_D.id] },
    { id: 'lyon-foch', name: 'Foch', connectionLineIds: [] },
  ],
  branches: [{ termini: [], stopIds: ['lyon-perrache', 'lyon-bellecour', 'lyon-foch'] }],
};

function buildMessage(overrides = {}) {
  return {
    id: 'message-1',
    lineIds: ['lyon-metro-a'],
    title: 'Travaux à Foch',
    body: '',
    severity: 'blocking',
    from: '2027-01-11T21:00:00.000Z',
    to: null,
    isActive: true,
    ...overrides,
  };
}

function buildMessageList(overrides = {}) {
  const updatedAt = '2027-01-11T07:00:00.000Z';
  return { items: [], source: 'realtime', updatedAt, isStale: false, ...overrides };
}

function renderLine(routes = {}, options = {}) {
  return renderScreen(<LineScreen />, {
    params: { lineId: 'lyon-metro-a' },
    routes: {
      'GET /lines': { items: [buildLine(), LINE_D] },
      'GET /lines/lyon-metro-a': LINE_DETAIL,
      'GET /reports': { version: 1, items: [] },
      'GET /traffic-messages': buildMessageList(),
      ...routes,
    },
    ...options,
  });
}

describe('official messages', () => {
  it('says that nothing is announced when only another line has a message', async () => {
    const items = [buildMessage({ lineIds: [LINE_D.id] })];

    await renderLine({ 'GET /traffic-messages': buildMessageList({ items }) });

    expect(await screen.findByText('Aucune perturbation annoncée')).toBeOnTheScreen();
  });

  it.each([
    ['the request fails', failWithNetworkError, 'Info indisponible'],
    ['no feed was ever read', buildMessageList({ updatedAt: null }), 'Info indisponible'],
    ['the feed is stale', buildMessageList({ isStale: true }), /non actualisée.*11 janv. à 08:00/],
  ])('does not announce normal traffic when %s', async (_cause, reply, expectedText) => {
    await renderLine({ 'GET /traffic-messages': reply });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/Aucune perturbation/)).toBeNull();
  });

  it('does not announce normal traffic from the cache while offline', async () => {
    queryClient.setQueryData(['traffic-messages', 'lyon'], buildMessageList(), { updatedAt: 1 });

    await renderLine({ 'GET /traffic-messages': failWithNetworkError });

    expect(await screen.findByText(/Hors ligne/)).toBeOnTheScreen();
    expect(screen.queryByText(/Aucune perturbation/)).toBeNull();
  });

  it.each([
    [true, null, 'Depuis le lun. 11 janv. à 22:00'],
    [true, '2027-01-12T04:00:00.000Z', 'Jusqu’au mar. 12 janv. à 05:00'],
    [false, null, 'À partir du lun. 11 janv. à 22:00'],
    [false, '2027-01-12T04:00:00.000Z', 'Du lun. 11 janv. à 22:00 au mar. 12 janv. à 05:00'],
  ])('writes the period for isActive %s and to %s', async (isActive, to, expectedPeriod) => {
    const items = [buildMessage({ isActive, to })];

    await renderLine({ 'GET /traffic-messages': buildMessageList({ items }) });

    expect(await screen.findByText(expectedPeriod)).toBeOnTheScreen();
  });
});

describe('reports', () => {
  const reports = [buildReport(), buildReport({ id: 'report-2', lineIds: [LINE_D.id] })];

  it('marks a stop with its connections and with the reports of this line', async () => {
    await renderLine({ 'GET /reports': { version: 1, items: reports } });

    const name = 'Bellecour, correspondances : Métro D, Retard';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('counts the reports that a filter hides instead of showing the empty state', async () => {
    toggleTypeFilter('works');

    await renderLine({ 'GET /reports': { version: 1, items: reports } });

    expect(await screen.findByText('1 masqué par vos filtres')).toBeOnTheScreen();
    expect(screen.queryByText('Aucun signalement en cours')).toBeNull();
  });

  it('lists the reports and the header when the stops fail to load', async () => {
    await renderLine({
      'GET /reports': { version: 1, items: reports },
      'GET /lines/lyon-metro-a': failWithNetworkError,
    });

    expect(await screen.findByRole('button', { name: /^Retard, Métro A/ })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Métro A' })).toBeOnTheScreen();
  });
});

it('opens the report sheet with the line selected', async () => {
  const { user } = await renderLine({}, { isSignedIn: true });

  await user.press(await screen.findByRole('button', { name: 'Signaler sur cette ligne' }));

  expect(router.push).toHaveBeenCalledWith({
    pathname: '/sheets/new-report',
    params: { lineId: 'lyon-metro-a' },
  });
});

it("shows no status for another network's line", async () => {
  await renderLine({}, { networkId: 'lille' });

  expect(await screen.findByText('Cette ligne est sur un autre réseau')).toBeOnTheScreen();
  expect(screen.queryByText(/Aucune perturbation/)).toBeNull();
});

it('says that an unknown line was not found', async () => {
  await renderLine({ 'GET /lines/lyon-metro-a': replyWithError(404, 'NOT_FOUND') });

  expect(await screen.findByText('Ligne introuvable')).toBeOnTheScreen();
});
