import { Resvg } from '@resvg/resvg-js';

import { HULL_IMAGE_SIZE } from '../../src/map/constants';

const COLORS = {
  navy: '#0b2239',
  white: '#ffffff',
  blue: '#1478d4',
  lightBlue: '#4d9fe6',
  amber: '#ffb224',
  slate: '#64788c',
  grey: '#aab6c2',
};

/** SVG paths in a 48-unit square, bow up. */
const PATHS = {
  hull: 'M24 7C28.6 11 31 16.5 31 22V33Q31 36.5 27.5 36.500H20.500Q17 36.5 17 33V22C17 16.5 19.4 11 24 7Z',
  deckhouse: 'M24 15.500Q27 18.5 27 22V31.500H21V22Q21 18.5 24 15.500Z',
  wake: 'M19.5 40.5 18 45M24 40.500V46M28.5 40.5 30 45',
  stripes: 'M20.5 20.5 24 17.5 27.5 20.500M20.5 26.25 24 23.25 27.5 26.250M20.5 32 24 29 27.5 32',
  dots: 'M24 18.5v0M24 24.5v0M24 30.5v0',
  cross: 'M20.75 21.5 27.25 29.500M27.25 21.5 20.75 29.5',
};

function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

/** A dark outline inside a white casing, so that one image has contrast on every chart palette. */
function drawHull(fill: string, dashArray = 'none'): string {
  const body = `<path d="${PATHS.hull}" fill="${fill}" stroke="${COLORS.navy}" stroke-width="1.5" stroke-dasharray="${dashArray}"/>`;
  return drawStroke(PATHS.hull, COLORS.white, 4) + body;
}

/** A smaller hull inside a ring, like the terminal symbol that it covers. */
function drawDocked(hull: string): string {
  const casing = `<circle cx="24" cy="24" r="14" fill="${COLORS.white}"/>`;
  const ring = `<circle cx="24" cy="24" r="12.5" fill="none" stroke="${COLORS.navy}" stroke-width="1.3"/>`;
  return `${casing}<g transform="translate(24 24) scale(.66) translate(-24 -22.8)">${hull}</g>${ring}`;
}

/** One PNG for each vessel state, keyed by output path. The states differ in shape as well as colour. */
export function buildHullFiles(): Record<string, Uint8Array> {
  const wake = drawStroke(PATHS.wake, COLORS.lightBlue, 1.7);
  const onTimeHull = `${drawHull(COLORS.blue)}<path d="${PATHS.deckhouse}" fill="${COLORS.white}"/>`;
  const lateHull = drawHull(COLORS.amber) + drawStroke(PATHS.stripes, COLORS.navy, 2);
  const drawings = {
    underway: wake + onTimeHull,
    'underway-late': wake + lateHull,
    docked: drawDocked(onTimeHull),
    'docked-late': drawDocked(lateHull),
    'out-of-service': `<g transform="translate(6 7.5) scale(.75)">${drawHull(COLORS.grey)}${drawStroke(PATHS.cross, COLORS.navy, 2.2)}</g>`,
    stale: drawHull(COLORS.slate, '3 2.2') + drawStroke(PATHS.dots, COLORS.white, 3.4),
  };
  return Object.fromEntries(
    Object.entries(drawings).map(([name, drawing]) => {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" stroke-linejoin="round">${drawing}</svg>`;
      const renderer = new Resvg(svg, {
        fitTo: { mode: 'width', value: HULL_IMAGE_SIZE },
        font: { loadSystemFonts: false },
      });
      return [`hulls/${name}.png`, renderer.render().asPng()];
    }),
  );
}
