import { resolve } from 'node:path';

import type { Instant, Point } from '@dockward/core';
import fastifyStatic from '@fastify/static';
import type { Page } from '@playwright/test';

import { POULSBO } from '../fixtures/places';
import { NOW } from '../fixtures/rows';
import { createStorageEntries } from '../fixtures/storage';
import { type StoppedClock, stoppedClock } from '../stoppedClock';
import { createSampleServer, type SampleOptions, type SampleServer } from './sampleServer';

/** Output of `npm run build:browser`, relative to the project root. */
export const BROWSER_BUILD_DIRECTORY = resolve('dev/browser/dist');

export interface SessionOptions extends Omit<SampleOptions, 'clock'> {
  now?: Instant;
  /** The device position. Null denies location permission. */
  position?: Point | null;
  /** Persisted state by store name. */
  stored?: Record<string, object>;
  isFirstRun?: boolean;
  /** Every drive takes this many minutes. Null estimates from distance. */
  driveMin?: number | null;
  /** Minutes of server polling to simulate before `now`, so that space samples exist. */
  warmUpMin?: number;
  /** Query string for the app's URL, for example "?push=off". */
  search?: string;
}

export interface BrowserSession {
  url: string;
  server: SampleServer;
  clock: StoppedClock;
  /** Advances the server clock, runs the due jobs, then advances the page clock. */
  advanceTime(minutes: number): Promise<void>;
}

/** Starts a sample server on a stopped clock, serves the browser build from it, and opens the app in `page`. */
export async function startBrowserSession(page: Page, options: SessionOptions = {}): Promise<BrowserSession> {
  const {
    now = NOW,
    position = POULSBO,
    stored = {},
    isFirstRun,
    driveMin = 20,
    warmUpMin = 0,
    search = '',
    ...serverOptions
  } = options;
  const clock = stoppedClock(now);
  const server = await createSampleServer({
    clock,
    ...serverOptions,
    overrides: { requestsPerMinute: Number.MAX_SAFE_INTEGER, ...serverOptions.overrides },
  });
  server.driveTimes.fixedMin = driveMin;
  await server.catchUp(clock.advance(-warmUpMin));
  for (let minute = 0; minute < warmUpMin; minute++) await server.catchUp(clock.advance(1));

  await server.api.register(fastifyStatic, { root: BROWSER_BUILD_DIRECTORY });
  const url = await server.api.listen({ host: '127.0.0.1', port: 0 });

  await page.context().grantPermissions(position ? ['geolocation'] : []);
  if (position) await page.context().setGeolocation({ latitude: position.lat, longitude: position.lon });
  await page.addInitScript(
    ({ entries, stoppedAt }) => {
      const isReload = sessionStorage.getItem('stoppedAt') !== null;
      if (isReload) return;
      sessionStorage.setItem('stoppedAt', stoppedAt);
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    { entries: createStorageEntries(stored, isFirstRun), stoppedAt: clock.now().toISOString() },
  );
  await page.goto(`${url}/${search}`);

  return {
    url,
    server,
    clock,
    async advanceTime(minutes) {
      await server.catchUp(clock.advance(minutes));
      await page.evaluate((stoppedAt) => sessionStorage.setItem('stoppedAt', stoppedAt), clock.now().toISOString());
    },
  };
}
