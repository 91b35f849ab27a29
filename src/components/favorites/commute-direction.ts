import { computeDistanceM } from '@/lib/geo';
import type { Coordinates } from '@/lib/geo';
import { formatTimeOfDay } from '@/lib/paris-time';
import type { AddressRole } from '@/stores/favorites-store';

const AT_ADDRESS_RADIUS_M = 500;
const WORK_BOUND_FROM = '03:00';
const WORK_BOUND_UNTIL = '13:00';

export function getOppositeRole(role: AddressRole): AddressRole {
  return role === 'home' ? 'work' : 'home';
}

/** Away from the address that the rider is at; elsewhere, to work in the morning and home later. */
export function getDefaultDestination(
  addresses: Record<AddressRole, Coordinates>,
  position: Coordinates | null,
  now: Date,
): AddressRole {
  if (position !== null) {
    const homeDistanceM = computeDistanceM(position, addresses.home);
    const workDistanceM = computeDistanceM(position, addresses.work);
    if (Math.min(homeDistanceM, workDistanceM) <= AT_ADDRESS_RADIUS_M) {
      return homeDistanceM <= workDistanceM ? 'work' : 'home';
    }
  }
  const timeOfDay = formatTimeOfDay(now);
  return timeOfDay >= WORK_BOUND_FROM && timeOfDay < WORK_BOUND_UNTIL ? 'work' : 'home';
}
