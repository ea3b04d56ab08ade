import { readFileSync } from 'node:fs';

import { minutesBetween, SailingsReply } from '@dockward/core';
import { addSeconds } from 'date-fns/addSeconds';

import { ferryApi } from '../../../dev/server/ferries/api';
import { recording } from '../../support/recordings';
import { startServer } from '../../support/server';

/** The series have no timetable, so it is derived from the departures that their vessels report. */
function deriveTerminalCombo(polls, from, to) {
  const rows = polls
    .flatMap(({ vessels }) => vessels)
    .filter((row) => row.DepartingTerminalID === from && row.ArrivingTerminalID === to && row.ScheduledDeparture);
  const rowsByTime = new Map(rows.map((row) => [row.ScheduledDeparture, row]));
  const Times = [...rowsByTime].map(([DepartingTime, row]) => ({ ...row, DepartingTime }));
  return { DepartingTerminalID: from, ArrivingTerminalID: to, Times };
}

/** For each sailing, keyed as "7@21:45", its API row after every poll of the series. */
async function replaySeries(fileName, routeId) {
  const polls = readFileSync(recording('series', fileName), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const ferries = ferryApi({
    terminalCombo: (_date, from, to) => deriveTerminalCombo(polls, from, to),
    vessels: (now) => polls.findLast(({ t }) => new Date(t) <= now).vessels,
    space: () => [],
    alerts: () => [],
    history: () => [],
  });
  const server = await startServer({ at: polls[0].t, ferries });

  const histories = {};
  for (const { t } of polls) {
    await server.step(minutesBetween(server.clock.now(), addSeconds(t, 1)));
    const { sailings, sources } = SailingsReply.parse((await server.get(`/sailings?route=${routeId}`)).json());
    expect(sources.vessels.healthy).toBe(true);
    for (const sailing of sailings) {
      (histories[`${sailing.departTerminalId}@${sailing.scheduledDepart.slice(11, 16)}`] ??= []).push(sailing);
    }
  }
  return histories;
}

const getDelayMin = ({ delay }) => delay?.minutes ?? 0;

/** Per sailing that ever showed a delay: the largest shown before departure, and the final one. */
function summarizeDelays(histories) {
  return Object.fromEntries(
    Object.entries(histories)
      .filter(([, rows]) => rows.some(getDelayMin))
      .map(([key, rows]) => [
        key,
        {
          peakMin: Math.max(0, ...rows.filter((row) => !row.departed).map(getDelayMin)),
          finalMin: getDelayMin(rows.at(-1)),
        },
      ]),
  );
}

describe('Seattle – Bainbridge, 240 polls', () => {
  let histories;
  beforeAll(async () => {
    histories = await replaySeries('positions-sea-bi-2025-11-22.jsonl', 'sea-bi');
  });

  test('delays appear only on the sailings that left late', () => {
    expect(summarizeDelays(histories)).toEqual({
      '7@21:45': { peakMin: 9, finalMin: 10 },
      '3@22:30': { peakMin: 9, finalMin: 7 },
      // It left 4 min 58 s late, and the feed reported it docked for another minute.
      '7@23:15': { peakMin: 5, finalMin: 0 },
    });
  });

  test('every sailing is tracked until it departs, and then stays departed', () => {
    for (const rows of Object.values(histories)) {
      const departureIndex = rows.findIndex(({ leftDock }) => leftDock);

      expect(rows.map(({ tracked, departed }) => ({ tracked, departed }))).toEqual(
        rows.map((_row, index) => ({ tracked: index < departureIndex, departed: index >= departureIndex })),
      );
    }
  });
});

test('on the triangle, the Cathlamet leaves Vashon 27 minutes late', async () => {
  const histories = await replaySeries('positions-triangle-2025-11-27.jsonl', 'f-v-s');

  expect(summarizeDelays(histories)).toEqual({
    '22@19:20': { peakMin: 26, finalMin: 27 },
    '9@19:30': { peakMin: 0, finalMin: 9 },
  });
});
