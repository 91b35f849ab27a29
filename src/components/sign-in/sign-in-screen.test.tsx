import { buildUser } from '@jest-support/builders';
import { failWithNetworkError, replyWithError } from '@jest-support/fake-api';
import type { FakeRoutes } from '@jest-support/fake-api';
import { renderScreen } from '@jest-support/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SignInScreen } from './sign-in-screen';

const CODE_LABEL = 'Code à 6 chiffres';

async function submitEmail(routes: FakeRoutes = {}) {
  const view = await renderScreen(<SignInScreen />, {
    routes: { 'POST /auth/code': { resendAfterSec: 60, lifetimeMin: 10 }, ...routes },
  });
  fireEvent.changeText(screen.getByLabelText('Adresse e-mail'), ' Rider@Pepin.test ');
  await view.user.press(screen.getByRole('button', { name: 'Recevoir un code' }));
  return view;
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText(CODE_LABEL), code);
}

it('submits a pasted code on its last digit, and closes for a known rider', async () => {
  const { api } = await submitEmail({ 'POST /auth/verify': { token: 't', user: buildUser() } });

  await enterCode('012 345');

  await waitFor(() => expect(router.back).toHaveBeenCalledTimes(1));
  expect(api.requests.find(({ route }) => route === 'POST /auth/verify')?.body).toEqual({
    email: 'rider@pepin.test',
    code: '012345',
  });
});

it.each([
  ['CODE_INVALID', 'Ce code n’est pas le bon.'],
  ['CODE_EXPIRED', 'Ce code a expiré. Demandez-en un nouveau.'],
  ['CODE_LOCKED', 'Trop d’essais. Demandez un nouveau code.'],
] as const)('explains %s and empties the cells', async (errorCode, expected) => {
  await submitEmail({ 'POST /auth/verify': replyWithError(400, errorCode) });

  await enterCode('000000');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
});

it('keeps the code for a retry after a network error', async () => {
  await submitEmail({ 'POST /auth/verify': failWithNetworkError });

  await enterCode('123456');

  expect(await screen.findByRole('button', { name: 'Réessayer' })).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('123456');
});

it('disables the request for the Retry-After of a refusal', async () => {
  await submitEmail({ 'POST /auth/code': replyWithError(429, 'RATE_LIMITED', 1_830) });

  expect(await screen.findByRole('button', { name: /^Nouveau code .* min$/ })).toBeDisabled();
});

it('returns to the sent code without a second request', async () => {
  const { api, user } = await submitEmail();
  await user.press(await screen.findByRole('button', { name: 'Changer d’adresse' }));

  await user.press(screen.getByRole('button', { name: 'Recevoir un code' }));

  expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
  expect(api.requests.filter(({ route }) => route === 'POST /auth/code')).toHaveLength(1);
});

it('saves no name until the terms are accepted', async () => {
  const { api, user } = await renderScreen(<SignInScreen />, { me: { hasAcceptedTerms: false } });
  fireEvent.changeText(screen.getByLabelText('Pseudo'), 'Strapontin');

  await user.press(screen.getByRole('button', { name: 'C’est parti' }));

  expect(screen.getByText(/^Acceptez les conditions/)).toBeOnTheScreen();
  expect(api.requests.map(({ route }) => route)).not.toContain('PATCH /me');
});
