import { inRegion, Point } from '@dockward/core';

/** Decimal degrees, or degrees and minutes with optional seconds. */
const MAGNITUDE = String.raw`(?:\d{1,3}°\s*\d{1,2}(?:\.\d+)?'?(?:\s*\d{1,2}(?:\.\d+)?")?|\d{1,3}[.,]\d+\s*°?)`;
const ANGLE = String.raw`(?:\b[NSEW]\s*${MAGNITUDE}|[-+]?${MAGNITUDE}(?:\s*[NSEW]\b)?)`;
const PAIR_PATTERN = new RegExp(String.raw`(?<![\d.])(${ANGLE})[\s,;/]+(?:(?:LON|LNG)[A-Z]*[\s:=]*)?(${ANGLE})`);

function parseAngle(text: string): number {
  const parts = text.replace(',', '.').match(/[\d.]+/g) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  const sign = /[-SW]/.test(text) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

/**
 * The point in pasted text, or null when the text holds no pair of coordinates. Swapped axes and a missing minus sign
 * are corrected when that puts the point in the region, where latitudes and longitudes cannot be confused.
 */
export function parseCoordinates(text: string): Point | null {
  const asciiText = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/º/g, '°');
  const [, firstText, secondText] = PAIR_PATTERN.exec(asciiText) ?? [];
  if (!firstText || !secondText) return null;

  const first = parseAngle(firstText);
  const second = parseAngle(secondText);
  const interpretations = [
    { lat: first, lon: -Math.abs(second) },
    { lat: second, lon: -Math.abs(first) },
  ];
  return interpretations.find(inRegion) ?? Point.safeParse({ lat: first, lon: second }).data ?? null;
}
