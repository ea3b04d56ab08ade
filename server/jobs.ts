import type { FastifyBaseLogger } from 'fastify';

/** Periodic work, as a function of the time. It never overlaps itself, and its failure touches no other job. */
export interface Job {
  name: string;
  everyMs: number;
  run(now: Date): Promise<void>;
}

export interface Scheduler {
  /** Starts every due job side by side, so that a slow one holds up no other. Entry points call this on a timer. */
  tick(now: Date): void;
  /** Runs every due job in order and waits for them: one step of a stopped clock. */
  catchUp(now: Date): Promise<void>;
  /** Starts nothing more, and waits for what is running. */
  drain(): Promise<void>;
}

/** How often entry points tick. */
export const TICK_MS = 250;

export function createScheduler(jobs: Job[], log: FastifyBaseLogger): Scheduler {
  const startedAt = new Map<Job, number>();
  const running = new Map<Job, Promise<void>>();
  let draining = false;

  function startIfDue(job: Job, now: Date): void {
    // The absolute gap, so that a clock set back does not silence the jobs until it catches up.
    const gapMs = Math.abs(now.getTime() - (startedAt.get(job) ?? -Infinity));
    if (draining || running.has(job) || gapMs < job.everyMs) return;
    startedAt.set(job, now.getTime());
    const run = job
      .run(now)
      .catch((error: unknown) => log.warn({ job: job.name, reason: String(error) }, 'Job failed'))
      .finally(() => running.delete(job));
    running.set(job, run);
  }

  return {
    tick(now) {
      for (const job of jobs) startIfDue(job, now);
    },
    async catchUp(now) {
      for (const job of jobs) {
        await running.get(job);
        startIfDue(job, now);
        await running.get(job);
      }
    },
    async drain() {
      draining = true;
      await Promise.all(running.values());
    },
  };
}
