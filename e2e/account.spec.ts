import { readFile } from 'node:fs/promises';

import { createEmail, expect, test } from './support/fixtures';
import { flagReport, MODERATOR_EMAIL } from './support/moderation';
import { grantNotifications, listNotifications, tapNotification } from './support/notifications';
import { findPin } from './support/report-sheet';
import { BELLECOUR, createReport, createReportAs } from './support/reports';
import { enterCode, readMailedCode, requestCode } from './support/sign-in';

test('a first sign-in by mailed code resumes the interrupted report', async ({
  api,
  openRider,
}) => {
  const email = createEmail();
  const { page } = await openRider({ position: BELLECOUR });
  await page.getByRole('button', { name: 'Signaler', exact: true }).click();

  await requestCode(page, email);
  await enterCode(page, await readMailedCode(page, api, email));
  await page.getByRole('textbox', { name: 'Pseudo' }).fill(email.slice(0, 14));
  await page.getByRole('checkbox', { name: 'J’accepte les conditions d’utilisation' }).click();
  await page.getByRole('button', { name: 'C’est parti' }).click();

  await page.getByRole('radio', { name: 'Anomalie' }).click();
  await page.getByRole('button', { name: /^Envoyer/ }).click();
  await expect(page.getByText('Signalement envoyé')).toBeVisible();
});

test('check 9: a reply notifies the author of the comment once, and not the replier', async ({
  api,
  openRider,
}) => {
  const path = `/reports/${(await createReport(api)).id}`;
  const author = await openRider({ email: createEmail(), path: '/profile' });
  await grantNotifications(author.page);
  await author.api.post(`${path}/comments`, { text: 'Ça repart quand ?' });
  const replier = await openRider({ email: createEmail(), path });

  await replier.page.getByRole('button', { name: /^Répondre à/ }).click();
  await replier.page.getByRole('textbox').fill('Dans cinq minutes');
  await replier.page.getByRole('button', { name: 'Publier' }).click();

  const unreadTab = author.page.getByRole('tab', { name: 'Profil, 1 notification non lue' });
  await expect(unreadTab).toBeVisible();
  await author.page.reload();
  await expect(unreadTab).toBeVisible();
  const notifications = await listNotifications(author.page);
  expect(notifications).toMatchObject([{ body: 'Dans cinq minutes', path }]);
  expect(await listNotifications(replier.page)).toEqual([]);
  expect(await replier.api.get('/me/notifications')).toMatchObject({ items: [] });

  await tapNotification(author.page, notifications[0]);
  await author.page
    .getByRole('button', { name: /^Répondre à/ })
    .last()
    .waitFor();
  await author.page.getByRole('button', { name: 'Retour' }).click();
  await expect(author.page.getByRole('tab', { name: 'Profil', exact: true })).toBeVisible();
});

test("the export holds the rider's report", async ({ openRider }) => {
  const { page, api } = await openRider({ email: createEmail(), path: '/settings' });
  await createReportAs(api, { note: 'Portes bloquées' });
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: /^Exporter mes données/ }).click();

  const json = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(json).reports).toMatchObject([{ note: 'Portes bloquées' }]);
});

test("check 12: a deleted account's report stays without its name", async ({ openRider }) => {
  const author = await openRider({ email: createEmail(), path: '/profile' });
  const { page } = author;
  const report = await createReportAs(author.api, { note: 'Portes bloquées' });
  const reader = await openRider({ path: `/reports/${report.id}` });
  await expect(reader.page.getByText(author.api.user.displayName)).toBeVisible();

  await page.getByRole('button', { name: 'Supprimer mon compte' }).click();
  await page.getByRole('button', { name: 'Supprimer définitivement' }).click();

  await expect(page.getByText('Votre compte est supprimé')).toBeVisible();
  await reader.page.reload();
  await expect(reader.page.getByText('Utilisateur supprimé')).toBeVisible();
  await expect(reader.page.getByText('Portes bloquées')).toBeVisible();
  await expect(reader.page.getByText(author.api.user.displayName)).toBeHidden();
});

test('a third flag hides a report until a moderator restores it', async ({ api, openRider }) => {
  const report = await createReport(api, { note: 'Vends billets' });
  await flagReport(api, report.id, 2);
  const { page } = await openRider({ email: createEmail(), path: `/reports/${report.id}` });

  await page.getByRole('button', { name: 'Options du signalement' }).click();
  await page.getByRole('button', { name: 'Signaler un abus' }).click();
  await page.getByRole('radio', { name: 'Spam ou publicité' }).click();
  await page.getByRole('button', { name: 'Envoyer' }).click();
  await expect(page.getByText('Signalement masqué')).toBeVisible();

  const moderator = await openRider({ email: MODERATOR_EMAIL, path: '/moderation' });
  await expect(moderator.page.getByText('Spam ou publicité · 3')).toBeVisible();
  await moderator.page.getByRole('button', { name: 'Rétablir' }).click();
  await expect(page.getByText('Vends billets')).toBeVisible();
});

test('blocking an author hides their pin', async ({ api, openRider }) => {
  const position = { lat: 45.7806, lng: 4.8047 };
  await createReport(api, { ...position, lineIds: ['lyon-metro-c'], stopId: null });
  const { page } = await openRider({ position, email: createEmail() });
  await findPin(page, /^Retard, Métro C/).click();

  await page.getByRole('button', { name: 'Options du signalement' }).click();
  await page.getByRole('button', { name: 'Bloquer l’auteur' }).click();
  await page.getByRole('button', { name: 'Bloquer', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Signaler', exact: true })).toBeVisible();
  await expect(findPin(page, /^Retard, Métro C/)).toBeHidden();
});
