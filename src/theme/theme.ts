import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Palette, type PaletteName, palettes } from './palettes';
import { mapValues } from '../lib/mapValues';

export const PaletteContext = createContext<PaletteName>('light');

export function useTheme(): { name: PaletteName; dark: boolean; colors: Palette } {
  const name = use(PaletteContext);
  return { name, dark: name !== 'light', colors: palettes[name] };
}

/** Creates a hook that returns the style sheet for the current palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
) {
  const sheets = mapValues(palettes, (colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles(): Styles {
    return sheets[use(PaletteContext)];
  };
}
