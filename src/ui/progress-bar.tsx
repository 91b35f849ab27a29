import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getVisibleColor } from './color';
import { colors, radii } from './tokens';

interface ProgressBarProps {
  /** From 0 to 1. Other values are clamped, and NaN (a share of an empty total) counts as 0. */
  ratio: number;
  /** Without a label, the bar is hidden from screen readers. */
  label?: string;
  color?: string;
  height?: number;
}

export function ProgressBar({
  ratio,
  label,
  color = colors.text,
  height = 6,
}: ProgressBarProps): ReactElement {
  const clampedRatio = ratio > 0 ? Math.min(ratio, 1) : 0;
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedRatio * 100)}
      style={[styles.track, { height }]}
    >
      {clampedRatio > 0 && (
        <View
          style={[
            styles.fill,
            { flex: clampedRatio, minWidth: height, backgroundColor: getVisibleColor(color) },
          ]}
        />
      )}
      <View style={{ flex: 1 - clampedRatio }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    borderRadius: radii.full,
    backgroundColor: colors.pressedOverlay,
  },
  fill: { borderRadius: radii.full },
});
