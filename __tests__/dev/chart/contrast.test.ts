import { CHART_PALETTES } from '../../../src/map/chartPalettes';
import { getContrastRatio } from '../../support/contrast';

describe.each(Object.entries(CHART_PALETTES))('%s chart palette', (_name, palette) => {
  test.each([
    ['terminalLabel', 'water'],
    ['terminalLabel', 'land'],
    ['townLabel', 'land'],
    ['islandLabel', 'land'],
    ['waterLabel', 'water'],
    ['waterLabel', 'innerBand'],
    ['gridLabel', 'water'],
    ['gridLabel', 'land'],
  ])('%s on %s meets WCAG AA for text', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['shoreline', 'track', 'otherTrack'])('%s on water meets WCAG AA for graphics', (foreground) => {
    expect(getContrastRatio(palette[foreground], palette.water)).toBeGreaterThanOrEqual(3);
  });
});
