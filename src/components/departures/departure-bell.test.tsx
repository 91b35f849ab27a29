import { buildAlert, replyWithAlerts } from '@jest-support/alert-builders';
import { buildDeparture } from '@jest-support/departure-builders';
import { renderScreen } from '@jest-support/render-screen';
import { screen } from '@testing-library/react-native';

import { DepartureBell } from './departure-bell';

it("sets the alert on the departure's network when the rider has switched to another", async () => {
  const { api, user } = await renderScreen(
    <DepartureBell departure={buildDeparture({ networkId: 'nice' })} variant="button" />,
    {
      isSignedIn: true,
      routes: { 'GET /alerts': replyWithAlerts([]), 'POST /alerts': buildAlert() },
    },
  );

  await user.press(screen.getByRole('button', { name: 'Me dire quand partir' }));
  await screen.findByText(/^Alerte réglée/);

  const request = api.requests.find(({ route }) => route === 'POST /alerts');
  expect(request?.body).toMatchObject({ networkId: 'nice' });
});
