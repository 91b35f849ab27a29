import type { ReactElement } from 'react';

import { useLineGeometries } from '@/api/lines';
import type { Line, Report } from '@/api/schemas';
import { useStatusLayer } from '@/components/traffic/status-layer-store';
import { STATUS_STYLES } from '@/components/traffic/status-styles';
import type { LineStroke } from '@/components/traffic/status-styles';
import { useServices } from '@/services/services-context';
import { useReportFilters } from '@/stores/filter-store';
import { getVisibleColor, withAlpha } from '@/ui/color';

import { buildLinePaths } from './line-paths';

const DIMMED_OPACITY = 0.22;
const TRAM_WIDTH_RATIO = 0.65;
const WIDTH_STEPS = [
  { minZoom: 15, width: 5 },
  { minZoom: 13, width: 4 },
  { minZoom: 11, width: 3 },
];
const MIN_WIDTH = 2;
const Z_INDEXES: Record<Line['mode'], number> = {
  bus: 1,
  tram: 2,
  transilien: 3,
  rer: 4,
  metro: 5,
};

function getLineStroke(mode: Line['mode'], color: string): LineStroke {
  return {
    strokeColor: getVisibleColor(color),
    strokeRatio: mode === 'tram' ? TRAM_WIDTH_RATIO : 1,
    zIndex: Z_INDEXES[mode],
  };
}

interface LinesLayerProps {
  /** An integer, so that a pan redraws no polyline. */
  zoomLevel: number;
  /** Highlights this report's lines in their own colours, whatever the map's filters and layer. */
  report?: Pick<Report, 'networkId' | 'lineIds'>;
}

export function LinesLayer({ zoomLevel, report }: LinesLayerProps): ReactElement[] {
  const { Polyline } = useServices().map;
  const filters = useReportFilters();
  const { lineIds } = report ?? filters;
  const statusLayer = useStatusLayer();
  const hasStatusColors = statusLayer.isVisible && report === undefined;
  const paths = buildLinePaths(useLineGeometries(report?.networkId).data ?? []);
  const width = WIDTH_STEPS.find(({ minZoom }) => zoomLevel >= minZoom)?.width ?? MIN_WIDTH;

  return paths.map(({ key, lineId, mode, color, coordinates }) => {
    const isDimmed = lineIds.length > 0 && !lineIds.includes(lineId);
    const { strokeColor, strokeRatio, zIndex } = hasStatusColors
      ? STATUS_STYLES[statusLayer.getStatus(lineId).status]
      : getLineStroke(mode, color);
    return (
      <Polyline
        key={key}
        coordinates={coordinates}
        strokeColor={withAlpha(strokeColor, isDimmed ? DIMMED_OPACITY : 1)}
        strokeWidth={width * strokeRatio}
        zIndex={isDimmed ? 0 : zIndex}
        lineCap="round"
        lineJoin="round"
      />
    );
  });
}
