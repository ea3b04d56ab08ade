import type { Clock } from '@dockward/core';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';

import type { OperatorSettings } from '../../server/operator/http';

export const STAND_IN_ACCESS_CODE = 'stand-in-code';

/** Adds some of the operator's paths, in its wire format, to the stand-in. */
export type WireFeed = (app: FastifyInstance, clock: Clock) => void;

const FAULTS = {
  hang: (reply: FastifyReply) => reply.hijack(),
  fail: (reply: FastifyReply) => reply.code(500).send('Internal Server Error'),
  html: (reply: FastifyReply) => reply.type('text/html').send('<html><body>Down for maintenance</body></html>'),
  empty: (reply: FastifyReply) => reply.send([]),
  nonsense: (reply: FastifyReply) => reply.send([{ VesselID: 'x', TerminalID: [] }, 7, null]),
};

export type Fault = keyof typeof FAULTS;

export interface OperatorStandIn {
  settings: OperatorSettings;
  /** Makes every path that holds `part` misbehave; null mends them. */
  setFault(part: string, fault: Fault | null): void;
  close(): Promise<void>;
}

/** The operator's web service, on loopback. */
export async function startOperator(clock: Clock, feeds: WireFeed[]): Promise<OperatorStandIn> {
  const faults = new Map<string, Fault | null>();
  const app = Fastify({ forceCloseConnections: true });
  app.addHook('onRequest', (request, reply, proceed) => {
    const [, fault] = [...faults].find(([part, set]) => set && request.url.includes(part)) ?? [];
    if (fault) FAULTS[fault](reply);
    else proceed();
  });
  for (const feed of feeds) feed(app, clock);

  const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    settings: { baseUrl, accessCode: STAND_IN_ACCESS_CODE },
    setFault: (part, fault) => void faults.set(part, fault),
    close: () => app.close(),
  };
}
