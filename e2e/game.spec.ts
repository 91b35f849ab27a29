import type { User } from '@/api/schemas';

import { createEmail, expect, test } from './support/fixtures';
import { placeStake, reportLines, runJobsAt } from './support/game';

const LINE_A = 'lyon-metro-a';
const LINE_B = 'lyon-metro-b';

// The year is ahead of any real clock, so the server has not closed these months at start-up.
test('check 10: stakes of 100 and 300 on the winner, in a pool of 800, win 200 and 600 crowns', async ({
  api,
  openRider,
}) => {
  await api.setClock('2040-01-10T08:00:00+01:00');
  const otherWinner = await api.signIn();
  await placeStake(otherWinner, LINE_A, 300);
  await placeStake(await api.signIn(), LINE_B, 400);
  const { page } = await openRider({ email: createEmail(), path: '/game' });

  await page.getByRole('radio', { name: /^Métro A/ }).click();
  await page.getByRole('button', { name: 'Miser 100 Fleez' }).click();
  await expect(page.getByRole('group', { name: '900 Fleez' })).toBeVisible();
  await reportLines(api, [LINE_A]);
  await runJobsAt(api, '2040-01-10T23:59:00+01:00');
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Bien vu' })).toBeVisible();
  await expect(page.getByRole('group', { name: '200 couronnes ce mois-ci' })).toBeVisible();
  expect(await otherWinner.get<User>('/me')).toMatchObject({ crownsMonth: 600 });
});

test('check 11: month end resets the crowns and lists 5 ranked lines in the Hall of Shame', async ({
  api,
  openRider,
}) => {
  await api.setClock('2040-01-31T08:00:00+01:00');
  const email = createEmail();
  const player = await api.signIn(email);
  await placeStake(player, LINE_A, 100);
  await reportLines(api, [LINE_A], 2);
  await reportLines(api, [LINE_A, LINE_B, 'lyon-metro-c', 'lyon-metro-d', 'lyon-tram-t1']);
  await reportLines(api, ['lyon-tram-t2']);

  await runJobsAt(api, '2040-01-31T23:59:00+01:00');

  const { page } = await openRider({ email, path: '/game' });
  await expect(page.getByRole('group', { name: '0 couronne ce mois-ci' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^N° \d, .* pts?$/ })).toHaveCount(5);
  await expect(page.getByRole('button', { name: 'N° 1, Métro A, 3 pts' })).toBeVisible();
  expect(await player.get<User>('/me')).toMatchObject({ crownsMonth: 0, crownsTotal: 100 });
});

test('a rider creates a pack that another rider finds and joins', async ({ openRider }) => {
  const founder = await openRider({ email: createEmail(), path: '/packs' });
  await founder.page.getByRole('button', { name: 'Créer une meute' }).click();
  await founder.page.getByRole('textbox', { name: 'Nom de la meute' }).fill('Les Lève-Tôt');
  await founder.page.getByRole('button', { name: 'Créer la meute' }).click();
  await expect(founder.page.getByRole('button', { name: 'Quitter la meute' })).toBeVisible();
  const { page } = await openRider({ email: createEmail(), path: '/packs' });

  await page.getByPlaceholder('Chercher une meute').fill('leve');
  await page.getByRole('button', { name: /Les Lève-Tôt/ }).click();
  await page.getByRole('button', { name: 'Rejoindre la meute' }).click();

  await expect(page.getByText('2/20', { exact: true })).toBeVisible();
});
