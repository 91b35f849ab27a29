import { router } from 'expo-router';
import { memo } from 'react';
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

// Pins are rebuilt on each stream event. Primitive props let an unchanged cluster keep its marker.
interface ClusterMarkerProps extends Pick<ReportPin, 'lat' | 'lng' | 'splitZoom'> {
  count: number;
  /** Comma-separated. */
  reportIds: string;
  onZoomRequest: ReportsLayerProps['onZoomRequest'];
}

function ClusterMarker({
  lat,
  lng,
  splitZoom,
  count,
  reportIds,
  onZoomRequest,
}: ClusterMarkerProps): ReactElement {
  const t = useMapStrings();

  function openCluster(): void {
    if (splitZoom === null) {
      router.push({ pathname: '/sheets/cluster', params: { reportIds } });
    } else {
      onZoomRequest({ center: { lat, lng }, zoom: splitZoom });
    }
  }

  return (
    <ImageMarker
      lat={lat}
      lng={lng}
      image={getClusterMarkerImage(count)}
      label={t('clusterLabel', { count })}
      zIndex={MARKER_Z_INDEXES.report}
      onPress={openCluster}
    />
  );
}

// React Compiler does not memoize the elements of a list one by one.
const MemoizedReportMarker = memo(ReportMarker);
const MemoizedClusterMarker = memo(ClusterMarker);

export function ReportsLayer({ pins, onZoomRequest }: ReportsLayerProps): ReactElement[] {
  const now = useNow(FADE_INTERVAL_MS);
  return pins.map(({ lat, lng, splitZoom, reportIds, newestReport }) =>
    reportIds.length === 1 ? (
      <MemoizedReportMarker key={newestReport.id} report={newestReport} now={now} />
    ) : (
      <MemoizedClusterMarker
        key={`cluster/${newestReport.id}`}
        lat={lat}
        lng={lng}
        splitZoom={splitZoom}
        count={reportIds.length}
        reportIds={reportIds.join()}
        onZoomRequest={onZoomRequest}
      />
    ),
  );
}
