import { buildAlert, replyWithAlerts } from '@jest-support/alert-builders';
import { createFakeBilling } from '@jest-support/fake-services';
import { renderScreen } from '@jest-support/render-screen';
import { act, screen } from '@testing-library/react-native';

import { serverBilling } from '@/api/server-billing';
import { BillingError } from '@/services/billing';
import type { BillingService } from '@/services/billing';

import { PaywallScreen } from './paywall-screen';

const REFUSED_BELL = { networkId: 'lyon', departureKey: 'key-3', walkMin: '5' };

function renderPaywall(billing: BillingService, params = {}) {
  return renderScreen(<PaywallScreen />, {
    isSignedIn: true,
    services: { billing },
    params,
    routes: {
      'GET /alerts': replyWithAlerts([buildAlert()]),
      'POST /alerts': buildAlert({ id: '3', departureKey: 'key-3' }),
      'DELETE /alerts/1': new Response(null, { status: 204 }),
    },
  });
}

it('confirms a purchase', async () => {
  const { user } = await renderPaywall(createFakeBilling());

  await user.press(await screen.findByRole('button', { name: 'S’abonner' }));

  expect(await screen.findByText('Vous êtes Premium')).toBeOnTheScreen();
});

it.each([
  ['refused', /^Le paiement n’a pas abouti/],
  ['timeout', /^La boutique ne répond pas/],
] as const)(
  'shows an error and keeps the offer when the purchase ends as %s',
  async (reason, text) => {
    const purchase = () => Promise.reject(new BillingError(reason));
    const { user } = await renderPaywall({ ...createFakeBilling(), purchase });

    await user.press(await screen.findByRole('button', { name: 'S’abonner' }));

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'S’abonner' })).toBeEnabled();
  },
);

it('says when there is nothing to restore', async () => {
  const { user } = await renderPaywall(createFakeBilling());

  await user.press(await screen.findByRole('button', { name: 'Restaurer mon achat' }));

  expect(await screen.findByText(/^Aucun achat à restaurer/)).toBeOnTheScreen();
});

it('offers no purchase in a build with no store', async () => {
  await renderPaywall(serverBilling);

  expect(await screen.findByText(/n’est pas disponible/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /S’abonner/ })).toBeNull();
});

it('sets the refused bell when the store confirms through the listener', async () => {
  const billing = createFakeBilling();
  await renderPaywall(billing, REFUSED_BELL);
  await screen.findByRole('button', { name: 'S’abonner' });
  const listener = jest.mocked(billing.onStatusChange).mock.lastCall?.[0];

  act(() => listener?.({ isPremium: true, isStoreAvailable: true, priceLabel: null }));

  expect(await screen.findByText(/^Alerte réglée/)).toBeOnTheScreen();
});

it('sets the refused bell after the rider cancels another alert', async () => {
  const { user } = await renderPaywall(serverBilling, REFUSED_BELL);

  await user.press(await screen.findByRole('button', { name: /^Annuler l’alerte/ }));

  expect(await screen.findByText(/^Alerte réglée/)).toBeOnTheScreen();
});
