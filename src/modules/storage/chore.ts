import pTimeout from 'p-timeout';

import { STORE_PATIENCE_MS } from '@/constants/storage';

/**
 * Work that brings the device up to date, and that is safe to repeat. Runs take turns, and all the
 * requests made during one run share the next.
 */
export class Chore {
  /** Whether the latest run threw or hung. */
  hasFailed = false;
  private isDue = false;
  private runs: Promise<void> | null = null;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly onRun: () => void,
  ) {}

  /** Resolves once no run is due, and never rejects. */
  request(): Promise<void> {
    this.isDue = true;
    return (this.runs ??= this.runWhileDue());
  }

  /** Requests it again, unless it is known to be done. */
  async retry(): Promise<void> {
    if (this.runs || this.hasFailed) await this.request();
  }

  private async runWhileDue(): Promise<void> {
    while (this.isDue) {
      this.isDue = false;
      const run = this.work();
      try {
        await pTimeout(run, { milliseconds: STORE_PATIENCE_MS });
        this.hasFailed = false;
      } catch {
        this.hasFailed = true;
        // A run that hung may yet land, on top of a newer one.
        run.then(() => this.request()).catch(() => undefined);
      }
      this.onRun();
    }
    this.runs = null;
  }
}
