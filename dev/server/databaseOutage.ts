import { administer, type DevDatabase, terminateSessions } from './databases';

/** Makes a throwaway database refuse connections, and terminates those that it has. */
export async function disconnectDatabase({ name }: DevDatabase): Promise<void> {
  await administer(`alter database ${name} allow_connections false`);
  await terminateSessions(name);
}

export async function reconnectDatabase({ name }: DevDatabase): Promise<void> {
  await administer(`alter database ${name} allow_connections true`);
}
