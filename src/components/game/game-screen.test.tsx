import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Game } from '@/api/game';
import type { User } from '@/api/schemas';
import { replyWithError, type FakeRoutes } from '@jest-support/fake-api';
import {
  buildAchievements,
  buildCandidate,
  buildGame,
  buildPrediction,
  buildStake,
} from '@jest-support/game-builders';
import { renderScreen } from '@jest-support/render-screen';

import { GameScreen } from './game-screen';

const EMPTY_LEADERBOARDS = {
  month: '2027-01',
  endsAt: '2027-01-31T22:59:00.000Z',
  users: [],
  packs: [],
  myRank: null,
};

interface Options {
  game?: Partial<Game>;
  me?: Partial<User>;
  isSignedIn?: boolean;
  routes?: FakeRoutes;
}

function renderGame({ game, me, isSignedIn = true, routes }: Options = {}) {
  return renderScreen(<GameScreen />, {
    me,
    isSignedIn,
    routes: {
      'GET /game': buildGame(game),
      'GET /game/leaderboards': EMPTY_LEADERBOARDS,
      'GET /game/hall-of-shame': { month: null, items: [], publishedMonths: [] },
      'GET /me/badges': buildAchievements(),
      'POST /game/stakes': buildStake(),
      ...routes,
    },
  });
}

async function openStakeForm(options?: Options) {
  const view = await renderGame(options);
  await view.user.press(await screen.findByRole('radio', { name: /^Métro A/ }));
  return view;
}

describe('the stake form', () => {
  it('counts the new stake in the possible payout', async () => {
    await openStakeForm();

    expect(screen.getByRole('img', { name: '200 couronnes' })).toBeOnTheScreen();
  });

  it('sends the chosen line and amount', async () => {
    const { user, api } = await openStakeForm();

    await user.press(screen.getByRole('button', { name: 'Augmenter la mise' }));
    await user.press(screen.getByRole('button', { name: 'Miser 110 Fleez' }));

    expect(await screen.findByText(/Mise enregistrée/)).toBeOnTheScreen();
    expect(api.requests.find(({ route }) => route === 'POST /game/stakes')?.body).toEqual({
      predictionId: 'lyon-2027-01-12',
      lineId: 'lyon-metro-a',
      amount: 110,
    });
  });

  it.each(['0', '41', '1.5', '1e1'])('refuses %s with a balance of 40', async (text) => {
    const { user } = await openStakeForm({ me: { fleezBalance: 40 } });

    await user.paste(screen.getByLabelText('Mise en Fleez'), text);

    expect(screen.getByText('Misez entre 1 et 40 Fleez.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Miser' })).toBeDisabled();
  });

  it('keeps the amount after a refusal', async () => {
    const routes = { 'POST /game/stakes': () => replyWithError(409, 'INSUFFICIENT_FLEEZ') };
    const { user } = await openStakeForm({ routes });

    await user.press(screen.getByRole('button', { name: 'Miser 100 Fleez' }));

    expect(await screen.findByText('Vous n’avez pas assez de Fleez.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mise en Fleez')).toHaveDisplayValue('100');
  });

  it('sends a signed-out rider to Sign-in', async () => {
    const { user } = await openStakeForm({ isSignedIn: false });

    await user.press(screen.getByRole('button', { name: 'Miser 100 Fleez' }));

    expect(router.push).toHaveBeenCalledWith('/sign-in');
  });
});

describe('the Game tab', () => {
  const closedPrediction = buildPrediction({
    status: 'closed',
    candidates: [buildCandidate('A', { score: 4, poolFleez: 350 })],
  });
  const tomorrowPrediction = buildPrediction({ id: 'lyon-2027-01-13' });

  it("opens on tomorrow's question once today's is closed", async () => {
    await renderGame({ game: { todayPrediction: closedPrediction, tomorrowPrediction } });

    expect(await screen.findByText(/galérer demain/)).toBeOnTheScreen();
  });

  it('opens on the live standings for a rider who staked today', async () => {
    const todayPrediction = { ...closedPrediction, myStake: buildStake() };

    await renderGame({ game: { todayPrediction, tomorrowPrediction } });

    expect(
      await screen.findByLabelText('100 Fleez sur Métro A, Votre ligne est en tête, 200 couronnes'),
    ).toBeOnTheScreen();
  });

  it('offers no line once the closing time has passed, even with cached data', async () => {
    const todayPrediction = buildPrediction({ closesAt: '2020-01-01T08:00:00.000Z' });

    await renderGame({ game: { todayPrediction } });

    expect(await screen.findByText(/En direct/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it('shows the 7-day score of a candidate while nobody has staked', async () => {
    const candidates = [buildCandidate('A', { poolFleez: 0, recentScore: 41, recentWinCount: 2 })];

    await renderGame({
      game: { todayPrediction: buildPrediction({ totalPoolFleez: 0, candidates }) },
    });

    expect(
      await screen.findByLabelText('Métro A, 41 pts en 7 jours, 2× en tête'),
    ).toBeOnTheScreen();
  });

  it('offers no line to a rider without Fleez', async () => {
    await renderGame({ me: { fleezBalance: 0 } });

    expect(await screen.findByText(/plus de Fleez/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it.each([
    ['won', 'lyon-metro-a', 'Métro A a le plus galéré.'],
    ['lost', 'lyon-metro-b', 'Métro B a le plus galéré. Vous aviez misé 100 Fleez sur Métro A.'],
    ['refunded', null, 'Aucun pépin sur les lignes en jeu. Vos 100 Fleez vous sont rendus.'],
  ] as const)("explains yesterday's %s stake", async (outcome, winningLineId, text) => {
    const myStake = buildStake({ outcome });
    const yesterdayPrediction = buildPrediction({ status: 'settled', winningLineId, myStake });

    await renderGame({ game: { yesterdayPrediction } });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it("adds the rider's own rank under the leading players", async () => {
    const leader = { id: 'user-2', displayName: 'Terminus', mascotId: 'cat', crownsMonth: 90 };
    const leaderboards = { ...EMPTY_LEADERBOARDS, users: [{ ...leader, rank: 1 }], myRank: 73 };
    const routes = { 'GET /game/leaderboards': leaderboards };
    const { user } = await renderGame({ me: { crownsMonth: 5 }, routes });

    await user.press(await screen.findByRole('tab', { name: 'Joueurs' }));

    expect(screen.getByLabelText('N° 73, Strapontin, 5 couronnes, Vous')).toBeOnTheScreen();
  });

  it('says that a network without a timetable has no game', async () => {
    await renderGame({ routes: { 'GET /game': () => replyWithError(404, 'NETWORK_UNAVAILABLE') } });

    expect(await screen.findByText('Pas encore de jeu sur ce réseau')).toBeOnTheScreen();
  });
});
