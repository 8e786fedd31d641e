import {addAbortListener} from 'node:events';

import type {BrowserSession} from '@veduta/painter/host/browserSession';
import {rejectOnAbort} from '@veduta/painter/host/rejectOnAbort';

/** A long job checks its abort signal between page calls, and rejects with the signal's reason. */
export type Job<Result> = (page: BrowserSession['page']) => Promise<Result>;

/** A job's failure outside the browser, which therefore stays in use. */
export class JobInputError extends Error {}

/** A warm-up job in a frozen browser would otherwise block every later job. */
const WARM_UP_TIMEOUT_MS = 30_000;
/** How long an aborted job may take to leave the page. After that the browser counts as frozen. */
const ABORT_TIMEOUT_MS = 8000;

/** Keeps one browser session ready, runs one job at a time in it, and replaces it at once when it fails or freezes. */
export class WarmBrowser {
  private session: Promise<BrowserSession> | null = null;
  private lastTask: Promise<unknown> = Promise.resolve();
  private taskCount = 0;
  private pendingWarmUpJobs: Job<unknown>[] = [];
  private readonly closing = new AbortController();

  constructor(
    private readonly launchSession: () => Promise<BrowserSession>,
    /** Run in every new browser, one at a time while no other job is waiting. */
    private readonly warmUpJobs: Job<unknown>[] = [],
  ) {}

  /** Rejects as soon as `signal` aborts, without waiting for the page. */
  runJob<Result>(job: Job<Result>, signal = new AbortController().signal): Promise<Result> {
    const result = this.enqueueTask(() => this.runExclusiveJob(job, signal));
    // An empty job launches the replacement for a killed browser.
    result.catch(() => this.runBackgroundJob(() => Promise.resolve()));
    return rejectOnAbort(result, signal);
  }

  /** Resolves once no job is queued, and the warm-up is over. */
  async waitUntilIdle(): Promise<void> {
    while (this.taskCount > 0) await this.lastTask;
  }

  async close(): Promise<void> {
    this.closing.abort(new Error('The painter is closed.'));
    await this.enqueueTask(() => this.killSession());
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.taskCount += 1;
    this.lastTask = Promise.allSettled([result]).then(() => {
      this.taskCount -= 1;
      const warmUpJob = this.taskCount === 0 ? this.pendingWarmUpJobs.shift() : undefined;
      if (warmUpJob) this.runBackgroundJob(warmUpJob);
    });
    return result;
  }

  /** A failure leaves no browser and is not retried, so a Chromium that always crashes causes no loop. The next job launches one. */
  private runBackgroundJob(job: Job<unknown>): void {
    void this.enqueueTask(() => Promise.allSettled([this.runExclusiveJob(job, AbortSignal.timeout(WARM_UP_TIMEOUT_MS))]));
  }

  private async runExclusiveJob<Result>(job: Job<Result>, signal: AbortSignal): Promise<Result> {
    this.closing.signal.throwIfAborted();
    signal.throwIfAborted();
    const abortTimeout = new AbortController();
    const listener = addAbortListener(signal, () => setTimeout(() => abortTimeout.abort(), ABORT_TIMEOUT_MS).unref());
    const killSignal = AbortSignal.any([this.closing.signal, abortTimeout.signal]);
    try {
      if (!(await rejectOnAbort(this.isSessionUsable(), killSignal))) await this.killSession();
      const {page} = await rejectOnAbort(this.getSession(), killSignal);
      return await rejectOnAbort(job(page), killSignal);
    } catch (error) {
      const isPageIntact = error instanceof JobInputError || (signal.aborted && error === signal.reason);
      if (!isPageIntact) await this.killSession();
      throw error;
    } finally {
      listener[Symbol.dispose]();
    }
  }

  private getSession(): Promise<BrowserSession> {
    if (!this.session) {
      this.session = this.launchSession();
      this.pendingWarmUpJobs = [...this.warmUpJobs];
    }
    return this.session;
  }

  /** Detects a browser that died while it was idle, which must not fail the next job. */
  private async isSessionUsable(): Promise<boolean> {
    const session = await this.session;
    return session !== null && session.page.evaluate(page => page.canDraw()).catch(() => false);
  }

  private async killSession(): Promise<void> {
    // A launch that failed has already closed its browser.
    const session = await this.session?.catch(() => null);
    this.session = null;
    this.pendingWarmUpJobs = [];
    await session?.kill();
  }
}
