/** Writes the PNG files of assets/. Run it from the repository root. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import glyphCodePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { Resvg } from '@resvg/resvg-js';

import {
  LOGO_MARKUP,
  LOGO_SILHOUETTE_MARKUP,
  LOGO_TILE_MARKUP,
} from '../src/ui/drawings/logo-markup';
import type { IconName } from '../src/ui/icon';
import { REPORT_TYPE_STYLES, REPORT_TYPES } from '../src/ui/report-types';
import { colors } from '../src/ui/tokens';

const OUTPUT_DIRECTORY = 'assets';
const LOGO_CANVAS_SIZE = 120;
const MARKER_SCALES = [1, 2, 3];
/** Room around a marker's disc for its shadow. */
const MARKER_MARGIN = 4;
const REPORT_MARKER_DIAMETER = 32;
const CLUSTER_THRESHOLDS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100];

const packageRequire = createRequire(resolve('package.json'));
const FONT_FILES = [
  '@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
].map((specifier) => packageRequire.resolve(specifier));

function writePng(fileName: string, markup: string, viewBox: number[], widthPx: number): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}">${markup}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: widthPx },
    font: { fontFiles: FONT_FILES, loadSystemFonts: false },
  });
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}.png`, renderer.render().asPng());
}

function writeLogo(fileName: string, markup: string, widthPx: number, margin = 0): void {
  const size = LOGO_CANVAS_SIZE + 2 * margin;
  writePng(fileName, markup, [-margin, -margin, size, size], widthPx);
}

/** Writes a white-ringed disc at each scale. `content` is drawn around the origin. */
function writeMarker(name: string, diameter: number, fill: string, content = ''): void {
  const size = diameter + 2 * MARKER_MARGIN;
  const radius = diameter / 2;
  const markup = `
    <filter id="blur" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="1.2"/></filter>
    <circle cy="1" r="${String(radius)}" opacity="0.45" filter="url(#blur)"/>
    <circle r="${String(radius)}" fill="#fff"/>
    <circle r="${String(radius - 2)}" fill="${fill}"/>${content}`;
  for (const scale of MARKER_SCALES) {
    const suffix = scale === 1 ? '' : `@${String(scale)}x`;
    writePng(`markers/${name}${suffix}`, markup, [-size / 2, -size / 2, size, size], size * scale);
  }
}

function drawGlyph(icon: IconName, color: string): string {
  return `<text y="6.75" font-family="Material Design Icons" font-size="18" text-anchor="middle" fill="${color}">&#${String(glyphCodePoints[icon])};</text>`;
}

function writeClusterMarker(threshold: number): void {
  const isExact = threshold < 10;
  const label = isExact ? String(threshold) : `${String(threshold)}+`;
  const diameter = 32 + 2 * label.length + (isExact ? 0 : 4);
  const text = `<text y="5" font-family="IBM Plex Sans" font-weight="600" font-size="${isExact ? '15' : '14'}" text-anchor="middle" fill="${colors.textOnAccent}">${label}</text>`;
  // Neutral, since red on the map means a severely disrupted line.
  writeMarker(`cluster-${String(threshold)}`, diameter, colors.deepest, text);
}

mkdirSync(`${OUTPUT_DIRECTORY}/markers`, { recursive: true });

writeLogo('icon', `<rect width="120" height="120" fill="${colors.accent}"/>${LOGO_MARKUP}`, 1024);
// Android masks an adaptive icon and a splash icon to a circle of about two thirds of its width.
writeLogo('adaptive-icon', LOGO_MARKUP, 1024, 34);
writeLogo('adaptive-icon-monochrome', LOGO_SILHOUETTE_MARKUP, 1024, 34);
writeLogo('splash-icon', LOGO_TILE_MARKUP, 1024, 20);
writeLogo('notification-icon', LOGO_SILHOUETTE_MARKUP, 96, -10);

for (const type of REPORT_TYPES) {
  const { color, icon } = REPORT_TYPE_STYLES[type];
  writeMarker(
    type.replace('_', '-'),
    REPORT_MARKER_DIAMETER,
    color,
    drawGlyph(icon, colors.textOnLight),
  );
}
CLUSTER_THRESHOLDS.forEach(writeClusterMarker);
writeMarker(
  'pending',
  REPORT_MARKER_DIAMETER,
  colors.raised,
  drawGlyph('cloud-upload', colors.text),
);
writeMarker(
  'station',
  9,
  colors.text,
  `<circle r="4.5" fill="none" stroke="${colors.deepest}" stroke-width="1.5"/>`,
);
writeMarker('user', 19, colors.userPosition);
writeMarker('origin', 18, colors.deepest, `<circle r="3" fill="${colors.text}"/>`);
writeMarker('destination', 30, colors.deepest, drawGlyph('flag-variant', colors.text));
