import type { PushChannel } from '@dockward/core';

import { createCameras } from './cameras';
import { createDrive, type DriveTimes } from './drive';
import { createForecaster } from './forecast';
import { type Api, createApi } from './http/api';
import { healthRoute } from './http/health';
import { createScheduler, type Scheduler } from './jobs';
import type { CameraFeed } from './operator/cameras';
import type { FerryFeeds } from './operator/feeds';
import { createPlaces } from './places';
import { createReminders } from './reminders';
import { createSailings } from './sailings';
import type { Base, Subject } from './subject';
import { createTransit } from './transit';

export interface ServerServices extends Base {
  ferries: FerryFeeds;
  cameras: CameraFeed;
  driveTimes: DriveTimes;
  /** Where imported timetables are kept. */
  dataDir: string;
  push?: PushChannel;
  requestsPerMinute?: number;
}

export interface Server extends Omit<Scheduler, 'drain'> {
  api: Api;
  /** Finishes the requests and jobs under way. The database stays open: it is the caller's. */
  close(): Promise<void>;
}

/** The whole server, on the services handed in. It neither listens nor starts a timer. */
export async function createServer(services: ServerServices): Promise<Server> {
  const { ferries, cameras, driveTimes, dataDir, push, requestsPerMinute, ...base } = services;
  const forecaster = await createForecaster(base, ferries);
  const board = await createSailings(base, ferries, forecaster.addForecasts);
  const transit = await createTransit(base, dataDir);

  // In the order that data flows, which is the order that `catchUp` runs their jobs in.
  const subjects: Subject[] = [
    board,
    forecaster.createSubject(board),
    createCameras(cameras),
    await createDrive(base, driveTimes),
    transit,
    createPlaces(base),
    createReminders(base, { board, driveTimes, transit }, push),
  ];

  const api = await createApi(base.log, requestsPerMinute);
  for (const subject of subjects) subject.routes?.(api);
  healthRoute(api, base, subjects);

  const jobs = subjects.flatMap((subject) => subject.jobs ?? []);
  const { drain, ...scheduler } = createScheduler(jobs, base.log);
  return {
    api,
    ...scheduler,
    async close() {
      await Promise.all([api.close(), drain()]);
      await Promise.all(subjects.map((subject) => subject.close?.()));
    },
  };
}
