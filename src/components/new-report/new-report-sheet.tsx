import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { playSuccessHaptic } from '@/ui/haptics';

import { OutcomeSheet } from './outcome-sheet';
import { ReportFormSheet } from './report-form-sheet';
import type { ReportOutcome } from './use-report-submission';

export function NewReportSheet(): ReactElement {
  const [outcome, setOutcome] = useState<ReportOutcome | null>(null);

  function showOutcome(nextOutcome: ReportOutcome): void {
    Keyboard.dismiss();
    if (nextOutcome.kind !== 'queued') {
      playSuccessHaptic();
    }
    setOutcome(nextOutcome);
  }

  return outcome === null ? (
    <ReportFormSheet onDone={showOutcome} />
  ) : (
    <OutcomeSheet {...outcome} />
  );
}
