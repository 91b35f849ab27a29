import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useNetworks } from '@/api/networks';
import type { NetworkId } from '@/api/schemas';
import { setNetworkId } from '@/stores/preferences-store';

import { LocationStep } from './location-step';
import { NetworkStep } from './network-step';

// The second step is a screen of the stack, so that the system's back gesture returns to the first.
function openLocationStep(networkId: NetworkId): void {
  router.push({ pathname: '/onboarding', params: { networkId } });
}

function finishOnboarding(networkId: NetworkId): void {
  setNetworkId(networkId);
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.replace('/');
}

export function OnboardingScreen(): ReactElement {
  const { networkId } = useLocalSearchParams<{ networkId?: string }>();
  const network = useNetworks().data?.find(({ id }) => id === networkId);
  if (network === undefined) {
    return <NetworkStep onChoose={openLocationStep} />;
  }
  return <LocationStep onDone={() => finishOnboarding(network.id)} />;
}
