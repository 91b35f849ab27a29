import { colors } from '../tokens';
import { palette } from './palette';

// Markup instead of components, because the image script rasterises the same drawing outside React.
const UMBRELLA_TRANSFORM = 'translate(5 -1) rotate(-14 60 60)';
const HANDLE_PATH = 'M60 50v39a7 7 0 0 0 14 0M60 22v-5';
const CANOPY_PATH = 'M18 57c1-22 19-36 42-36s41 14 42 36q-13-10-27-1-15-10-30 0-14-9-27 1Z';
const PIP_PATH = 'M47 64c6 7 14 14 14 24a14 13.5 0 0 1-28 0c0-10 8-17 14-24Z';

function drawLogo(handleColor: string, panelColor: string, pipColor: string): string {
  return `
    <g transform="${UMBRELLA_TRANSFORM}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${HANDLE_PATH}" fill="none" stroke="${handleColor}" stroke-width="5"/>
      <path d="${CANOPY_PATH}" fill="${panelColor}" stroke="${panelColor}" stroke-width="2"/>
      <path d="M60 21c9 6 15 19 15 35q-15-10-30 0c0-16 6-29 15-35Z" fill="#fff" stroke="#fff" stroke-width="2"/>
    </g>
    <path d="${PIP_PATH}" fill="${pipColor}" stroke="${pipColor}" stroke-width="2" stroke-linejoin="round"/>`;
}

/** A pip under an umbrella, two meanings of "pépin", on a 120 × 120 canvas. */
export const LOGO_MARKUP = `${drawLogo(palette.white, '#ffe0d6', palette.gold)}
  <g fill="${palette.ink}">
    <ellipse cx="42" cy="86" rx="1.9" ry="2.4"/><ellipse cx="53" cy="86" rx="1.9" ry="2.4"/>
  </g>
  <path d="M44.5 91.5q3 3 6 0" fill="none" stroke="${palette.ink}" stroke-width="1.7" stroke-linecap="round"/>`;

export const LOGO_SILHOUETTE_MARKUP = drawLogo(palette.white, palette.white, palette.white);

export const LOGO_TILE_MARKUP = `<rect width="120" height="120" rx="27" fill="${colors.accent}"/>${LOGO_MARKUP}`;
