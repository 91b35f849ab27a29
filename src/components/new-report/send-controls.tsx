import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/api-error';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormatters } from '@/hooks/use-formatters';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

import { useNewReportStrings } from './new-report.i18n';
import type { ReportSubmission } from './use-report-submission';

interface SendControlsProps {
  submission: ReportSubmission;
  /** Null when the last error has no Retry-After. */
  remainingWaitS: number | null;
  hasType: boolean;
  hasSimilarReport: boolean;
  onSend: () => void;
}

export function SendControls({
  submission: { error, isSubmitting },
  remainingWaitS,
  hasType,
  hasSimilarReport,
  onSend,
}: SendControlsProps): ReactElement {
  const t = useNewReportStrings();
  const getErrorMessage = useErrorMessage();
  const { formatDuration } = useFormatters();
  const isWaiting = remainingWaitS !== null && remainingWaitS > 0;

  // A 401 opens Sign-in, and its message would be out of date when the rider comes back.
  const isRefused =
    error !== null && remainingWaitS === null && !hasErrorCode(error, 'UNAUTHENTICATED');

  function formatWait(waitS: number): string {
    if (waitS >= secondsInHour) {
      return formatDuration(Math.ceil(waitS / secondsInMinute));
    }
    const seconds = String(waitS % secondsInMinute).padStart(2, '0');
    return `${Math.floor(waitS / secondsInMinute)}:${seconds}`;
  }

  const sendLabel = hasSimilarReport ? t('sendAnyway') : t('send');
  return (
    <>
      {isWaiting && <Banner tone="warning" icon="timer-sand" message={getErrorMessage(error)} />}
      {isRefused && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={isWaiting ? t('sendIn', { wait: formatWait(remainingWaitS) }) : sendLabel}
        icon="send"
        size="large"
        variant={hasType && !hasSimilarReport ? 'primary' : 'secondary'}
        isDisabled={isWaiting}
        isLoading={isSubmitting}
        onPress={onSend}
      />
    </>
  );
}
