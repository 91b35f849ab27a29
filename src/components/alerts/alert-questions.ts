import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LocalNotificationService } from '@/services/local-notifications';

const STORAGE_KEY_PREFIX = 'pepin-alert-question:';

export const PERMISSION_QUESTIONS = ['permission', 'exact'] as const;
export type PermissionQuestion = (typeof PERMISSION_QUESTIONS)[number];

async function findMissingGrant(
  notifications: LocalNotificationService,
): Promise<PermissionQuestion | null> {
  const permission = await notifications.getPermission();
  if (permission === 'granted') {
    return (await notifications.canScheduleExactly()) ? null : 'exact';
  }
  return permission === 'undetermined' ? 'permission' : null;
}

/** Each question is asked at one bell only; the Alerts screen then offers the same action. */
export async function findPermissionQuestion(
  notifications: LocalNotificationService,
): Promise<PermissionQuestion | null> {
  const question = await findMissingGrant(notifications);
  const isAnswered = question && (await AsyncStorage.getItem(STORAGE_KEY_PREFIX + question));
  return isAnswered ? null : question;
}

export function markQuestionAnswered(question: PermissionQuestion): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY_PREFIX + question, 'true');
}
