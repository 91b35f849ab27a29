import { addHours } from 'date-fns';

import type { Schemas } from '@/api/schemas';

import { expect, test } from '../support/fixtures';
import { createReport } from '../support/reports';

const NETWORK_ID = 'ile-de-france';
const NEAR_BASTILLE = { lat: 48.8551, lng: 2.3655 };
const OPTION_NAME = /, de \d\d:\d\d à /;

test.use({ hasDemoActivity: false, hasOwnServer: true });

test('journeys', async ({ api, openRider }) => {
  const { id, name } = await api.findStop(NETWORK_ID, 'Denfert-Rochereau');
  const path = `/journeys?to=${id}&toName=${name}`;
  const rider = await openRider({
    network: NETWORK_ID,
    position: NEAR_BASTILLE,
    path: '/journeys',
  });
  const { page } = rider;
  const options = page.getByRole('button', { name: OPTION_NAME });
  await expect(page.getByText('Où va-t-on ?')).toBeVisible();
  await rider.capture('journeys-start');

  await rider.goto(path);
  await expect(options.first()).toBeVisible();
  await rider.capture('journeys-options');

  await page.getByRole('button', { name: /^Heure du trajet/ }).click();
  await page.getByRole('tab', { name: 'Arriver à' }).click();
  await page.getByRole('radio', { name: 'Demain' }).click();
  await rider.capture('journeys-time');
  await page.getByRole('button', { name: /^Arriver à/ }).click();
  await expect(options.first()).toHaveAccessibleName(/Demain/);
  await rider.capture('journeys-next-day');

  const { items } = await api.get<Schemas['JourneyList']>(
    `/journeys?network=${NETWORK_ID}&from=${NEAR_BASTILLE.lat},${NEAR_BASTILLE.lng}&to=${id}`,
  );
  const lineIds = items.flatMap(({ legs }) =>
    legs.flatMap((leg) => ('lineId' in leg ? leg.lineId : [])),
  );
  const disruptedLineIds = lineIds.slice(1, 2);
  const message = {
    id: 'closure',
    lineIds: disruptedLineIds,
    title: 'Trafic interrompu',
    body: '',
    severity: 'blocking',
    from: addHours(new Date(), -1),
  };
  await api.post('/dev/feed/messages', { networkId: NETWORK_ID, items: [message] });
  const report = { networkId: NETWORK_ID, lineIds: disruptedLineIds, stopId: id, ...NEAR_BASTILLE };
  await createReport(api, { ...report, networkId: NETWORK_ID, type: 'incident' });
  await rider.goto(path);
  await expect(page.getByText(/^Évite /)).toBeVisible();
  await rider.capture('journeys-disrupted');

  await options.first().click();
  await rider.capture('journeys-detail');
  await page
    .getByRole('button', { name: /arrêts ·/ })
    .last()
    .click();
  await page.getByRole('group', { name: /^\d\d:\d\d, Denfert/ }).scrollIntoViewIfNeeded();
  await rider.capture('journeys-timeline');

  await page
    .getByRole('button', { name: /^Éviter cette ligne/ })
    .last()
    .click();
  await expect(page.getByText(/^Sans /)).toBeVisible();
  await expect(options.first()).toBeVisible();
  await rider.capture('journeys-excluded');

  await rider.goto('/journeys');
  await expect(page.getByText('Recherches récentes')).toBeVisible();
  await rider.capture('journeys-recent');

  await rider.goto('/journeys?to=48.8571,2.3641&toName=Rue de Turenne');
  await expect(page.getByText(/^À pied, /)).toBeVisible();
  await rider.capture('journeys-walk-only');

  await rider.goto('/journeys?to=48.5,2.9&toName=Nangis');
  await expect(page.getByText('Aucun itinéraire')).toBeVisible();
  await rider.capture('journeys-no-route');

  await page.setViewportSize({ width: 320, height: 568 });
  await page.route(`${api.url}/**`, (route) => route.abort());
  await rider.goto('/journeys');
  await options.first().click();
  await expect(page.getByText(/^Hors ligne/).last()).toBeVisible();
  await rider.capture('journeys-offline');

  const riderWithoutPosition = await openRider({ network: NETWORK_ID, path });
  await expect(riderWithoutPosition.page.getByText('Choisir un lieu')).toBeVisible();
  await riderWithoutPosition.capture('journeys-no-position');
});
