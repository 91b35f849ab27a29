import type { Schemas } from '@/api/schemas';

import { createEmail } from './support/api-client';
import {
  COMMUTE,
  findFavoriteStatuses,
  restartWithoutNetwork,
  startWithFavorites,
  waitUntilSaved,
} from './support/favorites';
import { expect, test } from './support/fixtures';
import { openReportSheet, pressAndHold } from './support/report-sheet';
import { BELLECOUR, createReport } from './support/reports';

test.describe('on a network with no other report', () => {
  test.use({ hasOwnServer: true });

  test('the board follows three riders’ reports, then their resolution', async ({
    api,
    openRider,
  }) => {
    await api.post('/dev/feed/messages', { networkId: 'lyon', items: [] });
    const { page } = await openRider();
    await page.getByRole('button', { name: /^Info trafic/ }).click();
    const firstRow = page.getByRole('button', { name: /^(Métro|Tram|Bus) \w+, / }).first();
    await expect(firstRow).toHaveAccessibleName('Métro A, Aucun signalement');
    const onLineD = { lineIds: ['lyon-metro-d'] };

    const { id } = await createReport(api, onLineD);
    await Promise.all([createReport(api, onLineD), createReport(api, onLineD)]);

    await expect(page.getByLabel('Métro D, Très perturbé, 3 signalements')).toBeVisible();

    await (await api.signIn()).post(`/reports/${id}/resolution-votes`);
    await (await api.signIn()).post(`/reports/${id}/resolution-votes`);

    await expect(page.getByLabel('Métro D, Perturbé, 2 signalements')).toBeVisible();
  });
});

test('from a cold start, a rider sees their line and reports a delay in two touches', async ({
  openRider,
}) => {
  const rider = await openRider({
    email: createEmail(),
    position: BELLECOUR,
    path: '/lines/lyon-metro-d',
  });
  const { page } = rider;
  await page.getByRole('button', { name: 'Ajouter Métro D aux favoris' }).click();

  await rider.goto('/');

  await expect(findFavoriteStatuses(page)).toHaveAccessibleName(
    /Métro D, (Aucun signalement|Perturbé|Très perturbé)/,
  );

  const sheet = await openReportSheet(page);
  const reportResponse = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/reports'),
  );
  await pressAndHold(sheet.getByRole('radio', { name: 'Retard' }));

  const report: Schemas['ReportDetail'] = await (await reportResponse).json();
  await rider.api.delete(`/reports/${report.id}`);
  expect(report).toMatchObject({ type: 'delay', lineIds: ['lyon-metro-d'], stopName: 'Bellecour' });
});

test('a signed-out rider saves home and work, and reverses the journey in one tap', async ({
  openRider,
}) => {
  const rider = await openRider({ position: BELLECOUR, path: '/favorites' });
  const { page } = rider;
  await page.getByRole('button', { name: /^Domicile/ }).click();
  await page.getByRole('button', { name: /^Ma position/ }).click();
  await page.getByRole('button', { name: /^Travail/ }).click();
  await page.getByRole('searchbox').fill('Charpennes');
  await page
    .getByRole('button', { name: /^Charpennes/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: /^Travail, Charpennes/ })).toBeVisible();
  await rider.goto('/');
  await expect(
    page.getByRole('button', { name: /^Vers le travail, Départ \d\d:\d\d/ }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Inverser le trajet' }).click();

  await expect(
    page.getByRole('button', { name: /^Vers le domicile, Départ \d\d:\d\d/ }),
  ).toBeVisible();
});

test('a cold start with no network, further along the line, keeps the commute', async ({
  api,
  openRider,
}) => {
  const bellecour = await api.findStop('lyon', 'Bellecour');
  const terminus = await api.findStop('lyon', 'Vaulx-en-Velin La Soie');
  const rider = await openRider({ email: createEmail(), position: BELLECOUR });
  const { page } = rider;
  await startWithFavorites(rider, { lineIds: ['lyon-metro-a'], stops: [bellecour], ...COMMUTE });
  await waitUntilSaved(rider, [
    'lines',
    'line-geometries',
    'line-statuses',
    'main-stops',
    'stop',
    'departures',
    'journeys',
  ]);

  await restartWithoutNetwork(rider);

  await expect(findFavoriteStatuses(page)).toHaveAccessibleName(/Métro A, .*Mis à jour/);
  await expect(
    page.getByRole('button', { name: /^Vers le travail, Départ.*Mis à jour/ }),
  ).toBeVisible();
  await expect(page.getByTestId('map').locator('[stroke-linejoin=round]').first()).toBeAttached();

  await rider.moveTo(terminus);
  await rider.goto('/');
  const sheet = await openReportSheet(page);

  await expect(sheet.getByRole('radio', { name: /^Vaulx-en-Velin La Soie/ })).toBeChecked();
  await expect(sheet.getByRole('checkbox', { name: 'Métro A' })).toBeChecked();
  await expect(sheet.getByText(/^Hors ligne, liste enregistrée/)).toBeVisible();

  await rider.goto('/stops/lyon-bellecour');

  await expect(page.getByRole('button', { name: /^Métro A vers/ }).first()).toBeVisible();
  await expect(page.getByRole('status').getByText(/^Hors ligne/)).toBeVisible();
});
