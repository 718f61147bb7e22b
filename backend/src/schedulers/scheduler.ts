import type { Platform } from '../platform';
import { MINUTE_MS } from './job';
import type { Job } from './job';

/** How long a job that failed, or whose process died, waits before it is tried again. */
const LEASE_MS = 10 * MINUTE_MS;

/**
 * The database holds when each job is due, so one process of several takes it, and a server that
 * was switched off catches up when it starts.
 */
export class Scheduler {
  readonly #stopping = new AbortController();
  #timer?: NodeJS.Timeout;
  #running?: Promise<void>;

  constructor(
    private readonly platform: Platform,
    private readonly jobs: Job[],
    private readonly onFault: (job: string, error: unknown) => void,
  ) {}

  start(): void {
    this.#timer = setInterval(() => void this.runDue(), MINUTE_MS);
    void this.runDue();
  }

  async stop(): Promise<void> {
    clearInterval(this.#timer);
    this.#stopping.abort();
    await this.#running;
  }

  runDue(): Promise<void> {
    return (this.#running ??= this.#runEach().finally(() => (this.#running = undefined)));
  }

  async #runEach(): Promise<void> {
    for (const job of this.jobs) {
      await this.#run(job).catch((error: unknown) => {
        if (!this.#stopping.signal.aborted) this.onFault(job.name, error);
      });
    }
  }

  async #run(job: Job): Promise<void> {
    this.#stopping.signal.throwIfAborted();
    const { database, clock } = this.platform;
    const now = clock();
    const after = (delayMs: number): string => new Date(now.getTime() + delayMs).toISOString();
    const claim = await database.transaction((transaction) =>
      // A date too far ahead was written while the computer's clock was wrong.
      transaction.query(
        `insert into jobs (name, due_at) values ($1, $2)
         on conflict (name) do update set due_at = $2 where jobs.due_at <= $3 or jobs.due_at > $4`,
        [job.name, after(LEASE_MS), after(0), after(2 * Math.max(job.everyMs, LEASE_MS))],
      ),
    );
    if (claim.rowCount === 0) return;
    await job.run(this.platform, this.#stopping.signal);
    await database.transaction((transaction) =>
      transaction.query('update jobs set due_at = $2 where name = $1', [
        job.name,
        after(job.everyMs),
      ]),
    );
  }
}
