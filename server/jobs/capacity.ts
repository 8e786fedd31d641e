import {sql} from 'drizzle-orm';

import {ApiError} from '@veduta/domain/apiError';
import type {SceneKind} from '@veduta/domain/sceneOptions';
import type {LockedWallet} from '@veduta/server/credits/wallet';
import {getQueueName} from '@veduta/server/jobs/queue';
import {countLiveRunners} from '@veduta/server/jobs/runnerRegistry';
import {HAS_OPEN_JOB, scenes} from '@veduta/server/scenes/tables';
import type {Settings} from '@veduta/server/settings';

/** Throws unless the running workers can finish one more job of `kind` before its deadline. */
export async function checkJobCapacity({id: walletId, transaction}: LockedWallet, kind: SceneKind, settings: Settings): Promise<void> {
  const queueName = getQueueName(kind);
  const runnerCount = await countLiveRunners(transaction, queueName);
  if (runnerCount === 0 && queueName === 'video') {
    throw new ApiError('video_unavailable', 'No running worker has an H.264 encoder.');
  }

  // Held until commit, so that simultaneous requests of different wallets cannot overfill the queue.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`queue:${queueName}`}))`);
  const openJobs = await transaction.select({walletId: scenes.walletId, kind: scenes.kind}).from(scenes).where(HAS_OPEN_JOB);

  const walletJobCount = openJobs.filter(job => job.walletId === walletId).length;
  if (walletJobCount >= settings.MAX_OPEN_JOBS_PER_WALLET) {
    throw new ApiError('too_many_jobs', `The wallet has ${walletJobCount} open jobs; the limit is ${settings.MAX_OPEN_JOBS_PER_WALLET}.`);
  }
  const queueLength = openJobs.filter(job => getQueueName(job.kind) === queueName).length;
  const capacity = runnerCount * (queueName === 'image' ? settings.MAX_IMAGE_JOBS_PER_WORKER : settings.MAX_VIDEO_JOBS_PER_WORKER);
  if (queueLength >= capacity) {
    throw new ApiError('queue_full', `The ${queueName} queue has ${queueLength} jobs; its capacity is ${capacity}.`);
  }
}
