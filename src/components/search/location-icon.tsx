import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { withAlpha } from '@/ui/color';
import { Icon } from '@/ui/icon';
import type { IconName } from '@/ui/icon';
import { colors, radii } from '@/ui/tokens';

const LOCATION_ICON_SIZE = 36;

interface LocationIconProps {
  name: IconName;
  color?: string;
}

export function LocationIcon({ name, color = colors.text }: LocationIconProps): ReactElement {
  return (
    <View style={[styles.disc, { backgroundColor: withAlpha(color, 0.12) }]}>
      <Icon name={name} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: LOCATION_ICON_SIZE,
    height: LOCATION_ICON_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
