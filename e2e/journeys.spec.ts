import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { BELLECOUR, createReport } from './support/reports';

const PATH_TO_CHARPENNES = '/journeys?to=45.7703,4.8633&toName=Charpennes';

const findOptions = (page: Page) => page.getByRole('button', { name: /, de \d\d:\d\d à / });

test.describe('on a server with no other report', () => {
  test.use({ hasOwnServer: true });

  test('a rider plans a route and avoids a line with an incident', async ({ api, openRider }) => {
    // The demo delays, and so the ranking of the options, depend on the time.
    await api.setClock('2027-01-12T07:00:00Z');
    const { page } = await openRider({ position: BELLECOUR, path: '/journeys' });
    const options = findOptions(page);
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
  });
});

test('the route opened last stays readable offline', async ({ api, openRider }) => {
  const rider = await openRider({ position: BELLECOUR, path: PATH_TO_CHARPENNES });
  const { page } = rider;
  const options = findOptions(page);
  await options.first().click();
  await expect(page.getByRole('group', { name: 'Carte de l’itinéraire' })).toBeVisible();

  await page.route(`${api.url}/**`, (route) => route.abort());
  await rider.goto('/journeys');
  await expect(page.getByText(/^Mis à jour /)).toBeVisible();
  await options.first().click();
  await expect(page.getByText(/^Hors ligne · mis à jour/).last()).toBeVisible();
  await expect(page.getByRole('group', { name: /^\d\d:\d\d, Charpennes/ }).last()).toBeVisible();
});
