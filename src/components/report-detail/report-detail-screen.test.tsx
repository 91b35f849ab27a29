import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Comment } from '@/api/comments';
import { startSession } from '@/api/me';
import { refetchPrivateQueries } from '@/api/query-client';
import { updateLiveReports } from '@/api/reports';
import { useSessionStore } from '@/stores/session-store';
import { buildLine, buildReport, buildReportDetail, buildUser } from '@jest-support/builders';
import { failWithNetworkError, replyWithError } from '@jest-support/fake-api';
import type { FakeRoutes } from '@jest-support/fake-api';
import { renderScreen } from '@jest-support/render-screen';

import { orderThread } from './order-thread';
import { ReportDetailScreen } from './report-detail-screen';

const DETAIL_ROUTE = 'GET /reports/report-1';
const THREAD_ROUTE = 'GET /reports/report-1/comments';
const COMMENT_ROUTE = 'POST /reports/report-1/comments';

function buildComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: 'comment-1',
    reportId: 'report-1',
    parentId: null,
    kind: 'detail',
    status: 'visible',
    text: 'Toujours à quai',
    author: { kind: 'named', displayName: 'Dernier Wagon', mascotId: 'pigeon' },
    isOwn: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

function renderDetail(routes: FakeRoutes = {}, isSignedIn = true) {
  return renderScreen(<ReportDetailScreen />, {
    isSignedIn,
    params: { reportId: 'report-1' },
    routes: { [DETAIL_ROUTE]: buildReportDetail(), [THREAD_ROUTE]: { items: [] }, ...routes },
  });
}

describe('states', () => {
  it.each([
    ['Un voyageur', {}],
    ['Utilisateur supprimé', { author: { kind: 'deleted' } }],
    ['Signalement expiré', { expiresAt: '2020-01-01T00:00:00.000Z' }],
    ['Masqué par la modération', { status: 'hidden', isOwn: true }],
    ['Probablement rétabli', { isResolved: true }],
    ['3 voyageurs disent la même chose', { confirmingRiderCount: 3 }],
  ] as const)('shows "%s"', async (text, overrides) => {
    await renderDetail({ [DETAIL_ROUTE]: buildReportDetail(overrides) });

    expect(await screen.findByText(text, { exact: false })).toBeOnTheScreen();
  });

  it.each([
    ['REPORT_DELETED', 410, 'Signalement supprimé'],
    ['REPORT_HIDDEN', 404, 'Signalement masqué'],
    ['NOT_FOUND', 404, 'Signalement introuvable'],
  ] as const)('explains %s', async (code, status, title) => {
    await renderDetail({ [DETAIL_ROUTE]: replyWithError(status, code) });

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it("shows the map's copy with its age when offline", async () => {
    const items = [buildReport({ note: 'Rame à l’arrêt' })];

    await renderDetail({
      'GET /reports': { version: 1, items },
      [DETAIL_ROUTE]: failWithNetworkError,
    });

    expect(await screen.findByText(/^Hors ligne/)).toBeOnTheScreen();
    expect(screen.getByText('Rame à l’arrêt')).toBeOnTheScreen();
  });

  it('shows the lines of a report from another network', async () => {
    const line = buildLine({ id: 'lille-metro-1', networkId: 'lille', shortName: '1' });

    await renderDetail({
      [DETAIL_ROUTE]: buildReportDetail({ networkId: 'lille', lineIds: [line.id] }),
      'GET /lines': ({ query }) => ({
        items: [line].filter((item) => item.networkId === query.network),
      }),
    });

    expect(await screen.findByRole('link', { name: 'Métro 1' })).toBeOnTheScreen();
  });

  it('offers no thank to the author', async () => {
    await renderDetail({ [DETAIL_ROUTE]: buildReportDetail({ isOwn: true }) });

    await screen.findByText('Votre signalement');
    expect(screen.queryByRole('button', { name: 'Merci' })).toBeNull();
  });

  it('sends a signed-out rider to Sign-in to thank', async () => {
    const { user } = await renderDetail({}, false);

    await user.press(await screen.findByRole('button', { name: 'Merci' }));

    expect(router.push).toHaveBeenCalledWith('/sign-in');
  });
});

describe('thread', () => {
  it('groups replies of any depth under their detail', () => {
    const thread = [
      buildComment({ id: 'a' }),
      buildComment({ id: 'b' }),
      buildComment({ id: 'a1', parentId: 'a', kind: 'reply' }),
      buildComment({ id: 'a2', parentId: 'a1', kind: 'reply' }),
    ];

    expect(orderThread(thread).map(({ comment }) => comment.id)).toEqual(['a', 'a1', 'a2', 'b']);
  });

  it('shows a new comment when the stream changes the report', async () => {
    const { api } = await renderDetail({ 'GET /reports': { version: 1, items: [buildReport()] } });
    await screen.findByText('Pas encore de message');
    api.setRoutes({ [THREAD_ROUTE]: { items: [buildComment()] } });

    act(() => updateLiveReports('lyon', [buildReport({ commentCount: 1 })]));

    expect(await screen.findByText('Toujours à quai', {}, { timeout: 8_000 })).toBeOnTheScreen();
  });

  it('keeps a failed reply, and retries it with the same id', async () => {
    const { api, user } = await renderDetail({
      [THREAD_ROUTE]: { items: [buildComment()] },
      [COMMENT_ROUTE]: failWithNetworkError,
    });
    await user.press(await screen.findByRole('button', { name: 'Répondre à Dernier Wagon' }));
    fireEvent.changeText(screen.getByLabelText('Votre message'), 'Ça repart');
    await user.press(screen.getByRole('button', { name: 'Publier' }));
    await screen.findByText(/^Pas de connexion/);

    await user.press(screen.getByRole('button', { name: 'Publier' }));

    const [first, second] = api.requests.filter(({ route }) => route === COMMENT_ROUTE);
    expect(first?.body).toEqual({
      id: expect.any(String),
      text: 'Ça repart',
      parentId: 'comment-1',
    });
    expect(second?.body).toEqual(first?.body);
  });

  it.each([
    ['keeps a draft for its author', buildUser(), 'Ça repart'],
    ['clears a draft for another account', buildUser({ id: 'other-user' }), ''],
  ])('%s after a 401', async (_name, nextUser, expected) => {
    await renderDetail();
    fireEvent.changeText(await screen.findByLabelText('Votre message'), 'Ça repart');
    act(() => useSessionStore.setState({ session: null, isRejected: true }));

    act(() => startSession({ token: 'next-token', user: nextUser }));
    act(() => refetchPrivateQueries());

    expect(await screen.findByLabelText('Votre message')).toHaveDisplayValue(expected);
  });

  it("deletes the rider's own comment after a confirmation", async () => {
    const { api, user } = await renderDetail({
      [THREAD_ROUTE]: { items: [buildComment({ isOwn: true })] },
      'DELETE /comments/comment-1': {},
    });
    await user.press(await screen.findByRole('button', { name: 'Options du message' }));
    await user.press(screen.getByRole('button', { name: 'Supprimer' }));
    api.setRoutes({ [THREAD_ROUTE]: { items: [] } });

    await user.press(screen.getByRole('button', { name: 'Supprimer' }));

    expect(await screen.findByText('Pas encore de message')).toBeOnTheScreen();
  });
});
