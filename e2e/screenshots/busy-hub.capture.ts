import type { Stop } from '@/api/schemas';

import { createEmail, expect, test } from '../support/fixtures';
import { openReportSheet } from '../support/report-sheet';
import { createReport } from '../support/reports';
import type { Rider } from '../support/rider';

// These steps hold on the sample network and on a real feed. With E2E_GTFS, set E2E_NOW to an
// instant that the feed's calendar covers.
const NOW = process.env.E2E_NOW ?? '2026-01-13T07:10:00Z';
const NETWORK_ID = 'ile-de-france';
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

test.use({ hasDemoActivity: false });

async function captureScreens(rider: Rider, stop: Stop, destination: Stop) {
  const { page } = rider;
  const captureScreen = (name: string) =>
    rider.capture(`hub-${page.viewportSize()?.width}-${name}`);
  const departures = page.getByRole('button', { name: /^(Métro|RER|Tram|Bus) .* vers/ });
  const options = page.getByRole('button', { name: /, de \d\d:\d\d à / });

  await expect(page.getByRole('button', { name: /^Arrêt / }).first()).toBeAttached();
  await captureScreen('map');

  const sheet = await openReportSheet(page);
  await sheet.getByRole('radio', { name: 'Retard' }).click();
  await sheet.getByRole('checkbox', { name: 'Métro 1', exact: true }).check();
  await captureScreen('report-sheet');

  await rider.goto('/nearby');
  await expect(departures.first()).toBeVisible();
  await captureScreen('nearby');

  await rider.goto(`/stops/${stop.id}`);
  await expect(departures.first()).toBeVisible();
  await captureScreen('stop');

  await rider.goto('/lines/ile-de-france-rer-b');
  await expect(page.getByRole('button', { name: /^Denfert/ })).toBeAttached();
  await captureScreen('line');
  await page.getByRole('button', { name: /^Denfert/ }).scrollIntoViewIfNeeded();
  await captureScreen('line-stops');

  await rider.goto(`/journeys?to=${destination.id}&toName=${destination.name}`);
  await expect(options.first()).toBeVisible();
  await captureScreen('journeys');
  await options.first().click();
  await captureScreen('journey');
}

test('densest screens at Châtelet', async ({ api, openRider }) => {
  test.slow();
  await api.setClock(NOW);
  const stop = await api.findStop(NETWORK_ID, 'Châtelet');
  const destination = await api.findStop(NETWORK_ID, 'Porte de Versailles');
  const position = { lat: stop.lat + 0.0001, lng: stop.lng };
  const lineIds = ['ile-de-france-metro-4', 'ile-de-france-rer-b'];
  await createReport(api, { networkId: NETWORK_ID, stopId: stop.id, lineIds, ...position });

  for (const viewport of VIEWPORTS) {
    const email = createEmail();
    const rider = await openRider({ network: NETWORK_ID, position, viewport, email });
    await captureScreens(rider, stop, destination);
    await rider.page.close();
  }
});
