import type { Point } from '@dockward/core';

const POLYLINE_PRECISION = 1e6;

/** Decodes an encoded polyline: zigzag deltas in 5-bit groups, offset by 63, with 0x20 as the continuation bit. */
export function decodePolyline(encoded: string): Point[] {
  let index = 0;
  function readDelta(): number {
    let value = 0;
    let shift = 0;
    let group;
    do {
      group = encoded.charCodeAt(index++) - 63;
      value |= (group & 0x1f) << shift;
      shift += 5;
    } while (group >= 0x20);
    return value & 1 ? ~(value >> 1) : value >> 1;
  }

  const points: Point[] = [];
  let lat = 0;
  let lon = 0;
  while (index < encoded.length) {
    lat += readDelta();
    lon += readDelta();
    points.push({ lat: lat / POLYLINE_PRECISION, lon: lon / POLYLINE_PRECISION });
  }
  return points;
}
