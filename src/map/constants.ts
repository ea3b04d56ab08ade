/** West, south, east and north edges of the bundled tiles, in degrees. */
export const CHART_BOUNDS: [number, number, number, number] = [-123.6, 46.95, -121.95, 48.95];

/** The zoom levels in the tile archive. */
export const TILE_ZOOM = { min: 6, max: 12 } as const;

/** The camera's zoom limits. Above `TILE_ZOOM.max` the renderer scales the deepest tiles. */
export const CAMERA_ZOOM = { min: 7, max: 14 } as const;

/** Font stack names. Each is also part of a file name, so it contains no space. */
export const FONTS = { regular: 'NotoSans-Regular', bold: 'NotoSans-Bold', italic: 'NotoSerif-Italic' } as const;

export type FontName = (typeof FONTS)[keyof typeof FONTS];

/** The only code points with bundled glyphs: Latin-1. */
export const GLYPH_RANGE = { start: 0, end: 255 } as const;

/** Width and height of each hull image, in pixels. */
export const HULL_IMAGE_SIZE = 144;

/** Style layers that overlays are inserted beneath. */
export const LAYER_IDS = { terminalSymbols: 'terminal-symbols', terminalLabels: 'terminal-labels' } as const;

/** How far outside a feature a tap still hits it, in points. It brings the smallest hull to a 48-point target. */
export const HIT_SLOP = 8;

export const CAMERA_ANIMATION_MS = 500;
