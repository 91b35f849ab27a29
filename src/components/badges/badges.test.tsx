import { screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { BadgeProgress } from '@/api/badges';
import { failWithNetworkError } from '@jest-support/fake-api';
import { buildAchievements } from '@jest-support/game-builders';
import { renderScreen } from '@jest-support/render-screen';

import { BadgeCelebration } from './badge-celebration';
import { BadgeGrid } from './badge-grid';
import { ContributionRecord } from './contribution-record';

const ACKNOWLEDGE_ROUTE = 'POST /me/badges/ten_reports/acknowledge';

function renderWithBadge(element: ReactElement, badge?: Partial<BadgeProgress>) {
  return renderScreen(element, {
    isSignedIn: true,
    routes: {
      'GET /me/badges': buildAchievements(badge),
      [ACKNOWLEDGE_ROUTE]: failWithNetworkError,
    },
  });
}

it("reads a badge's name, goal and progress as one sentence", async () => {
  await renderWithBadge(<BadgeGrid />);

  expect(
    await screen.findByRole('button', { name: 'Vigie, Envoyer 10 signalements, 3 sur 10' }),
  ).toBeOnTheScreen();
});

it('shows the reports sent and the thanks received', async () => {
  await renderWithBadge(<ContributionRecord />);

  expect(await screen.findByLabelText('3 signalements')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 merci reçu')).toBeOnTheScreen();
});

it('dismisses a celebration even when its acknowledgement fails', async () => {
  const badge = { earnedAt: '2027-01-12T07:00:00.000Z', isNew: true };
  const { user, api } = await renderWithBadge(<BadgeCelebration />, badge);

  await user.press(await screen.findByRole('button', { name: 'Nouveau badge, Vigie' }));

  await waitFor(() => expect(api.requests.map(({ route }) => route)).toContain(ACKNOWLEDGE_ROUTE));
  expect(screen.queryByText('Nouveau badge')).toBeNull();
});
