import { expect, test } from '../support/fixtures';

test('search', async ({ openRider }) => {
  const rider = await openRider({ network: 'ile-de-france', path: '/search' });
  const { page } = rider;
  const field = page.getByRole('searchbox');
  await expect(page.getByRole('button', { name: 'RER A', exact: true })).toBeVisible();
  await rider.capture('search-empty');

  await field.fill('gare');
  await expect(page.getByText('Gare du Nord')).toBeVisible();
  await rider.capture('search-stops');

  await field.fill('rer');
  await expect(page.getByText('RER B')).toBeVisible();
  await rider.capture('search-lines');

  await field.fill('12 r rivoli');
  await expect(page.getByText('12 Rue de Rivoli')).toBeVisible();
  await rider.capture('search-addresses');

  await field.fill('hogwarts');
  await expect(page.getByText(/Aucun résultat/)).toBeVisible();
  await rider.capture('search-no-match');

  await field.fill('chatelet');
  await page.getByRole('button', { name: 'Itinéraire vers Châtelet' }).waitFor();
  await page.getByRole('button', { name: /^Châtelet/ }).click();
  await rider.goto('/search');
  await expect(page.getByText('Recherches récentes')).toBeVisible();
  await rider.capture('search-recent');

  await page.route('**/locations?*', (route) => route.abort());
  await field.fill('bastille');
  await expect(page.getByRole('button', { name: 'Réessayer' })).toBeVisible();
  await rider.capture('search-error');
});
