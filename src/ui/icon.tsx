import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from './tokens';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  /** Without a label, the icon is hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 20, color = colors.text, label }: IconProps): ReactElement {
  const glyph = <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
  if (label === undefined) {
    return glyph;
  }
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
}
