import { router } from 'expo-router';

import { toJourneyParams } from './journey-search';
import type { EndpointRole, JourneySearch } from './journey-search';

/** Changes the search of the Route screen while it is the current screen. */
export function updateSearch(search: JourneySearch): void {
  router.setParams(toJourneyParams(search));
}

/** Goes back to the Route screen from one that it opened. */
export function returnToSearch(search: JourneySearch): void {
  router.dismissTo({ pathname: '/journeys', params: toJourneyParams(search) });
}

export function openEndpointPicker(search: JourneySearch, role: EndpointRole): void {
  router.push({ pathname: '/journeys/pick', params: { ...toJourneyParams(search), role } });
}
