import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { palettes } from '../src/theme/palettes';

const { background, accent, accentSoft, text } = palettes.dark;

/** Returns the logo (a ferry inside a timer dial) as SVG elements for a 100 x 100 viewBox. */
function renderLogo(boatColor: string, dialColor: string, scale: number): string {
  const windows = [34, 41, 48, 55, 62].map((x) => `<rect x="${x}" y="43" width="4" height="3.6" rx="1"/>`).join('');
  return `
    <mask id="openings">
      <rect width="100" height="100" fill="white"/>
      ${windows}<rect x="44.5" y="34" width="11" height="2.6" rx="1"/><path d="M43 59v-5a3 3 0 0 1 3-3h8a3 3 0 0 1 3 3v5z"/>
    </mask>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <g fill="none" stroke="${dialColor}" stroke-linecap="round">
        <path d="M50 9a41 41 0 1 1-31.4 14.6" stroke-width="6"/>
        <path d="M32 73q4.5 3.6 9 0t9 0 9 0 9 0" stroke-width="3"/>
      </g>
      <circle cx="32.7" cy="12.8" r="4.2" fill="${boatColor}"/>
      <path mask="url(#openings)" fill="${boatColor}"
        d="M49 24h2v7h6a2 2 0 0 1 2 2v6h8a3 3 0 0 1 3 3l1.5 17H76l-7 9H31l-7-9h4.5L30 42a3 3 0 0 1 3-3h8v-6a2 2 0 0 1 2-2h6z"/>
    </g>`;
}

const backgroundSvg = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${accentSoft}"/><stop offset="1" stop-color="${background}"/></linearGradient>
  <rect width="100" height="100" fill="url(#sky)"/>`;

const IMAGES = {
  icon: { size: 1024, body: backgroundSvg + renderLogo(text, accent, 0.84) },
  adaptive: { size: 1024, body: renderLogo(text, accent, 0.58) },
  monochrome: { size: 1024, body: renderLogo('white', 'white', 0.58) },
  splash: { size: 1024, body: renderLogo(text, accent, 0.9) },
  notification: { size: 96, body: renderLogo('white', 'white', 1.05) },
  emblem: { size: 264, body: backgroundSvg + renderLogo(text, accent, 0.84) },
};

for (const [name, { size, body }] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${body}</svg>`;
  writeFileSync(new URL(`../assets/brand/${name}.png`, import.meta.url), new Resvg(svg).render().asPng());
}
