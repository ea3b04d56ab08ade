import { type ChildProcess, execFileSync, spawn } from 'node:child_process';

type Environment = Record<string, string | undefined>;

/** Dockward uses no Expo service, so the CLI runs offline and without telemetry. */
function createEnvironment(env: Environment): NodeJS.ProcessEnv {
  return { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...env };
}

/** Spawns the Expo CLI with `args`. It must be on PATH, as it is in an npm script. */
export function spawnExpo(args: string[], env: Environment): ChildProcess {
  return spawn('expo', args, { stdio: ['ignore', 'inherit', 'inherit'], env: createEnvironment(env) });
}

/** Runs the Expo CLI with `args` and returns its standard output. Throws on a non-zero exit code. */
export function runExpo(args: string[], env: Environment): string {
  return execFileSync('expo', args, { encoding: 'utf8', maxBuffer: Infinity, env: createEnvironment(env) });
}
