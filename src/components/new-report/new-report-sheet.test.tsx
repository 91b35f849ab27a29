import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { storePosition } from '@/stores/position-store';
import { buildLine, buildReport, buildReportDetail, buildStop } from '@jest-support/builders';
import { failWithNetworkError, replyWithError } from '@jest-support/fake-api';
import type { FakeApi } from '@jest-support/fake-api';
import { renderScreen } from '@jest-support/render-screen';

import { NewReportSheet } from './new-report-sheet';

const POSITION = { lat: 45.7581, lng: 4.8331 };
const LINE_D = buildLine({ id: 'lyon-metro-d', shortName: 'D' });
const INTERCHANGE = buildStop({ lineIds: ['lyon-metro-a', LINE_D.id] });

type Options = NonNullable<Parameters<typeof renderScreen>[1]>;

function renderSheet({ routes, ...options }: Options = {}) {
  return renderScreen(<NewReportSheet />, {
    isSignedIn: true,
    position: POSITION,
    ...options,
    routes: {
      'GET /lines': { items: [buildLine(), LINE_D] },
      'GET /stops': { items: [buildStop()] },
      'GET /similar-reports': { items: [] },
      'POST /reports': buildReportDetail(),
      ...routes,
    },
  });
}

function listSentReports(api: FakeApi) {
  return api.requests.filter(({ route }) => route === 'POST /reports').map(({ body }) => body);
}

function longPressType(name: string) {
  fireEvent(screen.getByRole('radio', { name }), 'longPress');
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

afterEach(() => jest.useRealTimers());

describe('preselection', () => {
  it("sends the nearest stop, its only line and the device's position on a long press", async () => {
    const { api } = await renderSheet();

    longPressType('Retard');

    await screen.findByText('Signalement envoyé');
    expect(listSentReports(api)).toMatchObject([
      { type: 'delay', stopId: 'lyon-bellecour', lineIds: ['lyon-metro-a'], ...POSITION },
    ]);
  });

  it('waits for the stops when the long press comes first', async () => {
    let resolveStops = (_body: object) => {};
    const stopsReply = new Promise<object>((resolve) => (resolveStops = resolve));
    const { api } = await renderSheet({ routes: { 'GET /stops': () => stopsReply } });

    longPressType('Retard');
    await act(async () => undefined);
    resolveStops({ items: [buildStop()] });

    await screen.findByText('Signalement envoyé');
    expect(listSentReports(api)).toMatchObject([{ stopId: 'lyon-bellecour' }]);
  });

  it.each([
    ['no line at an interchange', {}, []],
    ['the line that opened the sheet', { lineId: LINE_D.id }, [LINE_D.id]],
  ])('selects %s', async (_name, params, lineIds) => {
    const { api } = await renderSheet({
      params,
      routes: { 'GET /stops': { items: [INTERCHANGE] } },
    });

    longPressType('Incident');

    await screen.findByText('Signalement envoyé');
    expect(listSentReports(api)).toMatchObject([{ lineIds }]);
  });

  it('sends a line with no stop within 300 m', async () => {
    const { api, user } = await renderSheet({ routes: { 'GET /stops': { items: [] } } });

    await user.press(await screen.findByRole('checkbox', { name: 'Métro D' }));
    longPressType('Retard');

    await screen.findByText('Signalement envoyé');
    expect(listSentReports(api)).toMatchObject([{ lineIds: [LINE_D.id] }]);
  });
});

describe('position', () => {
  it.each([
    ['coarser than 200 m', { accuracyM: 201 }],
    ['older than 1 minute', { timestampMs: 0 }],
  ])('refuses a fix %s after 8 seconds, and keeps the type', async (_name, overrides) => {
    jest.useFakeTimers();
    const { api } = await renderSheet({ position: { ...POSITION, ...overrides } });

    longPressType('Retard');
    await advanceTime(8_100);

    expect(screen.getByText('Position trop imprécise')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Retard' })).toBeChecked();
    expect(listSentReports(api)).toEqual([]);
  });

  it('uses a recent precise fix that a coarse one has followed', async () => {
    const { api } = await renderSheet();
    act(() => {
      storePosition({ lat: 45.758, lng: 4.833, accuracyM: 30, timestampMs: Date.now() });
      storePosition({ lat: 45.77, lng: 4.85, accuracyM: 900, timestampMs: Date.now() });
    });

    longPressType('Retard');

    await screen.findByText('Signalement envoyé');
    expect(listSentReports(api)).toMatchObject([{ lat: 45.758, accuracyM: 30 }]);
  });

  it('opens the settings when the permission is denied', async () => {
    const { services, user } = await renderSheet({ position: undefined });

    await user.press(screen.getByRole('button', { name: 'Ouvrir les réglages' }));

    expect(services.location.openSettings).toHaveBeenCalled();
  });
});

describe('sending', () => {
  it('asks for the note of a lost item', async () => {
    const { api } = await renderSheet();

    longPressType('Objet perdu');

    expect(await screen.findByText('Décrivez l’objet perdu en quelques mots.')).toBeOnTheScreen();
    expect(listSentReports(api)).toEqual([]);
  });

  it('opens Sign-in for a signed-out rider, and keeps the type', async () => {
    await renderSheet({ isSignedIn: false });

    longPressType('Travaux');

    expect(router.push).toHaveBeenCalledWith('/sign-in');
    expect(screen.getByRole('radio', { name: 'Travaux' })).toBeChecked();
  });

  it('keeps the note after a refusal', async () => {
    const routes = { 'POST /reports': replyWithError(400, 'POSITION_OUTSIDE_NETWORK') };
    const { user } = await renderSheet({ routes });
    await user.press(screen.getByRole('button', { name: 'Ajouter une note' }));
    fireEvent.changeText(screen.getByLabelText('Note (facultative)'), 'Portes bloquées');

    longPressType('Incident');

    await screen.findByText(/^Vous êtes trop loin/);
    expect(screen.getByDisplayValue('Portes bloquées')).toBeOnTheScreen();
  });

  it.each([
    [18_000, 'Envoyer dans 1:12'],
    [90_000, 'Envoyer'],
  ])('counts Retry-After down for %d ms', async (elapsedMs, name) => {
    jest.useFakeTimers();
    await renderSheet({ routes: { 'POST /reports': replyWithError(429, 'REPORT_COOLDOWN', 90) } });
    longPressType('Retard');
    await screen.findByRole('button', { name: 'Envoyer dans 1:30' });

    await advanceTime(elapsedMs);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it.each([
    ['a network error', failWithNetworkError],
    ['a 503', replyWithError(503, 'SERVICE_UNAVAILABLE')],
  ])('queues the report after %s', async (_name, reply) => {
    await renderSheet({ routes: { 'POST /reports': reply } });

    longPressType('Retard');

    expect(await screen.findByText('En attente du réseau')).toBeOnTheScreen();
  });

  it('thanks a similar report instead of sending one', async () => {
    const { api, user } = await renderSheet({
      routes: {
        'GET /similar-reports': { items: [buildReport()] },
        'POST /reports/report-1/thank': buildReportDetail(),
      },
    });

    await user.press(screen.getByRole('radio', { name: 'Retard' }));
    await user.press(await screen.findByRole('button', { name: 'Merci, moi aussi' }));

    await screen.findByText('Signalement confirmé');
    expect(listSentReports(api)).toEqual([]);
  });
});
