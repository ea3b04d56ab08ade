import type { OperatorSettings } from './http';

export type TrafficFeeds = object;

export function createTrafficFeeds(_settings: OperatorSettings): TrafficFeeds {
  return {};
}
