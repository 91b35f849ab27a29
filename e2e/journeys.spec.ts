import { expect, test } from './support/fixtures';
import { BELLECOUR, createReport } from './support/reports';

test.use({ hasOwnServer: true });

test('a rider plans a route, avoids a line with an incident and reads it offline', async ({
  api,
  openRider,
}) => {
  const rider = await openRider({ position: BELLECOUR, path: '/journeys' });
  const { page } = rider;
  const options = page.getByRole('button', { name: /, de \d\d:\d\d à / });
  await page.getByRole('button', { name: /^Arrivée/ }).click();
  await page.getByRole('searchbox').fill('charpennes');
  await page
    .getByRole('button', { name: /^Charpennes/ })
    .first()
    .click();
  await expect(options.first()).toHaveAccessibleName(/^Métro A, \d+ min/);

  await createReport(api, { type: 'incident' });
  await expect(options.first()).toHaveAccessibleName(/1 signalement$/);
  await expect(options.nth(1)).toHaveAccessibleName(/Évite Métro A, (\+\d+ min|Aussi rapide)/);

  await options.first().click();
  await page.getByRole('button', { name: 'Éviter cette ligne : Métro A' }).click();
  await expect(page.getByRole('button', { name: 'Ne plus éviter Métro A' })).toBeVisible();
  await expect(options.first()).toHaveAccessibleName(/^(?!.*Métro A).*(\+\d+ min|Aussi rapide)/);
  await options.first().click();
  await expect(page.getByRole('group', { name: 'Carte de l’itinéraire' })).toBeVisible();

  await page.route(`${api.url}/**`, (route) => route.abort());
  await rider.goto('/journeys');
  await expect(page.getByText(/^Mis à jour /)).toBeVisible();
  await options.first().click();
  await expect(page.getByText(/^Hors ligne · mis à jour/).last()).toBeVisible();
  await expect(page.getByRole('group', { name: /^\d\d:\d\d, Charpennes/ })).toBeVisible();
});
