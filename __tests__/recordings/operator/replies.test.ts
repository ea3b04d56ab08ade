import { readdirSync, readFileSync } from 'node:fs';

import { directionBetween, RouteId } from '@dockward/core';

import { loadRecording } from '../../../dev/server/replay';
import { readHistory } from '../../../server/operator/ferries/history';
import { readTimetable } from '../../../server/operator/ferries/timetable';
import { readVessels } from '../../../server/operator/ferries/vessels';
import { createOperatorHttp } from '../../../server/operator/http';
import { serviceDate } from '../../../server/pacific';
import { ferryClient } from '../../support/ferries';
import { recordedJson, recording } from '../../support/recordings';

/** `[directory, fileName]` of each recorded reply whose file name matches `pattern`. */
const findReplies = (pattern) =>
  readdirSync(recording('operator'), { recursive: true })
    .map((path) => path.split('/'))
    .filter(([, fileName]) => fileName && pattern.test(fileName));

function startReplay(directory) {
  const { feed, recordedAt } = loadRecording(recording('operator', directory));
  return ferryClient(feed, recordedAt);
}

test.each(findReplies(/^vessellocations/))('%s/%s: no vessel is dropped', async (directory, fileName) => {
  const vessels = await (await startReplay(directory)).vessels();
  expect(vessels.map(({ id }) => id)).toEqual(recordedJson('operator', directory, fileName).map((row) => row.VesselID));
});

test.each(findReplies(/^terminalsailingspace/))('%s/%s: every covered count is read', async (directory, fileName) => {
  const expected = recordedJson('operator', directory, fileName)
    .filter(({ TerminalID }) => [3, 4, 7, 8, 12, 16].includes(TerminalID))
    .flatMap((terminal) => terminal.DepartingSpaces)
    .map((departure) => departure.SpaceForArrivalTerminals[0].DriveUpSpaceCount);
  const reports = await (await startReplay(directory)).space();
  expect(reports.map(({ spacesLeft }) => spacesLeft)).toEqual(expected);
});

test.each(findReplies(/^(derived-)?schedule/))('%s/%s: no covered sailing is dropped', (directory, fileName) => {
  const body = recordedJson('operator', directory, fileName);
  const expected = body.TerminalCombos.filter((pair) =>
    directionBetween(pair.DepartingTerminalID, pair.ArrivingTerminalID),
  ).flatMap((pair) => pair.Times);
  expect(RouteId.options.flatMap((routeId) => readTimetable(routeId, body))).toHaveLength(expected.length);
});

test.each(findReplies(/schedule-route-5/))('%s: the replay serves its Bainbridge timetable', async (directory) => {
  const client = await startReplay(directory);
  const date = directory.slice(0, 10);
  const rows = await client.timetable('sea-bi', date);
  expect(new Set(rows.map((row) => serviceDate(row.scheduledDepart)))).toEqual(new Set([date]));
});

test('Vashon to Southworth via Fauntleroy takes 50 minutes', () => {
  const [first] = readTimetable('f-v-s', recordedJson('operator', '2026-11-12', 'schedule-2026-11-13-22-20.json'));
  expect(first).toMatchObject({ scheduledDepart: new Date('2026-11-13T04:05:00-08:00'), crossingMin: 50 });
});

test.each(findReplies(/^vesselhistory/))('%s/%s: no completed departure is dropped', (directory, fileName) => {
  const body = recordedJson('operator', directory, fileName);
  expect(readHistory(body)).toHaveLength(body.filter((row) => row.ActualDepart).length);
});

test.each(readdirSync(recording('series')).filter((name) => name.startsWith('positions-')))(
  '%s: no vessel is dropped from any poll',
  (fileName) => {
    const polls = readFileSync(recording('series', fileName), 'utf8')
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).vessels);
    expect(polls.map((rows) => readVessels(rows).length)).toEqual(polls.map((rows) => rows.length));
  },
);

describe('error replies', () => {
  const [badCode, badDate, noService, badTrafficCode] = recordedJson('operator', 'error-replies.json');
  const startClient = ({ status, body, contentType = 'application/json' }) =>
    ferryClient((app) => app.get('/*', (_request, reply) => reply.code(status).type(contentType).send(body)));

  test.each([badCode, badDate])('$case rejects with the message of the operator', async (errorReply) => {
    const client = await startClient(errorReply);
    await expect(client.timetable('sea-bi', '2027-01-12')).rejects.toThrow(errorReply.body.Message.slice(0, 30));
  });

  test('no service gives an empty timetable', async () => {
    expect(await (await startClient(noService)).timetable('sea-bi', '2027-01-12')).toEqual([]);
  });

  test('the HTML error of the Traveler API rejects with its status', async () => {
    const { operator } = await startClient(badTrafficCode);
    await expect(createOperatorHttp(operator.settings).traffic('any')).rejects.toThrow('400');
  });
});
