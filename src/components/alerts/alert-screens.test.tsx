import { buildAlert, replyWithAlerts } from '@jest-support/alert-builders';
import { failWithNetworkError, replyWithError } from '@jest-support/fake-api';
import type { FakeApi } from '@jest-support/fake-api';
import { createFakeNotifications } from '@jest-support/fake-services';
import { renderScreen } from '@jest-support/render-screen';
import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Alert } from '@/api/alerts';

import { AlertBell } from './alert-bell';
import { AlertsScreen } from './alerts-screen';
import { NewAlertSheet } from './new-alert-sheet';

const PARAMS = { networkId: 'lyon', departureKey: 'key-1', walkMin: '5' };
const ROUTES = { 'GET /alerts': replyWithAlerts([]), 'POST /alerts': buildAlert() };

type Options = Parameters<typeof renderScreen>[1];

function listWrites(api: FakeApi) {
  const writes = api.requests.filter(({ route }) => !route.startsWith('GET'));
  return writes.map(({ route, body }) => [route, body]);
}

describe('AlertBell', () => {
  async function pressBell(options: Options, walkMin: number | null = 5) {
    const view = await renderScreen(
      <AlertBell networkId="lyon" departureKey="key-1" walkMin={walkMin} departureLabel="A" />,
      { isSignedIn: true, routes: ROUTES, ...options },
    );
    await view.user.press(screen.getByRole('button', { name: 'Me prévenir : A' }));
    return view;
  }

  it('sets the alert and says when to leave', async () => {
    await pressBell({});

    expect(await screen.findByText('Alerte réglée. Partez à 08:13.')).toBeOnTheScreen();
  });

  it('says that denied notifications will not come', async () => {
    await pressBell({ services: { notifications: createFakeNotifications('denied') } });

    expect(await screen.findByText(/notifications sont désactivées/)).toBeOnTheScreen();
  });

  it('shows a failure', async () => {
    await pressBell({ routes: { ...ROUTES, 'POST /alerts': failWithNetworkError } });

    expect(await screen.findByText(/^Pas de connexion/)).toBeOnTheScreen();
  });

  it('sends a signed-out rider to Sign-in', async () => {
    await pressBell({ isSignedIn: false });

    expect(router.push).toHaveBeenCalledWith('/sign-in');
  });

  it('opens the Paywall at the free limit', async () => {
    const refusal = replyWithError(403, 'ALERT_LIMIT_REACHED');

    await pressBell({ routes: { ...ROUTES, 'POST /alerts': refusal } });

    await waitFor(() =>
      expect(router.push).toHaveBeenCalledWith({ pathname: '/paywall', params: PARAMS }),
    );
  });

  it.each([null, 61])('asks for the walking time when walkMin is %s', async (walkMin) => {
    await pressBell({}, walkMin);

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/sheets/new-alert',
      params: { ...PARAMS, walkMin: '' },
    });
  });
});

describe('NewAlertSheet', () => {
  function renderSheet(options: Options) {
    const defaults = { isSignedIn: true, routes: ROUTES, params: PARAMS };
    return renderScreen(<NewAlertSheet />, { ...defaults, ...options });
  }

  it('sets the alert with the chosen walking time', async () => {
    const { api, user } = await renderSheet({ params: { ...PARAMS, walkMin: '' } });

    await user.press(await screen.findByRole('radio', { name: '10 min' }));
    await user.press(screen.getByRole('button', { name: 'Une minute de plus' }));
    await user.press(screen.getByRole('button', { name: 'Régler l’alerte' }));

    await screen.findByText(/^Alerte réglée/);
    expect(listWrites(api)).toEqual([['POST /alerts', { ...PARAMS, walkMin: 11 }]]);
  });

  it('sets the alert without the OS prompt when the rider postpones it', async () => {
    const notifications = createFakeNotifications('undetermined');
    const params = { ...PARAMS, question: 'permission' };
    const { user } = await renderSheet({ services: { notifications }, params });

    await user.press(await screen.findByRole('button', { name: 'Plus tard' }));

    expect(await screen.findByText(/^Partez à 08:13/)).toBeOnTheScreen();
    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('opens the exact-alarm settings when Android lacks that grant', async () => {
    const notifications = { ...createFakeNotifications(), canScheduleExactly: async () => false };
    const params = { ...PARAMS, question: 'exact' };
    const { user } = await renderSheet({ services: { notifications }, params });

    await user.press(await screen.findByRole('button', { name: 'Ouvrir les réglages' }));

    await screen.findByText(/^Alerte réglée/);
    expect(notifications.openExactAlarmSettings).toHaveBeenCalled();
  });
});

describe('AlertsScreen', () => {
  function renderAlerts(alerts: Alert[], options: Options = {}) {
    const routes = {
      'GET /alerts': replyWithAlerts(alerts),
      'POST /alerts': buildAlert({ id: '2', departureKey: 'key-2' }),
      'DELETE /alerts/1': new Response(null, { status: 204 }),
    };
    return renderScreen(<AlertsScreen />, { isSignedIn: true, routes, ...options });
  }

  it("counts down on the server's clock", async () => {
    await renderAlerts([buildAlert()]);

    expect(await screen.findByText(/^dans 1[34] min$/)).toBeOnTheScreen();
  });

  it('cancels an alert and its notification', async () => {
    const { user, services } = await renderAlerts([buildAlert()]);

    await user.press(await screen.findByRole('button', { name: /^Annuler l’alerte/ }));

    await screen.findByText('Alerte annulée');
    expect(services.notifications.cancel).toHaveBeenCalledWith('alert-1');
  });

  it.each(['cancelled', 'departed'] as const)(
    'moves a %s alert to the next departure in one tap',
    async (status) => {
      const nextDeparture = { departureKey: 'key-2', expectedAt: '2027-01-12T07:25:00.000Z' };
      const { api, user } = await renderAlerts([buildAlert({ status, nextDeparture })]);

      await user.press(await screen.findByRole('button', { name: 'Prendre le suivant à 08:25' }));

      await waitFor(() =>
        expect(listWrites(api)).toEqual([
          ['POST /alerts', { networkId: 'lyon', departureKey: 'key-2', walkMin: 5 }],
          ['DELETE /alerts/1', undefined],
        ]),
      );
    },
  );

  it('leads to the settings when notifications are denied', async () => {
    const notifications = createFakeNotifications('denied');
    const { user } = await renderAlerts([buildAlert()], { services: { notifications } });

    await user.press(await screen.findByRole('button', { name: 'Ouvrir les réglages' }));

    expect(notifications.openSettings).toHaveBeenCalled();
  });
});
