import { create } from 'zustand';

import type { SecureStorage } from '@/services/secure-storage';

const STORAGE_KEY = 'pepin-session';
const FIELD_SEPARATOR = ' ';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** True from a 401 until the rider has been sent to Sign-in. */
  isRejected: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, isRejected: false }));

export function useSession(): Session | null {
  return useSessionStore((state) => state.session);
}

/** A 401 is not a sign-out: the rider signs in again and resumes what was interrupted. */
export function subscribeToSignOut(listener: () => void): void {
  useSessionStore.subscribe(({ session, isRejected }, previous) => {
    if (session === null && previous.session !== null && !isRejected) {
      listener();
    }
  });
}

function writeSession(storage: SecureStorage, session: Session | null): Promise<void> {
  return session === null
    ? storage.removeItem(STORAGE_KEY)
    : storage.setItem(STORAGE_KEY, [session.userId, session.token].join(FIELD_SEPARATOR));
}

export async function restoreSession(storage: SecureStorage): Promise<void> {
  const [userId, token] = (await storage.getItem(STORAGE_KEY))?.split(FIELD_SEPARATOR) ?? [];
  if (userId !== undefined && token !== undefined) {
    useSessionStore.setState({ session: { token, userId } });
  }
}

export function saveSessionOnChange(
  storage: SecureStorage,
  onError: (error: unknown) => void,
): void {
  useSessionStore.subscribe(({ session }, previous) => {
    if (session !== previous.session) {
      writeSession(storage, session).catch(onError);
    }
  });
}
