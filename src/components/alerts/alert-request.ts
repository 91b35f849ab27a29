import { useLocalSearchParams } from 'expo-router';

import type { NewAlert } from '@/api/alerts';

/** A longer walk means that the rider will start from somewhere else, so the bell asks. */
export const MAX_WALK_MIN = 60;

/** `walkMin` is null when the rider has no position, and must be asked. */
export interface AlertRequest extends Omit<NewAlert, 'walkMin'> {
  walkMin: number | null;
}

type AlertRequestParams = Record<'departureKey' | 'walkMin', string> & Pick<NewAlert, 'networkId'>;

export function toRouteParams({
  networkId,
  departureKey,
  walkMin,
}: AlertRequest): AlertRequestParams {
  return { networkId, departureKey, walkMin: String(walkMin ?? '') };
}

/** The bell that opened the current route, if one did. */
export function useAlertRequestParams(): AlertRequest | null {
  const { networkId, departureKey, walkMin } = useLocalSearchParams<Partial<AlertRequestParams>>();
  if (networkId === undefined || departureKey === undefined) {
    return null;
  }
  return { networkId, departureKey, walkMin: walkMin ? Number(walkMin) : null };
}
