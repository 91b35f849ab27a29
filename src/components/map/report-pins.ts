import Supercluster from 'supercluster';

import { compareNewestFirst } from '@/api/reports';
import type { Report } from '@/api/schemas';
import type { Coordinates } from '@/lib/geo';
import { TILE_SIZE } from '@/lib/mercator';

import { getBounds, MAX_ZOOM, MIN_ZOOM } from './viewport';
import type { Viewport } from './viewport';

const CLUSTER_RADIUS = 44;
// On a busy network, wider clusters leave the lines visible between them.
const DENSE_CLUSTER_RADIUS = 64;
const MIN_DENSE_REPORT_COUNT = 100;
const MAX_PIN_COUNT = 120;
const VIEWPORT_MARGIN = 140;
const MIN_OPACITY = 0.5;
// Few distinct values, so that a clock tick updates few native markers.
const OPACITY_STEP_COUNT = 10;

export type ReportIndex = Supercluster<{ report: Report }>;

/** One report at its own position, or a cluster at the centre of its reports. */
export interface ReportPin extends Coordinates {
  newestReport: Report;
  reportIds: string[];
  /** The zoom at which a cluster splits. Null for one report, or a cluster that never splits. */
  splitZoom: number | null;
}

/** `reports` is sorted newest first. */
export function buildReportIndex(reports: Report[]): ReportIndex {
  const options = {
    radius: reports.length < MIN_DENSE_REPORT_COUNT ? CLUSTER_RADIUS : DENSE_CLUSTER_RADIUS,
    extent: TILE_SIZE,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
  };
  // Clustering is greedy. Oldest first, a new report joins the clusters instead of redrawing them.
  const oldestFirst = [...reports].reverse();
  return new Supercluster<{ report: Report }>(options).load(
    oldestFirst.map((report) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [report.lng, report.lat] },
      properties: { report },
    })),
  );
}

function toReportPin(report: Report): ReportPin {
  const { id, lat, lng } = report;
  return { lat, lng, newestReport: report, reportIds: [id], splitZoom: null };
}

function toClusterPin(index: ReportIndex, clusterId: number, center: Coordinates): ReportPin {
  const reports = index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.report);
  const expansionZoom = index.getClusterExpansionZoom(clusterId);
  return {
    ...center,
    newestReport: reports.reduce((newest, report) =>
      compareNewestFirst(newest, report) > 0 ? report : newest,
    ),
    reportIds: reports.map(({ id }) => id),
    splitZoom: expansionZoom <= MAX_ZOOM ? expansionZoom : null,
  };
}

/** The pins in and around the viewport, newest first, at most MAX_PIN_COUNT. */
export function listReportPins(index: ReportIndex, viewport: Viewport): ReportPin[] {
  const { west, south, east, north } = getBounds(viewport, VIEWPORT_MARGIN);
  return index
    .getClusters([west, south, east, north], Math.round(viewport.zoom))
    .map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      return 'cluster' in properties
        ? toClusterPin(index, properties.cluster_id, { lat, lng })
        : toReportPin(properties.report);
    })
    .sort((left, right) => compareNewestFirst(left.newestReport, right.newestReport))
    .slice(0, MAX_PIN_COUNT);
}

/** Falls from 1 to MIN_OPACITY over the report's life. A resolved report is at the minimum. */
export function computePinOpacity(report: Report, now: Date): number {
  const createdAtMs = Date.parse(report.createdAt);
  const ageRatio = (now.getTime() - createdAtMs) / (Date.parse(report.expiresAt) - createdAtMs);
  const fadeRatio = report.isResolved ? 1 : Math.min(Math.max(ageRatio, 0), 1);
  return Math.round((1 - fadeRatio * (1 - MIN_OPACITY)) * OPACITY_STEP_COUNT) / OPACITY_STEP_COUNT;
}
