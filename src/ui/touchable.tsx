import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors, MIN_TARGET_SIZE } from './tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `highlight` suits a row with no background of its own; `fade` suits everything else. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  feedback = 'fade',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        pressableProps.disabled === true && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  fade: { opacity: 0.7 },
  highlight: { backgroundColor: colors.pressedOverlay },
  disabled: { opacity: 0.45 },
});
