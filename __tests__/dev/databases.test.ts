import { administer, throwawayDatabase } from '../../dev/server/databases';
import { connect, ping } from '../../server/db/database';

test('closing a throwaway database drops it while another session is connected', async () => {
  const database = await throwawayDatabase();
  const otherSession = connect(database.url);
  await ping(otherSession);

  await database.close();
  await otherSession.destroy();

  expect(await administer(`select from pg_database where datname = '${database.name}'`)).toEqual([]);
});
