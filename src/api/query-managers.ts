import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Tells TanStack Query when the app is in the foreground and when the device is connected. */
export function connectQueryManagers(): void {
  // A background task starts the app with no state change to report.
  focusManager.setFocused(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
  });
  addNetworkStateListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });
}
