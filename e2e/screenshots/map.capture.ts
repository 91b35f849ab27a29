import type { Schemas } from '@/api/schemas';

import { expect, test } from '../support/fixtures';
import { BELLECOUR, createReport } from '../support/reports';

const CHATELET = { lat: 48.8587, lng: 2.3474 };

test('onboarding', async ({ openRider }) => {
  const rider = await openRider({ network: null });
  const { page } = rider;
  await expect(page.getByRole('button', { name: /Lyon/ })).toBeVisible();
  await rider.capture('onboarding-network');

  await page.route('**/networks', async (route) => {
    const { items } = await rider.api.get<{ items: Schemas['Network'][] }>('/networks');
    const networks = items.map((item) => ({ ...item, isAvailable: item.id !== 'toulouse' }));
    await route.fulfill({ response: await route.fetch(), json: { items: networks } });
  });
  await page.reload();
  await expect(page.getByText('Bientôt disponible')).toBeVisible();
  await rider.capture('onboarding-network-unavailable');

  await page.getByRole('button', { name: /Lyon/ }).click();
  await rider.capture('onboarding-location');

  await page.getByRole('button', { name: 'Activer la position' }).click();
  await expect(page.getByTestId('map')).toBeVisible();
  await rider.capture('onboarding-location-denied');
});

test('map without a position', async ({ openRider }) => {
  const rider = await openRider();
  const { page } = rider;
  await expect(page.getByText(/^\d+ signalements$/)).toBeVisible();
  await rider.capture('map-no-position');

  await page.getByRole('button', { name: 'Centrer sur ma position' }).click();
  await expect(page.getByText('Position désactivée')).toBeVisible();
  await rider.capture('map-location-off');
  await page.getByRole('button', { name: 'Annuler' }).click();

  await page.getByRole('button', { name: /Voir la liste/ }).click();
  await rider.capture('report-list');

  await page.getByRole('button', { name: 'Filtres' }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Métro A' }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Tram T1' }).click();
  await rider.capture('map-filters');
  await page.getByRole('dialog').getByRole('button', { name: 'Fermer' }).click();
  await rider.capture('report-list-filtered');

  await page.getByRole('button', { name: 'Retour' }).click();
  await rider.capture('map-line-filter');
});

test('map at Châtelet', async ({ openRider }) => {
  const rider = await openRider({ network: 'ile-de-france', position: CHATELET });
  await expect(rider.page.getByRole('button', { name: /^Arrêt / }).first()).toBeAttached();
  await rider.capture('map');

  await rider.page.getByTestId('map').hover({ position: { x: 160, y: 300 } });
  await rider.page.mouse.wheel(0, 900);
  await rider.capture('map-zoomed-out');

  await rider.setOffline(true);
  await expect(rider.page.getByText(/^Hors ligne/)).toBeVisible();
  await rider.capture('map-offline');
});

test('unknown link', async ({ openRider }) => {
  const rider = await openRider({ path: '/unknown' });
  await expect(rider.page.getByRole('button', { name: 'Retour à la carte' })).toBeVisible();
  await rider.capture('unknown-link');
});

test('crash fallback', async ({ openRider }) => {
  const rider = await openRider({ path: '/unknown' });
  rider.allowConsoleError(/TypeError/);
  await rider.page.route('**/networks', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [null] } }),
  );
  await rider.goto('/');
  await expect(rider.page.getByRole('button', { name: 'Relancer' })).toBeVisible();
  await rider.capture('crash-fallback');
});

test.describe('without demo activity', () => {
  test.use({ hasDemoActivity: false, hasOwnServer: true });

  test('empty, cluster and no match', async ({ api, openRider }) => {
    const rider = await openRider({ position: BELLECOUR });
    const { page } = rider;
    await expect(page.getByText('Aucun signalement')).toBeVisible();
    await rider.capture('map-empty');
    await page.getByRole('button', { name: /Voir la liste/ }).click();
    await rider.capture('report-list-empty');
    await page.getByRole('button', { name: 'Retour' }).click();

    await createReport(api, { type: 'crowding' });
    await createReport(api, { type: 'delay', note: 'Rame à quai depuis dix minutes.' });
    await page.getByRole('button', { name: 'Groupe de 2 signalements' }).click();
    await rider.capture('map-cluster-list');
    await page.getByRole('dialog').getByRole('button', { name: 'Fermer' }).click();

    await page.getByRole('checkbox', { name: 'Incident' }).click();
    await rider.capture('map-no-match');
    await page.getByRole('button', { name: /Voir la liste/ }).click();
    await rider.capture('report-list-no-match');
  });
});
