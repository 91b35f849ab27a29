import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns';

import type { Schemas } from '@/api/schemas';

import { buildErrorReply } from '../support/error-reply';
import { createEmail, expect, test } from '../support/fixtures';
import { findPin, openReportSheet, pressAndHold } from '../support/report-sheet';
import { BELLECOUR, createReport } from '../support/reports';
import { createNamedAccount } from '../support/sign-in';

const NEAR_BELLECOUR = { lat: 45.7581, lng: 4.8331 };
const FAR_FROM_STOPS = { lat: 45.79, lng: 4.8 };
const SHEET_PATH = '/sheets/new-report';

/** A rider's first report earns a badge, whose card covers the top of the screen. */
async function waitUntilBadgeHidden(page: Page) {
  await expect(page.getByText('Nouveau badge')).toBeVisible();
  await expect(page.getByText('Nouveau badge')).toBeHidden();
}

test('report sheet', async ({ api, openRider }) => {
  await createReport(api, { type: 'incident' });
  const rider = await openRider({ position: NEAR_BELLECOUR, email: createEmail() });
  const { page } = rider;
  const sheet = await openReportSheet(page);
  await expect(sheet.getByRole('radio', { name: /^Bellecour/ })).toBeChecked();
  await rider.capture('report-sheet');

  await sheet.getByRole('checkbox', { name: 'Métro A' }).click();
  await sheet.getByRole('radio', { name: 'Incident' }).click();
  await expect(sheet.getByText('Déjà signalé')).toBeVisible();
  await rider.capture('report-sheet-already-reported');

  await pressAndHold(sheet.getByRole('radio', { name: 'Objet perdu' }));
  await rider.capture('report-sheet-note-required');

  await sheet.getByRole('radio', { name: 'Travaux' }).click();
  await sheet.getByRole('button', { name: 'Ajouter une note' }).click();
  await sheet.getByRole('textbox').fill('Escalier mécanique fermé côté place.');
  await rider.capture('report-sheet-filled');
  await sheet.getByRole('button', { name: 'Fermer' }).click();
  await rider.capture('report-sheet-discard');
  await page.getByRole('button', { name: 'Continuer' }).click();

  await sheet.getByRole('button', { name: /^Envoyer/ }).click();
  await expect(page.getByText('Signalement envoyé')).toBeVisible();
  await rider.capture('report-sheet-sent');
  await page.getByRole('button', { name: 'Terminé' }).click();
  await waitUntilBadgeHidden(page);

  await rider.goto(SHEET_PATH);
  await pressAndHold(sheet.getByRole('radio', { name: 'Travaux' }));
  await expect(sheet.getByText(/^Patientez/)).toBeVisible();
  await rider.capture('report-sheet-wait');

  await page.route(`${api.url}/reports`, (route) =>
    route.fulfill(buildErrorReply(429, 'REPORT_DAILY_LIMIT', 19_500)),
  );
  await rider.goto(SHEET_PATH);
  await pressAndHold(sheet.getByRole('radio', { name: 'Travaux' }));
  await expect(sheet.getByText(/^Vous avez atteint/)).toBeVisible();
  await rider.capture('report-sheet-daily-limit');
});

test('report sheet without a usable position', async ({ openRider }) => {
  const position = { ...BELLECOUR, accuracyM: 900 };
  const rider = await openRider({ position, email: createEmail(), path: SHEET_PATH });
  await expect(rider.page.getByText('Recherche de votre position…')).toBeVisible();
  await rider.capture('report-sheet-locating');
  await expect(rider.page.getByText('Position trop imprécise')).toBeVisible();
  await rider.capture('report-sheet-imprecise');

  await rider.moveTo(FAR_FROM_STOPS);
  await expect(rider.page.getByText(/^Aucun arrêt à moins/)).toBeVisible();
  await rider.page.getByRole('checkbox', { name: 'Métro D' }).click();
  await rider.capture('report-sheet-no-stop');

  const deniedRider = await openRider({ email: createEmail(), path: SHEET_PATH });
  await deniedRider.page.getByRole('button', { name: 'Activer la position' }).click();
  await expect(deniedRider.page.getByText('Position désactivée')).toBeVisible();
  await deniedRider.capture('report-sheet-permission-denied');
});

test('offline queue', async ({ api, openRider }) => {
  const rider = await openRider({ position: { lat: 45.7706, lng: 4.8633 }, email: createEmail() });
  const { page } = rider;
  const sheet = await openReportSheet(page);
  await expect(sheet.getByRole('radio', { name: /^Charpennes/ })).toBeChecked();
  // Only the API fails: the browser still has to download the pin's image.
  await page.route(`${api.url}/**`, (route) => route.abort());
  await pressAndHold(sheet.getByRole('radio', { name: 'Travaux' }));
  await expect(page.getByText('En attente du réseau')).toBeVisible();
  await rider.capture('report-sheet-queued');

  await page.getByRole('button', { name: 'Terminé' }).click();
  await expect(findPin(page, /^En attente/)).toBeVisible();
  await rider.capture('map-pending-pin');

  await page.clock.setSystemTime(addMinutes(Date.now(), 11));
  await expect(page.getByText(/^Signalement non envoyé/)).toBeVisible();
  await rider.capture('map-dropped-notice');
});

test('report detail', async ({ api, openRider }) => {
  const { items } = await api.get<Schemas['ReportList']>('/reports?network=lyon');
  const report = items.find(({ commentCount }) => commentCount === 4);
  const email = await createNamedAccount(api, 'Voiture de Tête');
  const rider = await openRider({ email, path: `/reports/${report?.id}` });
  const { page } = rider;
  await expect(page.getByText(/^Je confirme/)).toBeVisible();
  await rider.capture('report-detail');

  await page.getByRole('button', { name: 'Merci', exact: true }).click();
  await page.getByRole('button', { name: 'C’est rétabli' }).click();
  await expect(page.getByText(/^C’est noté/)).toBeVisible();
  await rider.capture('report-detail-thanked');

  await page.getByRole('textbox').fill('Le trafic reprend très lentement.');
  await page.getByRole('button', { name: 'Publier' }).click();
  await expect(page.getByRole('textbox')).toBeEmpty();
  await page
    .getByRole('button', { name: /^Répondre à/ })
    .nth(3)
    .click();
  await page.getByRole('textbox').fill('Merci pour l’info !');
  await rider.capture('report-detail-thread');

  await (await api.signIn()).post(`/reports/${report?.id}/resolution-votes`);
  await page.getByText('Probablement rétabli').scrollIntoViewIfNeeded();
  await rider.capture('report-detail-resolved');
});

test('own report', async ({ api, openRider }) => {
  const email = await createNamedAccount(api, 'Terminus Nord');
  const rider = await openRider({ position: NEAR_BELLECOUR, email });
  const { page } = rider;
  await pressAndHold((await openReportSheet(page)).getByRole('radio', { name: 'Anomalie' }));
  await page.getByRole('button', { name: 'Voir le détail' }).click();
  await waitUntilBadgeHidden(page);
  await rider.capture('report-detail-own');
  const path = new URL(page.url()).pathname;
  const detail = await rider.api.get<Schemas['ReportDetail']>(path);

  await page.getByRole('button', { name: 'Options du signalement' }).click();
  await rider.capture('report-detail-menu');
  await page.getByRole('button', { name: 'Modifier la note' }).click();
  await page.getByRole('textbox', { name: /^Note/ }).fill('Odeur de brûlé sur le quai.');
  await rider.capture('report-edit-note');
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const variants = {
    'report-detail-hidden': { status: 'hidden' },
    'report-detail-expired-deleted-author': {
      status: 'expired',
      isOwn: false,
      author: { kind: 'deleted' },
      lat: null,
      lng: null,
    },
  };
  for (const [name, overrides] of Object.entries(variants)) {
    await page.route(api.url + path, async (route) =>
      route.fulfill({ response: await route.fetch(), json: { ...detail, ...overrides } }),
    );
    await page.reload();
    await expect(page.getByText('Pas encore de message')).toBeVisible();
    await rider.capture(name);
  }
  await page.unrouteAll({ behavior: 'wait' });

  await page.reload();
  await page.getByRole('button', { name: 'Options du signalement' }).click();
  await page.getByRole('button', { name: 'Supprimer' }).click();
  await rider.capture('report-detail-delete');
  await page.getByRole('button', { name: 'Supprimer' }).click();
  await expect(page.getByText('Signalement supprimé')).toBeVisible();
  await rider.goto(path);
  await expect(page.getByText('Son auteur l’a retiré.')).toBeVisible();
  await rider.capture('report-detail-deleted');
});
