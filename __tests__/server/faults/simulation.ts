/**
 * Runs the whole server from one time to another under the fault schedule, and sends its parent a trace.
 * It is a process of its own, so that its heap is the server's and an unhandled error ends it. Needs --expose-gc.
 */
import { setImmediate } from 'node:timers/promises';

import { minutesBetween, RouteId } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';
import { pino } from 'pino';

import { createEnvironment } from './environment';
import { getFault, SOURCE_PATHS, STEP_MIN } from './faultSchedule';
import { AUTHORIZATION, buildReminderRequest, ORIGIN, TYPED_ADDRESS } from './rider';
import { controlTimetableDownloads } from './timetableDownloads';
import { startTransitAgency } from './transitAgency';
import { disconnectDatabase, reconnectDatabase } from '../../../dev/server/databaseOutage';
import { createPushRelay } from '../../../dev/server/push';
import { stoppedClock } from '../../../dev/stoppedClock';
import { outsideSources } from '../../../server/outside';
import { pacificIso } from '../../../server/pacific';
import { createServer } from '../../../server/server';
import { importFeeds } from '../../../server/transit/importFeeds';

const OPERATOR_TIMEOUT_MS = 1_000;
const MAX_STARTUP_ATTEMPTS = 3;
const SEATTLE = 7;
const ARM_AHEAD_MIN = 90;
const MEMORY_SAMPLE_STEPS = 12;

const [start, end] = process.argv.slice(2);
const clock = stoppedClock(start);
const environment = await createEnvironment(clock);
const agency = await startTransitAgency(clock);
await importFeeds(environment.dataDir, [agency.feedSource]);
const downloads = controlTimetableDownloads(agency);
const relay = createPushRelay();
const server = await createServer({
  ...outsideSources({ ...environment.operator.settings, timeoutMs: OPERATOR_TIMEOUT_MS }, environment.dataDir),
  db: environment.database.db,
  clock,
  log: pino(),
  push: relay.channel,
  requestsPerMinute: Number.MAX_SAFE_INTEGER,
});

const steps = [];
const reminders = [];
const heapMegabytes = [];

async function switchFault({ source, kind }, isActive) {
  if (source === 'database') await (isActive ? disconnectDatabase : reconnectDatabase)(environment.database);
  else if (source === 'transitRealtime') agency.setFault(source, isActive ? kind : null);
  else for (const path of SOURCE_PATHS[source]) environment.operator.setFault(path, isActive ? kind : null);
}

function getMinimumAgeMin(times) {
  return Math.min(...times.filter(Boolean).map((time) => minutesBetween(time, clock.now())));
}

/** Calls every read endpoint, and summarizes how fresh the replies claim to be. */
async function observeServer() {
  const statusCodes = {};
  async function fetchJson(name, url) {
    const response = await server.api.inject({ url, headers: AUTHORIZATION });
    statusCodes[name] = response.statusCode;
    return response.json();
  }

  const arriveBy = addMinutes(clock.now(), ARM_AHEAD_MIN).toISOString();
  const days = await Promise.all(RouteId.options.map((routeId) => fetchJson(routeId, `/sailings?route=${routeId}`)));
  const { vessels = [] } = await fetchJson('vessels', '/vessels');
  const { cameras = [] } = await fetchJson('cameras', '/cameras');
  const { traffic } = await fetchJson('drive', `/drive-time?lat=${ORIGIN.lat}&lon=${ORIGIN.lon}&terminal=${SEATTLE}`);
  const { sources } = await fetchJson('health', '/health');
  const { options = [] } = await fetchJson(
    'transit',
    `/transit?from=${ORIGIN.lat},${ORIGIN.lon}&to=${SEATTLE}&arriveBy=${arriveBy}`,
  );
  await fetchJson('places', `/places?q=${encodeURIComponent(TYPED_ADDRESS)}`);
  await fetchJson('reminders', '/reminders');

  const sailings = days.flatMap((day) => day.sailings ?? []);
  return {
    statusCodes,
    sources,
    traffic,
    transitOptionCount: options.length,
    isTransitLive: options.some(({ legs }) => legs.some(({ lateMin }) => lateMin !== null)),
    date: days[0].date,
    sailingCount: sailings.length,
    // The simulated operator announces cancellations on the triangle only.
    falseCancellationCount: sailings.filter(({ cancelled, routeId }) => cancelled && routeId !== 'f-v-s').length,
    trackedCount: sailings.filter(({ tracked }) => tracked).length,
    vesselCount: vessels.length,
    cameraCount: cameras.length,
    ageMin: {
      vessels: getMinimumAgeMin(vessels.map(({ updatedAt }) => updatedAt)),
      space: getMinimumAgeMin(sailings.map(({ spacesUpdatedAt }) => spacesUpdatedAt)),
      cameraImages: getMinimumAgeMin(cameras.map(({ takenAt }) => takenAt)),
    },
  };
}

/** Arms a reminder, each from its own device, for every Bainbridge sailing from Seattle as it comes into range. */
async function armReminders() {
  const { sailings = [] } = (await server.api.inject('/sailings?route=sea-bi')).json();
  for (const { id, departTerminalId, scheduledDepart, cancelled } of sailings) {
    const aheadMin = minutesBetween(clock.now(), scheduledDepart);
    const isInRange = aheadMin >= ARM_AHEAD_MIN && aheadMin <= 2 * ARM_AHEAD_MIN;
    if (departTerminalId !== SEATTLE || cancelled || !isInRange) continue;
    if (reminders.some(({ sailingId }) => sailingId === id)) continue;

    const headers = { authorization: `Bearer ${String(reminders.length).padStart(64, '0')}` };
    const payload = buildReminderRequest(id, reminders.length % 2 === 0 ? 'drive' : 'transit');
    const { statusCode } = await server.api.inject({ method: 'POST', url: '/reminders', headers, payload });
    if (statusCode === 201) reminders.push({ sailingId: id, headers });
  }
}

async function measureHeapMegabytes() {
  // Buffers are freed after a collection, so they leave the statistics only with the next one.
  globalThis.gc();
  await setImmediate();
  globalThis.gc();
  const { heapUsed, external } = process.memoryUsage();
  return (heapUsed + external) / 2 ** 20;
}

/** Resolves with the timetable download that the jobs started, if any. */
async function runJobs() {
  await downloads.prepareStep();
  await server.catchUp(clock.now());
  return downloads.waitForDownload();
}

/** On a busy machine the first polls can exceed `OPERATOR_TIMEOUT_MS`, so the trace starts once all have succeeded. */
async function loadInitialData() {
  for (let attempt = 0; attempt < MAX_STARTUP_ATTEMPTS; attempt++, clock.advance(STEP_MIN)) {
    await runJobs();
    const { transitRefresh: _failsOnPurpose, ...sources } = (await server.api.inject('/health')).json().sources;
    if (Object.values(sources).every(({ healthy }) => healthy)) return;
  }
  throw new Error(`A source is still unhealthy after ${MAX_STARTUP_ATTEMPTS} polls`);
}

async function runStep(stepIndex) {
  const [previousFault, fault] = [getFault(stepIndex - 1), getFault(stepIndex)];
  if (fault !== previousFault) await switchFault(fault ?? previousFault, fault !== null);
  const download = await runJobs();
  await armReminders();

  const pushes = relay.sent.splice(0).map(({ title, data }) => ({ title, sailingId: data.sailingId }));
  steps.push({ time: pacificIso(clock.now()), fault, download, pushes, ...(await observeServer()) });
  if (stepIndex % MEMORY_SAMPLE_STEPS === 0) heapMegabytes.push(await measureHeapMegabytes());
}

async function fetchReminder({ headers }) {
  return (await server.api.inject({ url: '/reminders', headers })).json().reminders[0];
}

try {
  await loadInitialData();
  for (; clock.now() <= new Date(end); clock.advance(STEP_MIN)) await runStep(steps.length);
  process.send({ steps, heapMegabytes, reminders: await Promise.all(reminders.map(fetchReminder)) });
} finally {
  await server.close();
  agency.close();
  await environment.close();
}
