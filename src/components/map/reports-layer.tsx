import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Report } from '@/api/schemas';
import { useNow } from '@/hooks/use-now';
import { getClusterMarkerImage, REPORT_MARKER_IMAGES } from '@/ui/marker-images';

import { ImageMarker, MARKER_Z_INDEXES } from './image-marker';
import { useMapStrings } from './map.i18n';
import { computePinOpacity } from './report-pins';
import type { ReportPin } from './report-pins';
import { useReportSummary } from './use-report-summary';
import type { MapTarget } from './viewport';

const FADE_INTERVAL_MS = 30_000;

function ReportMarker({ report, now }: { report: Report; now: Date }): ReactElement {
  const { label } = useReportSummary(report, now);
  return (
    <ImageMarker
      lat={report.lat}
      lng={report.lng}
      image={REPORT_MARKER_IMAGES[report.type]}
      opacity={computePinOpacity(report, now)}
      label={label}
      zIndex={MARKER_Z_INDEXES.report}
      onPress={() => router.push(`/reports/${report.id}`)}
    />
  );
}

interface ReportsLayerProps {
  pins: ReportPin[];
  onZoomRequest: (target: MapTarget) => void;
}

export function ReportsLayer({ pins, onZoomRequest }: ReportsLayerProps): ReactElement[] {
  const t = useMapStrings();
  const now = useNow(FADE_INTERVAL_MS);

  function openCluster({ lat, lng, splitZoom, reportIds }: ReportPin): void {
    if (splitZoom === null) {
      router.push({ pathname: '/sheets/cluster', params: { reportIds: reportIds.join() } });
    } else {
      onZoomRequest({ center: { lat, lng }, zoom: splitZoom });
    }
  }

  return pins.map((pin) =>
    pin.reportIds.length === 1 ? (
      <ReportMarker key={pin.newestReport.id} report={pin.newestReport} now={now} />
    ) : (
      <ImageMarker
        key={`cluster/${pin.newestReport.id}`}
        lat={pin.lat}
        lng={pin.lng}
        image={getClusterMarkerImage(pin.reportIds.length)}
        label={t('clusterLabel', { count: pin.reportIds.length })}
        zIndex={MARKER_Z_INDEXES.report}
        onPress={() => openCluster(pin)}
      />
    ),
  );
}
