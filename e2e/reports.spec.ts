import { addMinutes, differenceInMinutes } from 'date-fns';

import type { Schemas } from '@/api/schemas';

import { createEmail, expect, test } from './support/fixtures';
import { findPin, openReportSheet, pressAndHold, sendDelayOnLine } from './support/report-sheet';
import { BELLECOUR, createReport } from './support/reports';
import { enterCode, readMailedCode, requestCode } from './support/sign-in';

const NEAR_BELLECOUR = { lat: 45.7581, lng: 4.8331 };
const GERLAND = { lat: 45.7271, lng: 4.8308 };
const CHARPENNES = { lat: 45.7706, lng: 4.8633 };

test.describe('on an empty map', () => {
  test.use({ hasOwnServer: true });

  test('check 2: a delay shows at the device position on a second device and on its line', async ({
    openRider,
  }) => {
    const watcher = await openRider({ position: BELLECOUR });
    const reporter = await openRider({ position: NEAR_BELLECOUR, email: createEmail() });
    await expect(watcher.page.getByText('Aucun signalement')).toBeVisible();

    await sendDelayOnLine(reporter.page, 'Métro A');

    await expect(reporter.page.getByText('Signalement envoyé')).toBeVisible();
    await expect(findPin(watcher.page, /^Retard, Métro A, Bellecour/)).toHaveAttribute(
      'data-coordinate',
      '45.7581,4.8331',
      { timeout: 5_000 },
    );
    await watcher.goto('/lines/lyon-metro-a');
    await expect(
      watcher.page.getByRole('button', { name: /^Retard, Métro A, Bellecour/ }),
    ).toBeVisible();
  });
});

test('check 3: a second report within 2 minutes is refused with a wait message', async ({
  openRider,
}) => {
  const { page } = await openRider({ position: BELLECOUR, email: createEmail() });
  await pressAndHold((await openReportSheet(page)).getByRole('radio', { name: 'Anomalie' }));
  await page.getByRole('button', { name: 'Terminé' }).click();

  await pressAndHold((await openReportSheet(page)).getByRole('radio', { name: 'Travaux' }));

  await expect(page.getByText('Patientez un peu avant un nouveau signalement.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Envoyer dans \d:\d\d$/ })).toBeDisabled();
});

test('a report made offline survives a restart and is sent once', async ({ api, openRider }) => {
  const { page } = await openRider({ position: CHARPENNES, email: createEmail() });
  // Only this route fails, so that the page itself can still reload.
  await page.route(`${api.url}/reports`, (route) => route.abort());
  await pressAndHold((await openReportSheet(page)).getByRole('radio', { name: 'Incident' }));
  await page.getByRole('button', { name: 'Terminé' }).click();

  await page.reload();
  await expect(findPin(page, 'En attente : Incident')).toBeVisible();
  await page.unroute(`${api.url}/reports`);

  await expect(findPin(page, /^Incident, .*Charpennes/)).toBeVisible();
  await expect(findPin(page, 'En attente : Incident')).toBeHidden();
  const { items } = await api.get<Schemas['ReportList']>('/reports?network=lyon');
  expect(items.filter(({ lat }) => lat === CHARPENNES.lat)).toHaveLength(1);
});

test('a draft survives a sign-in after the session has ended', async ({ api, openRider }) => {
  const email = createEmail();
  const rider = await openRider({ position: BELLECOUR, email });
  const { page } = rider;
  const sheet = await openReportSheet(page);
  await sheet.getByRole('radio', { name: 'Objet perdu' }).click();
  await sheet.getByRole('textbox').fill('Parapluie jaune');
  // The session ends during the request. Any earlier, the inbox poll could get the 401 first.
  await page.route(
    `${api.url}/reports`,
    async (route) => {
      await rider.api.post('/auth/logout');
      await route.continue();
    },
    { times: 1 },
  );

  await sheet.getByRole('button', { name: 'Envoyer' }).click();
  await requestCode(page, email);
  await enterCode(page, await readMailedCode(page, api, email));

  await expect(sheet.getByRole('textbox')).toHaveValue('Parapluie jaune');
  await sheet.getByRole('button', { name: 'Envoyer' }).click();
  await expect(page.getByText('Signalement envoyé')).toBeVisible();
});

test('a rider confirms a report instead of repeating it', async ({ api, openRider }) => {
  const onLineB = { ...GERLAND, type: 'works' as const, lineIds: ['lyon-metro-b'], stopId: null };
  await createReport(api, onLineB);
  await createReport(api, onLineB);
  const { page } = await openRider({
    position: GERLAND,
    email: createEmail(),
    path: '/sheets/new-report?lineId=lyon-metro-b',
  });

  await page.getByRole('radio', { name: 'Travaux' }).click();
  await expect(page.getByRole('button', { name: 'Envoyer quand même' })).toBeEnabled();
  await page.getByRole('button', { name: 'Merci, moi aussi' }).click();
  await page.getByRole('button', { name: 'Voir le détail' }).click();

  await expect(page.getByText('2 voyageurs disent la même chose')).toBeVisible();
});

test("another rider's comment appears as plain text without a reload", async ({
  api,
  openRider,
}) => {
  const path = `/reports/${(await createReport(api)).id}`;
  const { page } = await openRider({ path });
  await expect(page.getByText('Pas encore de message')).toBeVisible();

  await (await api.signIn()).post(`${path}/comments`, { text: '<b>Ça repart</b> 🚇' });

  await expect(page.getByText('<b>Ça repart</b> 🚇')).toBeVisible();
});

test('two votes mark a report as resolved and dim its pin', async ({ api, openRider }) => {
  const position = { lat: 45.7369, lng: 4.8883 };
  const report = await createReport(api, { ...position, lineIds: ['lyon-metro-d'], stopId: null });
  const { page } = await openRider({ position, email: createEmail() });
  const otherRider = await api.signIn();
  await findPin(page, /^Retard, Métro D/).click();

  await page.getByRole('button', { name: 'C’est rétabli' }).click();
  await otherRider.post(`/reports/${report.id}/resolution-votes`);

  await expect(page.getByText('Probablement rétabli')).toBeVisible();
  await page.getByRole('button', { name: 'Retour' }).click();
  await expect(findPin(page, /^Retard, Métro D/)).toHaveCSS('opacity', '0.5');
});

test('check 4: a crowding report expires at 30 minutes, or 40 after a thank', async ({
  api,
  openRider,
}) => {
  const plain = await createReport(api, { type: 'crowding' });
  const thanked = await createReport(api, { type: 'crowding' });
  const rider = await openRider({ email: createEmail(), path: `/reports/${thanked.id}` });
  const { page } = rider;
  await page.getByRole('button', { name: 'Merci', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Merci envoyé' })).toBeVisible();
  const { expiresAt } = await api.get<Schemas['ReportDetail']>(`/reports/${thanked.id}`);
  expect(differenceInMinutes(expiresAt, thanked.createdAt)).toBe(40);

  await api.setClock(addMinutes(plain.createdAt, 30).toISOString());
  await rider.goto(`/reports/${plain.id}`);
  await expect(page.getByText('Signalement expiré')).toBeVisible();
  await rider.goto(`/reports/${thanked.id}`);
  await expect(page.getByText(/^Visible encore \d+ min$/)).toBeVisible();

  await api.setClock(addMinutes(thanked.createdAt, 40).toISOString());
  await page.reload();
  await expect(page.getByText('Signalement expiré')).toBeVisible();
});
