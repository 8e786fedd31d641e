import {sql} from 'drizzle-orm';
import {makeWorkerUtils} from 'graphile-worker';
import type {Logger} from 'pino';
import {z} from 'zod';

import type {SceneKind} from '@veduta/domain/sceneOptions';
import type {Database, Transaction} from '@veduta/server/database/database';
import {createQueueLogger} from '@veduta/server/database/queueLogger';

/**
 * Images have their own queue, so that they never wait for a video. Each queue is a graphile-worker task identifier,
 * and not its `queue_name`, whose lock would outlive a killed worker by hours.
 */
export const QUEUE_NAMES = ['image', 'video'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

export const jobPayloadSchema = z.object({sceneId: z.uuid()});

export function getQueueName(kind: SceneKind): QueueName {
  return kind === 'image' ? 'image' : 'video';
}

/** The job becomes visible when `transaction` commits. It has one attempt, because a failure is refunded and not retried. */
export async function enqueueJob(transaction: Transaction, scene: {id: string; kind: SceneKind}): Promise<void> {
  const payload: z.infer<typeof jobPayloadSchema> = {sceneId: scene.id};
  await transaction.execute(sql`select graphile_worker.add_job(${getQueueName(scene.kind)}, ${JSON.stringify(payload)}::json, max_attempts => 1)`);
}

/** Deletes the queue's records of jobs whose worker died. */
export async function deleteFailedJobs(database: Database, logger: Logger): Promise<void> {
  const workerUtils = await makeWorkerUtils({pgPool: database.$client, logger: createQueueLogger(logger)});
  try {
    await workerUtils.cleanup({tasks: ['DELETE_PERMAFAILED_JOBS']});
  } finally {
    await workerUtils.release();
  }
}
