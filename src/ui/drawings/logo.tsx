import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { LOGO_TILE_MARKUP } from './logo-markup';

export function Logo({ size = 64 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="0 0 120 120">${LOGO_TILE_MARKUP}</svg>`}
        width={size}
        height={size}
      />
    </View>
  );
}
