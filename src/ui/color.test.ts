import { getContrastRatio, getReadableTextColor, getVisibleColor, withAlpha } from './color';
import { colors } from './tokens';

// 18 levels a channel, from 00 to ff: 5,832 colours spread over the whole RGB cube.
const LEVELS = Array.from({ length: 18 }, (_, index) => (index * 15).toString(16).padStart(2, '0'));
const COLOR_GRID = LEVELS.flatMap((red) =>
  LEVELS.flatMap((green) => LEVELS.map((blue) => `#${red}${green}${blue}`)),
);

describe('getContrastRatio', () => {
  it.each([
    ['#000000', '#ffffff', 21],
    ['#FFFFFF', '#767676', 4.54],
    ['#d63b3b', '#d63b3b', 1],
  ])('rates %s against %s at %d', (firstColor, secondColor, expectedRatio) => {
    expect(getContrastRatio(firstColor, secondColor)).toBeCloseTo(expectedRatio, 2);
  });
});

describe('getReadableTextColor', () => {
  it('reaches 4.5:1 on any line colour', () => {
    const failingColors = COLOR_GRID.filter(
      (color) => getContrastRatio(getReadableTextColor(color), color) < 4.5,
    );

    expect(failingColors).toEqual([]);
  });
});

describe('getVisibleColor', () => {
  it('reaches 3:1 on a card for any line colour', () => {
    const failingColors = COLOR_GRID.filter(
      (color) => getContrastRatio(getVisibleColor(color), colors.surface) < 3,
    );

    expect(failingColors).toEqual([]);
  });

  it('leaves a bright colour unchanged', () => {
    expect(getVisibleColor('#ffcd00')).toBe('#ffcd00');
  });
});

describe('withAlpha', () => {
  it('converts a hex colour to rgba', () => {
    expect(withAlpha('#d63b3b', 0.16)).toBe('rgba(214, 59, 59, 0.16)');
  });
});
