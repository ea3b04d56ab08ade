import type { FontName } from './constants';
import tileArchive from '../../assets/chart/chart.pmtiles';
import boldGlyphs from '../../assets/chart/glyphs/NotoSans-Bold-0-255.pbf';
import regularGlyphs from '../../assets/chart/glyphs/NotoSans-Regular-0-255.pbf';
import italicGlyphs from '../../assets/chart/glyphs/NotoSerif-Italic-0-255.pbf';
import dockedLate from '../../assets/chart/hulls/docked-late.png';
import docked from '../../assets/chart/hulls/docked.png';
import outOfService from '../../assets/chart/hulls/out-of-service.png';
import stale from '../../assets/chart/hulls/stale.png';
import underwayLate from '../../assets/chart/hulls/underway-late.png';
import underway from '../../assets/chart/hulls/underway.png';

export const TILE_ARCHIVE = tileArchive;

export const GLYPH_FILES: Record<FontName, number> = {
  'NotoSans-Regular': regularGlyphs,
  'NotoSans-Bold': boldGlyphs,
  'NotoSerif-Italic': italicGlyphs,
};

/** Keyed by the name that `icon-image` refers to. */
export const HULL_IMAGES = { underway, underwayLate, docked, dockedLate, outOfService, stale };

export type HullName = keyof typeof HULL_IMAGES;
