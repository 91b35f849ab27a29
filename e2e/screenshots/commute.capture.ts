import type { Line, Stop } from '@/api/schemas';

import { createEmail } from '../support/api-client';
import {
  COMMUTE,
  findFavoriteStatuses,
  restartWithoutNetwork,
  startWithFavorites,
  waitUntilSaved,
} from '../support/favorites';
import { expect, test } from '../support/fixtures';
import { openReportSheet } from '../support/report-sheet';
import { BELLECOUR, createReport } from '../support/reports';

const FAVORITE_LINE_IDS = ['lyon-metro-a', 'lyon-metro-c', 'lyon-tram-t1'];

test('commute', async ({ api, openRider }) => {
  await Promise.all([createReport(api), createReport(api), createReport(api)]);
  const rider = await openRider({ email: createEmail(), position: BELLECOUR, path: '/favorites' });
  const { page } = rider;
  await expect(page.getByText('Ajouter une ligne')).toBeVisible();
  await rider.capture('favorites-empty');

  const stops = [await api.findStop('lyon', 'Bellecour')];
  await startWithFavorites(rider, { lineIds: FAVORITE_LINE_IDS, stops, ...COMMUTE });
  await expect(page.getByText(/^Départ \d/)).toBeVisible();
  await rider.capture('commute-map');
  await page.getByRole('button', { name: 'Afficher les couleurs des lignes' }).click();
  await rider.capture('commute-map-line-colors');
  await waitUntilSaved(rider, ['main-stops', 'journeys', 'departures', 'line-statuses']);

  await rider.goto('/traffic');
  await expect(page.getByLabel(/^Métro A, Très perturbé/)).toBeVisible();
  await rider.capture('traffic');
  await page.getByRole('searchbox').fill('Z');
  await rider.capture('traffic-no-match');
  await rider.goto('/lines/lyon-metro-a');
  await expect(page.getByText('Très perturbé').last()).toBeVisible();
  await rider.capture('line-status');
  await rider.goto('/favorites');
  await expect(page.getByLabel('Travail, Charpennes')).toBeVisible();
  await rider.capture('favorites');
  await rider.goto('/search');
  await expect(page.getByLabel('Domicile, Bellecour')).toBeVisible();
  await rider.capture('search-favorites');

  await restartWithoutNetwork(rider);
  await expect(findFavoriteStatuses(page)).toHaveAccessibleName(/Mis à jour/);
  await rider.capture('commute-map-offline');
  const sheet = await openReportSheet(page);
  await expect(sheet.getByText(/^Hors ligne/)).toBeVisible();
  await rider.capture('report-sheet-saved-stops');
});

test.describe('with 500 active reports in Île-de-France', () => {
  test.use({ hasDemoActivity: false, hasOwnServer: true });
  const REPORT_COUNT = 500;
  const BATCH_SIZE = 10;
  const TYPES = ['delay', 'crowding', 'works', 'delay', 'anomaly', 'incident', 'crowding'] as const;

  // E2E_GTFS=ile-de-france=<zip> replaces the sample network with the operator's feed.
  test('busy map', async ({ api, openRider }) => {
    test.setTimeout(600_000);
    const networkId = 'ile-de-france';
    const { items: stops } = await api.get<{ items: Stop[] }>(`/main-stops?network=${networkId}`);
    const { items: lines } = await api.get<{ items: Line[] }>(`/lines?network=${networkId}`);
    // Disruptions concentrate on a few lines: every fourth rail line gets most of the reports.
    const railLines = lines.filter(({ mode }) => mode !== 'bus');
    const targets = stops.flatMap((stop) =>
      stop.lineIds
        .filter((lineId, index) => {
          const rank = railLines.findIndex(({ id }) => id === lineId);
          return rank === -1 ? index === stop.lineIds.length - 1 : rank % 4 === 0;
        })
        .map((lineId) => ({ lineIds: [lineId], stopId: stop.id, lat: stop.lat, lng: stop.lng })),
    );
    for (let offset = 0; offset < REPORT_COUNT; offset += BATCH_SIZE) {
      const indexes = Array.from({ length: BATCH_SIZE }, (_, index) => offset + index);
      await Promise.all(
        indexes.map((index) =>
          createReport(api, {
            networkId,
            type: TYPES[index % TYPES.length],
            ...targets[(index * 7) % targets.length],
          }),
        ),
      );
    }

    const rider = await openRider({ network: networkId });
    const lineIds = ['ile-de-france-metro-1', 'ile-de-france-rer-b'];
    await startWithFavorites(rider, { lineIds }, networkId);
    await expect(rider.page.getByText('500 signalements')).toBeVisible();
    await waitUntilSaved(rider, ['lines', 'line-geometries', 'main-stops', 'live-reports', 'line']);
    const savedBytes = await rider.page.evaluate(
      () => new Blob([localStorage.getItem('pepin-queries') ?? '']).size,
    );
    console.info(`Saved query cache: ${savedBytes} bytes`);
    await rider.capture('map-500-reports');
    await rider.page.getByTestId('map').hover({ position: { x: 160, y: 300 } });
    await rider.page.mouse.wheel(0, 900);
    await rider.capture('map-500-reports-zoomed-out');
    await rider.page.getByRole('button', { name: 'Afficher les couleurs des lignes' }).click();
    await rider.capture('map-500-reports-line-colors');
    await rider.goto('/traffic');
    await expect(rider.page.getByText('Mes lignes')).toBeVisible();
    await rider.capture('traffic-500-reports');
  });
});
