import { useRef } from 'react';
import type { DOMAttributes, MouseEvent, PointerEvent } from 'react';

import type { Point } from '@/lib/mercator';

const DRAG_THRESHOLD_PX = 4;
const WHEEL_PX_PER_ZOOM_LEVEL = 300;

interface GestureListeners {
  onPan: (offset: Point) => void;
  /** `focus` is the pixel that stays in place. */
  onZoom: (zoomChange: number, focus: Point) => void;
}

function getLocalPoint({ clientX, clientY, currentTarget }: MouseEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Drag, pinch, wheel and double click. */
export function useMapGestures({ onPan, onZoom }: GestureListeners): DOMAttributes<HTMLElement> {
  const pointers = useRef(new Map<number, Point>());

  function handlePointerMove(event: PointerEvent): void {
    const previous = pointers.current.get(event.pointerId);
    const point = getLocalPoint(event);
    const isDragging = event.currentTarget.hasPointerCapture(event.pointerId);
    if (
      previous === undefined ||
      (!isDragging && getDistance(previous, point) < DRAG_THRESHOLD_PX)
    ) {
      return;
    }
    // Capturing the pointer also keeps the end of a drag from clicking a marker.
    event.currentTarget.setPointerCapture(event.pointerId);
    pointers.current.set(event.pointerId, point);
    const otherPoint = [...pointers.current].find(([id]) => id !== event.pointerId)?.[1];
    if (otherPoint === undefined) {
      onPan({ x: point.x - previous.x, y: point.y - previous.y });
    } else {
      const scale = getDistance(otherPoint, point) / getDistance(otherPoint, previous);
      onZoom(Math.log2(scale), otherPoint);
    }
  }

  function releasePointer(event: PointerEvent): void {
    pointers.current.delete(event.pointerId);
  }

  return {
    onPointerDown: (event) => pointers.current.set(event.pointerId, getLocalPoint(event)),
    onPointerMove: handlePointerMove,
    onPointerUp: releasePointer,
    onPointerCancel: releasePointer,
    onPointerLeave: releasePointer,
    onWheel: (event) => onZoom(-event.deltaY / WHEEL_PX_PER_ZOOM_LEVEL, getLocalPoint(event)),
    onDoubleClick: (event) => onZoom(1, getLocalPoint(event)),
  };
}
