import { administer, throwawayDatabase } from '../../dev/server/databases';
import { UsageError } from '../../server/command';
import { openDatabase } from '../../server/db/database';
import { closeAfterTest } from '../support/server';

test('a database that refuses the migration gives a usage error with the cause', async () => {
  const { db, name, url } = closeAfterTest(await throwawayDatabase());
  await db.schema.dropTable('kysely_migration').execute();
  await administer(`alter database ${name} set default_transaction_read_only = on`);

  const error = await openDatabase(url).catch((reason) => reason);

  expect(error).toBeInstanceOf(UsageError);
  expect(error.message).toMatch(/^The database cannot be migrated \(.*read-only.*\)\. Set DATABASE_URL/);
});
