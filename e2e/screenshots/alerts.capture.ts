import { createAlert, listLaterDepartures, RUSH_HOUR } from '../support/alerts';
import { createEmail, expect, test } from '../support/fixtures';
import { grantNotifications } from '../support/notifications';

const networkId = 'ile-de-france';
const STOP_ID = 'ile-de-france-chatelet';

test.use({ hasDemoActivity: false });
test.beforeEach(({ api }) => api.setClock(RUSH_HOUR));

test('alerts', async ({ api, openRider }) => {
  const departures = await listLaterDepartures(api, networkId, STOP_ID);
  const [first, second, third] = departures;
  const train = departures.findLast(({ line }) => line.mode === 'rer') ?? third;
  const rider = await openRider({ network: networkId, email: createEmail(), path: '/alerts' });
  const { page } = rider;
  await expect(page.getByText('Aucune alerte')).toBeVisible();
  await rider.capture('alerts-empty');

  await createAlert(rider.api, first, { networkId, walkMin: 14 });
  await createAlert(rider.api, train, { networkId });
  await api.post('/dev/feed/delay', { networkId, departureKey: train.departureKey, delayMin: 5 });
  await page.reload();
  await expect(page.getByText('Notifications désactivées')).toBeVisible();
  await rider.capture('alerts-notifications-denied');

  await grantNotifications(page);
  await page.reload();
  await expect(page.getByText(/Alerte décalée/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/Alerte décalée/)).toBeVisible();
  await rider.capture('alerts-leave-now-and-shifted');

  await createAlert(rider.api, second, { networkId });
  await api.post('/dev/feed/cancel', { networkId, departureKey: second.departureKey });
  await api.setClock(new Date(Date.parse(first.expectedAt) + 60_000).toISOString());
  await page.reload();
  await page.getByText('Déjà parti').scrollIntoViewIfNeeded();
  await rider.capture('alerts-cancelled-and-departed');

  await page.waitForFunction(() => localStorage.getItem('pepin-queries')?.includes('departed'));
  await page.route('**/alerts', (route) =>
    route.request().isNavigationRequest() ? route.continue() : route.abort(),
  );
  await page.reload();
  await expect(page.getByRole('button', { name: 'Réessayer' })).toBeVisible();
  await rider.capture('alerts-offline');
});

test('questions of the first bell', async ({ api, openRider }) => {
  const [{ departureKey }] = await listLaterDepartures(api, networkId, STOP_ID);
  const path = `/sheets/new-alert?networkId=${networkId}&departureKey=${departureKey}`;
  const rider = await openRider({ network: networkId, email: createEmail(), path });
  const { page } = rider;
  await expect(page.getByText('Combien de temps à pied ?')).toBeVisible();
  await rider.capture('alert-walking-time');

  await page.getByRole('button', { name: 'Régler l’alerte' }).click();
  await expect(page.getByText('Être prévenu à temps')).toBeVisible();
  await rider.capture('alert-permission');
});

test('paywall', async ({ api, openRider }) => {
  const [first, second, third] = await listLaterDepartures(api, networkId, STOP_ID);
  const rider = await openRider({ network: networkId, email: createEmail(), path: '/paywall' });
  const { page } = rider;
  const purchaseButton = page.getByRole('button', { name: /^S’abonner/ });
  const setStore = (behavior: string) => rider.api.post('/dev/billing/behavior', { behavior });
  await expect(purchaseButton).toBeVisible();
  await rider.capture('paywall');

  await page.getByRole('button', { name: 'Restaurer mon achat' }).click();
  await expect(page.getByText(/^Aucun achat/)).toBeVisible();
  await rider.capture('paywall-nothing-to-restore');

  await setStore('refused');
  await purchaseButton.click();
  await expect(page.getByText(/^Le paiement/)).toBeVisible();
  await rider.capture('paywall-refused');

  await setStore('timeout');
  await purchaseButton.click();
  await rider.capture('paywall-purchasing');
  await expect(page.getByText(/^La boutique/)).toBeVisible();
  await rider.capture('paywall-timeout');

  await setStore('unavailable');
  await createAlert(rider.api, first, { networkId });
  await createAlert(rider.api, second, { networkId });
  await rider.goto(`/paywall?networkId=${networkId}&departureKey=${third.departureKey}&walkMin=5`);
  await expect(page.getByText(/pas disponible/)).toBeVisible();
  await rider.capture('paywall-limit-without-store');

  await setStore('granted');
  await rider.goto('/paywall');
  await purchaseButton.click();
  await expect(page.getByText('Vous êtes Premium')).toBeVisible();
  await rider.capture('paywall-subscribed');
});
