import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';

import { colors } from '@/ui/tokens';

import { isTerminus } from './diagram-layout';
import type { DiagramRow } from './diagram-layout';

const LANE_WIDTH = 22;
const TRACK_WIDTH = 6;
const CORNER_RADIUS = 18;
/** From the top of the row to the middle of the first line of the stop's name. */
const DOT_CENTER_Y = 23;
const DOT_SIZES = { stop: 12, interchange: 16, terminus: 20 };

const ABOVE_DOT: ViewStyle = { top: 0, height: DOT_CENTER_Y + TRACK_WIDTH / 2 };
// One pixel of overlap hides the seam between rows of fractional height.
const BELOW_DOT: ViewStyle = { top: DOT_CENTER_Y - TRACK_WIDTH / 2, bottom: -1 };
const WHOLE_ROW: ViewStyle = { top: 0, bottom: -1 };

interface DiagramTracksProps {
  row: DiagramRow;
  color: string;
  isInterchange: boolean;
}

function getLaneCenterX(lane: number): number {
  return (lane + 0.5) * LANE_WIDTH;
}

/** A track is the border of a box: one side when straight, two with a round corner when it turns. */
function getTrackStyle(lane: number, stopLane: number, turnSide?: 'Top' | 'Bottom'): ViewStyle {
  const laneSide = lane > stopLane ? 'Right' : 'Left';
  const straightStyle = {
    left: getLaneCenterX(Math.min(lane, stopLane)) - TRACK_WIDTH / 2,
    width: Math.abs(lane - stopLane) * LANE_WIDTH + TRACK_WIDTH,
    [`border${laneSide}Width`]: TRACK_WIDTH,
  };
  if (turnSide === undefined || lane === stopLane) {
    return straightStyle;
  }
  return {
    ...straightStyle,
    [`border${turnSide}Width`]: TRACK_WIDTH,
    [`border${turnSide}${laneSide}Radius`]: CORNER_RADIUS,
  };
}

function getDotStyle({ row, color, isInterchange }: DiagramTracksProps): ViewStyle {
  const intermediateSize = isInterchange ? DOT_SIZES.interchange : DOT_SIZES.stop;
  const size = isTerminus(row) ? DOT_SIZES.terminus : intermediateSize;
  return {
    left: getLaneCenterX(row.lane) - size / 2,
    top: DOT_CENTER_Y - size / 2,
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: isTerminus(row) ? 5 : 3,
    borderColor: color,
    backgroundColor: isInterchange || isTerminus(row) ? colors.text : colors.surface,
  };
}

export function DiagramTracks(props: DiagramTracksProps): ReactElement {
  const { lane: stopLane, incomingLanes, outgoingLanes, passingLanes } = props.row;
  const laneCount = Math.max(stopLane, ...incomingLanes, ...outgoingLanes, ...passingLanes) + 1;
  const trackStyles = [
    ...passingLanes.map((lane) => [WHOLE_ROW, getTrackStyle(lane, lane)]),
    ...incomingLanes.map((lane) => [ABOVE_DOT, getTrackStyle(lane, stopLane, 'Bottom')]),
    ...outgoingLanes.map((lane) => [BELOW_DOT, getTrackStyle(lane, stopLane, 'Top')]),
  ];
  return (
    <View style={{ width: laneCount * LANE_WIDTH }}>
      {trackStyles.map((style, index) => (
        <View key={index} style={[styles.shape, { borderColor: props.color }, style]} />
      ))}
      <View style={[styles.shape, getDotStyle(props)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { position: 'absolute' },
});
