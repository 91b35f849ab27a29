import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Report } from '@/api/schemas';
import { useLineLabels } from '@/components/common/use-line-labels';
import { ImageMarker, MARKER_Z_INDEXES } from '@/components/map/image-marker';
import { LinesLayer } from '@/components/map/lines-layer';
import { MapCanvas } from '@/components/map/map-canvas';
import { useReportSummary } from '@/components/map/use-report-summary';
import type { ReportSubject } from '@/components/map/use-report-summary';
import type { Coordinates } from '@/lib/geo';
import { Icon } from '@/ui/icon';
import { LineBadge } from '@/ui/line-badge';
import { REPORT_MARKER_IMAGES } from '@/ui/marker-images';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const PREVIEW_ZOOM = 15;

interface ReportMapPreviewProps extends Coordinates {
  report: Pick<Report, 'networkId' | 'type' | 'lineIds'>;
}

export function ReportMapPreview({ report, lat, lng }: ReportMapPreviewProps): ReactElement {
  return (
    <View aria-hidden style={styles.preview}>
      <MapCanvas target={{ center: { lat, lng }, zoom: PREVIEW_ZOOM }} isInteractive={false}>
        <LinesLayer zoomLevel={PREVIEW_ZOOM} report={report} />
        <ImageMarker
          lat={lat}
          lng={lng}
          image={REPORT_MARKER_IMAGES[report.type]}
          label=""
          zIndex={MARKER_Z_INDEXES.report}
        />
      </MapCanvas>
    </View>
  );
}

interface ReportLinksProps {
  report: ReportSubject & Pick<Report, 'stopId'>;
  now: Date;
}

/** The lines and the stop, each a link to its screen. */
export function ReportLinks({ report, now }: ReportLinksProps): ReactElement {
  const { formatLineName } = useLineLabels();
  const { lines, stopName } = useReportSummary(report, now);
  const { stopId } = report;
  return (
    <View style={styles.links}>
      {stopId === null ? (
        <Text variant="title" color="textSecondary" style={styles.stop}>
          {stopName}
        </Text>
      ) : (
        <Touchable role="link" onPress={() => router.push(`/stops/${stopId}`)} style={styles.stop}>
          <Text variant="title" style={styles.stopName}>
            {stopName}
          </Text>
          <Icon name="chevron-right" color={colors.textMuted} />
        </Touchable>
      )}
      {lines.map((line) => (
        <Touchable
          key={line.id}
          role="link"
          aria-label={formatLineName(line)}
          onPress={() => router.push(`/lines/${line.id}`)}
          style={styles.line}
        >
          <LineBadge line={line} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 132, overflow: 'hidden', pointerEvents: 'none' },
  links: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xxs },
  stop: { flexGrow: 1, flexBasis: 150, flexDirection: 'row', alignItems: 'center' },
  stopName: { flexShrink: 1 },
  line: { alignItems: 'center', justifyContent: 'center' },
});
