import { NOW } from '../../dev/fixtures/rows';
import { createSampleServer } from '../../dev/server/sampleServer';
import { stoppedClock } from '../../dev/stoppedClock';

const open = [];

afterEach(async () => {
  for (const each of open.splice(0).reverse()) await each.close();
});

/** Closes it when the test ends. */
export function closeAfterTest(closable) {
  open.push(closable);
  return closable;
}

/** The real server on a throwaway database and a stopped clock, after its first round of jobs. */
export async function startServer({ at = NOW, ...options } = {}) {
  const clock = stoppedClock(at);
  const server = closeAfterTest(await createSampleServer({ clock, ...options }));
  await server.catchUp(clock.now());
  return {
    ...server,
    clock,
    step: (minutes) => server.catchUp(clock.advance(minutes)),
    get: (url, headers = {}) => server.api.inject({ url, headers }),
  };
}
