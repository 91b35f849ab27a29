import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, userEvent } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { startSession } from '@/api/me';
import { queryClient } from '@/api/query-client';
import type { NetworkId, User } from '@/api/schemas';
import type { LocationPermission, Position } from '@/services/location';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { usePositionStore } from '@/stores/position-store';
import { usePreferencesStore } from '@/stores/preferences-store';
import { ToastHost } from '@/ui/toast-host';

import { buildLine, buildNetwork, buildUser } from './builders';
import { installFakeApi } from './fake-api';
import type { FakeRoutes } from './fake-api';
import { createFakeServices } from './fake-services';

interface RenderOptions {
  routes?: FakeRoutes;
  isSignedIn?: boolean;
  /** Fields of the signed-in user. */
  me?: Partial<User>;
  networkId?: NetworkId | null;
  position?: Pick<Position, 'lat' | 'lng'> & Partial<Position>;
  /** The default is `granted` with a position, and `denied` without. */
  permission?: LocationPermission;
  services?: Partial<Services>;
  /** What useLocalSearchParams returns. */
  params?: Record<string, string>;
}

/** Renders a screen with fake services and a fake API, in French, on the Lyon network. */
export async function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const { networkId = 'lyon', permission = options.position ? 'granted' : 'denied' } = options;
  const position = options.position
    ? { accuracyM: 15, timestampMs: Date.now(), ...options.position }
    : null;
  const me = buildUser(options.me);
  const services = { ...createFakeServices(permission, position), ...options.services };
  const api = installFakeApi({
    'GET /me': me,
    'GET /networks': { items: [buildNetwork()] },
    'GET /lines': { items: [buildLine()] },
    'GET /line-statuses': { items: [] },
    'GET /main-stops': { items: [] },
    'GET /reports': { version: 0, items: [] },
    ...options.routes,
  });

  usePreferencesStore.setState({ networkId });
  usePositionStore.setState({ permission, position, precisePosition: null });
  jest.mocked(useLocalSearchParams).mockReturnValue(options.params ?? {});
  if (options.isSignedIn ?? options.me !== undefined) {
    startSession({ token: 'test-token', user: me });
  }

  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        {children}
        <ToastHost />
      </QueryClientProvider>
    </ServicesContext>
  );
  const view = render(element, { wrapper });
  await act(async () => undefined);

  return { ...view, api, services, user: userEvent.setup() };
}
