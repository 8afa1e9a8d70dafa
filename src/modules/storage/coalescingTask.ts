import pTimeout from 'p-timeout';

import { STORE_TIMEOUT_MS } from '@/constants/storage';

/**
 * Runs work that is safe to repeat, one run at a time. All the requests made during a run share
 * the next one. A run that times out no longer holds up the next, but may still finish.
 */
export class CoalescingTask {
  /** The latest run, if it threw or has timed out. */
  private failedRun: Promise<void> | null = null;
  private isRequested = false;
  private running: Promise<void> | null = null;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly afterRun: () => void,
  ) {}

  get hasFailed(): boolean {
    return this.failedRun !== null;
  }

  /** Resolves once no request is left, and never rejects. */
  request(): Promise<void> {
    this.isRequested = true;
    return (this.running ??= this.runWhileRequested());
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested) {
      this.isRequested = false;
      const run = this.work();
      try {
        await pTimeout(run, { milliseconds: STORE_TIMEOUT_MS });
        this.failedRun = null;
      } catch {
        this.failedRun = run;
        run.then(() => this.onLateSuccess(run)).catch(() => undefined);
      }
      this.afterRun();
    }
    this.running = null;
  }

  private onLateSuccess(run: Promise<void>): void {
    if (this.failedRun === run) this.failedRun = null;
    this.afterRun();
  }
}
