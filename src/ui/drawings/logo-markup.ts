import { colors } from '../tokens';
import { palette } from './palette';

// Markup instead of components, because the image script rasterises the same drawing outside React.
const UMBRELLA_TRANSFORM = 'translate(3 -3) rotate(-14 60 60)';
const HANDLE_PATH = 'M60 50v39a7 7 0 0 0 14 0M60 22v-5';
const CANOPY_PATH = 'M18 57c1-22 19-36 42-36s41 14 42 36q-13-10-27-1-15-10-30 0-14-9-27 1Z';
const PIP_PATH = 'M45 74c7 0 15 9 15 17s-7 12-15 12-15-4-15-12 8-17 15-17Z';
const SPROUT_PATH = 'M45 75c-1-7 3-11 11-10 0 6-4 9-11 8 -6 1-9-2-9-6 5-1 8 2 9 8Z';

function drawLogo(
  handleColor: string,
  panelColor: string,
  pipColor: string,
  sproutColor: string,
): string {
  return `
    <g transform="${UMBRELLA_TRANSFORM}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${HANDLE_PATH}" fill="none" stroke="${handleColor}" stroke-width="5"/>
      <path d="${CANOPY_PATH}" fill="${panelColor}" stroke="${panelColor}" stroke-width="2"/>
      <path d="M60 21c9 6 15 19 15 35q-15-10-30 0c0-16 6-29 15-35Z" fill="#fff" stroke="#fff" stroke-width="2"/>
    </g>
    <path d="${SPROUT_PATH}" fill="${sproutColor}" stroke="${sproutColor}" stroke-linejoin="round"/>
    <path d="${PIP_PATH}" fill="${pipColor}" stroke="${pipColor}" stroke-width="2" stroke-linejoin="round"/>`;
}

/** A pip under an umbrella, two meanings of "pépin", on a 120 × 120 canvas. */
export const LOGO_MARKUP = `${drawLogo(palette.white, '#ffe0d6', palette.gold, '#9be8a8')}
  <g fill="${palette.ink}">
    <ellipse cx="39.5" cy="89" rx="1.9" ry="2.4"/><ellipse cx="50.5" cy="89" rx="1.9" ry="2.4"/>
  </g>
  <path d="M42 94q3 3 6 0" fill="none" stroke="${palette.ink}" stroke-width="1.7" stroke-linecap="round"/>`;

export const LOGO_SILHOUETTE_MARKUP = drawLogo(
  palette.white,
  palette.white,
  palette.white,
  palette.white,
);

export const LOGO_TILE_MARKUP = `<rect width="120" height="120" rx="27" fill="${colors.accent}"/>${LOGO_MARKUP}`;
