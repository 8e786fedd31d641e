import {addAbortListener} from 'node:events';

import type {BrowserSession} from '@veduta/painter/host/browserSession';

type Job<Result> = (page: BrowserSession['page']) => Promise<Result>;

/** Keeps one browser session ready, runs one job at a time in it, and replaces it after a failure or an abort. */
export class WarmBrowser {
  private session: Promise<BrowserSession> | null = null;
  private lastJob: Promise<unknown> = Promise.resolve();
  private readonly closing = new AbortController();

  constructor(private readonly launchSession: () => Promise<BrowserSession>) {}

  runJob<Result>(job: Job<Result>, signal?: AbortSignal): Promise<Result> {
    const signals = signal ? [signal, this.closing.signal] : [this.closing.signal];
    const result = this.lastJob.then(() => this.runExclusiveJob(job, signals));
    this.lastJob = Promise.allSettled([result]).then(() => undefined);
    return result;
  }

  async close(): Promise<void> {
    this.closing.abort(new Error('The painter is closed.'));
    await this.lastJob;
    await this.killSession();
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
