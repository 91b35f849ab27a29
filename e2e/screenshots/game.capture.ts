import type { Page } from '@playwright/test';
import { addHours, subMinutes } from 'date-fns';

import type { PackSummary } from '@/api/packs';

import { createEmail, expect, test } from '../support/fixtures';
import { getOpenPrediction, placeStake, reportLines, runJobsAt } from '../support/game';
import { createReportAs } from '../support/reports';
import { createNamedAccount } from '../support/sign-in';

const DEMO_EMAIL = 'rider@pepin.test';

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

async function showGame(page: Page, expectedText: string | RegExp) {
  await page.goto('/game');
  await expect(page.getByText(expectedText).first()).toBeVisible();
}

test('a day of the game', async ({ api, openRider }) => {
  const { closesAt, settlesAt, candidateLineIds } = await getOpenPrediction(api);
  const [firstLineId = '', secondLineId = ''] = candidateLineIds;
  await runJobsAt(api, subMinutes(closesAt, 85).toISOString());
  const loserEmail = await createNamedAccount(api, 'Mauvaise Pioche');
  await placeStake(await api.signIn(loserEmail), firstLineId, 50);
  const rider = await openRider({ email: DEMO_EMAIL, path: '/game' });
  const { page } = rider;

  await expect(page.getByRole('radio')).toHaveCount(5);
  await rider.capture('game-open');
  await page.getByRole('radio').nth(1).click();
  await rider.capture('game-stake-form');
  await page.getByRole('textbox', { name: 'Mise en Fleez' }).fill('800');
  await rider.capture('game-stake-invalid');
  await page.getByRole('textbox', { name: 'Mise en Fleez' }).fill('100');
  await page.getByRole('button', { name: 'Miser 100 Fleez' }).click();
  await expect(page.getByText('Votre choix')).toBeVisible();
  await rider.capture('game-staked');

  await api.setClock(addHours(closesAt, 9).toISOString());
  await reportLines(api, [secondLineId], 12);
  await showGame(page, 'Votre ligne est en tête');
  await rider.capture('game-live');

  await runJobsAt(api, addHours(settlesAt, 8).toISOString());
  await showGame(page, 'Bien vu');
  await expect(page.getByText('jours d’affilée')).toBeVisible();
  await rider.capture('game-won');
  await page.getByRole('button', { name: 'Mes mises' }).click();
  await rider.capture('game-past-stakes');

  const loser = await openRider({ email: loserEmail, path: '/game' });
  await scrollToHeading(loser.page, 'Raté');
  await loser.capture('game-lost');
});

test('rankings and rules', async ({ openRider }) => {
  const rider = await openRider({ path: '/game' });
  const { page } = rider;

  await expect(page.getByRole('radio')).toHaveCount(5);
  await rider.capture('game-signed-out');
  await scrollToHeading(page, 'Classement du mois');
  await rider.capture('game-leaderboard');
  await scrollToHeading(page, 'Hall of Shame');
  await rider.capture('game-hall-of-shame');
  await page.getByRole('button', { name: 'Règles du jeu' }).click();
  await rider.capture('game-rules');
  await rider.goto('/hall-of-shame');
  await page.getByRole('radio').last().click();
  await rider.capture('hall-of-shame');

  const player = await openRider({ email: DEMO_EMAIL, path: '/leaderboards' });
  await player.page.getByRole('tab', { name: 'Joueurs' }).click();
  await player.capture('leaderboards');
  await scrollToHeading(player.page, 'Palmarès');
  await player.capture('leaderboards-past-winners');
});

test('packs', async ({ api, openRider }) => {
  const rider = await openRider({ email: createEmail(), path: '/packs' });
  const { page } = rider;

  await expect(page.getByText('Team Strapontin')).toBeVisible();
  await rider.capture('packs');
  await page.getByRole('button', { name: 'Créer une meute' }).click();
  await page.getByRole('textbox', { name: 'Nom de la meute' }).fill('Team Strapontin');
  await page.getByRole('button', { name: 'Créer la meute' }).click();
  await expect(page.getByText('déjà pris')).toBeVisible();
  await rider.capture('pack-name-taken');

  const { items } = await api.get<{ items: PackSummary[] }>('/packs');
  await rider.goto(`/packs/${items[0]?.id}`);
  await expect(page.getByRole('button', { name: 'Rejoindre la meute' })).toBeVisible();
  await rider.capture('pack');
});

test('a new badge', async ({ api, openRider }) => {
  const email = await createNamedAccount(api, 'Premier Ticket');
  await createReportAs(await api.signIn(email));
  const rider = await openRider({ email });

  await expect(rider.page.getByText('Nouveau badge')).toBeVisible();
  await rider.capture('badge-celebration');
  await rider.page.getByRole('button', { name: /^Nouveau badge/ }).click();
  await rider.page.getByRole('tab', { name: 'Profil' }).click();
  await scrollToHeading(rider.page, 'Badges');
  await rider.capture('badge-grid');
  await rider.page.getByRole('button', { name: /^Premier pépin/ }).click();
  await rider.capture('badge-detail');
});

test.describe('without demo activity', () => {
  test.use({ hasDemoActivity: false });

  test('a refund, an empty balance and empty rankings', async ({ api, openRider }) => {
    await api.setClock('2040-01-10T08:00:00+01:00');
    const email = await createNamedAccount(api, 'Fauché du Matin');
    const player = await api.signIn(email);
    await placeStake(player, 'lyon-metro-a', 500);
    await runJobsAt(api, '2040-01-10T23:59:00+01:00');
    const rider = await openRider({ email, path: '/game' });

    await scrollToHeading(rider.page, 'Mise remboursée');
    await rider.capture('game-refunded');
    await scrollToHeading(rider.page, 'Hall of Shame');
    await rider.capture('game-empty-rankings');
    await rider.goto('/packs');
    await expect(rider.page.getByText('Aucune meute pour l’instant')).toBeVisible();
    await rider.capture('packs-empty');

    await api.setClock('2040-01-11T08:00:00+01:00');
    await rider.page.route('**/me', (route) =>
      route.fulfill({ json: { ...player.user, fleezBalance: 0 } }),
    );
    await showGame(rider.page, 'plus de Fleez');
    await rider.capture('game-no-fleez');
  });
});
