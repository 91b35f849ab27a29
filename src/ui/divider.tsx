import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from './tokens';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.borderSoft },
});
