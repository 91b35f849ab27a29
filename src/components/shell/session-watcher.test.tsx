import { renderScreen } from '@jest-support/render-screen';
import { act } from '@testing-library/react-native';

import { endSession } from '@/api/me';

import { SessionWatcher } from './session-watcher';

it('keeps the exported file while the rider is signed in', async () => {
  const { services } = await renderScreen(<SessionWatcher />, { isSignedIn: true });

  expect(services.fileSharing.deleteSharedFiles).not.toHaveBeenCalled();
});

it('deletes the exported file when the session ends', async () => {
  const { services } = await renderScreen(<SessionWatcher />, { isSignedIn: true });

  await act(async () => endSession());

  expect(services.fileSharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
});
