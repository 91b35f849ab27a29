import type { Page } from '@playwright/test';
import { roundToNearestMinutes } from 'date-fns';

import type { Schemas } from '@/api/schemas';

import { createAlert, listAlerts, listLaterDepartures, RUSH_HOUR } from './support/alerts';
import { createEmail, expect, test } from './support/fixtures';
import {
  grantNotifications,
  listLockScreenDepartures,
  listNotifications,
  tapNotification,
} from './support/notifications';

/** About 250 m from the platforms. */
const NORTH_OF_BELLECOUR = { lat: 45.76, lng: 4.8335 };
const BELL_NAME = 'Me dire quand partir';

function getOnlyItem<Item>(items: Item[]) {
  expect(items).toHaveLength(1);
  return items[0] as Item;
}

/** The OS counts on the page's clock, whose offset the lock screen's departure time gives. */
async function getScheduledTimes(page: Page, { departure }: Schemas['Alert']) {
  const lockScreen = getOnlyItem(await listLockScreenDepartures(page));
  const offsetMs = Date.parse(departure.expectedAt) - lockScreen.departureAtMs;
  return (await listNotifications(page)).map(({ fireAtMs }) =>
    roundToNearestMinutes(fireAtMs + offsetMs).toISOString(),
  );
}

test.beforeEach(({ api }) => api.setClock(RUSH_HOUR));

test('check 7: a delay of 5 min moves the alert and its notification 5 min later', async ({
  api,
  openRider,
}) => {
  const [{ departureKey }] = await listLaterDepartures(api, 'lyon', 'lyon-bellecour');
  const rider = await openRider({
    email: createEmail(),
    position: NORTH_OF_BELLECOUR,
    path: '/alerts',
  });
  const { page } = rider;
  await page.clock.install();
  await rider.goto(`/departures/${departureKey}`);
  await expect(page.getByText(/min à pied/).first()).toBeVisible();
  await page.getByRole('button', { name: BELL_NAME }).click();
  await page.getByRole('button', { name: 'Activer les notifications' }).click();
  await expect(page.getByText(/^Alerte réglée/)).toBeVisible();
  const alert = getOnlyItem(await listAlerts(rider.api));
  expect(await getScheduledTimes(page, alert)).toEqual([alert.notifyAt]);

  await api.post('/dev/feed/delay', { networkId: 'lyon', departureKey, delayMin: 5 });

  const shiftedAlert = getOnlyItem(await listAlerts(rider.api));
  expect(Date.parse(shiftedAlert.notifyAt) - Date.parse(alert.notifyAt)).toBe(300_000);
  await expect(async () => {
    await page.clock.fastForward('00:31');
    await expect
      .poll(() => listLockScreenDepartures(page), { timeout: 3_000 })
      .toMatchObject([{ delayText: `+${shiftedAlert.departure.delayMin} min` }]);
  }).toPass();
  expect(await getScheduledTimes(page, shiftedAlert)).toEqual([shiftedAlert.notifyAt]);
});

test('check 8: a third bell opens the Paywall, and a purchase sets it', async ({
  api,
  openRider,
}) => {
  const [first, second, third] = await listLaterDepartures(api, 'lyon', 'lyon-bellecour');
  const path = `/departures/${third.departureKey}`;
  const rider = await openRider({ email: createEmail(), position: NORTH_OF_BELLECOUR, path });
  const { page } = rider;
  await grantNotifications(page);
  await createAlert(rider.api, first);
  await createAlert(rider.api, second);
  await expect(page.getByText(/min à pied/).first()).toBeVisible();

  await page.getByRole('button', { name: BELL_NAME }).click();

  await expect(page.getByRole('heading', { name: 'Pépin Premium' })).toBeVisible();
  expect(await listAlerts(rider.api)).toHaveLength(2);

  await page.getByRole('button', { name: /^S’abonner/ }).click();

  await expect(page.getByRole('button', { name: /^Annuler l’alerte de/ })).toBeVisible();
  await expect.poll(() => listNotifications(page)).toHaveLength(3);
});

test('a cancelled departure notifies the rider, and a tap opens it', async ({ api, openRider }) => {
  const [departure] = await listLaterDepartures(api, 'lyon', 'lyon-perrache');
  const { departureKey } = departure;
  const rider = await openRider({ email: createEmail(), path: '/alerts' });
  const { page } = rider;
  await grantNotifications(page);
  await createAlert(rider.api, departure);
  await page.reload();
  await expect.poll(() => listNotifications(page)).toHaveLength(1);

  await api.post('/dev/feed/cancel', { networkId: 'lyon', departureKey });
  await page.reload();

  await expect
    .poll(() => listNotifications(page))
    .toMatchObject([{ title: 'Départ supprimé', isDelivered: true }]);
  await tapNotification(page, getOnlyItem(await listNotifications(page)));
  await expect(page).toHaveURL(`/departures/${departureKey}`);
});
