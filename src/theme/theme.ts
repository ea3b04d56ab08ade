import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Palette, type PaletteName, palettes } from './palettes';

export const PaletteContext = createContext<PaletteName>('light');

export function useTheme(): { name: PaletteName; dark: boolean; colors: Palette } {
  const name = use(PaletteContext);
  return { name, dark: name !== 'light', colors: palettes[name] };
}

/** Creates a hook that returns the style sheet for the current palette. Sheets are cached per palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
) {
  const sheets: Partial<Record<PaletteName, Styles>> = {};
  return function useStyles(): Styles {
    const name = use(PaletteContext);
    return (sheets[name] ??= StyleSheet.create(buildStyles(palettes[name])));
  };
}
