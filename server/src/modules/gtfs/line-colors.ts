import type { Mode } from '../networks/network-registry.js';

const MIN_TEXT_CONTRAST = 4.5;
/** Below this contrast against white, a badge has no visible edge on a light screen. */
const MIN_BADGE_CONTRAST = 1.1;
const WHITE = '#FFFFFF';
const BLACK = '#000000';

const DEFAULT_COLORS: Record<Mode, string> = {
  metro: '#1D4E9E',
  rer: '#1D4E9E',
  transilien: '#3F5B73',
  tram: '#00735C',
  bus: '#5A6472',
};

/** Returns the feed's colours where they make a readable badge, and substitutes otherwise. */
export function getBadgeColors(
  mode: Mode,
  routeColor: string,
  routeTextColor: string,
): { color: string; textColor: string } {
  const feedColor = parseColor(routeColor) ?? WHITE;
  const isVisible = computeContrast(feedColor, WHITE) >= MIN_BADGE_CONTRAST;
  const color = isVisible ? feedColor : DEFAULT_COLORS[mode];
  const textColor = [parseColor(routeTextColor) ?? WHITE, WHITE].find(
    (candidate) => computeContrast(candidate, color) >= MIN_TEXT_CONTRAST,
  );
  return { color, textColor: textColor ?? BLACK };
}

function parseColor(text: string): string | undefined {
  return /^#?[0-9a-f]{6}$/i.test(text) ? `#${text.slice(-6).toUpperCase()}` : undefined;
}

/** The contrast ratio of WCAG 2. */
function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function computeLuminance(color: string): number {
  const getChannel = (offset: number): number => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}
