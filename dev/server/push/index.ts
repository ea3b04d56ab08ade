import type { PushChannel, PushData } from '@dockward/core';
import { z } from 'zod';

import type { Api } from '../../../server/http/api';

export interface RelayedPush {
  token: string;
  title: string;
  body: string;
  data?: PushData;
}

/** The server's half of the local push channel. It queues sends until the dev app collects them. */
export interface PushRelay {
  channel: PushChannel;
  /** Every push sent so far, oldest first. */
  sent: RelayedPush[];
  registerRoutes(api: Api): void;
}

export function createPushRelay(): PushRelay {
  const sent: RelayedPush[] = [];
  const collected = new WeakSet<RelayedPush>();
  return {
    sent,
    channel: {
      requestPermission: async () => 'granted',
      getToken: async () => 'local-server',
      send: async (token, title, body, data) => void sent.push({ token, title, body, data }),
    },
    registerRoutes(api) {
      const schema = { hide: true, querystring: z.object({ token: z.string() }) };
      api.post('/dev/push/collect', { schema, config: { rateLimit: false } }, ({ query }) => {
        const pushes = sent.filter((push) => push.token === query.token && !collected.has(push));
        for (const push of pushes) collected.add(push);
        return pushes;
      });
    },
  };
}
