import { administer, type DevDatabase } from './databases';

/** Makes a throwaway database refuse connections, and terminates those that it has. */
export async function disconnectDatabase({ name }: DevDatabase): Promise<void> {
  await administer(`alter database ${name} allow_connections false`);
  await administer(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}' and usename = current_user`,
  );
}

export async function reconnectDatabase({ name }: DevDatabase): Promise<void> {
  await administer(`alter database ${name} allow_connections true`);
}
