import { buildUser } from '@jest-support/builders';
import { renderHook } from '@testing-library/react-native';
import { router } from 'expo-router';

import { startSession } from '@/api/me';

import { useFinishSignIn, useRequireSignIn } from './use-require-sign-in';

function requestAction() {
  const action = jest.fn();
  renderHook(useRequireSignIn).result.current(action);
  return action;
}

it('runs the action of a signed-in rider at once', () => {
  startSession({ token: 'token', user: buildUser() });

  expect(requestAction()).toHaveBeenCalledTimes(1);
});

it('opens Sign-in for a rider who has not accepted the terms', () => {
  startSession({ token: 'token', user: buildUser({ hasAcceptedTerms: false }) });

  expect(requestAction()).not.toHaveBeenCalled();
  expect(router.push).toHaveBeenCalledWith('/sign-in');
});

it('resumes the action when Sign-in finishes', () => {
  const action = requestAction();

  renderHook(useFinishSignIn).result.current();

  expect(action).toHaveBeenCalledTimes(1);
});

it('discards the action when the rider leaves Sign-in', () => {
  const action = requestAction();
  renderHook(useFinishSignIn).unmount();

  renderHook(useFinishSignIn).result.current();

  expect(action).not.toHaveBeenCalled();
});
