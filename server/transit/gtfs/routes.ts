import type { Route } from '../timetable';
import { type Archive, readTable } from './archive';
import { addRecord, createFieldError, normalizeName, parseInteger, resolveReference } from './fields';

const PACIFIC_ZONE = /^(America\/Los_Angeles|US\/Pacific|PST8PDT)$/i;

/** Regional feeds include the state ferries, which are the journey's destination and never one of its legs. */
const STATE_FERRY_AGENCY = /washington state ferr|\bWSF\b|\bWSDOT\b/i;

/** Inclusive ranges of basic and extended GTFS route types. */
const ROUTE_TYPES: [mode: Route['mode'], first: number, last: number][] = [
  ['rail', 0, 2],
  ['bus', 3, 3],
  ['waterTaxi', 4, 4],
  ['rail', 5, 7],
  ['bus', 11, 11],
  ['rail', 12, 12],
  ['rail', 100, 199],
  ['bus', 200, 299],
  ['rail', 300, 699],
  ['bus', 700, 899],
  ['rail', 900, 999],
  ['waterTaxi', 1000, 1099],
  ['waterTaxi', 1200, 1299],
  ['rail', 1300, 1499],
];

/** Returns agency names by id. */
async function readAgencies(archive: Archive): Promise<Map<string, string>> {
  const names = new Map<string, string>();
  const columns = { required: ['agency_name', 'agency_timezone'], optional: ['agency_id'] } as const;
  await readTable(archive, 'agency.txt', columns, (row) => {
    if (!PACIFIC_ZONE.test(row.agency_timezone)) {
      throw createFieldError(row, 'agency_timezone', 'is not America/Los_Angeles');
    }
    addRecord(row, 'agency_id', names, normalizeName(row.agency_name));
  });
  return names;
}

/** Returns routes by id; null for a route that the planner does not use. */
export async function readRoutes(archive: Archive): Promise<Map<string, Route | null>> {
  const agencies = await readAgencies(archive);
  // agency_id is optional in a feed with one agency.
  const [soleAgency] = agencies.size === 1 ? agencies.values() : [];

  const routes = new Map<string, Route | null>();
  const columns = {
    required: ['route_id', 'route_type'],
    optional: ['agency_id', 'route_short_name', 'route_long_name', 'route_desc'],
  } as const;
  await readTable(archive, 'routes.txt', columns, (row) => {
    const agency = soleAgency ?? resolveReference(row, 'agency_id', agencies, 'agency.txt');
    const routeType = parseInteger(row, 'route_type');
    const [mode] = ROUTE_TYPES.find(([, first, last]) => routeType >= first && routeType <= last) ?? [];
    const isUsable = mode !== undefined && !(mode === 'waterTaxi' && STATE_FERRY_AGENCY.test(agency));
    const line = normalizeName(row.route_short_name || row.route_long_name || row.route_id);
    // King County Metro leaves route_long_name blank and puts the name in route_desc.
    const lineName = (row.route_short_name && normalizeName(row.route_long_name || row.route_desc)) || null;
    addRecord(row, 'route_id', routes, isUsable ? { mode, line, lineName, agency } : null);
  });
  return routes;
}
