import type { PaletteName } from '../theme/palettes';

/** The conventions of a paper chart: buff land, white open water, blue near the shore and magenta for ferry tracks. */
const light = {
  water: '#f8fcfe',
  /** Water within 700, 350 and 120 m of the shore. The bands show distance, not depth. */
  outerBand: '#e3f1fa',
  middleBand: '#cde5f5',
  innerBand: '#b3d7ef',
  land: '#f3e5b5',
  shoreTint: '#e6d08d',
  shoreline: '#4d4a3c',
  graticule: '#5b6b7a',
  gridLabel: '#525f6b',
  track: '#b5127e',
  otherTrack: '#8c6a80',
  terminalLabel: '#7a0a54',
  townLabel: '#4a4228',
  islandLabel: '#6a5a26',
  waterLabel: '#1c5c90',
  /** The area outside `CHART_BOUNDS`. */
  margin: '#e6edf5',
};

export type ChartPalette = typeof light;

const dark: ChartPalette = {
  water: '#06111c',
  outerBand: '#0a1d30',
  middleBand: '#0e2841',
  innerBand: '#133554',
  land: '#2d2c24',
  shoreTint: '#3e3b2b',
  shoreline: '#99937a',
  graticule: '#8ea3b6',
  gridLabel: '#97a9b9',
  track: '#f272c8',
  otherTrack: '#a17c95',
  terminalLabel: '#ffc2ea',
  townLabel: '#cfc9ab',
  islandLabel: '#b8ad7c',
  waterLabel: '#82b6e2',
  margin: '#0d1824',
};

const highContrast: ChartPalette = {
  water: '#000000',
  outerBand: '#00101f',
  middleBand: '#001a33',
  innerBand: '#002547',
  land: '#303030',
  shoreTint: '#303030',
  shoreline: '#ffffff',
  graticule: '#ffffff',
  gridLabel: '#ededed',
  track: '#ff8fdd',
  otherTrack: '#d9b3cd',
  terminalLabel: '#ffd6f2',
  townLabel: '#ffffff',
  islandLabel: '#ededed',
  waterLabel: '#a8dcff',
  margin: '#000000',
};

export const CHART_PALETTES: Record<PaletteName, ChartPalette> = { light, dark, highContrast };
