/** Receives one line for each stage of an import. */
export type ProgressReporter = (message: string) => void;

/** For callers without a terminal: tests, benchmarks and seed data. */
export const ignoreProgress: ProgressReporter = () => undefined;

/** Prints each message to stdout, prefixed with the seconds elapsed since this call. */
export function createProgressPrinter(): ProgressReporter {
  const startMs = performance.now();
  return (message) => {
    const elapsedSeconds = (performance.now() - startMs) / 1000;
    console.log(`${elapsedSeconds.toFixed(1).padStart(6)} s  ${message}`);
  };
}
