import type { PushChannel } from '@dockward/core';

import type { Api } from '../../../server/http/api';

/** The server's half of the local push channel. It holds sends until the dev app collects them. */
export interface PushRelay {
  channel?: PushChannel;
  registerRoutes(api: Api): void;
}

export function createPushRelay(): PushRelay {
  return { registerRoutes: () => undefined };
}
