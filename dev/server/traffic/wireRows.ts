import { metresBetween, type Point } from '@dockward/core';

import { KM_PER_MILE } from '../../../server/operator/traffic';
import { MOTORWAY } from '../roads/sampleRoads';
import { wireDate } from '../wireDate';

const SOUTHERN_MILEPOST = 132;

function getMotorwayPoint(lat: number): Point {
  return { lat, lon: MOTORWAY.lon };
}

function getMilesBetween(firstLat: number, secondLat: number): number {
  const distanceKm = metresBetween(getMotorwayPoint(firstLat), getMotorwayPoint(secondLat)) / 1000;
  return Number((distanceKm / KM_PER_MILE).toFixed(2));
}

function createLocation(lat: number, direction: string) {
  return {
    Description: 'Sample location',
    Direction: direction,
    Latitude: lat,
    Longitude: MOTORWAY.lon,
    MilePost: SOUTHERN_MILEPOST + getMilesBetween(MOTORWAY.southLat, lat),
    RoadName: '005',
  };
}

/** A station on the sample motorway. `value` runs from 1 (wide open) to 4 (stop and go); 0 and 5 mean no reading. */
export function createFlowRow(lat: number, direction: 'NB' | 'SB', value: number, measuredAt: Date) {
  return {
    FlowReadingValue: value,
    FlowStationLocation: createLocation(lat, direction),
    Region: 'Northwest',
    Time: wireDate(measuredAt),
  };
}

/** A corridor on the sample motorway. */
export function createTravelTimeRow(name: string, startLat: number, endLat: number, minutes: number, measuredAt: Date) {
  const direction = endLat > startLat ? 'N' : 'S';
  return {
    Name: name,
    StartPoint: createLocation(startLat, direction),
    EndPoint: createLocation(endLat, direction),
    Distance: getMilesBetween(startLat, endLat),
    AverageTime: minutes,
    CurrentTime: minutes,
    TimeUpdated: wireDate(measuredAt),
  };
}
