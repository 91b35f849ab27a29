import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/schemas';

import type { ApiClient } from '../support/api-client';
import { createEmail, expect, test } from '../support/fixtures';
import { BELLECOUR } from '../support/reports';

type DepartureList = Schemas['DepartureList'];

const NEAR_CHATELET = { lat: 48.8599, lng: 2.3466 };
const CHATELET_RER = '/departures?network=ile-de-france&stopId=ile-de-france-chatelet&modes=rer';

const getRows = (page: Page) => page.getByRole('button', { name: /^(Métro|RER|Tram|Bus) .* vers/ });

/** Replaces fields of every list, for the states that a sample network never reaches. */
async function overrideList(
  page: Page,
  getOverrides: (list: DepartureList) => Partial<DepartureList>,
) {
  await page.route(/\/departures\?/, async (route) => {
    const response = await route.fetch();
    const list = (await response.json()) as DepartureList;
    await route.fulfill({ response, json: { ...list, ...getOverrides(list) } });
  });
  await page.getByRole('button', { name: 'Actualiser' }).click();
}

async function disruptTrains(api: ApiClient) {
  const { items } = await api.get<DepartureList>(CHATELET_RER);
  const [, cancelled, delayed] = items
    .filter((item) => !item.cancelled)
    .map((item) => item.departureKey);
  await api.post('/dev/feed/cancel', { networkId: 'ile-de-france', departureKey: cancelled });
  await api.post('/dev/feed/delay', {
    networkId: 'ile-de-france',
    departureKey: delayed,
    delayMin: 4,
  });
  return { cancelled, delayed };
}

test('nearby and departure', async ({ api, openRider }) => {
  const { cancelled, delayed } = await disruptTrains(api);
  const rider = await openRider({
    network: 'ile-de-france',
    position: NEAR_CHATELET,
    email: createEmail(),
    path: '/nearby',
  });
  const { page } = rider;
  await expect(getRows(page).first()).toBeVisible();
  await rider.capture('nearby');

  await getRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(page.getByText(/^Ce sont tous les départs/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await rider.capture('nearby-last-page');

  await rider.api.post('/alerts', {
    networkId: 'ile-de-france',
    departureKey: delayed,
    walkMin: 1,
  });
  await page.reload();
  await page.getByRole('checkbox', { name: 'RER' }).click();
  await expect(page.getByText('Supprimé').first()).toBeVisible();
  await rider.capture('nearby-trains');

  await rider.goto(`/departures/${delayed}`);
  await expect(page.getByText('Arrêts desservis')).toBeVisible();
  await rider.capture('departure');

  await rider.goto(`/departures/${cancelled}`);
  await expect(page.getByText('Départ suivant')).toBeVisible();
  await rider.capture('departure-cancelled');

  await rider.goto('/departures/ile-de-france-chatelet~unknown');
  await expect(page.getByText('Ce départ n’est plus annoncé')).toBeVisible();
  await rider.capture('departure-unknown');
});

test('nearby without a stop', async ({ openRider }) => {
  const rider = await openRider({ path: '/nearby' });
  await expect(rider.page.getByText('Choisissez un arrêt')).toBeVisible();
  await rider.capture('nearby-pick-stop');

  await rider.page.getByRole('button', { name: /^Bellecour/ }).click();
  await expect(getRows(rider.page).first()).toBeVisible();
  await rider.capture('nearby-picked-stop');

  const distantRider = await openRider({ path: '/nearby', position: { lat: 45.9, lng: 4.7 } });
  await expect(distantRider.page.getByText('Aucun arrêt à moins de 800 m')).toBeVisible();
  await distantRider.capture('nearby-no-stop');
});

test('nearby by data source', async ({ openRider }) => {
  const rider = await openRider({ position: BELLECOUR, path: '/nearby' });
  const { page } = rider;
  await expect(getRows(page).first()).toBeVisible();

  await overrideList(page, () => ({ source: 'realtime' }));
  await expect(page.getByText(/^Temps réel ·/)).toBeVisible();
  await rider.capture('nearby-live');

  await overrideList(page, ({ items }) => ({
    source: 'scheduled',
    items: items.map((item) => ({
      ...item,
      expectedAt: item.scheduledAt,
      delayMin: 0,
      liveUntil: null,
      airConditioned: null,
    })),
  }));
  await expect(page.getByText('Horaires théoriques')).toBeVisible();
  await rider.capture('nearby-scheduled');

  await rider.setOffline(true);
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Actualiser' }).click();
  await expect(page.getByText(/^Hors ligne/)).toBeVisible();
  await rider.capture('nearby-offline');

  await rider.setOffline(false);
  const expectedAt = new Date(Date.now() + 4 * 3_600_000).toISOString();
  await overrideList(page, ({ items }) => ({
    source: 'scheduled',
    items: [],
    firstDeparture: {
      ...items[0],
      expectedAt,
      scheduledAt: expectedAt,
      catchable: true,
      catchableUntil: expectedAt,
      delayMin: 0,
      liveUntil: null,
    },
  }));
  await expect(page.getByText('Plus de départ pour l’instant')).toBeVisible();
  await rider.capture('nearby-service-ended');
});

test('nearby with no answer', async ({ openRider }) => {
  const rider = await openRider({ position: BELLECOUR });
  const { page } = rider;
  await page.route(/\/departures\?/, () => undefined);
  await page.getByRole('tab', { name: 'À proximité' }).click();
  await rider.capture('nearby-loading');

  await expect(page.getByText('Info indisponible')).toBeVisible({ timeout: 20_000 });
  await rider.capture('nearby-unavailable');
});

test('stop', async ({ openRider }) => {
  const rider = await openRider({ position: BELLECOUR, path: '/stops/lyon-bellecour' });
  await expect(getRows(rider.page).first()).toBeVisible();
  await rider.capture('stop');

  await rider.page.getByRole('tab', { name: /^Signalements/ }).click();
  await rider.capture('stop-reports');
});

test('nearby with a failing feed', async ({ api, openRider }) => {
  await api.post('/dev/feed/failure', { networkId: 'lyon', isFailing: true });
  await api.setClock(new Date(Date.now() + 6 * 60_000).toISOString());
  const rider = await openRider({ position: BELLECOUR, path: '/nearby' });
  await expect(rider.page.getByText('Temps réel indisponible')).toBeVisible();
  await rider.capture('nearby-stale');
});
