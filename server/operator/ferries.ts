import type { FerryFeeds } from './feeds';
import type { OperatorSettings } from './http';

export function createFerryFeeds(_settings: OperatorSettings): FerryFeeds {
  const none = async () => [];
  return { timetable: none, vessels: none, space: none, bulletins: none, history: none };
}
