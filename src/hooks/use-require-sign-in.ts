import { router } from 'expo-router';
import { useEffect } from 'react';

import { meQuery } from '@/api/me';
import { queryClient } from '@/api/query-client';
import { useSessionStore } from '@/stores/session-store';
import { navigateBack } from '@/ui/navigate-back';

let interruptedAction: (() => void) | undefined;

// A first sign-in is complete only once the rider has accepted the terms.
function isSignInComplete(): boolean {
  const isSignedIn = useSessionStore.getState().session !== null;
  return isSignedIn && queryClient.getQueryData(meQuery.queryKey)?.hasAcceptedTerms !== false;
}

function requireSignIn(action: () => void): void {
  if (isSignInComplete()) {
    action();
    return;
  }
  interruptedAction = action;
  router.push('/sign-in');
}

/** Returns a function that runs its action now, or once the rider has signed in. */
export function useRequireSignIn(): (action: () => void) => void {
  return requireSignIn;
}

function discardInterruptedAction(): void {
  interruptedAction = undefined;
}

// Inside a hook, React Compiler would replace `action` with a later read of the module variable.
function finishSignIn(): void {
  const action = interruptedAction;
  discardInterruptedAction();
  navigateBack();
  action?.();
}

/** For the Sign-in screen: returns the function that closes it and resumes the action. */
export function useFinishSignIn(): () => void {
  // An action that the rider abandoned must not run at a later sign-in.
  useEffect(() => discardInterruptedAction, []);
  return finishSignIn;
}
