import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A device without a vibration motor rejects the call; the action itself has still succeeded.
function ignoreError(): undefined {
  return undefined;
}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreError);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
}
