import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';

import bindings from 'gtfs-realtime-bindings';

import { createSampleTables, SERVICE_DURATION_MIN } from '../../../dev/server/transit';
import { createZip, formatGtfsFiles, formatGtfsTime } from '../../../dev/server/transit/gtfsFiles';
import { SAMPLE_LINES } from '../../../dev/server/transit/sampleLines';
import { serviceDate } from '../../../server/pacific';

const { FeedMessage } = bindings.transit_realtime;
const HTML = '<html><body>Down for maintenance</body></html>';

/** Every departure of the sample timetable runs on time. */
const TRIP_UPDATES = SAMPLE_LINES.flatMap(({ headwayMin, calls }, tripId) =>
  Array.from({ length: Math.ceil(SERVICE_DURATION_MIN / headwayMin) }, (_, index) => {
    const startTime = formatGtfsTime((Math.min(...Object.values(calls)) + index * headwayMin) * 60);
    return { id: `${tripId}@${startTime}`, tripUpdate: { trip: { tripId: String(tripId), startTime }, delay: 0 } };
  }),
);

/** Serves the sample timetable and its trip updates on loopback. */
export async function startTransitAgency(clock) {
  const files = Object.entries(formatGtfsFiles(createSampleTables(serviceDate(clock.now()))));
  const faults = {};
  const hangingResponses = [];
  const events = new EventEmitter();

  function zipTimetable(mapRow) {
    const mappedFiles = files.map(([name, text]) => {
      const [header, ...rows] = text.trim().split('\n');
      return [name, [header, ...rows.flatMap(mapRow)].join('\n')];
    });
    return createZip(Object.fromEntries(mappedFiles));
  }

  function encodeMessage(entity) {
    const header = { gtfsRealtimeVersion: '2.0', timestamp: clock.now().getTime() / 1000 };
    return FeedMessage.encode({ header, entity }).finish();
  }

  const bodyBuilders = {
    transitTimetable: {
      healthy: () => zipTimetable((row) => row),
      empty: () => zipTimetable(() => []),
      nonsense: () => zipTimetable((row) => row.replaceAll(/\d/g, 'x')),
    },
    transitRealtime: {
      healthy: () => encodeMessage(TRIP_UPDATES),
      empty: () => encodeMessage([]),
      nonsense: () => Buffer.alloc(64, 0xff),
    },
  };

  const server = createServer((request, response) => {
    const source = request.url.slice(1);
    const kind = faults[source] ?? 'healthy';
    response.setHeader('connection', 'close');
    if (kind === 'hang') {
      hangingResponses.push(response);
      events.emit(source);
    } else if (kind === 'fail') response.writeHead(500).end();
    else response.end(kind === 'html' ? HTML : bodyBuilders[source][kind]());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  function dropHangingRequests() {
    for (const response of hangingResponses.splice(0)) response.destroy();
  }

  return {
    feedSource: { location: `${origin}/transitTimetable`, realtimeUrl: `${origin}/transitRealtime` },
    setFault: (source, kind) => (faults[source] = kind),
    addHangListener: (source, listener) => events.on(source, listener),
    dropHangingRequests,
    close() {
      dropHangingRequests();
      server.close();
    },
  };
}
