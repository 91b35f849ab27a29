const BLACK = '#000000';
const WHITE = '#ffffff';
/** Relative luminance at which a graphic reaches 3:1 on the card surface. */
const MIN_VISIBLE_LUMINANCE = 0.165;
const LIGHTEN_STEP_RATIO = 0.04;

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => Number.parseInt(hexColor.slice(offset, offset + 2), 16));
}

function linearizeChannel(channel: number): number {
  const ratio = channel / 255;
  return ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(hexColor).map(linearizeChannel);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function lightenColor(hexColor: string): string {
  const hexChannels = parseChannels(hexColor)
    .map((channel) => Math.ceil(channel + (255 - channel) * LIGHTEN_STEP_RATIO))
    .map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${hexChannels.join('')}`;
}

/** WCAG 2 contrast ratio of two `#rrggbb` colours, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Pure black or white: with a softer black, neither reaches 4.5:1 on mid-tones. */
export function getReadableTextColor(backgroundColor: string): string {
  const isWhiteMoreReadable =
    getContrastRatio(WHITE, backgroundColor) >= getContrastRatio(BLACK, backgroundColor);
  return isWhiteMoreReadable ? WHITE : BLACK;
}

/** Lightens a dark line colour until a bar or rail drawn in it is visible on a card. */
export function getVisibleColor(hexColor: string): string {
  let color = hexColor;
  while (getLuminance(color) < MIN_VISIBLE_LUMINANCE) {
    color = lightenColor(color);
  }
  return color;
}

export function withAlpha(hexColor: string, alpha: number): string {
  return `rgba(${parseChannels(hexColor).join(', ')}, ${String(alpha)})`;
}
