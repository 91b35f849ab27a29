import { buildReport } from '@jest-support/builders';
import { failWithNetworkError } from '@jest-support/fake-api';
import {
  buildJourney,
  buildRideLeg,
  buildWalkLeg,
  toInstant,
} from '@jest-support/journey-builders';
import { renderScreen } from '@jest-support/render-screen';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Journey } from '@/api/journeys';
import { endSession } from '@/api/me';
import { storeLiveReport } from '@/api/reports';
import { recordServerTime } from '@/stores/server-clock-store';

import { JourneyDetailScreen } from './journey-detail-screen';
import { addRecentSearch, clearJourneyHistory, storeLastJourney } from './journey-history-store';
import { JourneyHistoryWatcher } from './journey-history-watcher';
import { JourneysScreen } from './journeys-screen';

const PARAMS = { from: 'lyon-bellecour', fromName: 'Bellecour', to: 'lyon-foch', toName: 'Foch' };
const SEARCH = {
  origin: { value: 'position', name: '' },
  destination: { value: 'lyon-foch', name: 'Foch' },
  time: null,
  excludedLineIds: [],
};
const ROUTES = {
  'GET /traffic-messages': { items: [], source: 'demo', updatedAt: null, isStale: false },
  'GET /departures/departure-1': failWithNetworkError,
};

function renderResults(items: Journey[], params = {}, position?: { lat: number; lng: number }) {
  const list = { items, source: 'scheduled', updatedAt: toInstant('00:00'), isStale: false };
  return renderScreen(<JourneysScreen />, {
    params: { ...PARAMS, ...params },
    position,
    routes: { ...ROUTES, 'GET /journeys': list },
  });
}

function renderDetail(journey = buildJourney(), fetchedAtMs = Date.now()) {
  storeLastJourney('lyon', { search: SEARCH, journey, fetchedAtMs });
  return renderScreen(<JourneyDetailScreen />, { routes: ROUTES });
}

beforeEach(() => {
  clearJourneyHistory();
  recordServerTime(toInstant('08:00'));
});

describe('the options', () => {
  it('start from the position when the link gives no origin', async () => {
    const { api } = await renderResults([buildJourney()], { from: '' }, { lat: 45.7, lng: 4.8 });

    await screen.findByRole('button', { name: /^Métro A, 9 min, de 08:02 à 08:11/ });

    expect(api.requests.find(({ route }) => route === 'GET /journeys')?.query).toEqual({
      network: 'lyon',
      from: '45.70000,4.80000',
      to: 'lyon-foch',
    });
  });

  it('ask for an origin when there is no position', async () => {
    await renderResults([buildJourney()], { from: '' });

    expect(screen.getByRole('button', { name: 'Choisir un lieu' })).toBeOnTheScreen();
  });

  it('count a report as soon as it arrives', async () => {
    await renderResults([buildJourney()]);
    await screen.findByRole('button', { name: /^Métro A/ });

    act(() => storeLiveReport(buildReport({ expiresAt: '2099-01-01T00:00:00.000Z' })));

    expect(await screen.findByText('1 signalement')).toBeOnTheScreen();
  });

  it.each([
    [
      'Trafic interrompu',
      buildJourney({ legs: [buildRideLeg({ disruptionSeverity: 'blocking' })] }),
    ],
    ['Évite Métro A', buildJourney({ avoidedLineIds: ['lyon-metro-a'], extraMin: 7 })],
    ['+7 min', buildJourney({ extraMin: 7 })],
    [
      'À pied, vous arriverez plus vite qu’en transports.',
      buildJourney({ legs: [buildWalkLeg()] }),
    ],
    [
      'Plus aucun départ ce jour-là. Voici les premiers du lendemain.',
      buildJourney({ departureAt: '2027-01-13T04:30:00.000Z' }),
    ],
  ])('can say "%s"', async (text, journey) => {
    await renderResults([journey], { departAt: toInstant('08:00') });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('offer to use all lines again when an exclusion leaves no route', async () => {
    const { user } = await renderResults([], { excluded: 'lyon-metro-a' });

    await user.press(await screen.findByRole('button', { name: 'Utiliser toutes les lignes' }));

    expect(router.setParams).toHaveBeenCalledWith(expect.objectContaining({ excluded: '' }));
  });
});

describe('the form', () => {
  it('swaps the origin and the destination', async () => {
    const { user } = await renderResults([]);

    await user.press(screen.getByRole('button', { name: /^Inverser/ }));

    expect(router.setParams).toHaveBeenCalledWith(
      expect.objectContaining({ from: 'lyon-foch', fromName: 'Foch', to: 'lyon-bellecour' }),
    );
  });

  it('replaces a departure time with an arrival time', async () => {
    const { user } = await renderResults([], { departAt: toInstant('08:00') });

    await user.press(screen.getByRole('button', { name: /^Heure du trajet/ }));
    await user.press(screen.getByRole('tab', { name: 'Arriver à' }));
    await user.press(screen.getByRole('radio', { name: '18 h' }));
    await user.press(screen.getByRole('radio', { name: '30 min' }));
    await user.press(screen.getByRole('button', { name: 'Arriver à 18:30' }));

    expect(router.setParams).toHaveBeenCalledWith(
      expect.objectContaining({ departAt: '', arriveBy: '2027-01-12T17:30:00.000Z' }),
    );
  });

  it('forgets recent searches on sign-out', async () => {
    addRecentSearch('lyon', SEARCH);
    await renderScreen(
      <>
        <JourneyHistoryWatcher />
        <JourneysScreen />
      </>,
      { isSignedIn: true },
    );
    expect(screen.getByText('Foch')).toBeOnTheScreen();

    await act(async () => endSession());

    expect(screen.queryByText('Foch')).toBeNull();
  });
});

describe('the chosen journey', () => {
  it('opens the line of a ride', async () => {
    const { user } = await renderDetail();

    await user.press(screen.getByRole('button', { name: 'Métro A, Vers Vaulx' }));

    expect(router.push).toHaveBeenCalledWith('/lines/lyon-metro-a');
  });

  it('keeps avoiding a disrupted line when the rider avoids another', async () => {
    const { user } = await renderDetail(buildJourney({ avoidedLineIds: ['lyon-metro-d'] }));

    await user.press(screen.getByRole('button', { name: 'Éviter cette ligne : Métro A' }));

    expect(router.dismissTo).toHaveBeenCalledWith({
      pathname: '/journeys',
      params: expect.objectContaining({ excluded: 'lyon-metro-d,lyon-metro-a' }),
    });
  });

  it('lists the intermediate stops on request', async () => {
    const { user } = await renderDetail();

    await user.press(screen.getByRole('button', { name: /2 arrêts · 6 min/ }));

    expect(screen.getByText('Cordeliers')).toBeOnTheScreen();
  });

  it('shows its age when it cannot be refreshed', async () => {
    await renderDetail(buildJourney(), Date.now() - 150 * 60_000);

    expect(await screen.findByText('Hors ligne · mis à jour il y a 2 h')).toBeOnTheScreen();
  });
});
