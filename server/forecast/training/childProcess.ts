import { fork } from 'node:child_process';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Departure } from '../model/legs';
import type { Model } from '../model/predict';

const DIRECTORY = dirname(fileURLToPath(import.meta.url));
const TRAINING_TIMEOUT_MS = 15 * 60_000;

/** Runs `trainModel` in a process of its own, so that it uses neither the server's event loop nor its heap. */
export function trainInChildProcess(departures: Departure[], signal: AbortSignal): Promise<Model | null> {
  return new Promise((resolve, reject) => {
    const options = { cwd: DIRECTORY, execArgv: ['--import', 'tsx'], timeout: TRAINING_TIMEOUT_MS, signal };
    fork(join(DIRECTORY, 'worker.ts'), options)
      .once('message', ({ model }: { model: Model | null }) => resolve(model))
      .on('error', reject)
      .once('close', (exitCode, signalName) => reject(new Error(`Training ended with ${signalName ?? exitCode}`)))
      .send(departures);
  });
}
