import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { NetworkId } from '@/api/schemas';
import { applyLanguage, DEFAULT_LANGUAGE } from '@/lib/i18n';
import type { Language } from '@/lib/i18n';

interface Preferences {
  /** Null until onboarding is done. */
  networkId: NetworkId | null;
  language: Language;
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ networkId: null, language: DEFAULT_LANGUAGE }), {
    name: 'pepin-preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

usePreferencesStore.subscribe(({ language }, previous) => {
  if (language !== previous.language) {
    applyLanguage(language);
  }
});

/** For screens behind onboarding, which the root layout never mounts without a network. */
export function useNetworkId(): NetworkId {
  const networkId = usePreferencesStore((state) => state.networkId);
  if (networkId === null) {
    throw new Error('useNetworkId was called while networkId is null');
  }
  return networkId;
}

export function useLanguage(): Language {
  return usePreferencesStore((state) => state.language);
}

export function setNetworkId(networkId: NetworkId): void {
  usePreferencesStore.setState({ networkId });
}

export function setLanguage(language: Language): void {
  usePreferencesStore.setState({ language });
}
