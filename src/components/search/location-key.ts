import type { Location } from '@/api/locations';

export function getLocationKey(location: Location): string {
  return location.kind === 'address'
    ? `address:${location.name}:${location.postcode}:${location.city}`
    : `${location.kind}:${location.id}`;
}
