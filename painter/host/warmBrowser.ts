import {addAbortListener} from 'node:events';

import type {BrowserSession} from '@veduta/painter/host/browserSession';

type Job<Result> = (page: BrowserSession['page']) => Promise<Result>;

/** A background job in a frozen browser would otherwise block every later job. */
const BACKGROUND_JOB_TIMEOUT_MS = 20_000;

/** Keeps one browser session ready, runs one job at a time in it, and replaces it after a failure or an abort. */
export class WarmBrowser {
  private session: Promise<BrowserSession> | null = null;
  private lastTask: Promise<unknown> = Promise.resolve();
  private jobCount = 0;
  private readonly closing = new AbortController();

  constructor(private readonly launchSession: () => Promise<BrowserSession>) {}

  runJob<Result>(job: Job<Result>, signal?: AbortSignal): Promise<Result> {
    this.jobCount += 1;
    const signals = signal ? [signal, this.closing.signal] : [this.closing.signal];
    return this.enqueueTask(() => this.runExclusiveJob(job, signals));
  }

  /** Runs optional `jobs` in order, and skips the rest once `runJob` is called or one fails. */
  async runBackgroundJobs(jobs: Job<unknown>[]): Promise<void> {
    const initialJobCount = this.jobCount;
    for (const job of jobs) {
      const signals = [AbortSignal.timeout(BACKGROUND_JOB_TIMEOUT_MS), this.closing.signal];
      const [{status}] = await Promise.allSettled([this.enqueueTask(() => this.runExclusiveJob(job, signals))]);
      if (status === 'rejected' || this.jobCount > initialJobCount) return;
    }
  }

  async close(): Promise<void> {
    this.closing.abort(new Error('The painter is closed.'));
    await this.enqueueTask(() => this.killSession());
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]).then(() => undefined);
    return result;
  }

  private async runExclusiveJob<Result>(job: Job<Result>, signals: AbortSignal[]): Promise<Result> {
    const signal = AbortSignal.any(signals);
    signal.throwIfAborted();
    try {
      if (!(await rejectOnAbort(this.isSessionUsable(), signal))) await this.killSession();
      this.session ??= this.launchSession();
      const {page} = await rejectOnAbort(this.session, signal);
      return await rejectOnAbort(job(page), signal);
    } catch (error) {
      await this.killSession();
      throw error;
    }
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
    await session?.kill();
  }
}

function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const listener = addAbortListener(signal, () => reject(signal.reason as Error));
    promise.finally(() => listener[Symbol.dispose]()).then(resolve, reject);
  });
}
