import { DIRECTIONS, type Point, terminalById } from '@dockward/core';

import type { OsmWay } from './osmPbf';

/** A schematic I-5: a straight line from Tacoma to Everett. */
export const MOTORWAY = { lon: -122.32, southLat: 47.24, northLat: 48 };

const INTERCHANGE_SPACING_DEG = 0.04;
const CARRIAGEWAY_OFFSET_DEG = 0.0003;
/** Where the ramps of each interchange meet its cross street, and where that street ends. */
const RAMP_LON = -122.325;
const CROSS_STREET_END_LON = -122.33;

const GRID_EAST_LON = -122.05;

export const TOWNS = {
  everett: { lat: 47.96, lon: CROSS_STREET_END_LON },
  tacoma: { lat: 47.253, lon: -122.444 },
  narrowsBridge: { lat: 47.268, lon: -122.55 },
  gigHarbor: { lat: 47.329, lon: -122.58 },
  gorst: { lat: 47.525, lon: -122.7 },
  poulsbo: { lat: 47.736, lon: -122.646 },
  vashon: { lat: 47.447, lon: -122.46 },
};

/** From `start` to `end` inclusive, to the nearest whole step. */
export function createRange(start: number, end: number, step: number): number[] {
  return Array.from({ length: Math.round((end - start) / step) + 1 }, (_, index) => start + index * step);
}

/** As in OpenStreetMap, the road stops short of the entrance, so the nearest way to the entrance is the ferry. */
function getRoadEnd(terminalId: number): Point {
  const { entrance, lat, lon } = terminalById(terminalId);
  return { lat: entrance.lat + (entrance.lat - lat) / 5, lon: entrance.lon + (entrance.lon - lon) / 5 };
}

function createMotorway(): OsmWay[] {
  const latitudes = createRange(MOTORWAY.southLat, MOTORWAY.northLat, INTERCHANGE_SPACING_DEG);
  const northbound = latitudes.map((lat) => ({ lat, lon: MOTORWAY.lon + CARRIAGEWAY_OFFSET_DEG }));
  const southbound = latitudes.map((lat) => ({ lat, lon: MOTORWAY.lon - CARRIAGEWAY_OFFSET_DEG })).reverse();
  const carriageways = [northbound, southbound].map((points) => ({
    points,
    tags: { highway: 'motorway', oneway: 'yes', ref: 'I 5', maxspeed: '60 mph' },
  }));
  const ramps = [...northbound, ...southbound].map((point) => ({
    points: [point, { lat: point.lat, lon: RAMP_LON }],
    tags: { highway: 'motorway_link', oneway: 'no' },
  }));
  const crossStreets = latitudes.map((lat) => ({
    points: [RAMP_LON, CROSS_STREET_END_LON].map((lon) => ({ lat, lon })),
    tags: { highway: 'primary' },
  }));
  return [...carriageways, ...ramps, ...crossStreets];
}

/** A schematic road network that reaches all ten terminals. Only ferries connect Vashon Island to the rest. */
export function createSampleRoads(): OsmWay[] {
  const { tacoma, narrowsBridge, gigHarbor, gorst, poulsbo, vashon } = TOWNS;
  const getExit = (lat: number): Point => ({ lat, lon: CROSS_STREET_END_LON });
  const mainRoads = [
    [getExit(47.8), getRoadEnd(8)],
    [getExit(47.6), getRoadEnd(7)],
    [getExit(47.52), getRoadEnd(9)],
    [getExit(47.24), tacoma, narrowsBridge, gigHarbor, gorst, poulsbo],
    [tacoma, getRoadEnd(16)],
    [gorst, getRoadEnd(20)],
    [gorst, getRoadEnd(4)],
    [poulsbo, getRoadEnd(3)],
    [poulsbo, getRoadEnd(12)],
    [getRoadEnd(21), vashon, getRoadEnd(22)],
  ].map((points) => ({ points, tags: { highway: 'primary', maxspeed: '60' } }));
  const ferries = DIRECTIONS.filter(({ from, to }) => from.id < to.id).map(({ from, to }) => ({
    points: [getRoadEnd(from.id), from, to, getRoadEnd(to.id)],
    tags: { route: 'ferry', motor_vehicle: 'yes' },
  }));
  return [...createMotorway(), ...mainRoads, ...ferries];
}

/** A street grid along the sample motorway that joins it at every interchange. `blocksPerInterchange` is even. */
export function createStreetGrid(blocksPerInterchange: number): OsmWay[] {
  const spacingDeg = INTERCHANGE_SPACING_DEG / blocksPerInterchange;
  const latitudes = createRange(MOTORWAY.southLat, MOTORWAY.northLat, spacingDeg);
  const longitudes = createRange(RAMP_LON, GRID_EAST_LON, spacingDeg);
  const getTags = (index: number) => ({ highway: index % (blocksPerInterchange / 2) ? 'residential' : 'secondary' });
  return [
    ...latitudes.map((lat, index) => ({ points: longitudes.map((lon) => ({ lat, lon })), tags: getTags(index) })),
    ...longitudes.map((lon, index) => ({ points: latitudes.map((lat) => ({ lat, lon })), tags: getTags(index) })),
  ];
}

/** A point inside the street grid. `random` returns numbers from 0 up to 1. */
export function pickGridPoint(random: () => number): Point {
  return {
    lat: MOTORWAY.southLat + random() * (MOTORWAY.northLat - MOTORWAY.southLat),
    lon: RAMP_LON + random() * (GRID_EAST_LON - RAMP_LON),
  };
}
