import { HealthReply } from '@dockward/core';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { ping } from '../db/database';
import { pacificIso } from '../pacific';
import type { Base, Subject } from '../subject';
import type { Api } from './api';

export function healthRoute(api: Api, { db, clock }: Base, subjects: Subject[]): void {
  api.get('/health', { schema: { response: { 200: HealthReply, 503: HealthReply } } }, async (_request, reply) => {
    const up = await ping(db).then(
      () => true,
      () => false,
    );
    const now = clock.now();
    const sources = subjects
      .flatMap((subject) => Object.entries(subject.sources?.() ?? {}))
      .map(([name, status]) => {
        const ageSec = status.fetchedAt ? differenceInSeconds(now, status.fetchedAt) : null;
        return [name, { ...status, ageSec }] as const;
      });
    return reply
      .code(up ? 200 : 503)
      .send({ asOf: pacificIso(now), database: up ? 'up' : 'down', sources: Object.fromEntries(sources) });
  });
}
