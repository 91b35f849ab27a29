import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { PendingReportsLayer } from '@/components/report-queue/pending-reports-layer';
import { useFilteredReports } from '@/hooks/use-filtered-reports';
import { spacing } from '@/ui/tokens';

import { LinesLayer } from './lines-layer';
import { MapCanvas } from './map-canvas';
import { PinPulse } from './pin-pulse';
import { buildReportIndex, listReportPins } from './report-pins';
import type { ReportIndex } from './report-pins';
import { ReportsLayer } from './reports-layer';
import { RiderLayer } from './rider-layer';
import { StationsLayer } from './stations-layer';
import { TopScrim } from './top-scrim';
import type { MapCamera } from './use-map-camera';
import type { Viewport } from './viewport';

interface NetworkMapProps {
  camera: MapCamera;
  topInset: number;
  bottomInset: number;
}

// A hook of its own, so that React Compiler rebuilds the index for new reports and not on a pan.
function useReportIndex(): ReportIndex {
  return buildReportIndex(useFilteredReports().reports);
}

/** The base map with its layers, from bottom to top. */
export function NetworkMap({ camera, topInset, bottomInset }: NetworkMapProps): ReactElement {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isMoving, setIsMoving] = useState(false);
  const isFocused = useIsFocused();
  const reportIndex = useReportIndex();
  const pins = viewport === null ? [] : listReportPins(reportIndex, viewport);
  const [newestPin] = pins;

  function handleMoveStart(isGesture: boolean): void {
    setIsMoving(true);
    if (isGesture) {
      camera.stopFollowing();
    }
  }

  function handleMoveEnd(nextViewport: Viewport): void {
    setIsMoving(false);
    setViewport(nextViewport);
  }

  return (
    <>
      <MapCanvas
        target={camera.target}
        topInset={topInset}
        bottomInset={bottomInset}
        onMoveStart={handleMoveStart}
        onMoveEnd={handleMoveEnd}
      >
        {viewport && <LinesLayer zoomLevel={Math.floor(viewport.zoom)} />}
        {viewport && <StationsLayer viewport={viewport} />}
        <RiderLayer viewport={viewport} pins={pins} />
        <ReportsLayer pins={pins} onZoomRequest={camera.moveTo} />
        <PendingReportsLayer />
      </MapCanvas>
      {viewport && newestPin && isFocused && !isMoving && (
        <PinPulse pin={newestPin} viewport={viewport} topInset={topInset} />
      )}
      <TopScrim height={topInset + spacing.xl} />
    </>
  );
}
