import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createReport } from './support/reports';

const getPin = (page: Page, name: RegExp) => page.getByTestId('map').getByRole('button', { name });

test.use({ hasOwnServer: true });

test('check 1: a fresh install that picks Lyon and denies location opens on Lyon', async ({
  openRider,
}) => {
  const { page } = await openRider({ network: null });

  await page.getByRole('button', { name: /Lyon/ }).click();
  await page.getByRole('button', { name: 'Activer la position' }).click();

  await expect(page.getByTestId('map')).toHaveAttribute('data-center', '45.76,4.83');
  await expect(page.getByRole('img', { name: 'Votre position' })).toBeHidden();
});

test('check 5: the works filter hides other pins and survives a restart', async ({
  api,
  openRider,
}) => {
  await createReport(api, { type: 'delay' });
  await createReport(api, { type: 'works', lat: 45.7705, lng: 4.85, stopId: undefined });
  const { page } = await openRider();
  await expect(getPin(page, /^Retard/)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Travaux' }).click();
  await expect(getPin(page, /^Retard/)).toBeHidden();
  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Travaux' })).toBeChecked();
  await expect(getPin(page, /^Travaux/)).toBeVisible();
  await expect(getPin(page, /^Retard/)).toBeHidden();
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

  await expect(getPin(rider.page, /^Incident, Métro A, Bellecour/)).toBeVisible();
  await expect(rider.page.getByText(/^Hors ligne/)).toBeHidden();
});
