import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import type { NetworkId } from '@/api/schemas';
import { setNetworkId } from '@/stores/preferences-store';

import { LocationStep } from './location-step';
import { NetworkStep } from './network-step';

function finishOnboarding(networkId: NetworkId): void {
  setNetworkId(networkId);
  router.dismissTo('/');
}

export function OnboardingScreen(): ReactElement {
  const [chosenNetworkId, setChosenNetworkId] = useState<NetworkId | null>(null);
  if (chosenNetworkId === null) {
    return <NetworkStep onChoose={setChosenNetworkId} />;
  }
  return (
    <LocationStep
      onBack={() => setChosenNetworkId(null)}
      onDone={() => finishOnboarding(chosenNetworkId)}
    />
  );
}
