import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { getContrastRatio, getReadableTextColor, getVisibleColor } from './color';
import { Text } from './text';
import { colors, fontFamilies } from './tokens';
import type { TransitMode } from './transit-modes';

const HEIGHTS = { small: 22, medium: 30, large: 42 } as const;
const MIN_FONT_SIZE = 11;
const MAX_SQUARE_NAME_LENGTH = 2;
/** Under this contrast with a card, a filled badge needs an outline to keep its shape. */
const MIN_FILL_CONTRAST_RATIO = 1.6;

interface LineBadgeProps {
  line: { shortName: string; mode: TransitMode; color: string };
  size?: keyof typeof HEIGHTS;
  label?: string;
}

function getShapeStyle(mode: TransitMode, height: number): ViewStyle {
  switch (mode) {
    case 'metro':
      return { minWidth: height, minHeight: height, borderRadius: height };
    case 'rer':
    case 'transilien':
      return { minWidth: height, minHeight: height, borderRadius: height * 0.24 };
    case 'tram':
      return { minWidth: height, minHeight: height, justifyContent: 'space-between' };
    case 'bus':
      return { minWidth: height * 1.3, minHeight: height * 0.82, borderRadius: 2 };
  }
}

function getFillStyle(color: string): ViewStyle {
  const needsOutline = getContrastRatio(color, colors.surface) < MIN_FILL_CONTRAST_RATIO;
  return {
    backgroundColor: color,
    borderWidth: needsOutline ? 1 : 0,
    borderColor: colors.borderStrong,
  };
}

export function LineBadge({ line, size = 'medium', label }: LineBadgeProps): ReactElement {
  const { shortName, mode, color } = line;
  const height = HEIGHTS[size];
  const isTram = mode === 'tram';
  const isLongName = shortName.length > MAX_SQUARE_NAME_LENGTH;
  const fontRatio = shortName.length === 1 ? 0.58 : 0.47;
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(height * fontRatio));
  const tramBar = isTram && (
    <View
      style={[
        styles.tramBar,
        { height: Math.round(height * 0.12), backgroundColor: getVisibleColor(color) },
      ]}
    />
  );

  return (
    // The outer row keeps the shape when the parent stretches its children.
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={label ?? shortName}
        style={[
          styles.badge,
          { maxWidth: height * 3.4 },
          getShapeStyle(mode, height),
          isTram ? styles.tramFill : getFillStyle(color),
        ]}
      >
        {tramBar}
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          align="center"
          style={[
            styles.name,
            {
              fontSize,
              lineHeight: Math.round(fontSize * 1.25),
              paddingHorizontal: isLongName ? height * 0.18 : 0,
              color: isTram ? colors.text : getReadableTextColor(color),
            },
          ]}
        >
          {shortName}
        </Text>
        {tramBar}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  badge: { justifyContent: 'center' },
  name: { fontFamily: fontFamilies.semibold, letterSpacing: -0.2, includeFontPadding: false },
  // The name is light, so it needs a dark ground inside a selected chip.
  tramFill: { borderRadius: 2, backgroundColor: colors.surface },
  tramBar: { borderRadius: 2 },
});
