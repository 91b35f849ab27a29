import { expect, test } from './support/fixtures';
import { findPin } from './support/report-sheet';
import { createReport } from './support/reports';

test.use({ hasOwnServer: true });

test('check 5: the works filter hides other pins and survives a restart', async ({
  api,
  openRider,
}) => {
  await createReport(api, { type: 'delay' });
  await createReport(api, { type: 'works', lat: 45.7705, lng: 4.85, stopId: undefined });
  const { page } = await openRider();
  await expect(findPin(page, /^Retard/)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Travaux' }).click();
  await expect(findPin(page, /^Retard/)).toBeHidden();
  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Travaux' })).toBeChecked();
  await expect(findPin(page, /^Travaux/)).toBeVisible();
  await expect(findPin(page, /^Retard/)).toBeHidden();
});

test('a report filed while the rider is offline appears after reconnection', async ({
  api,
  openRider,
}) => {
  const rider = await openRider();
  await expect(rider.page.getByText('Aucun signalement')).toBeVisible();
  await rider.setOffline(true);
  await expect(rider.page.getByText(/^Hors ligne/)).toBeVisible();

  await createReport(api, { type: 'incident' });
  await rider.setOffline(false);

  await expect(findPin(rider.page, /^Incident, Métro A, Bellecour/)).toBeVisible();
  await expect(rider.page.getByText(/^Hors ligne/)).toBeHidden();
});
