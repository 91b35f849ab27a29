import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Report } from '@/api/schemas';
import { deliverReport } from '@/components/report-queue/report-delivery';
import type { Position } from '@/services/location';
import { useNetworkId } from '@/stores/preferences-store';
import type { ReportType } from '@/ui/report-types';

import type { ReportFix } from './use-report-fix';
import type { ReportTarget } from './use-report-target';

export interface ReportOutcome {
  kind: 'sent' | 'queued' | 'thanked';
  report: Pick<Report, 'id' | 'type' | 'lineIds' | 'stopName'>;
}

interface ReportContent {
  type: ReportType;
  note: string;
}

type LocatedContent = ReportContent & { fix: Position };

export interface ReportSubmission {
  submit: (content: ReportContent) => Promise<void>;
  isSubmitting: boolean;
  error: Error | null;
}

/** Waits for a fix and for the stops, so that an early long press still gets the preselection. */
export function useReportSubmission(
  { requestFix }: ReportFix,
  { stop, lineIds, stopsStatus }: ReportTarget,
  onDone: (outcome: ReportOutcome) => void,
): ReportSubmission {
  const networkId = useNetworkId();
  const [id] = useState(() => randomUUID());
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [locatedContent, setLocatedContent] = useState<LocatedContent | null>(null);

  const delivery = useMutation({
    mutationFn: deliverReport,
    onMutate: () => setLocatedContent(null),
    onSuccess: (kind, report) =>
      onDone({ kind, report: { ...report, stopName: stop?.name ?? null } }),
    onSettled: () => setIsSubmitting(false),
  });

  const startDelivery = useEffectEvent(({ type, note, fix }: LocatedContent) => {
    const { lat, lng, accuracyM } = fix;
    delivery.mutate({ id, networkId, type, note, lineIds, stopId: stop?.id, lat, lng, accuracyM });
  });

  const isTargetReady = stopsStatus !== 'pending';
  useEffect(() => {
    if (locatedContent !== null && isTargetReady) {
      startDelivery(locatedContent);
    }
  }, [locatedContent, isTargetReady]);

  async function submit(content: ReportContent): Promise<void> {
    delivery.reset();
    setIsSubmitting(true);
    const fix = await requestFix();
    if (fix === null) {
      setIsSubmitting(false);
    } else {
      setLocatedContent({ ...content, fix });
    }
  }

  return { submit, isSubmitting, error: delivery.error };
}
