import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { loadRecording } from '../../../dev/server/replay';
import { UsageError } from '../../../server/command';
import { createCameraFeed } from '../../../server/operator/cameras';
import { createOperatorHttp } from '../../../server/operator/http';
import { createWireCamera } from '../../support/cameras';
import {
  createWireSchedule,
  createWireVessel,
  ferryClient,
  formatWireTime,
  parsePacificTime,
} from '../../support/ferries';

const rootDirectory = mkdtempSync(join(tmpdir(), 'dockward-replay-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

function writeDirectory(files) {
  const directory = mkdtempSync(join(rootDirectory, 'recording-'));
  for (const [name, body] of Object.entries(files)) {
    writeFileSync(join(directory, name), typeof body === 'string' ? body : JSON.stringify(body));
  }
  return directory;
}

function startReplay(files) {
  const { feed, recordedAt } = loadRecording(
    writeDirectory({ 'vessellocations.json': [createWireVessel()], ...files }),
  );
  return ferryClient(feed, recordedAt);
}

test('recordedAt is the time of the newest position', () => {
  const positions = ['09:00', '12:02', '11:00'].map((time) => createWireVessel({ TimeStamp: formatWireTime(time) }));
  const { recordedAt } = loadRecording(writeDirectory({ 'vessellocations.json': positions }));
  expect(recordedAt).toEqual(parsePacificTime('12:02'));
});

test('a feed with no file is rejected', async () => {
  await expect((await startReplay({})).space()).rejects.toThrow('invalid');
});

test('a recorded timetable takes precedence over a derived one', async () => {
  const client = await startReplay({
    'derived-schedule-route-5.json': createWireSchedule([{}]),
    'schedule-7-3.json': createWireSchedule([{}, { DepartingTime: formatWireTime('14:00') }]),
  });
  expect(await client.timetable('sea-bi', '2027-01-12')).toHaveLength(2);
});

test('a recorded timetable is served only for its own date', async () => {
  const client = await startReplay({ 'schedule-7-3.json': createWireSchedule([{}]) });
  expect(await client.timetable('sea-bi', '2027-01-13')).toEqual([]);
});

test('recorded traffic is served on the Traveler path', async () => {
  const { operator } = await startReplay({ 'trafficflow.json': [{ FlowDataID: 1 }] });
  const body = await createOperatorHttp(operator.settings).traffic(
    'TrafficFlow/TrafficFlowREST.svc/GetTrafficFlowsAsJson',
  );
  expect(body).toEqual([{ FlowDataID: 1 }]);
});

test('a recorded camera is listed with an image on the stand-in', async () => {
  const camera = createWireCamera(7, { ImageURL: 'https://cameras.example/7.jpg' });
  const { operator } = await startReplay({ 'highwaycameras.json': [camera] });
  expect(await createCameraFeed(operator.settings).listCameras()).toMatchObject([
    { id: '7', sourceUrl: expect.stringContaining(operator.settings.baseUrl) },
  ]);
});

test.each([
  ['is not a directory', () => join(rootDirectory, 'missing')],
  ['is not a recording', () => writeDirectory({ 'notes.txt': 'x' })],
  ['cannot be read as JSON', () => writeDirectory({ 'alerts.json': '[{' })],
])('throws a UsageError when the path %s', (message, createPath) => {
  const path = createPath();
  expect(() => loadRecording(path)).toThrow(UsageError);
  expect(() => loadRecording(path)).toThrow(message);
});
