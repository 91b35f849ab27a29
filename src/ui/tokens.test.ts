import { getContrastRatio } from './color';
import { REPORT_TYPE_STYLES, REPORT_TYPES } from './report-types';
import { colors, toneColors } from './tokens';

const SURFACES = ['sunken', 'background', 'surface', 'raised'] as const;
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textMuted',
  'danger',
  'success',
  'warning',
  'info',
  'gold',
] as const;

describe.each(SURFACES)('on the %s colour', (surface) => {
  it.each(TEXT_COLORS)('%s reaches 4.5:1', (textColor) => {
    expect(getContrastRatio(colors[textColor], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(['accent', 'accentPressed'] as const)('a button label reaches 4.5:1 on %s', (fill) => {
  expect(getContrastRatio(colors.textOnAccent, colors[fill])).toBeGreaterThanOrEqual(4.5);
});

it.each(Object.entries(toneColors))('the %s tone reaches 4.5:1', (_, tone) => {
  expect(getContrastRatio(tone.foreground, tone.background)).toBeGreaterThanOrEqual(4.5);
});

it.each(REPORT_TYPES)('the glyph of a %s report reaches 4.5:1', (type) => {
  expect(
    getContrastRatio(colors.textOnLight, REPORT_TYPE_STYLES[type].color),
  ).toBeGreaterThanOrEqual(4.5);
});
