import assert from 'node:assert';

import { subSeconds } from 'date-fns';

import type { Schemas } from '@/api/schemas';
import { formatTimeOfDay } from '@/lib/paris-time';

import { expect, test } from './support/fixtures';
import { BELLECOUR } from './support/reports';

/** 400 m from the terminus of line A, which is a walk of 7 min. */
const NORTH_OF_LA_SOIE = { lat: 45.7646, lng: 4.922 };
const TUESDAY_MORNING = '2027-01-12T07:00:00Z';

test('check 1: with location denied, the map is on Lyon and Nearby asks for a stop', async ({
  openRider,
}) => {
  const { page } = await openRider({ network: null });
  await page.getByRole('button', { name: /Lyon/ }).click();
  await page.getByRole('button', { name: 'Activer la position' }).click();
  await expect(page.getByTestId('map')).toHaveAttribute('data-center', '45.76,4.83');
  await expect(page.getByRole('img', { name: 'Votre position' })).toBeHidden();

  await page.getByRole('tab', { name: 'À proximité' }).click();
  await expect(page.getByText('Choisissez un arrêt')).toBeVisible();
});

test('a stop picked without a position is still shown after a restart', async ({ openRider }) => {
  const { page } = await openRider({ path: '/nearby' });
  await page.getByRole('searchbox').fill('foch');
  await page.getByRole('button', { name: /^Foch/ }).click();
  await expect(page.getByRole('heading', { name: 'Foch' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: /^Métro A vers .*Foch/ }).first()).toBeVisible();
});

test('a departure opens on its remaining stops', async ({ openRider }) => {
  const { page } = await openRider({ path: '/stops/lyon-foch' });

  await page
    .getByRole('button', { name: /^Métro A vers Perrache.*dans \d\d minutes/ })
    .first()
    .click();

  await expect(page.getByRole('button', { name: /^Cordeliers, \d\d:\d\d$/ })).toBeVisible();
});

test('check 6: a departure in 4 min at a stop 7 min away is not catchable', async ({
  api,
  openRider,
}) => {
  await api.setClock(TUESDAY_MORNING);
  const { items } = await api.get<Schemas['DepartureList']>(
    '/departures?network=lyon&stopId=lyon-vaulx-en-velin-la-soie',
  );
  const departure = items.filter(({ cancelled }) => !cancelled)[2];
  assert(departure);
  await api.setClock(subSeconds(departure.expectedAt, 299).toISOString());

  const { page } = await openRider({ position: NORTH_OF_LA_SOIE, path: '/nearby' });

  const name = `^Métro A vers Perrache, ${formatTimeOfDay(departure.scheduledAt)}`;
  const row = page.getByRole('button', { name: new RegExp(name) });
  await expect(row).toHaveAccessibleName(/dans 4 minutes.*7 min à pied, Trop juste/);
  await expect(row).not.toContainText('À temps');
  await expect(page.getByText('7 min · À temps').first()).toBeVisible();
});

test('the catchable filter survives a restart', async ({ openRider }) => {
  const { page } = await openRider({ position: NORTH_OF_LA_SOIE, path: '/nearby' });
  const chip = page.getByRole('checkbox', { name: 'Départs que je peux avoir à temps' });
  await chip.check();

  await page.reload();

  await expect(chip).toBeChecked();
});

test('a failing feed leaves the last data with its time, and nothing is live', async ({
  api,
  openRider,
}) => {
  await api.setClock(TUESDAY_MORNING);
  await api.post('/dev/feed/failure', { networkId: 'lyon', isFailing: true });
  await api.setClock('2027-01-12T07:05:01Z');

  const { page } = await openRider({ position: BELLECOUR, path: '/nearby' });

  await expect(page.getByText('Dernières données : 08:00')).toBeVisible();
  await expect(page.getByText(/Dernière mise à jour il y a \d min/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Métro A vers/ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /en temps réel/ })).toHaveCount(0);
});
