import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { CHART_PALETTES, type ChartPalette } from './chartPalettes';
import type { Palette } from '../theme/palettes';
import { useTheme } from '../theme/theme';

/** Labels follow the system text size up to this factor. Larger labels collide and hide each other. */
const MAX_TEXT_SCALE = 1.4;

export interface ChartTheme {
  /** Changes whenever another field does. */
  id: string;
  palette: ChartPalette;
  /** The app's palette. */
  colors: Palette;
  textScale: number;
}

export function useChartTheme(): ChartTheme {
  const { name, colors } = useTheme();
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  return useMemo(
    () => ({ id: `${name}-${textScale}`, palette: CHART_PALETTES[name], colors, textScale }),
    [name, colors, textScale],
  );
}
