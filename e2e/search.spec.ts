import { createEmail, expect, test } from './support/fixtures';
import { BELLECOUR } from './support/reports';

test('a rider searches for a line from the map and sees its branches', async ({ openRider }) => {
  const { page } = await openRider({ network: 'ile-de-france' });

  await page.getByRole('button', { name: /^Rechercher un arrêt/ }).click();
  await page.getByRole('searchbox').fill('rer a');
  await page.getByRole('button', { name: /^RER A, / }).click();

  await expect(page.getByRole('heading', { name: 'RER A' })).toBeVisible();
  await expect(page.getByRole('button', { name: /, terminus/ })).toHaveCount(4);
});

test('a search result opens the routes to its stop', async ({ openRider }) => {
  const { page } = await openRider({ position: BELLECOUR, path: '/search' });
  await page.getByRole('searchbox').fill('charpennes');

  await page.getByRole('button', { name: /^Itinéraire vers Charpennes/ }).click();

  await expect(page.getByRole('button', { name: /^Métro A, \d+ min/ }).first()).toBeVisible();
});

test('a line opens the report sheet with that line selected', async ({ openRider }) => {
  const path = '/lines/lyon-metro-d';
  const { page } = await openRider({ position: BELLECOUR, email: createEmail(), path });

  await page.getByRole('button', { name: 'Signaler sur cette ligne' }).click();

  await expect(page.getByRole('checkbox', { name: 'Métro D', exact: true })).toBeChecked();
});
