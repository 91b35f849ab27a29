import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/ui/tokens';

/** Fades the map out under the status bar and the controls, which pins would otherwise clutter. */
export function TopScrim({ height }: { height: number }): ReactElement {
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="map-top-scrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.mapLand} stopOpacity={0.95} />
            <Stop offset="0.7" stopColor={colors.mapLand} stopOpacity={0.75} />
            <Stop offset="1" stopColor={colors.mapLand} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#map-top-scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
