import { logger } from '../config/logger';

/** Background work. Every process runs every job, so a job must be safe to run twice and at once. */
export interface Job {
  name: string;
  everyMs: number;
  run(): Promise<void>;
  /** Also runs once more as the server stops. */
  runsOnStop?: true;
}

/** Runs each job now and then at its interval. Returns a function that stops them. */
export function scheduleJobs(jobs: readonly Job[]): () => Promise<void> {
  const stops = jobs.map((job) => {
    const attempt = (): Promise<void> =>
      job.run().catch((err: unknown) => logger.error({ err, job: job.name }, 'A job failed'));
    let running: Promise<void> | undefined;
    const start = (): void => {
      running ??= attempt().finally(() => (running = undefined));
    };
    start();
    const timer = setInterval(start, job.everyMs);
    return async () => {
      clearInterval(timer);
      await running;
      if (job.runsOnStop) await attempt();
    };
  });
  return async () => void (await Promise.all(stops.map((stop) => stop())));
}
