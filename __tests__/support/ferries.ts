import { NOW } from '../../dev/fixtures/rows';
import { startOperator } from '../../dev/server/operator';
import { stoppedClock } from '../../dev/stoppedClock';
import { createFerryFeeds } from '../../server/operator/ferries';

const running = [];

afterEach(() => Promise.all(running.splice(0).map((operator) => operator.close())));

/** The real ferry client, calling a stand-in on a stopped clock. */
export async function ferryClient(feed, at = NOW) {
  const clock = stoppedClock(at);
  const operator = await startOperator(clock, [feed]);
  running.push(operator);
  return { ...createFerryFeeds(operator.settings), clock, operator };
}
