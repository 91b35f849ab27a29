import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { usePosition } from '@/hooks/use-position';
import type { Position } from '@/services/location';
import { useServices } from '@/services/services-context';
import { usePositionStore } from '@/stores/position-store';

import { acquireFix, findUsableFix } from './acquire-fix';

type FixStatus = 'undetermined' | 'denied' | 'locating' | 'imprecise' | 'ready';

export interface ReportFix {
  status: FixStatus;
  /** The first usable fix. The stops come from it, so they do not move under the finger. */
  firstFix: Position | null;
  /** Asks for the permission if needed. Resolves to a current fix, or null; `status` says why. */
  requestFix: () => Promise<Position | null>;
}

export function useReportFix(): ReportFix {
  const { location } = useServices();
  const { permission, requestPermission } = usePosition();
  const usableFix = usePositionStore(findUsableFix);
  const [firstFix, setFirstFix] = useState(usableFix);
  const { mutate, mutateAsync, isError } = useMutation({ mutationFn: () => acquireFix(location) });

  if (firstFix === null && usableFix !== null) {
    setFirstFix(usableFix);
  }

  useEffect(() => {
    if (permission === 'granted') {
      mutate();
    }
  }, [permission, mutate]);

  function getStatus(): FixStatus {
    if (permission === 'undetermined' || permission === 'denied') {
      return permission;
    }
    if (isError && usableFix === null) {
      return 'imprecise';
    }
    return firstFix === null ? 'locating' : 'ready';
  }

  async function requestFix(): Promise<Position | null> {
    const isGranted = permission === 'granted' || (await requestPermission()) === 'granted';
    return isGranted ? mutateAsync().catch(() => null) : null;
  }

  return { status: getStatus(), firstFix, requestFix };
}
