import { addHours } from 'date-fns';

import type { Report } from '@/api/schemas';

import type { ApiClient } from '../support/api-client';
import { expect, test } from '../support/fixtures';
import { createReport } from '../support/reports';

const NETWORK_ID = 'ile-de-france';
const LINE_ID = 'ile-de-france-rer-a';

test.use({ hasDemoActivity: false, hasOwnServer: true });

async function createStopReport(
  api: ApiClient,
  type: Report['type'],
  stopName: string,
  note?: string,
) {
  const { id: stopId, lat, lng } = await api.findStop(NETWORK_ID, stopName);
  await createReport(api, {
    networkId: NETWORK_ID,
    lineIds: [LINE_ID],
    stopId,
    lat,
    lng,
    type,
    note,
  });
}

function publishMessages(api: ApiClient) {
  const now = new Date();
  const items = [
    {
      id: 'signal-fault',
      lineIds: [LINE_ID],
      title: 'Trafic ralenti entre Nation et Vincennes',
      body: 'Une panne de signalisation allonge le temps de trajet d’environ 10 minutes.',
      severity: 'warning',
      from: addHours(now, -1),
      to: addHours(now, 2),
    },
    {
      id: 'works',
      lineIds: [LINE_ID],
      title: 'Travaux entre Sartrouville et Cergy le Haut',
      body: 'Des bus de remplacement desservent toutes les gares.',
      severity: 'blocking',
      from: addHours(now, 72),
      to: addHours(now, 96),
    },
  ];
  return api.post('/dev/feed/messages', { networkId: NETWORK_ID, items });
}

test('line', async ({ api, openRider }) => {
  await publishMessages(api);
  await createStopReport(api, 'delay', 'Auber', 'Train à l’arrêt depuis 5 minutes');
  await createStopReport(api, 'crowding', 'Châtelet');
  const rider = await openRider({ network: NETWORK_ID, path: `/lines/${LINE_ID}` });
  const { page } = rider;
  await expect(page.getByText('À venir')).toBeVisible();
  await rider.capture('line-messages');

  await page.getByRole('button', { name: /^La Défense/ }).scrollIntoViewIfNeeded();
  await rider.capture('line-reports');

  await page.getByRole('button', { name: /^Boissy/ }).scrollIntoViewIfNeeded();
  await rider.capture('line-branches');

  await rider.goto('/lines/ile-de-france-metro-14');
  await expect(page.getByText('Aucune perturbation annoncée')).toBeVisible();
  await rider.capture('line-no-disruption');

  await rider.goto('/sheets/filters');
  await page.getByRole('checkbox', { name: 'Travaux' }).last().click();
  await rider.goto(`/lines/${LINE_ID}`);
  await page.getByRole('status').getByText('2 masqués par vos filtres').scrollIntoViewIfNeeded();
  await rider.capture('line-filtered');

  await rider.goto('/lines/lyon-metro-d');
  await expect(page.getByText('Cette ligne est sur un autre réseau')).toBeVisible();
  await rider.capture('line-other-network');

  await rider.goto('/lines/ile-de-france-metro-99');
  await expect(page.getByText('Ligne introuvable')).toBeVisible();
  await rider.capture('line-not-found');

  const offlineRider = await openRider({ path: '/search' });
  await offlineRider.page.route(/\/(traffic-messages|lines\/lyon)/, (route) => route.abort());
  await offlineRider.page.getByRole('button', { name: 'Métro A', exact: true }).click();
  await expect(offlineRider.page.getByText('Info indisponible')).toBeVisible();
  await offlineRider.capture('line-sections-failing');
});
