// Runs one round of reminder jobs, and sends itself SIGKILL right after a given statement.
import { RawNode } from 'kysely';

import { createReminderServer } from '../../../dev/server/push/reminderServer';
import { connect } from '../../../server/db/database';

const { url, now, sailing, driveMin, statement, occurrence } = JSON.parse(process.argv[2]);

const matchingQueries = [];
const db = connect(url).withPlugin({
  transformQuery({ node, queryId }) {
    if (RawNode.is(node) && node.sqlFragments.join().includes(statement)) matchingQueries.push(queryId);
    return node;
  },
  async transformResult({ result, queryId }) {
    if (queryId === matchingQueries[occurrence - 1]) process.kill(process.pid, 'SIGKILL');
    return result;
  },
});

const channel = { send: () => Promise.reject(new Error('The process should have been killed before any send')) };
const server = await createReminderServer(db, { now: () => new Date(now) }, [sailing], channel);
server.driveTimes.fixedMin = driveMin;
await server.catchUp(new Date(now));
await db.destroy();
