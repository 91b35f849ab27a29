import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** The size of the mascot in a tab's header card. A narrow window needs the width for the text. */
export function useMascotSize(): number {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 52 : 76;
}
