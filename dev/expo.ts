import { type ChildProcess, spawn } from 'node:child_process';

/** Dockward uses no Expo service, so the CLI runs offline and without telemetry. */
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Spawns the Expo CLI with `args`. It must be on PATH, as it is in an npm script. */
export function spawnExpo(args: string[], env: Record<string, string | undefined> = {}): ChildProcess {
  return spawn('expo', args, { stdio: ['ignore', 'inherit', 'inherit'], env: { ...process.env, ...EXPO_ENV, ...env } });
}
