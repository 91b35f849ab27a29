import { addSeconds, differenceInSeconds, secondsToMinutes } from 'date-fns';
import { useState } from 'react';

import { useRequestCode } from '@/api/account';
import type { SentCode } from '@/api/account';
import { ApiError } from '@/api/api-error';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { getServerNow } from '@/stores/server-clock-store';

import { useSignInStrings } from './sign-in.i18n';

const TICK_INTERVAL_MS = 1_000;
const MAX_WAIT_SHOWN_IN_SECONDS_S = 60;

interface CodeRequest {
  requestCode: (email: string) => void;
  /** Replaces the button's label while the server would refuse another code. */
  waitLabel: string | undefined;
  isPending: boolean;
  error: Error | null;
  reset: () => void;
}

function computeResendAt(sentCode: SentCode | undefined): Date | undefined {
  return sentCode && addSeconds(sentCode.sentAt, sentCode.resendAfterSec);
}

export function useCodeRequest(
  onSent: (sentCode: SentCode) => void,
  previousCode?: SentCode,
): CodeRequest {
  const t = useSignInStrings();
  const { formatDuration } = useFormatters();
  const now = useNow(TICK_INTERVAL_MS);
  const { mutate, reset, isPending, error } = useRequestCode();
  const [retryAt, setRetryAt] = useState<Date>();
  const allowedAt = retryAt ?? computeResendAt(previousCode) ?? now;
  const waitS = differenceInSeconds(allowedAt, now);
  const wait =
    waitS > MAX_WAIT_SHOWN_IN_SECONDS_S ? formatDuration(secondsToMinutes(waitS)) : `${waitS} s`;

  function storeRetryAfter(refusal: Error): void {
    if (refusal instanceof ApiError && refusal.retryAfterS !== undefined) {
      setRetryAt(addSeconds(getServerNow(), refusal.retryAfterS));
    }
  }

  return {
    requestCode: (email) => {
      if (isPending || waitS > 0) {
        return;
      }
      setRetryAt(undefined);
      mutate(email, { onSuccess: onSent, onError: storeRetryAfter });
    },
    waitLabel: waitS > 0 ? t('sendCodeIn', { wait }) : undefined,
    isPending,
    error,
    reset: () => {
      setRetryAt(undefined);
      reset();
    },
  };
}
