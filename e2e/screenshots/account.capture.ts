import type { Schemas } from '@/api/schemas';

import { buildErrorReply } from '../support/error-reply';
import { createEmail, expect, test } from '../support/fixtures';
import { flagReport, MODERATOR_EMAIL } from '../support/moderation';
import { createReportAs } from '../support/reports';
import { enterCode, readMailedCode, requestCode } from '../support/sign-in';

test('sign-in', async ({ api, openRider }) => {
  const email = createEmail();
  const rider = await openRider({ path: '/profile' });
  const { page } = rider;
  await page.getByText('Montez à bord').waitFor();
  await rider.capture('profile-signed-out');
  await page.getByRole('button', { name: 'Se connecter' }).click();
  await rider.capture('sign-in');
  await requestCode(page, 'moi@');
  await page.getByText('Cette adresse e-mail n’est pas valide.').waitFor();
  await rider.capture('sign-in-invalid-email');
  const mailFailure = buildErrorReply(503, 'MAIL_UNAVAILABLE');
  await page.route('**/auth/code', (route) => route.fulfill(mailFailure));
  await requestCode(page, email);
  await rider.capture('sign-in-mail-failed');
  await page.unroute('**/auth/code');

  await requestCode(page, email);
  const code = await readMailedCode(page, api, email);
  await enterCode(page, '482');
  await rider.capture('sign-in-code');
  for (const state of ['invalid', 'expired', 'locked']) {
    const reply = buildErrorReply(400, `CODE_${state.toUpperCase()}`);
    await page.route('**/auth/verify', (route) => route.fulfill(reply));
    await enterCode(page, '000000');
    await rider.capture(`sign-in-code-${state}`);
    await page.unroute('**/auth/verify');
  }

  await enterCode(page, code);
  await page.getByRole('textbox', { name: 'Pseudo' }).fill('Strapontin');
  await page.getByRole('button', { name: 'C’est parti' }).click();
  await rider.capture('sign-in-name');
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'C’est parti' }).click();
  await page.getByText('Ce pseudo est déjà pris.').waitFor();
  await rider.capture('sign-in-name-taken');
});

test('profile, inbox and blocks', async ({ api, openRider }) => {
  const rider = await openRider({ email: 'rider@pepin.test', path: '/my-reports' });
  const { page } = rider;
  await page.getByText('Aucun signalement').waitFor();
  await rider.capture('my-reports-empty');
  await rider.goto('/notifications');
  await page.getByText('Rien de nouveau').waitFor();
  await rider.capture('inbox-empty');

  const report = await createReportAs(rider.api, { note: 'Rame à l’arrêt, portes ouvertes.' });
  await rider.api.get('/me/badges');
  await rider.api.post('/me/badges/first_report/acknowledge');
  const path = `/reports/${report.id}/comments`;
  const otherRider = await api.signIn('premium@pepin.test');
  const comment = await rider.api.post<Schemas['Comment']>(path, { text: 'Toujours rien.' });
  await otherRider.post(path, { text: 'Pareil à Cordeliers, on attend depuis dix minutes.' });
  await otherRider.post(path, { text: 'Ça vient de repartir !', parentId: comment.id });
  await rider.goto('/profile');
  await page.getByRole('tab', { name: /non lues$/ }).waitFor();
  await rider.capture('profile');
  await page.getByText('Supprimer mon compte').scrollIntoViewIfNeeded();
  await rider.capture('profile-mascots');
  await page.getByRole('button', { name: 'Modifier le pseudo' }).click();
  await rider.capture('profile-edit-name');
  await rider.goto('/notifications');
  await page.getByText('Ça vient de repartir !').click({ trial: true });
  await rider.capture('inbox');

  await page.getByText('Ça vient de repartir !').click();
  await page.getByRole('button', { name: 'Options du message' }).last().click();
  await rider.capture('comment-menu');
  await page.getByRole('button', { name: 'Signaler un abus' }).click();
  await page.getByRole('radio', { name: 'Spam ou publicité' }).click();
  await rider.capture('flag-dialog');
  await page.getByRole('button', { name: 'Annuler' }).click();
  await page.getByRole('button', { name: 'Options du message' }).last().click();
  await page.getByRole('button', { name: 'Bloquer l’auteur' }).click();
  await rider.capture('block-dialog');
  await page.getByRole('button', { name: 'Bloquer', exact: true }).click();
  await page.getByText('Voyageur bloqué').waitFor();
  await rider.goto('/settings/blocked');
  await page.getByText('Première Classe').waitFor();
  await rider.capture('blocked-users');
  await page.getByRole('button', { name: /^Débloquer/ }).click();
  await page.getByText('Personne n’est bloqué').waitFor();
  await rider.capture('blocked-users-empty');

  await flagReport(api, report.id, 3);
  await rider.goto('/my-reports');
  await page.getByText('Masqué par la modération').waitFor();
  await rider.capture('my-reports-hidden');
  await rider.api.delete(`/reports/${report.id}`);
});

test('settings', async ({ openRider }) => {
  const rider = await openRider({ email: 'premium@pepin.test', path: '/settings' });
  const { page } = rider;
  await page.getByText('premium@pepin.test').waitFor();
  await rider.capture('settings');
  await page.getByRole('button', { name: 'Se déconnecter' }).click();
  await rider.capture('settings-sign-out');
  await page.getByRole('button', { name: 'Annuler' }).click();

  await page.route('**/me/export', () => undefined);
  await page.getByRole('button', { name: /^Exporter/ }).click();
  await page.getByText('Nous contacter').scrollIntoViewIfNeeded();
  await rider.capture('settings-exporting');
  await expect(page.getByText('L’export a échoué')).toBeVisible({ timeout: 15_000 });
  await rider.capture('settings-export-failed');
  await page.getByRole('button', { name: 'Supprimer mon compte' }).click();
  await rider.capture('settings-delete');

  for (const name of ['network', 'terms', 'privacy', 'credits']) {
    await rider.goto(`/settings/${name}`);
    await page.getByRole('heading').first().waitFor();
    await rider.capture(`settings-${name}`);
  }
});

test('moderation', async ({ openRider }) => {
  const rider = await openRider({ email: MODERATOR_EMAIL, path: '/profile' });
  const { page } = rider;
  await page.getByText('Modérateur').waitFor();
  await rider.capture('profile-moderator');
  await page.getByRole('button', { name: 'Modération' }).click();
  await page.getByText('Garder masqué').waitFor();
  await rider.capture('moderation');
  await page.getByRole('button', { name: 'Actions sur l’auteur' }).first().click();
  await page.getByRole('button', { name: 'Suspendre l’auteur' }).click();
  await rider.capture('moderation-suspend');
  await page.getByRole('button', { name: 'Annuler' }).click();

  const { items } = await rider.api.get<{ items: Schemas['FlaggedItem'][] }>('/moderation/queue');
  for (const { kind, id, isHidden } of items) {
    const action = isHidden ? 'hide' : 'restore';
    await rider.api.post('/moderation/actions', { kind, id, action });
  }
  await page.getByRole('button', { name: 'Rétablir' }).click();
  await page.getByText('Ce contenu a déjà été traité.').waitFor();
  await rider.capture('moderation-already-handled');
  await page.getByRole('tab', { name: 'Traités' }).click();
  await page.getByRole('button', { name: 'Rétablir' }).waitFor();
  await rider.capture('moderation-reviewed');
});
