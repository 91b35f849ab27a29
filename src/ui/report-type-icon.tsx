import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { REPORT_TYPE_STYLES, type ReportType } from './report-types';
import { colors, radii } from './tokens';

export function ReportTypeIcon({
  type,
  size = 32,
}: {
  type: ReportType;
  size?: number;
}): ReactElement {
  const { color, icon } = REPORT_TYPE_STYLES[type];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      <Icon name={icon} size={Math.round(size * 0.6)} color={colors.textOnLight} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
