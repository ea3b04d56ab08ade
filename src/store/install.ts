import { z } from 'zod';

import { createPersistedStore } from './persisted';
import { generateInstallSecret } from '../services/reminders';

/** Holds only the install secret, so that damage to any other store cannot cut the rider off from their reminders. */
export const useInstallStore = createPersistedStore<{ secret: string | null }>(
  'install',
  'userData',
  { secret: null },
  { secret: z.hex().length(64).nullable() },
);

export function getOrCreateSecret(): string {
  const storedSecret = useInstallStore.getState().secret;
  if (storedSecret) return storedSecret;

  const secret = generateInstallSecret();
  useInstallStore.setState({ secret });
  return secret;
}
