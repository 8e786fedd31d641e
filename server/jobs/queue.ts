import {z} from 'zod';

import type {SceneKind} from '@veduta/domain/sceneOptions';
import type {Transaction} from '@veduta/server/database/database';
import {enqueueTask} from '@veduta/server/database/taskQueue';

/** Each of a wallet's earlier open jobs lets other wallets overtake its new one for this long. */
const YIELD_SECONDS_PER_JOB = 10;
/** Bounds that delay, so that an accepted job still meets its deadline. */
const MAX_YIELD_SECONDS = 40;

/** Images have their own queue, so that they never wait for a video. */
export const QUEUE_NAMES = ['image', 'video'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

export const jobPayloadSchema = z.object({sceneId: z.uuid()});

export function getQueueName(kind: SceneKind): QueueName {
  return kind === 'image' ? 'image' : 'video';
}

/** `walletJobCount` counts the wallet's other open jobs in the same queue. */
export function enqueueJob(transaction: Transaction, scene: {id: string; kind: SceneKind}, walletJobCount: number): Promise<void> {
  const payload: z.infer<typeof jobPayloadSchema> = {sceneId: scene.id};
  const yieldSeconds = Math.min(walletJobCount * YIELD_SECONDS_PER_JOB, MAX_YIELD_SECONDS);
  return enqueueTask(transaction, getQueueName(scene.kind), payload, {delaySeconds: yieldSeconds - MAX_YIELD_SECONDS});
}
