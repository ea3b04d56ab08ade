import { palettes } from '../../../src/theme/palettes';
import { getContrastRatio } from '../../support/contrast';

const TONES = ['muted', 'accent', 'success', 'warning', 'danger'];
const BACKGROUNDS = ['background', 'surface', ...TONES.map((tone) => `${tone}Soft`)];
const TEXT_PAIRS = [
  ...['text', ...TONES].flatMap((foreground) => BACKGROUNDS.map((background) => [foreground, background])),
  ...TONES.map((background) => ['onSolid', background]),
];

describe.each(Object.entries(palettes))('the %s palette', (_name, palette) => {
  test('has a contrast of 4.5 for every text colour on every background', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([foreground, background]) => getContrastRatio(palette[foreground], palette[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  test.each(['background', 'surface'])('has a contrast of 3 for control outlines on %s', (background) => {
    expect(getContrastRatio(palette.outline, palette[background])).toBeGreaterThanOrEqual(3);
  });
});
