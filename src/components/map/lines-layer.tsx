import type { ReactElement } from 'react';

import { useLineGeometries } from '@/api/lines';
import type { Line } from '@/api/schemas';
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

/** `zoomLevel` is an integer, so that a pan redraws no polyline. */
export function LinesLayer({ zoomLevel }: { zoomLevel: number }): ReactElement[] {
  const { Polyline } = useServices().map;
  const { lineIds } = useReportFilters();
  const paths = buildLinePaths(useLineGeometries().data ?? []);
  const width = WIDTH_STEPS.find(({ minZoom }) => zoomLevel >= minZoom)?.width ?? MIN_WIDTH;

  return paths.map(({ key, lineId, mode, color, coordinates }) => {
    const isDimmed = lineIds.length > 0 && !lineIds.includes(lineId);
    return (
      <Polyline
        key={key}
        coordinates={coordinates}
        strokeColor={withAlpha(getVisibleColor(color), isDimmed ? DIMMED_OPACITY : 1)}
        strokeWidth={mode === 'tram' ? width * TRAM_WIDTH_RATIO : width}
        zIndex={isDimmed ? 0 : Z_INDEXES[mode]}
        lineCap="round"
        lineJoin="round"
      />
    );
  });
}
