import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Mascot } from '@/ui/drawings/mascot';
import type { MascotId, MascotMood } from '@/ui/drawings/mascot-ids';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

/** In a shorter window, the keyboard leaves no room for both the drawing and the field. */
const MIN_WINDOW_HEIGHT_FOR_MASCOT = 740;

interface StepHeadingProps {
  title: string;
  message: string;
  mascotId: MascotId;
  mood?: MascotMood;
}

export function StepHeading({ title, message, mascotId, mood }: StepHeadingProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.heading}>
      {height >= MIN_WINDOW_HEIGHT_FOR_MASCOT && <Mascot id={mascotId} mood={mood} size={84} />}
      <Text role="heading" variant="display" align="center">
        {title}
      </Text>
      <Text variant="bodyLarge" color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, marginTop: -spacing.lg },
});
