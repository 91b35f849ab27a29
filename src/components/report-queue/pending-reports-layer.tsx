import type { ReactElement } from 'react';

import { useCommonStrings } from '@/components/common/common.i18n';
import { ImageMarker, MARKER_Z_INDEXES } from '@/components/map/image-marker';
import { MARKER_IMAGES } from '@/ui/marker-images';
import { showToast } from '@/ui/toast-store';

import { useOwnReportQueue } from './report-queue-store';
import { useReportQueueStrings } from './report-queue.i18n';

export function PendingReportsLayer(): ReactElement[] {
  const t = useReportQueueStrings();
  const tCommon = useCommonStrings();
  return useOwnReportQueue().queued.map(({ report }) => {
    const label = t('pendingPin', { type: tCommon(`reportType.${report.type}`) });
    return (
      <ImageMarker
        key={report.id}
        lat={report.lat}
        lng={report.lng}
        image={MARKER_IMAGES.pending}
        label={label}
        zIndex={MARKER_Z_INDEXES.report + 1}
        onPress={() => showToast(label)}
      />
    );
  });
}
