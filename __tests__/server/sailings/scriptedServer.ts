import { SailingsReply, VesselsReply } from '@dockward/core';

import { throwawayDatabase } from '../../../dev/server/databases';
import { scriptedFerries } from '../../../dev/server/ferries';
import { resetSailings } from '../../../dev/server/resetSailings';
import { startServer } from '../../support/server';

// One database per test file, because creating one takes longer than a test does.
let database;
beforeAll(async () => {
  database = await throwawayDatabase();
});
beforeEach(() => resetSailings(database.db));
afterAll(() => database.close());

/** The server on `script`, which a test can mutate between steps. Replies are validated against their schemas. */
export async function startScriptedServer(script, options = {}) {
  const server = await startServer({
    ferries: scriptedFerries(script),
    database: { ...database, close: async () => undefined },
    ...options,
  });
  const fetchDay = async (query = 'route=sea-bi') =>
    SailingsReply.parse((await server.get(`/sailings?${query}`)).json());
  return {
    ...server,
    fetchDay,
    fetchSailings: async (query) => (await fetchDay(query)).sailings,
    fetchVessels: async () => VesselsReply.parse((await server.get('/vessels')).json()),
    /** A second server on the same database. The first is not shut down, as after a crash. */
    restart: (nextScript = script) => startScriptedServer(nextScript, { at: server.clock.advance(1) }),
  };
}
