import {sql} from 'drizzle-orm';

import {ApiError} from '@veduta/domain/apiError';
import {getJobType, type PricedJob} from '@veduta/domain/credits';
import {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {isDatabaseError, type Transaction} from '@veduta/server/database/database';
import {readJobDurations} from '@veduta/server/jobs/jobDurations';
import {getQueueName, type QueueName} from '@veduta/server/jobs/queue';
import {countLiveRunners} from '@veduta/server/jobs/runnerRegistry';
import {HAS_OPEN_JOB, scenes} from '@veduta/server/scenes/tables';
import type {Settings} from '@veduta/server/settings';

/** The share of the deadline that queued work may fill. The rest absorbs errors in the estimates. */
const DEADLINE_SHARE = 0.75;
/** A wallet with a job in a queue may add another only up to this load, which leaves the rest to other wallets. */
const MAX_LOAD_FOR_FURTHER_JOBS = 0.5;
const LOCK_TIMEOUT = '3s';
const MIN_RETRY_SECONDS = 5;

export interface Admission {
  /** The estimated time until the job starts. */
  expectedWaitSeconds: number;
  /** The wallet's other open jobs in the same queue. */
  walletJobCount: number;
}

export class QueueFullError extends ApiError {
  constructor(message: string, retryAfterSeconds = 0) {
    super('queue_full', message, {retryAfterSeconds: Math.max(MIN_RETRY_SECONDS, Math.ceil(retryAfterSeconds))});
  }
}

/** Held until commit, so that simultaneous requests of different wallets cannot overfill the queue. */
async function lockQueue(transaction: Transaction, queueName: QueueName): Promise<void> {
  await transaction.execute(sql`select set_config('lock_timeout', ${LOCK_TIMEOUT}, true)`);
  try {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`queue:${queueName}`}))`);
  } catch (error) {
    throw isDatabaseError(error, 'lockTimeout') ? new QueueFullError(`The ${queueName} queue has been locked for ${LOCK_TIMEOUT}.`) : error;
  }
}

/** Throws unless the running workers can finish `job` before its deadline without crowding out other wallets. */
export async function admitJob({id: walletId, transaction}: LockedWallet, job: PricedJob, settings: Settings): Promise<Admission> {
  const queueName = getQueueName(job.kind);
  const runnerCount = await countLiveRunners(transaction, queueName);
  if (runnerCount === 0) {
    throw queueName === 'video' ? new ApiError('video_unavailable', 'No running worker can make a video.') : new QueueFullError('No worker is running.');
  }

  const durations = await readJobDurations(transaction);
  await lockQueue(transaction, queueName);
  const openJobs = await transaction.select({walletId: scenes.walletId, kind: scenes.kind, quality: scenes.quality}).from(scenes).where(HAS_OPEN_JOB);
  const walletJobs = openJobs.filter(openJob => openJob.walletId === walletId);
  if (walletJobs.length >= settings.MAX_OPEN_JOBS_PER_WALLET) {
    throw new ApiError('too_many_jobs', `The wallet has ${walletJobs.length} open jobs; the limit is ${settings.MAX_OPEN_JOBS_PER_WALLET}.`);
  }

  const queuedJobs = openJobs.filter(({kind}) => getQueueName(kind) === queueName);
  const walletJobCount = walletJobs.filter(walletJob => queuedJobs.includes(walletJob)).length;
  if (queuedJobs.length < runnerCount) {
    return {expectedWaitSeconds: 0, walletJobCount};
  }

  const waitSeconds = queuedJobs.reduce((total, queuedJob) => total + durations[getJobType(queuedJob)], 0) / runnerCount;
  const maxJobCount = runnerCount * (queueName === 'image' ? settings.MAX_IMAGE_JOBS_PER_WORKER : settings.MAX_VIDEO_JOBS_PER_WORKER);
  const workLoad = (waitSeconds + durations[getJobType(job)]) / (DEADLINE_SHARE * settings.JOB_TIMEOUT_SECONDS);
  const load = Math.max(workLoad, (queuedJobs.length + 1) / maxJobCount);
  const maxLoad = walletJobCount === 0 ? 1 : MAX_LOAD_FOR_FURTHER_JOBS;
  if (load > maxLoad) {
    const excessSeconds = waitSeconds * (1 - maxLoad / load);
    throw new QueueFullError(`The ${queueName} queue has ${queuedJobs.length} jobs, or about ${Math.round(waitSeconds)} s of work.`, excessSeconds);
  }
  return {expectedWaitSeconds: Math.round(waitSeconds), walletJobCount};
}
