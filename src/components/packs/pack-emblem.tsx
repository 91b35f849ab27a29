import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/ui/icon';
import { colors } from '@/ui/tokens';

const SHIELD_PATH = 'M60 6 14 20q-4 1-4 6v32q0 38 50 58 50-20 50-58V26q0-5-4-6Z';
const SHADED_HALF_PATH = 'M60 6v110q50-20 50-58V26q0-5-4-6Z';
const SHIELD_COLORS = ['#6cbcf7', '#52cf97', '#ff9f43', '#b197fc', '#f9a8d4', '#2dd4bf', '#ff8585'];
const SYMBOLS = ['paw', 'lightning-bolt', 'star', 'fire', 'feather'] as const;
const CHECKSUM_MODULUS = 65_521;

/** A shield whose colour and symbol follow from the name, so past winners keep theirs. */
export function PackEmblem({ name, size }: { name: string; size: number }): ReactElement {
  const checksum = Array.from(name).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % CHECKSUM_MODULUS,
    0,
  );
  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 120 120" style={StyleSheet.absoluteFill}>
        <Path d={SHIELD_PATH} fill={SHIELD_COLORS[checksum % SHIELD_COLORS.length]} />
        <Path d={SHADED_HALF_PATH} fill={colors.deepest} opacity={0.14} />
      </Svg>
      <Icon
        name={SYMBOLS[checksum % SYMBOLS.length] ?? 'paw'}
        size={Math.round(size * 0.48)}
        color={colors.textOnLight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
});
