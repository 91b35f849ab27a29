import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/ui/banner';

import { useDepartureStrings } from './departures.i18n';
import { useLineDisruptions } from './use-line-disruptions';

/** Spells out the mark that a departure's row puts on its line. */
export function LineDisruptionBanner({ lineId }: { lineId: string }): ReactElement | null {
  const t = useDepartureStrings();
  const getLineDisruptions = useLineDisruptions();
  const { blockingMessage, reports } = getLineDisruptions(lineId);
  const action = { label: t('seeLine'), onPress: () => router.push(`/lines/${lineId}`) };
  if (blockingMessage) {
    return (
      <Banner
        tone="danger"
        title={t('lineBlocked')}
        message={blockingMessage.title}
        action={action}
      />
    );
  }
  if (reports.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bullhorn"
      message={t('lineReports', { count: reports.length })}
      action={action}
    />
  );
}
