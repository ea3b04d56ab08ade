import { aSailing, inMinutes } from '../../../dev/fixtures/rows';
import { scriptedFerries } from '../../../dev/server/ferries';
import { createClient } from '../../support/reminderServer';
import { startServer } from '../../support/server';

const { id: sailingId, scheduledDepart } = aSailing({ scheduledDepart: inMinutes(120) });

/** Starts a whole server on an operator of its own, whose `sailing` a test can change. */
async function startScriptedServer({ cancelled = false, ...options } = {}) {
  const sailing = { at: scheduledDepart, from: 3, spaces: 40, cancelled };
  const server = await startServer({ ferries: scriptedFerries({ sailings: [sailing] }), ...options });
  return { ...server, sailing };
}

async function armReminder(server) {
  const client = createClient(server.api);
  expect((await client.armReminder({ sailingId })).statusCode).toBe(201);
  return client;
}

describe('two servers on one database', () => {
  let first;
  let client;
  beforeEach(async () => {
    first = await startScriptedServer();
    client = await armReminder(first);
  });

  function startSecondServer() {
    const database = { ...first.database, close: async () => undefined };
    return startScriptedServer({ database, at: first.clock.now(), cancelled: first.sailing.cancelled });
  }

  function pollCancellation(server, cancelled) {
    server.sailing.cancelled = cancelled;
    return server.step(2);
  }

  async function listIssuedKinds(server) {
    const { notices } = await createClient(server.api, client.secret).getReminder();
    return notices.filter(({ status }) => status !== 'upcoming').map(({ kind }) => kind);
  }

  test('the one that is a poll behind does not reverse a cancellation', async () => {
    const second = await startSecondServer();
    await pollCancellation(first, true);
    second.clock.advance(3);

    expect(await listIssuedKinds(second)).toEqual(['cancelled']);
  });

  test('the one that is a poll behind does not repeat a reversed cancellation', async () => {
    await pollCancellation(first, true);
    const second = await startSecondServer();
    await pollCancellation(first, false);
    second.clock.advance(3);

    expect(await listIssuedKinds(second)).toEqual(['cancelled', 'restored']);
  });

  test('a later poll by the other reverses a cancellation', async () => {
    await pollCancellation(first, true);
    const second = await startSecondServer();

    await pollCancellation(second, false);

    expect(await listIssuedKinds(second)).toEqual(['cancelled', 'restored']);
  });

  test('a reversal does not wait for an unrelated feed that is down', async () => {
    first.operator.setFault('/alerts', 'fail');
    await pollCancellation(first, true);

    await pollCancellation(first, false);

    expect(await listIssuedKinds(first)).toEqual(['cancelled', 'restored']);
  });
});

test('a reminder is stale once the bulletins are over 5 minutes old', async () => {
  const server = await startScriptedServer();
  const client = await armReminder(server);
  server.operator.setFault('/alerts', 'fail');

  await server.step(6);

  expect((await client.getReminder()).staleSince).toBe(inMinutes(0));
});
